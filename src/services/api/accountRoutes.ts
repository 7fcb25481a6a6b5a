import type {
  AuthSession,
  Credentials,
  PasswordChange,
  PasswordReset,
  PasswordResetRequest,
  Registration,
} from '@/domain/records';

import type { ApiClient } from './apiClient';
import { zAuthSession } from './generated/zod.gen';

export function registerAccount(api: ApiClient, data: Registration): Promise<AuthSession> {
  return api.fetchJson(zAuthSession, { method: 'POST', url: '/auth/register', data });
}

export function logIn(api: ApiClient, data: Credentials): Promise<AuthSession> {
  return api.fetchJson(zAuthSession, { method: 'POST', url: '/auth/login', data });
}

export async function logOut(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/auth/logout' });
}

export async function requestPasswordReset(
  api: ApiClient,
  data: PasswordResetRequest,
): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/auth/password-reset/request', data });
}

export function confirmPasswordReset(api: ApiClient, data: PasswordReset): Promise<AuthSession> {
  return api.fetchJson(zAuthSession, { method: 'POST', url: '/auth/password-reset/confirm', data });
}

export async function changePassword(api: ApiClient, data: PasswordChange): Promise<void> {
  await api.sendRequest({ method: 'PUT', url: '/me/password', data });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', url: '/me' });
}
