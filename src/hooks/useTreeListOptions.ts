import { create } from 'zustand';

import { EMPTY_TREE_FILTER, type TreeFilter } from '@/domain/inventory/treeFilter';
import type { TreeSort } from '@/domain/inventory/treeSort';

interface TreeListOptions {
  filter: TreeFilter;
  sort: TreeSort;
  updateFilter(changes: Partial<TreeFilter>): void;
  clearFilter(): void;
  setSort(sort: TreeSort): void;
  resetOptions(): void;
}

/** The filter and sort order, which the list and the map share. */
export const useTreeListOptions = create<TreeListOptions>()((set, _get, store) => ({
  filter: EMPTY_TREE_FILTER,
  sort: { key: 'safetyFactor' },
  updateFilter: (changes) => set(({ filter }) => ({ filter: { ...filter, ...changes } })),
  clearFilter: () => set({ filter: EMPTY_TREE_FILTER }),
  setSort: (sort) => set({ sort }),
  resetOptions: () => set(store.getInitialState()),
}));
