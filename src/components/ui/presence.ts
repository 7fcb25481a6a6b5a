import { createStore, useStore, type StoreApi } from 'zustand';

/** Counts the components of one kind that are on screen, for an ancestor that adapts to them. */
interface Presence {
  countStore: StoreApi<number>;
  /** Counts one component until the returned function is called. */
  register: () => () => void;
}

function createPresence(): Presence {
  const countStore = createStore(() => 0);
  return {
    countStore,
    register() {
      countStore.setState((count) => count + 1);
      return () => countStore.setState((count) => count - 1);
    },
  };
}

export const sheetPresence = createPresence();
export const floatingButtonPresence = createPresence();
export const authNavigationPresence = createPresence();

export function useIsPresent({ countStore }: Presence): boolean {
  return useStore(countStore, (count) => count > 0);
}
