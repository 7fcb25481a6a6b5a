import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from './useSession';

/** Deletes an assessment that is not final, given its id. */
export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  const { draft } = useSession();
  return useMutation({ mutationFn: (assessmentId) => draft.discard(assessmentId) });
}
