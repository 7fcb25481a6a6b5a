import { useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';

import type { TreeSummary } from '@/domain/treeSummary';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useSession } from './useSession';

/** `data` is null if `treeId` is undefined or the tree has been deleted. */
export function useTree(treeId: string | undefined): DefinedUseQueryResult<TreeSummary | null> {
  const { store } = useSession();
  const getTree = (): TreeSummary | null => (treeId ? store.getTree(treeId) : null);
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['trees', treeId],
    queryFn: getTree,
    initialData: getTree,
  });
}
