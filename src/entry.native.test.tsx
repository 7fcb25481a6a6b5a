// Runs index.ts with the real adapters. Native code is mocked at the boundary of each library.
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { NativeModules } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
// The Android preset lacks the native module of the light sensor, which this package imports.
jest.mock('expo-sensors', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

Object.assign(NativeModules, { BleManager: {}, RNMapsAirModule: {} });
Object.assign(globalThis, { XMLHttpRequest: jest.fn() });
jest.requireActual('../index');

async function mountRootComponent() {
  const [App] = jest.mocked(registerRootComponent).mock.calls[0];
  await renderAsync(<App />);
}

it('opens on the Sign in screen', async () => {
  await mountRootComponent();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('hides the splash screen once the first screen is ready', async () => {
  jest.mocked(SplashScreen.hide).mockClear();

  await mountRootComponent();
  await screen.findByRole('button', { name: 'Sign in' });

  expect(SplashScreen.hide).toHaveBeenCalled();
});
