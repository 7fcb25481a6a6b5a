import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from './useSession';

/** Deletes a tree, given its id, with its assessments, scans and files. */
export function useDeleteTree(): UseMutationResult<void, Error, string> {
  const { store } = useSession();
  return useMutation({ mutationFn: (treeId) => store.deleteTree(treeId) });
}
