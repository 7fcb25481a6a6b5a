import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getRangeFinderSource } from '@/services/instruments/bluetoothRangeFinder';
import type { RangeFinderSource, RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { useAdapters } from './useAdapters';

export function useRangeFinderSource(): RangeFinderSource {
  return getRangeFinderSource(useAdapters().bluetooth);
}

/** Returns the instrument's state, and keeps it connected while the component is mounted. */
export function useRangeFinder(): RangeFinderState {
  const source = useRangeFinderSource();
  useEffect(() => source.keepConnected(), [source]);
  return useStore(source.store);
}
