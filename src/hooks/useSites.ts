import { listSites, type Site } from '@/domain/inventory/overview';

import { useTrees } from './useTrees';

/** Returns the user's sites, the largest first. */
export function useSites(): Site[] {
  const { data: trees } = useTrees();
  return listSites(trees);
}
