import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type ClusterIndex, createClusterIndex } from '@/domain/inventory/treeClusters';
import type { TreeSummary } from '@/domain/treeSummary';

/** Indexes `trees` only while the screen is focused, so a search in the list does not. */
export function useClusterIndex(trees: readonly TreeSummary[]): ClusterIndex {
  const isFocused = useIsFocused();
  const [indexedTrees, setIndexedTrees] = useState(trees);
  if (isFocused && indexedTrees !== trees) setIndexedTrees(trees);
  return createClusterIndex(indexedTrees);
}
