import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AuthContext } from '@/hooks/useAuth';
import type { Environment } from '@/services/environment';
import { createId } from '@/services/ids';
import { AuthService } from '@/services/session/authService';
import { createQueryClient } from '@/services/session/queryClient';

import { SessionProvider } from './SessionProvider';

interface AuthProviderProps {
  adapters: Pick<Environment, 'files' | 'connectivity'>;
  apiUrl: string;
  children: ReactNode;
}

/**
 * Restores the last session and provides it while it is open. `children` remount whenever a session
 * opens or closes, so that no component keeps another user's data.
 */
export function AuthProvider({ adapters, apiUrl, children }: AuthProviderProps): ReactElement {
  const { files, connectivity } = adapters;
  const [queryClient] = useState(createQueryClient);
  const [authService] = useState(
    () =>
      new AuthService({
        storage: AsyncStorage,
        files,
        connectivity,
        apiUrl,
        createId,
        getTimeMs: () => Date.now(),
      }),
  );
  const { status, session } = useStore(authService.state);

  const { isSuccess: isRestored } = useQuery(
    {
      queryKey: ['restoreSession'],
      queryFn: () => authService.restoreSession().then(() => null),
      staleTime: Infinity,
      gcTime: 0,
      throwOnError: true,
    },
    queryClient,
  );

  useEffect(() => {
    if (status !== 'signedIn') return undefined;
    session.sync.start();
    return () => void session.sync.stop();
  }, [status, session]);

  useEffect(() => {
    if (!isRestored) return undefined;
    return connectivity.watchOnline((isOnline) => {
      if (isOnline) void authService.revokeSignedOutTokens();
    });
  }, [authService, connectivity, isRestored]);

  return (
    <AuthContext value={authService}>
      {session ? (
        <SessionProvider session={session}>{children}</SessionProvider>
      ) : (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      )}
    </AuthContext>
  );
}
