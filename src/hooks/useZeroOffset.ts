import { useQuery } from '@tanstack/react-query';

import type { SightAxis } from '@/domain/instruments/clinometer';
import { loadZeroOffsetDeg, saveZeroOffsetDeg } from '@/services/instruments/instrumentSettings';

interface ZeroOffset {
  /** Null if the clinometer has not been calibrated. */
  offsetDeg: number | null;
  saveOffset(offsetDeg: number): Promise<void>;
}

export function useZeroOffset(axis: SightAxis): ZeroOffset {
  const { data, refetch } = useQuery({
    queryKey: ['zeroOffset', axis],
    queryFn: () => loadZeroOffsetDeg(axis),
  });
  return {
    offsetDeg: data ?? null,
    async saveOffset(offsetDeg) {
      await saveZeroOffsetDeg(axis, offsetDeg);
      await refetch();
    },
  };
}
