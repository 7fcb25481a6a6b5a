import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/adapters/bluetooth/bluetoothAdapter';
import type { Capability } from '@/domain/instruments/reading';

import type { ReadingListener } from './drivers/instrumentDriver';
import type { Instrument } from './openConnection';

export interface RememberedInstrument extends Instrument {
  /** What it could measure when it was last connected. */
  capabilities: Capability[];
}

export interface RangeFinderState {
  bluetoothState: BluetoothState;
  instrument: RememberedInstrument | null;
  /** `lost` follows a dropped link, and lasts until the instrument answers again. */
  connectionStatus: 'disconnected' | 'connected' | 'lost';
}

/** The app's one measuring instrument: a range finder or an altimeter. */
export interface RangeFinderSource {
  store: StoreApi<RangeFinderState>;
  /** Reconnects the remembered instrument as needed, until the returned function is called. */
  keepConnected(): () => void;
  /** Asks for the Bluetooth permission and updates `bluetoothState`. */
  requestAccess(): Promise<void>;
  /** Replaces the remembered instrument if `instrument` answers. Returns whether it did. */
  connectInstrument(instrument: Instrument): Promise<boolean>;
  forgetInstrument(): Promise<void>;
  watchReadings(listener: ReadingListener): () => void;
}
