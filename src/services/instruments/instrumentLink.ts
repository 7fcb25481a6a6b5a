import type { BluetoothAdapter, Characteristic } from '@/adapters/bluetooth/bluetoothAdapter';

import { runOnAbort } from './abortSignals';

/** What a driver can do with a connected device. Characteristics are addressed by UUID. */
export interface InstrumentLink {
  characteristics: Characteristic[];
  /** Aborts when the connection closes. */
  signal: AbortSignal;
  hasCharacteristic(uuid: string): boolean;
  /** The listener is removed when the connection closes. */
  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): Promise<void>;
  read(uuid: string): Promise<Uint8Array>;
  write(uuid: string, bytes: Uint8Array): Promise<void>;
}

export function createInstrumentLink(
  bluetooth: BluetoothAdapter,
  characteristics: Characteristic[],
  signal: AbortSignal,
): InstrumentLink {
  const characteristicsByUuid = new Map(characteristics.map((entry) => [entry.uuid, entry]));

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristicsByUuid.get(uuid);
    if (!characteristic) throw new Error(`The device has no characteristic with uuid ${uuid}`);
    return characteristic;
  }

  return {
    characteristics,
    signal,
    hasCharacteristic: (uuid) => characteristicsByUuid.has(uuid),
    async subscribe(uuid, listener) {
      runOnAbort(signal, await bluetooth.subscribe(getCharacteristic(uuid), listener));
    },
    read: (uuid) => bluetooth.read(getCharacteristic(uuid)),
    write: (uuid, bytes) => bluetooth.write(getCharacteristic(uuid), bytes),
  };
}
