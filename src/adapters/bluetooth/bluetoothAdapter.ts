/** `unknown` lasts while the system starts Bluetooth or shows its permission prompt. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** Every UUID is lower case, and has four hex digits if the Bluetooth SIG assigned it. */
export interface Advertisement {
  deviceId: string;
  name: string | null;
  serviceUuids: string[];
  rssiDbm: number;
}

export interface Characteristic {
  deviceId: string;
  serviceUuid: string;
  uuid: string;
  /** Whether it supports notifications or indications. */
  isSubscribable: boolean;
}

/** A Bluetooth LE central. Each function that takes a listener returns one that removes it. */
export interface BluetoothAdapter {
  /** On iOS the first call shows the permission prompt. */
  getState(): Promise<BluetoothState>;
  /** Shows Android's permission prompt if it is needed. `getState` gives the outcome. */
  requestPermission(): Promise<void>;
  watchState(listener: (state: BluetoothState) => void): () => void;
  startScan(listener: (advertisement: Advertisement) => void): Promise<() => Promise<void>>;
  /** Connects and discovers characteristics. On iOS it never times out: `disconnect` cancels it. */
  connect(deviceId: string): Promise<Characteristic[]>;
  disconnect(deviceId: string): Promise<void>;
  watchDisconnection(deviceId: string, listener: () => void): () => void;
  subscribe(
    characteristic: Characteristic,
    listener: (bytes: Uint8Array) => void,
  ): Promise<() => void>;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Writes with response. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
}
