import { rollups, sort } from 'd3-array';

import type { Tree, TreeStatus } from '@/domain/records';

import { normaliseSearchText } from './searchText';

export type StatusCounts = Record<TreeStatus, number>;

export interface Site {
  name: string;
  treeCount: number;
}

export function countStatuses(trees: readonly Tree[]): StatusCounts {
  const counts = { critical: 0, monitor: 0, stable: 0, unassessed: 0 };
  for (const tree of trees) counts[tree.status] += 1;
  return counts;
}

/** Returns the named sites, the largest first. */
export function listSites(trees: readonly Tree[]): Site[] {
  const sites = rollups(
    trees.filter((tree) => tree.siteName !== ''),
    (siteTrees) => siteTrees.length,
    (tree) => tree.siteName,
  ).map(([name, treeCount]) => ({ name, treeCount }));
  return sort(
    sites,
    (site) => -site.treeCount,
    (site) => site.name,
  );
}

export function searchSites(sites: readonly Site[], searchText: string): Site[] {
  const query = normaliseSearchText(searchText);
  return sites.filter((site) => normaliseSearchText(site.name).includes(query));
}
