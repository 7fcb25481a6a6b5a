import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Tree } from '@/domain/records';

import { useSession } from './useSession';

/** Adds or replaces trees by id. Fails with `DuplicateTagError`, and then saves none. */
export function useSaveTrees(): UseMutationResult<void, Error, readonly Tree[]> {
  const { store } = useSession();
  return useMutation({ mutationFn: (trees) => store.saveTrees(trees) });
}
