import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Tree } from '@/domain/records';
import { createId } from '@/services/ids';
import { discardUnreadableRecords } from '@/services/sync/discardUnreadableRecords';
import { discardRescuedWork, restoreRescuedWork } from '@/services/sync/rescuedWork';

import { useSession } from './useSession';

export function useRetrySync(): UseMutationResult<void, Error, void> {
  const { sync } = useSession();
  return useMutation({ mutationFn: () => sync.retryAll() });
}

export function useRestoreRescuedWork(): UseMutationResult<void, Error, Tree> {
  const { store, files } = useSession();
  return useMutation({
    mutationFn: (tree) => restoreRescuedWork({ store, files, createId }, tree),
  });
}

export function useDiscardRescuedWork(): UseMutationResult<void, Error, string> {
  const { store } = useSession();
  return useMutation({ mutationFn: (treeId) => discardRescuedWork(store, treeId) });
}

export function useDiscardUnreadableRecords(): UseMutationResult<void, Error, void> {
  const { store, sync } = useSession();
  return useMutation({ mutationFn: () => discardUnreadableRecords(store, sync) });
}

export function useDismissConflict(): UseMutationResult<void, Error, string> {
  const { notices } = useSession().store.database;
  return useMutation({ mutationFn: (recordId) => notices.remove([recordId]) });
}
