import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import type { BluetoothAdapter, BluetoothState } from './bluetoothAdapter';

const ANDROID_12_API_LEVEL = 31;
/** Android keeps the minimum MTU unless asked, and so cuts a notification at 20 bytes. */
const REQUESTED_MTU_BYTES = 185;
const ASSIGNED_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

const STATES: Record<BleState, BluetoothState> = {
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.TurningOn]: 'off',
  [BleState.TurningOff]: 'off',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
  [BleState.Resetting]: 'unknown',
  [BleState.Unknown]: 'unknown',
};

/** The library reports a UUID in either case, and an assigned one in its short or long form. */
function normaliseUuid(uuid: string): string {
  return uuid.toLowerCase().replace(ASSIGNED_UUID_PATTERN, '$1');
}

function getAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** Android reports the radio's state whether or not the app may use it. */
async function convertState(state: BleState): Promise<BluetoothState> {
  const grants = await Promise.all(
    getAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean) ? STATES[state] : 'denied';
}

let startPromise: Promise<void> | undefined;

export const nativeBluetooth: BluetoothAdapter = {
  async getState() {
    // A second start() would replace the iOS central manager and drop its connections.
    startPromise ??= BleManager.start({ showAlert: false });
    try {
      await startPromise;
    } catch {
      return 'unsupported';
    }
    return convertState(await BleManager.checkState());
  },

  async requestPermission() {
    if (Platform.OS === 'android')
      await PermissionsAndroid.requestMultiple(getAndroidPermissions());
  },

  watchState(listener) {
    const subscription = BleManager.onDidUpdateState(async ({ state }) =>
      listener(await convertState(state)),
    );
    return () => subscription.remove();
  },

  async startScan(listener) {
    const subscription = BleManager.onDiscoverPeripheral(({ id, name, rssi, advertising }) =>
      listener({
        deviceId: id,
        name: advertising.localName ?? name ?? null,
        serviceUuids: (advertising.serviceUUIDs ?? []).map(normaliseUuid),
        rssiDbm: rssi,
      }),
    );
    try {
      // No service filter: some instruments can be recognised only by name.
      await BleManager.scan({ scanMode: BleScanMode.LowLatency });
    } catch (error) {
      subscription.remove();
      throw error;
    }
    return () => {
      subscription.remove();
      return BleManager.stopScan();
    };
  },

  async connect(deviceId) {
    await BleManager.connect(deviceId);
    const { characteristics = [] } = await BleManager.retrieveServices(deviceId);
    if (Platform.OS === 'android') {
      // A device that refuses sends 20-byte notifications, which the decoders reassemble.
      await BleManager.requestMTU(deviceId, REQUESTED_MTU_BYTES).catch(() => undefined);
    }
    return characteristics.map(({ service, characteristic, properties }) => ({
      deviceId,
      serviceUuid: normaliseUuid(service),
      uuid: normaliseUuid(characteristic),
      isSubscribable: Boolean(properties.Notify ?? properties.Indicate),
    }));
  },

  disconnect: (deviceId) => BleManager.disconnect(deviceId),

  watchDisconnection(deviceId, listener) {
    const subscription = BleManager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === deviceId) listener();
    });
    return () => subscription.remove();
  },

  async subscribe({ deviceId, serviceUuid, uuid }, listener) {
    // startNotification selects indications when the characteristic cannot notify.
    await BleManager.startNotification(deviceId, serviceUuid, uuid);
    const subscription = BleManager.onDidUpdateValueForCharacteristic((event) => {
      if (event.peripheral === deviceId && normaliseUuid(event.characteristic) === uuid) {
        listener(Uint8Array.from(event.value));
      }
    });
    return () => subscription.remove();
  },

  async read({ deviceId, serviceUuid, uuid }) {
    return Uint8Array.from(await BleManager.read(deviceId, serviceUuid, uuid));
  },

  write: ({ deviceId, serviceUuid, uuid }, bytes) =>
    BleManager.write(deviceId, serviceUuid, uuid, Array.from(bytes)),
};
