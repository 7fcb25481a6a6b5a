import { useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';

import type { TreeSummary } from '@/domain/treeSummary';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useSession } from './useSession';

/** Returns every tree, in no particular order. */
export function useTrees(): DefinedUseQueryResult<TreeSummary[]> {
  const { store } = useSession();
  const listTrees = (): TreeSummary[] => store.listTrees();
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['trees'],
    queryFn: listTrees,
    initialData: listTrees,
    // The store already keeps the identity of unchanged trees.
    structuralSharing: false,
  });
}
