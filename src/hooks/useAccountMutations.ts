import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  AuthSession,
  Credentials,
  PasswordChange,
  PasswordReset,
  PasswordResetRequest,
  Registration,
} from '@/domain/records';
import {
  changePassword,
  confirmPasswordReset,
  logIn,
  registerAccount,
  requestPasswordReset,
} from '@/services/api/accountRoutes';
import type { ApiClient } from '@/services/api/apiClient';

import { useAuthService } from './useAuth';
import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

/** Fails with an `ApiError` if the server refuses or does not reply. */
type AccountMutation<Input = void> = UseMutationResult<void, Error, Input>;

function useStartSession<Input>(
  authenticate: (api: ApiClient, input: Input) => Promise<AuthSession>,
): AccountMutation<Input> {
  const authService = useAuthService();
  return useMutation({
    mutationFn: async (input) =>
      authService.startSession(await authenticate(authService.anonymousApi, input)),
  });
}

export function useRegister(): AccountMutation<Registration> {
  return useStartSession(registerAccount);
}

export function useSignIn(): AccountMutation<Credentials> {
  return useStartSession(logIn);
}

export function useRequestPasswordReset(): AccountMutation<PasswordResetRequest> {
  const { anonymousApi } = useAuthService();
  return useMutation({ mutationFn: (request) => requestPasswordReset(anonymousApi, request) });
}

/** Sets the new password and signs in. */
export function useConfirmPasswordReset(): AccountMutation<PasswordReset> {
  return useStartSession(confirmPasswordReset);
}

export function useChangePassword(): AccountMutation<PasswordChange> {
  const { api } = useSession();
  return useMutation({ mutationFn: (change) => changePassword(api, change) });
}

/** Works offline, and keeps unsynced work for the same user's next sign-in. */
export function useSignOut(): AccountMutation {
  const authService = useAuthService();
  return useMutation({ mutationFn: () => authService.signOut() });
}

export function useDeleteAccount(): AccountMutation {
  const authService = useAuthService();
  const { showToast } = useFeedback();
  return useMutation({
    mutationFn: () => authService.deleteAccount(),
    onSuccess: () => showToast('Your account and data have been deleted', 'success'),
  });
}

/** Wipes the data of an account that no longer exists from this device. */
export function useRemoveLocalData(): AccountMutation {
  const authService = useAuthService();
  return useMutation({ mutationFn: () => authService.removeLocalData() });
}
