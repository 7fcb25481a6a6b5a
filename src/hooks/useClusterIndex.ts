import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import { type ClusterIndex, createClusterIndex } from '@/domain/inventory/treeClusters';
import type { TreeSummary } from '@/domain/treeSummary';

const NO_TREES: readonly TreeSummary[] = [];

/** Indexes `trees` only while the screen is focused, so a search in the list does not. */
export function useClusterIndex(trees: readonly TreeSummary[]): ClusterIndex {
  const isFocused = useIsFocused();
  const [indexedTrees, setIndexedTrees] = useState(trees);
  if (isFocused && indexedTrees !== trees) setIndexedTrees(trees);
  // Indexing is one synchronous call, so the map and its controls are committed before it.
  const deferredTrees = useDeferredValue(indexedTrees, NO_TREES);
  return createClusterIndex(deferredTrees);
}
