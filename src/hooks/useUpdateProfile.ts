import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ProfileChanges } from '@/services/storage/localStore';

import { useSession } from './useSession';

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileChanges> {
  const { store } = useSession();
  return useMutation({ mutationFn: (changes) => store.updateProfile(changes) });
}
