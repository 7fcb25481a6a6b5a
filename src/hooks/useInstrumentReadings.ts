import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ReadingListener } from '@/services/instruments/drivers/instrumentDriver';

import { useRangeFinderSource } from './useRangeFinder';

/** Reports readings while the screen is focused, so that a test shot never enters a routine. */
export function useInstrumentReadings(onReading: ReadingListener): void {
  const source = useRangeFinderSource();
  const isFocused = useIsFocused();
  const handleReading = useEffectEvent(onReading);
  useEffect(() => {
    if (isFocused) return source.watchReadings((reading) => handleReading(reading));
  }, [source, isFocused]);
}
