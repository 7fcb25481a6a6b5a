import { useQuery } from '@tanstack/react-query';

import type { Capability } from '@/domain/instruments/reading';

import { useAdapters } from './useAdapters';

/** Returns what the phone's own sensors can measure, or undefined until that is known. */
export function usePhoneCapabilities(): Capability[] | undefined {
  const { barometer, motion } = useAdapters();
  return useQuery({
    queryKey: ['phoneCapabilities'],
    staleTime: Infinity,
    async queryFn() {
      const capabilities: Capability[] = [];
      if (await motion.isAvailable()) capabilities.push('inclination');
      if (await barometer.isAvailable()) capabilities.push('pressure');
      return capabilities;
    },
  }).data;
}
