import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';

import { nativeMotion } from './nativeMotion';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

function startWatching() {
  const remove = jest.fn();
  const listener = jest.fn();
  const addListener = jest.spyOn(DeviceMotion, 'addListener').mockReturnValue({ remove });
  const stopWatching = nativeMotion.watchGravity(listener);
  const emit = (event: object) => addListener.mock.lastCall?.[0](event as DeviceMotionMeasurement);
  return { emit, listener, remove, stopWatching };
}

it('reports accelerationIncludingGravity', () => {
  const { emit, listener } = startWatching();

  emit({ accelerationIncludingGravity: { x: 0.1, y: -9.8, z: 0.2, timestamp: 5 } });

  expect(listener).toHaveBeenCalledWith({ x: 0.1, y: -9.8, z: 0.2 });
});

it('skips an event that has no gravity vector yet', () => {
  const { emit, listener } = startWatching();

  emit({ interval: 50, orientation: 0 });

  expect(listener).not.toHaveBeenCalled();
});

it('reports a repeated sample once', () => {
  const { emit, listener } = startWatching();

  for (const timestamp of [5, 5, 5.2]) {
    emit({ accelerationIncludingGravity: { x: 0, y: -9.8, z: 0, timestamp } });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

it('removes its subscription when stopped', () => {
  const { remove, stopWatching } = startWatching();

  stopWatching();

  expect(remove).toHaveBeenCalledTimes(1);
});
