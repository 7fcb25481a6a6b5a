import { useState } from 'react';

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
  const [outcome, setOutcome] = useState<LocationOutcome | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  async function requestFix(): Promise<LocationOutcome> {
    setIsLocating(true);
    const nextOutcome = await locateDevice(location).finally(() => setIsLocating(false));
    setOutcome(nextOutcome);
    return nextOutcome;
  }

  useAppForeground(async () => {
    if (!outcome?.problem) return;
    const isPermitted = (await location.getPermission()) === 'granted';
    if (isPermitted && (await location.hasServicesEnabled())) setOutcome(null);
  });

  return { fix: outcome?.fix ?? null, problem: outcome?.problem ?? null, isLocating, requestFix };
}
