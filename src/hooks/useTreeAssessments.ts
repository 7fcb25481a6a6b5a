import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Assessment } from '@/domain/records';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useSession } from './useSession';

/** Returns the tree's assessments, drafts included, lowest sequence first. */
export function useTreeAssessments(treeId: string): UseQueryResult<Assessment[]> {
  const { store } = useSession();
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['assessments', treeId],
    queryFn: () => store.readTreeAssessments(treeId),
  });
}
