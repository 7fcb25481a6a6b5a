import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createTree, type TreeFields } from '@/domain/inventory/createTree';
import { createId } from '@/services/ids';

import { useSession } from './useSession';

/** Adds a new tree for each set of fields. Fails with `DuplicateTagError`, and then adds none. */
export function useAddTrees(): UseMutationResult<void, Error, readonly TreeFields[]> {
  const { store, userId } = useSession();
  return useMutation({
    mutationFn: (fieldsOfTrees) => {
      const createdAt = new Date().toISOString();
      return store.saveTrees(
        fieldsOfTrees.map((fields) =>
          createTree(fields, { id: createId(), ownerId: userId, createdAt }),
        ),
      );
    },
  });
}
