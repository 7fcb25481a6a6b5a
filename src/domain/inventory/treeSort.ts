import type { Tree } from '@/domain/records';

import { computeDistanceM, type Coordinates } from './coordinates';
import { getTagSortKey } from './tags';

export type TreeSort =
  { key: 'safetyFactor' | 'date' | 'tag' } | { key: 'distance'; origin: Coordinates };

/** A stable ascending sort that computes each key once, not once per comparison. */
function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string | number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}

/**
 * Sorts by lowest safety factor, latest assessment, natural tag order or shortest distance.
 * Ties are in tag order, and trees without the sorted value come last.
 */
export function sortTrees<Item extends Tree>(trees: readonly Item[], sort: TreeSort): Item[] {
  const treesInTagOrder = sortByKey(trees, (tree) => getTagSortKey(tree.tag));
  switch (sort.key) {
    case 'tag':
      return treesInTagOrder;
    case 'safetyFactor':
      return sortByKey(treesInTagOrder, (tree) => tree.latestSafetyFactor ?? Infinity);
    case 'date':
      return sortByKey(treesInTagOrder, ({ lastAssessedAt }) =>
        lastAssessedAt === null ? Infinity : -Date.parse(lastAssessedAt),
      );
    case 'distance':
      return sortByKey(treesInTagOrder, (tree) => computeDistanceM(sort.origin, tree));
  }
}
