import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Assessment } from '@/domain/records';

import { useSession } from './useSession';

/** Makes an assessment the one that `useDraft` returns, and saves it if it is new. */
export function useOpenDraft(): UseMutationResult<void, Error, Assessment> {
  const { draft } = useSession();
  return useMutation({ mutationFn: (assessment) => draft.open(assessment) });
}
