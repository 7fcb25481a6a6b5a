import type { BluetoothAdapter } from '@/adapters/bluetooth/bluetoothAdapter';
import type { Capability } from '@/domain/instruments/reading';

import { runOnAbort } from './abortSignals';
import type { InstrumentDriver, ReadingListener } from './drivers/instrumentDriver';
import { createInstrumentLink } from './instrumentLink';

const CONNECT_TIMEOUT_MS = 15_000;
/** Shorter than the interval between two shots, so an identical reading within it is a duplicate. */
const DUPLICATE_WINDOW_MS = 400;

export interface Instrument {
  deviceId: string;
  advertisedName: string | null;
  driver: InstrumentDriver;
}

function dropDuplicates(onReading: ReadingListener): ReadingListener {
  let previous = { json: '', timeMs: 0 };
  return (reading) => {
    const current = { json: JSON.stringify(reading), timeMs: Date.now() };
    const isDuplicate =
      current.json === previous.json && current.timeMs - previous.timeMs < DUPLICATE_WINDOW_MS;
    if (isDuplicate) return;
    previous = current;
    onReading(reading);
  };
}

/**
 * Connects to `instrument` and starts its driver. Aborting `controller` closes the connection, and
 * a failure, a timeout or a lost link aborts it. Resolves to null unless the driver started.
 */
export function openConnection(
  bluetooth: BluetoothAdapter,
  { deviceId, driver }: Instrument,
  controller: AbortController,
  onReading: ReadingListener,
): Promise<Capability[] | null> {
  const { signal } = controller;
  const close = (): void => controller.abort();

  async function startDriver(): Promise<Capability[] | null> {
    const characteristics = await bluetooth.connect(deviceId);
    if (signal.aborted) return null;
    runOnAbort(signal, bluetooth.watchDisconnection(deviceId, close));
    const link = createInstrumentLink(bluetooth, characteristics, signal);
    return driver.startReadings(link, dropDuplicates(onReading));
  }

  // A TruPulse refuses new connections until the old one is closed, so even a lost link is closed
  // explicitly. That call rejects only when there is nothing left to close.
  runOnAbort(signal, () => bluetooth.disconnect(deviceId).catch(() => {}));

  const timer = setTimeout(close, CONNECT_TIMEOUT_MS);
  return new Promise<Capability[] | null>((resolve) => {
    runOnAbort(signal, () => resolve(null));
    startDriver().then(resolve, close);
  }).finally(() => clearTimeout(timer));
}
