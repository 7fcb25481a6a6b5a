import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Assessment } from '@/domain/records';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useSession } from './useSession';

export type AssessmentRef = { treeId: string; assessmentId: string };

/** `data` is the live draft if that assessment is open, and null if it has been deleted. */
export function useAssessment({
  treeId,
  assessmentId,
}: AssessmentRef): UseQueryResult<Assessment | null> {
  const { store, draft } = useSession();
  const openDraft = useStore(draft.state, ({ assessment }) =>
    assessment?.id === assessmentId ? assessment : undefined,
  );
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['assessments', treeId, assessmentId],
    queryFn: () => store.readAssessment(assessmentId),
    placeholderData: openDraft,
    select: (storedAssessment) => storedAssessment && (openDraft ?? storedAssessment),
  });
}
