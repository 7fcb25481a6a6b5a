import AsyncStorage from '@react-native-async-storage/async-storage';

import type { InstrumentReading } from '@/domain/instruments/reading';
import { createFieldSimulator } from '@dev/standIns/field/fieldSimulator';
import type { DeviceName } from '@dev/standIns/field/simulatedDevices';

import { getRangeFinderSource } from './bluetoothRangeFinder';
import { type DiscoveredInstrument, scanForInstruments } from './scanForInstruments';

function startApp(deviceName: DeviceName = 'TruPulse 360i') {
  const { adapters, conditions } = createFieldSimulator({ deviceName, target: 'Top' });
  const source = getRangeFinderSource(adapters.bluetooth);
  const readings: InstrumentReading[] = [];
  source.watchReadings((reading) => readings.push(reading));
  source.keepConnected();
  const getStatus = () => source.store.getState().connectionStatus;
  return { bluetooth: adapters.bluetooth, conditions, source, readings, getStatus };
}

async function startAndScan(deviceName?: DeviceName) {
  const app = startApp(deviceName);
  let instruments: DiscoveredInstrument[] = [];
  await app.source.requestAccess();
  void scanForInstruments(app.bluetooth, new AbortController().signal, (found) => {
    instruments = found;
  });
  await jest.advanceTimersByTimeAsync(1000);
  return { ...app, instruments };
}

async function startAndConnect(deviceName?: DeviceName) {
  const app = await startAndScan(deviceName);
  await app.source.connectInstrument(app.instruments[0]);
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

const LASER_NAMES = [
  'TruPulse 200i',
  'TruPulse 360i',
  'Vertex Laser Geo',
  'Leica DISTO',
  'Bosch GLM',
] as const;

it.each([...LASER_NAMES, 'Bluetooth altimeter' as const])('discovers only the %s', async (name) => {
  const { instruments } = await startAndScan(name);

  expect(instruments.map(({ driver }) => driver.modelName)).toEqual([name]);
});

it.each(LASER_NAMES)('receives one reading for one shot of a %s', async (name) => {
  const { bluetooth, readings } = await startAndConnect(name);

  bluetooth.fireShot();

  // The top is 30 m away and 27.5 m above the instrument.
  expect(readings).toMatchObject([{ slopeDistanceM: expect.closeTo(40.7) }]);
});

it.each(LASER_NAMES)('receives no distance for a failed shot of a %s', async (name) => {
  const { bluetooth, readings } = await startAndConnect(name);

  bluetooth.fireShot('miss');

  expect(readings.filter(({ slopeDistanceM }) => slopeDistanceM !== undefined)).toEqual([]);
});

it.each([
  { intervalMs: 20, expectedCount: 1 },
  { intervalMs: 1000, expectedCount: 2 },
])('counts identical sentences $intervalMs ms apart as $expectedCount', async (testCase) => {
  const { bluetooth, readings } = await startAndConnect();

  bluetooth.fireShot();
  jest.advanceTimersByTime(testCase.intervalMs);
  bluetooth.fireShot();

  expect(readings).toHaveLength(testCase.expectedCount);
});

it('reports a lost connection while the instrument is off', async () => {
  const { conditions, getStatus } = await startAndConnect();

  conditions.setState({ isDeviceOff: true });
  await jest.advanceTimersByTimeAsync(5000);

  expect(getStatus()).toBe('lost');
});

it('restarts the driver after each reconnection', async () => {
  const { bluetooth, readings } = await startAndConnect('Bosch GLM');

  for (let dropCount = 0; dropCount < 3; dropCount += 1) {
    bluetooth.dropLink();
    await jest.advanceTimersByTimeAsync(2000);
    bluetooth.fireShot();
  }

  expect(readings).toHaveLength(3);
});

it('closes a link that was lost', async () => {
  const { bluetooth } = await startAndConnect();
  const disconnect = jest.spyOn(bluetooth, 'disconnect');

  bluetooth.dropLink();

  expect(disconnect).toHaveBeenCalledWith('TruPulse 360i');
});

it('reconnects when Bluetooth is switched on again', async () => {
  const { conditions, getStatus } = await startAndConnect();

  conditions.setState({ bluetoothState: 'off' });
  conditions.setState({ bluetoothState: 'on' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('connected');
});

it('times out a connection attempt after 15 s', async () => {
  const { bluetooth, source, instruments } = await startAndScan();
  jest.spyOn(bluetooth, 'connect').mockReturnValue(new Promise(() => {}));

  const attempt = source.connectInstrument(instruments[0]);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await attempt).toBe(false);
});

it('connects when the instrument cannot be stored', async () => {
  const { source, instruments } = await startAndScan();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('storage is full'));

  expect(await source.connectInstrument(instruments[0])).toBe(true);
});

it('reconnects the remembered instrument after an app restart', async () => {
  await startAndConnect();

  const { getStatus } = startApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus()).toBe('connected');
});

it('does not remember a forgotten instrument after an app restart', async () => {
  await (await startAndConnect()).source.forgetInstrument();

  const { source } = startApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(source.store.getState().instrument).toBeNull();
});

it('does not start Bluetooth while no instrument is remembered', async () => {
  const getState = jest.spyOn(startApp().bluetooth, 'getState');

  await jest.advanceTimersByTimeAsync(5000);

  expect(getState).not.toHaveBeenCalled();
});
