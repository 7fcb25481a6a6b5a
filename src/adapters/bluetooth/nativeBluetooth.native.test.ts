// Runs the library's own JavaScript over a fake of its native module, which follows the Swift and
// Java sources: errors are strings, and each callback takes the error first.
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { nativeBluetooth } from './nativeBluetooth';

jest.mock('react-native-ble-manager', () => {
  jest.requireActual('react-native').NativeModules.BleManager = {};
  return jest.requireActual('react-native-ble-manager');
});

const nativeModule = NativeModules.BleManager;
const isAndroid = Platform.OS === 'android';
const CHARACTERISTIC = {
  deviceId: 'laser',
  serviceUuid: '181a',
  uuid: '2a6d',
  isSubscribable: true,
};

function mockMethod(name: string, ...callbackArguments: unknown[]) {
  nativeModule[name] = jest.fn((...parameters) => parameters.at(-1)(...callbackArguments));
}

function mockEvent(name: string) {
  const listeners = new Set<(event: object) => unknown>();
  nativeModule[name] = (listener: (event: object) => unknown) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event: object) => Promise.all([...listeners].map((listener) => listener(event)));
}

beforeAll(() => mockMethod('start'));

beforeEach(() => {
  ['scan', 'stopScan', 'connect', 'requestMTU', 'startNotification', 'write'].forEach((name) =>
    mockMethod(name),
  );
  mockMethod('checkState', 'on');
  mockMethod('retrieveServices', null, {});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

it.each([
  ['on', 'on'],
  ['turning_off', 'off'],
  ['unauthorized', 'denied'],
  ['resetting', 'unknown'],
])('reports the state %s as %s', async (nativeState, expected) => {
  const emitState = mockEvent('onDidUpdateState');
  const listener = jest.fn();
  nativeBluetooth.watchState(listener);

  await emitState({ state: nativeState });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('starts the library once', async () => {
  await nativeBluetooth.getState();
  await nativeBluetooth.getState();

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

it('reports a missing runtime permission as denied on Android only', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await nativeBluetooth.getState()).toBe(isAndroid ? 'denied' : 'on');
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('at API level %d requests %j on Android only', async (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation();

  await nativeBluetooth.requestPermission();

  expect(request.mock.calls).toEqual(isAndroid ? [[expected]] : []);
});

it('reports a nameless advertisement until the scan is stopped', async () => {
  const emitPeripheral = mockEvent('onDiscoverPeripheral');
  const peripheral = { id: 'laser', rssi: -60, advertising: { serviceUUIDs: ['181A'] } };
  const listener = jest.fn();
  const stopScan = await nativeBluetooth.startScan(listener);

  await emitPeripheral(peripheral);
  await stopScan();
  await emitPeripheral(peripheral);

  expect(listener.mock.calls).toEqual([
    [{ deviceId: 'laser', name: null, serviceUuids: ['181a'], rssiDbm: -60 }],
  ]);
});

it('counts an indicate-only characteristic as subscribable', async () => {
  const characteristic = {
    service: '181A',
    characteristic: '2A6D',
    properties: { Indicate: 'Indicate' },
  };
  mockMethod('retrieveServices', null, { characteristics: [characteristic] });

  expect(await nativeBluetooth.connect('laser')).toEqual([CHARACTERISTIC]);
});

it('requests a larger MTU on Android only, and connects even if that fails', async () => {
  mockMethod('requestMTU', 'Error requesting MTU');

  await nativeBluetooth.connect('laser');

  expect(nativeModule.requestMTU).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('delivers only the subscribed characteristic, in any UUID form', async () => {
  const emitValue = mockEvent('onDidUpdateValueForCharacteristic');
  const longUuid = '00002a6d-0000-1000-8000-00805f9b34fb';
  const received: number[] = [];
  await nativeBluetooth.subscribe(CHARACTERISTIC, (bytes) => received.push(...bytes));

  await emitValue({ peripheral: 'laser', characteristic: '2A6D', value: [1] });
  await emitValue({ peripheral: 'laser', characteristic: longUuid, value: [2] });
  await emitValue({ peripheral: 'laser', characteristic: '2a6e', value: [3] });
  await emitValue({ peripheral: 'other', characteristic: '2a6d', value: [4] });

  expect(received).toEqual([1, 2]);
});

it('writes a plain array with response', async () => {
  await nativeBluetooth.write(CHARACTERISTIC, Uint8Array.of(0xc0, 0x55));

  expect(nativeModule.write.mock.calls[0].slice(0, 4)).toStrictEqual([
    'laser',
    '181a',
    '2a6d',
    [0xc0, 0x55],
  ]);
});
