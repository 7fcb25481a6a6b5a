import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { SessionContext } from '@/hooks/useSession';
import type { Session } from '@/services/session/session';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // A last chance before the system suspends the app. `saveState` reports a failure.
      if (appState !== 'active') session.draft.flush().catch(() => undefined);
      session.sync.requestSync();
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
