import { useStore } from 'zustand';

import { useRangeFinderSource } from './useRangeFinder';

/** Returns the model of the remembered instrument, without using Bluetooth. */
export function useInstrumentName(): string | null {
  const { store } = useRangeFinderSource();
  return useStore(store, ({ instrument }) => instrument?.driver.modelName ?? null);
}
