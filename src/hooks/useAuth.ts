import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AuthService, AuthState } from '@/services/session/authService';

import { useRequiredContext } from './useRequiredContext';

export const AuthContext = createContext<AuthService | null>(null);

export function useAuthService(): AuthService {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useAuth(): AuthState {
  return useStore(useAuthService().state);
}
