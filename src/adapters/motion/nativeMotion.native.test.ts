import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { nativeMotion } from './nativeMotion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

function startWatching() {
  const remove = jest.fn();
  const listener = jest.fn();
  const addListener = jest.spyOn(Accelerometer, 'addListener').mockReturnValue({ remove });
  const stopWatching = nativeMotion.watchGravity(listener);
  return { emitSample: addListener.mock.lastCall![0], listener, remove, stopWatching };
}

it('reports gravity in m/s², pointing down, for a phone that lies face up', () => {
  const { emitSample, listener } = startWatching();

  // Core Motion reports -1 g for this attitude, and Android's SensorEvent +1 g.
  emitSample({ x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 1, timestamp: 5 });

  expect(listener.mock.lastCall[0].z).toBeCloseTo(-9.81);
});

it('removes its subscription when stopped', () => {
  const { remove, stopWatching } = startWatching();

  stopWatching();

  expect(remove).toHaveBeenCalledTimes(1);
});
