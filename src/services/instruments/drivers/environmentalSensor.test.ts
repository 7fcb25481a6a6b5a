import { startTestDriver } from '@/services/instruments/testing/startTestDriver';

import { environmentalSensorDriver } from './environmentalSensor';

/** 1,013,250 steps of 0.1 Pa. */
const STANDARD_PRESSURE = { '2a6d': [0x02, 0x76, 0x0f, 0x00] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [
    'a negative temperature',
    { '2a6e': [0x0c, 0xfe] },
    [{ pressureHpa: 1013.25, temperatureC: -5 }],
  ],
  ['an unknown temperature', { '2a6e': [0x00, 0x80] }, [{ pressureHpa: 1013.25 }]],
  ['no temperature', {}, [{ pressureHpa: 1013.25 }]],
  ['a pressure of zero', { '2a6d': [0, 0, 0, 0] }, []],
])('reads a sensor with %s', async (_description, values, expected) => {
  const device = await startTestDriver(environmentalSensorDriver, {
    ...STANDARD_PRESSURE,
    ...values,
  });

  expect(device.readings).toEqual(expected);
});

it('polls every second until the link closes', async () => {
  const device = await startTestDriver(environmentalSensorDriver, STANDARD_PRESSURE);

  await jest.advanceTimersByTimeAsync(2000);
  device.closeLink();
  await jest.advanceTimersByTimeAsync(2000);

  expect(device.readings).toHaveLength(3);
});
