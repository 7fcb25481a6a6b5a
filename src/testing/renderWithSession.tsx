import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AppProviders } from '@/components/AppProviders';
import { SessionProvider } from '@/components/session/SessionProvider';
import type { Session } from '@/services/session/session';

import { createTestAdapters } from './testAdapters';
import { createTestSession, type TestData } from './testSession';

interface RenderOptions<Overrides> extends TestData {
  adapters?: Overrides;
  /** Used instead of a new session that holds the test data. */
  session?: Session;
}

const Stack = createNativeStackNavigator();
const renderedSessions: Session[] = [];

// A first render compiles React Native's lazy modules, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

// A cached query's expiry timer would keep Jest from exiting.
afterAll(() => renderedSessions.forEach((session) => session.queryClient.clear()));

/**
 * Renders `element` as the only screen of a signed-in user. The returned `onNavigate` mock receives
 * `(routeName, params)` for each navigation away from it, or `('GO_BACK', undefined)`.
 */
export async function renderWithSession<Overrides extends Partial<Adapters> = object>(
  element: ReactElement,
  options: RenderOptions<Overrides> = {},
) {
  const session = options.session ?? (await createTestSession(options));
  const adapters = Object.assign(createTestAdapters(), options.adapters);
  const onNavigate = jest.fn();
  renderedSessions.push(session);

  function reportNavigation({ type, payload }: NavigationAction) {
    const { name = type, params }: { name?: string; params?: object } = { ...payload };
    onNavigate(name, params);
  }

  await renderAsync(
    <AppProviders adapters={adapters}>
      <SessionProvider session={session}>
        <NavigationContainer onUnhandledAction={reportNavigation}>
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );
  return { session, adapters, onNavigate };
}
