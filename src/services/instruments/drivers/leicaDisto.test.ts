// No capture of a real DISTO is available. These packets follow its published layout.
import { startTestDriver } from '@/services/instruments/testing/startTestDriver';

import { leicaDistoDriver } from './leicaDisto';

const [DISTANCE, UNIT, INCLINATION, COMBINED] = ['0101', '0102', '0103', '010d'].map(
  (shortId) => `3ab1${shortId}-f831-4395-b29d-570977d5bf94`,
);
const FLOAT_12_5 = [0x00, 0x00, 0x48, 0x41];
const FLOAT_0_5 = [0x00, 0x00, 0x00, 0x3f];
const FLOAT_0 = [0, 0, 0, 0];
const FLOAT_NAN = [0x00, 0x00, 0xc0, 0x7f];
const TILTED_READING = { slopeDistanceM: 12.5, inclinationDeg: expect.closeTo(28.648) };

function createPacket(distance: number[], inclination: number[], counter = 1) {
  return [...distance, ...inclination, ...FLOAT_0, 9, 0, 24, 0, 0, 0, counter, 0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with the combined characteristic', () => {
  it.each([
    ['an inclination in radians', createPacket(FLOAT_12_5, FLOAT_0_5), [TILTED_READING]],
    ['the tilt display off', createPacket(FLOAT_12_5, FLOAT_0), [{ slopeDistanceM: 12.5 }]],
    ['a NaN distance', createPacket(FLOAT_NAN, FLOAT_0_5), []],
    ['missing bytes', FLOAT_12_5, []],
  ])('decodes a packet with %s', async (_description, packet, expected) => {
    const { notify, readings } = await startTestDriver(leicaDistoDriver, { [COMBINED]: [] });

    notify(COMBINED, packet);

    expect(readings).toEqual(expected);
  });

  it('drops a packet that repeats the counter', async () => {
    const { notify, readings } = await startTestDriver(leicaDistoDriver, { [COMBINED]: [] });

    for (const counter of [1, 1, 2]) notify(COMBINED, createPacket(FLOAT_12_5, FLOAT_0, counter));

    expect(readings).toHaveLength(2);
  });

  it('flags readings once the display leaves metres', async () => {
    const device = await startTestDriver(leicaDistoDriver, { [COMBINED]: [], [UNIT]: [0, 0] });

    device.notify(COMBINED, createPacket(FLOAT_12_5, FLOAT_0, 1));
    device.notify(UNIT, [4, 0]);
    device.notify(COMBINED, createPacket(FLOAT_12_5, FLOAT_0, 2));

    expect(device.readings.map((reading) => reading.isUnitUnconfirmed)).toEqual([undefined, true]);
  });
});

describe('with separate characteristics', () => {
  const values = { [DISTANCE]: FLOAT_12_5, [INCLINATION]: FLOAT_0_5 };

  it.each([
    ['distance', [DISTANCE, INCLINATION]],
    ['inclination', [INCLINATION, DISTANCE]],
  ])('pairs the two values when the %s arrives first', async (_description, uuids) => {
    const { notify, readings } = await startTestDriver(leicaDistoDriver, values);

    uuids.forEach((uuid) => notify(uuid, values[uuid]));
    jest.advanceTimersByTime(1000);

    expect(readings).toEqual([TILTED_READING]);
  });

  it('does not pair a distance with an older inclination', async () => {
    const { notify, readings } = await startTestDriver(leicaDistoDriver, values);

    notify(INCLINATION, FLOAT_0_5);
    jest.advanceTimersByTime(1000);
    notify(DISTANCE, FLOAT_12_5);
    jest.advanceTimersByTime(1000);

    expect(readings).toEqual([{ slopeDistanceM: 12.5 }]);
  });

  it('reports a model without an inclination as distance-only', async () => {
    const { capabilities } = await startTestDriver(leicaDistoDriver, { [DISTANCE]: [] });

    expect(capabilities).toEqual(['distance']);
  });
});
