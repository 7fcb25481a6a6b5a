import { useShallow } from 'zustand/react/shallow';

import { countStatuses, type StatusCounts } from '@/domain/inventory/overview';
import {
  createSearchableTrees,
  filterTrees,
  type SearchableTree,
} from '@/domain/inventory/treeFilter';
import { sortTrees } from '@/domain/inventory/treeSort';
import type { TreeSummary } from '@/domain/treeSummary';

import { useTaxonIndex } from './useTaxonIndex';
import { useToday } from './useToday';
import { useTreeListOptions } from './useTreeListOptions';

interface FilteredTrees {
  matchingTrees: TreeSummary[];
  /** Counts the trees that match the filter apart from its search text and status. */
  statusCounts: StatusCounts;
}

/** A hook of its own, so that React Compiler keeps its result across changes of the filter. */
function useSearchableTrees(trees: readonly TreeSummary[]): SearchableTree[] {
  const sort = useTreeListOptions((options) => options.sort);
  const taxonIndex = useTaxonIndex();
  return createSearchableTrees(sortTrees(trees, sort), taxonIndex);
}

/** Applies the shared filter and sort order to `trees`. */
export function useFilteredTrees(trees: readonly TreeSummary[]): FilteredTrees {
  const filter = useTreeListOptions((options) => options.filter);
  const today = useToday();
  const searchableTrees = useSearchableTrees(trees);
  const overviewFilter = useTreeListOptions(
    useShallow((options) => ({ ...options.filter, searchText: '', status: null })),
  );
  return {
    matchingTrees: filterTrees(searchableTrees, filter, today),
    statusCounts: countStatuses(filterTrees(searchableTrees, overviewFilter, today)),
  };
}
