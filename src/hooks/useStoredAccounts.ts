import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';
import type { StoredAccount } from '@/services/storage/storedAccounts';

import { useAuthService } from './useAuth';

const QUERY_KEY = ['storedAccounts'];

/** Returns the accounts that have data on this device, or none until they have been listed. */
export function useStoredAccounts(): StoredAccount[] {
  const authService = useAuthService();
  const { data: accounts } = useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => authService.listStoredAccounts(),
  });
  return accounts ?? [];
}

export function useRemoveStoredAccount(): UseMutationResult<void, Error, string> {
  const authService = useAuthService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => authService.removeStoredAccount(userId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
