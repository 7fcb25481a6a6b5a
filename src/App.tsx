import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { Adapters } from '@/adapters/adapters';
import { AppProviders } from '@/components/AppProviders';
import { AuthProvider } from '@/components/session/AuthProvider';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAuth } from '@/hooks/useAuth';
import { useOutgoingFileCleanup } from '@/hooks/useOutgoingFileCleanup';
import { AuthNavigation } from '@/navigation/AuthNavigation';
import { MainNavigation } from '@/navigation/MainNavigation';
import { AccountRemovedScreen } from '@/screens/auth/AccountRemovedScreen';
import { CrashScreen } from '@/screens/CrashScreen';

function AppContent(): ReactElement | null {
  const { status, session } = useAuth();
  const isReady = useAppFonts() && status !== 'loading';

  useOutgoingFileCleanup(session !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'signedIn') return <MainNavigation />;
  return session ? <AccountRemovedScreen /> : <AuthNavigation />;
}

export function createApp(adapters: Adapters, apiUrl: string): ComponentType {
  return function App(): ReactElement {
    return (
      <AppProviders adapters={adapters}>
        <StatusBar style="light" />
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={(error) => adapters.crashReporter.reportError(error)}
        >
          <AuthProvider adapters={adapters} apiUrl={apiUrl}>
            <AppContent />
          </AuthProvider>
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
