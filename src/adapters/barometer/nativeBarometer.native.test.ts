import { PermissionStatus } from 'expo';
import { Barometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeBarometer } from './nativeBarometer';

jest.mock('expo-sensors', () => ({
  Barometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  DeviceMotion: { requestPermissionsAsync: jest.fn() },
}));

it('reports the pressure in hPa, without needing relativeAltitude', () => {
  const addListener = jest.spyOn(Barometer, 'addListener').mockReturnValue({ remove: jest.fn() });
  const listener = jest.fn();
  nativeBarometer.watchPressure(listener);

  addListener.mock.lastCall?.[0]({ pressure: 1013.25, timestamp: 5 });

  expect(listener).toHaveBeenCalledWith(1013.25);
});

it('needs the motion permission on iOS only', async () => {
  jest.spyOn(DeviceMotion, 'requestPermissionsAsync').mockResolvedValue({
    granted: false,
    status: PermissionStatus.DENIED,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await nativeBarometer.requestPermission()).toBe(Platform.OS === 'android');
});
