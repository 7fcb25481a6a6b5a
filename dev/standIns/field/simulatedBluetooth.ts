import type {
  Advertisement,
  BluetoothAdapter,
  BluetoothState,
  Characteristic,
} from '@/adapters/bluetooth/bluetoothAdapter';

import { type SimulatedShot, splitIntoNotifications } from './encodeFrames';
import type { ConditionStore } from './fieldConditions';
import { SIMULATED_DEVICES, type SimulatedDevice } from './simulatedDevices';
import { computeSightLine } from './simulatedSite';

const ADVERTISING_INTERVAL_MS = 300;

interface Connection {
  deviceId: string;
  hasStarted: boolean;
  listenersByUuid: Map<string, (bytes: Uint8Array) => void>;
}

/** A radio with one instrument in range, whose device id is its name. */
export class SimulatedBluetooth implements BluetoothAdapter {
  private connection: Connection | null = null;
  private readonly disconnectionListeners = new Set<() => void>();
  private shotCount = 0;

  constructor(private readonly conditions: ConditionStore) {
    conditions.subscribe(() => {
      if (this.connection && !this.isReachable(this.connection.deviceId)) this.dropLink();
    });
  }

  /** Sends the protocol bytes of a shot along the current aim, in 20-byte notifications. */
  fireShot(kind: SimulatedShot['kind'] = 'vector'): void {
    const { output } = this.getDevice();
    if (!output || !this.connection?.hasStarted) return;
    this.shotCount += 1;
    const bytes = output.encodeShot({ ...this.getDeviceState(), kind, counter: this.shotCount });
    const listener = this.connection.listenersByUuid.get(output.uuid);
    splitIntoNotifications(bytes).forEach((chunk) => listener?.(chunk));
  }

  dropLink(): void {
    this.connection = null;
    this.disconnectionListeners.forEach((listener) => listener());
  }

  async getState(): Promise<BluetoothState> {
    return this.conditions.getState().bluetoothState;
  }

  async requestPermission(): Promise<void> {}

  watchState(listener: (state: BluetoothState) => void): () => void {
    return this.conditions.subscribe(({ bluetoothState }, previous) => {
      if (bluetoothState !== previous.bluetoothState) listener(bluetoothState);
    });
  }

  async startScan(listener: (advertisement: Advertisement) => void): Promise<() => Promise<void>> {
    const timer = setInterval(() => {
      const deviceId = this.conditions.getState().deviceName;
      const { advertisedName, serviceUuid } = this.getDevice();
      listener({ deviceId: 'Headphones', name: 'Headphones', serviceUuids: [], rssiDbm: -48 });
      if (!this.isReachable(deviceId)) return;
      listener({ deviceId, name: advertisedName, serviceUuids: [serviceUuid], rssiDbm: -58 });
    }, ADVERTISING_INTERVAL_MS);
    return async () => clearInterval(timer);
  }

  async connect(deviceId: string): Promise<Characteristic[]> {
    if (!this.isReachable(deviceId)) throw new Error(`deviceId ${deviceId} is out of range`);
    const { serviceUuid, output, readableValues = {}, startCommand } = this.getDevice();
    this.connection = { deviceId, hasStarted: !startCommand, listenersByUuid: new Map() };
    const uuids = [...(output ? [output.uuid] : []), ...Object.keys(readableValues)];
    return uuids.map((uuid) => ({ deviceId, serviceUuid, uuid, isSubscribable: true }));
  }

  async disconnect(deviceId: string): Promise<void> {
    if (this.connection?.deviceId === deviceId) this.connection = null;
  }

  watchDisconnection(_deviceId: string, listener: () => void): () => void {
    this.disconnectionListeners.add(listener);
    return () => this.disconnectionListeners.delete(listener);
  }

  async subscribe(
    { uuid }: Characteristic,
    listener: (bytes: Uint8Array) => void,
  ): Promise<() => void> {
    const { listenersByUuid } = this.getConnection();
    listenersByUuid.set(uuid, listener);
    return () => listenersByUuid.delete(uuid);
  }

  async read({ uuid }: Characteristic): Promise<Uint8Array> {
    const readValue = this.getDevice().readableValues?.[uuid];
    if (!readValue) throw new Error(`The characteristic with uuid ${uuid} is not readable`);
    return readValue(this.getDeviceState());
  }

  async write(_characteristic: Characteristic, bytes: Uint8Array): Promise<void> {
    if (bytes.join() === this.getDevice().startCommand?.join()) {
      this.getConnection().hasStarted = true;
    }
  }

  private getConnection(): Connection {
    if (!this.connection) throw new Error('No device is connected');
    return this.connection;
  }

  private getDevice(): SimulatedDevice {
    return SIMULATED_DEVICES[this.conditions.getState().deviceName];
  }

  private getDeviceState(): Omit<SimulatedShot, 'kind' | 'counter'> {
    const conditions = this.conditions.getState();
    return { ...computeSightLine(conditions), isDisplayInFeet: conditions.isDisplayInFeet };
  }

  private isReachable(deviceId: string): boolean {
    const { deviceName, isDeviceOff, bluetoothState } = this.conditions.getState();
    return deviceId === deviceName && !isDeviceOff && bluetoothState === 'on';
  }
}
