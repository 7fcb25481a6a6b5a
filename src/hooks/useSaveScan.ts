import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Scan } from '@/domain/records';

import { useSession } from './useSession';

/** Adds or replaces a scan. Write its files first. */
export function useSaveScan(): UseMutationResult<void, Error, Scan> {
  const { store } = useSession();
  return useMutation({ mutationFn: (scan) => store.saveScan(scan) });
}
