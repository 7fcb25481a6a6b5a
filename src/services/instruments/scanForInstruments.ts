import type { BluetoothAdapter } from '@/adapters/bluetooth/bluetoothAdapter';

import { waitUnlessAborted } from './abortSignals';
import { DRIVERS } from './drivers/driverTable';
import type { Instrument } from './openConnection';

const SCAN_DURATION_MS = 10_000;

export interface DiscoveredInstrument extends Instrument {
  rssiDbm: number;
}

/** Reports the supported instruments in order of discovery, until the scan ends or is aborted. */
export async function scanForInstruments(
  bluetooth: BluetoothAdapter,
  signal: AbortSignal,
  onChange: (instruments: DiscoveredInstrument[]) => void,
): Promise<void> {
  const instrumentsById = new Map<string, DiscoveredInstrument>();
  const stopScan = await bluetooth.startScan((advertisement) => {
    const driver = DRIVERS.find((candidate) => candidate.matchesAdvertisement(advertisement));
    const { deviceId, name, rssiDbm } = advertisement;
    if (!driver || instrumentsById.has(deviceId)) return;
    instrumentsById.set(deviceId, { deviceId, advertisedName: name, driver, rssiDbm });
    onChange([...instrumentsById.values()]);
  });

  await waitUnlessAborted(SCAN_DURATION_MS, signal);
  await stopScan();
}
