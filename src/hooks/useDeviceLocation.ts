import { useMutation } from '@tanstack/react-query';

import type { LocationFix } from '@/adapters/location/locationAdapter';
import {
  locateDevice,
  type LocationOutcome,
  type LocationProblem,
} from '@/services/location/locateDevice';

import { useAdapters } from './useAdapters';
import { useAppForeground } from './useAppForeground';

interface DeviceLocation {
  fix: LocationFix | null;
  problem: LocationProblem | null;
  isLocating: boolean;
  /** Prompts for permission if needed. */
  requestFix(): Promise<LocationOutcome>;
}

/** Holds the outcome of the latest location request. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useAdapters();
  const { data, isPending, mutateAsync, reset } = useMutation({
    mutationFn: () => locateDevice(location),
  });

  useAppForeground(async () => {
    if (!data?.problem) return;
    const isPermitted = (await location.getPermission()) === 'granted';
    if (isPermitted && (await location.hasServicesEnabled())) reset();
  });

  return {
    fix: data?.fix ?? null,
    problem: data?.problem ?? null,
    isLocating: isPending,
    requestFix: mutateAsync,
  };
}
