import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivity().watchOnline(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
