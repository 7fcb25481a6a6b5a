import { Platform } from 'react-native';

import type { MapAdapter } from './mapAdapter';

jest.mock('react-native-maps', () => ({}));

function loadNativeMap(hasAndroidMapsKey: boolean): MapAdapter {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey } } }));
  return jest.requireActual('./nativeMap').nativeMap;
}

it('has a MapView in a build with an Android maps key', () => {
  expect(loadNativeMap(true).MapView).not.toBeNull();
});

it('has a MapView only on iOS in a build without the key', () => {
  expect(loadNativeMap(false).MapView !== null).toBe(Platform.OS === 'ios');
});
