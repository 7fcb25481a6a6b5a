import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { BluetoothAdapter, BluetoothState } from '@/adapters/bluetooth/bluetoothAdapter';

import { runOnAbort } from './abortSignals';
import type { ReadingListener } from './drivers/instrumentDriver';
import { loadInstrument, removeInstrument, saveInstrument } from './instrumentSettings';
import { type Instrument, openConnection } from './openConnection';
import type { RangeFinderSource, RangeFinderState } from './rangeFinderSource';

const RECONNECT_INTERVAL_MS = 2000;

class BluetoothRangeFinder implements RangeFinderSource {
  readonly store = createStore<RangeFinderState>(() => ({
    bluetoothState: 'unknown',
    instrument: null,
    connectionStatus: 'disconnected',
  }));

  private readonly readingListeners = new Set<ReadingListener>();
  private readonly instrumentLoaded = loadInstrument().then((instrument) =>
    this.store.setState({ instrument }),
  );
  /** Controls the open connection, or the attempt that is in progress. */
  private connection: AbortController | null = null;
  private isWatchingState = false;

  constructor(private readonly bluetooth: BluetoothAdapter) {}

  keepConnected(): () => void {
    void this.resumeConnection();
    const timer = setInterval(() => this.reconnect(), RECONNECT_INTERVAL_MS);
    // Android sends no event when the user grants the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && this.isWatchingState) void this.refreshBluetoothState();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }

  async requestAccess(): Promise<void> {
    await this.bluetooth.requestPermission();
    await this.refreshBluetoothState();
  }

  async connectInstrument(instrument: Instrument): Promise<boolean> {
    await this.instrumentLoaded;
    this.closeConnection();
    return this.attemptConnection(instrument);
  }

  async forgetInstrument(): Promise<void> {
    this.closeConnection();
    this.store.setState({ instrument: null });
    await removeInstrument();
  }

  watchReadings(listener: ReadingListener): () => void {
    this.readingListeners.add(listener);
    return () => this.readingListeners.delete(listener);
  }

  /** Leaves Bluetooth untouched without an instrument, since iOS prompts on its first use. */
  private async resumeConnection(): Promise<void> {
    await this.instrumentLoaded;
    if (this.store.getState().instrument) await this.refreshBluetoothState();
  }

  private async refreshBluetoothState(): Promise<void> {
    if (!this.isWatchingState) this.bluetooth.watchState((state) => this.setBluetoothState(state));
    this.isWatchingState = true;
    const state = await this.bluetooth.getState();
    // The event that ends `unknown` may already have arrived.
    if (state !== 'unknown') this.setBluetoothState(state);
  }

  private setBluetoothState(bluetoothState: BluetoothState): void {
    this.store.setState({ bluetoothState });
    if (bluetoothState === 'on') this.reconnect();
    else this.connection?.abort();
  }

  private reconnect(): void {
    const { instrument, bluetoothState } = this.store.getState();
    if (instrument && bluetoothState === 'on' && !this.connection) {
      void this.attemptConnection(instrument);
    }
  }

  private async attemptConnection(instrument: Instrument): Promise<boolean> {
    const connection = new AbortController();
    this.connection = connection;
    runOnAbort(connection.signal, () => (this.connection = null));

    const capabilities = await openConnection(this.bluetooth, instrument, connection, (reading) =>
      this.readingListeners.forEach((listener) => listener(reading)),
    );
    if (!capabilities) return false;

    const remembered = { ...instrument, capabilities };
    this.store.setState({ instrument: remembered, connectionStatus: 'connected' });
    runOnAbort(connection.signal, () => this.store.setState({ connectionStatus: 'lost' }));
    // With full storage the connection still works, and the next one saves it again.
    await saveInstrument(remembered).catch(() => {});
    return true;
  }

  private closeConnection(): void {
    this.connection?.abort();
    this.store.setState({ connectionStatus: 'disconnected' });
  }
}

const sourcesByAdapter = new WeakMap<BluetoothAdapter, RangeFinderSource>();

/** Returns the one source of `bluetooth`, so that every screen shares its connection. */
export function getRangeFinderSource(bluetooth: BluetoothAdapter): RangeFinderSource {
  const source = sourcesByAdapter.get(bluetooth) ?? new BluetoothRangeFinder(bluetooth);
  sourcesByAdapter.set(bluetooth, source);
  return source;
}
