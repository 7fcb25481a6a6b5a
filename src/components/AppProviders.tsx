import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/hooks/useAdapters';

import { FeedbackProvider } from './ui/FeedbackProvider';

interface AppProvidersProps extends PropsWithChildren {
  adapters: Adapters;
}

/** The contexts that every screen needs, whether or not a user is signed in. */
export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <FeedbackProvider>{children}</FeedbackProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
