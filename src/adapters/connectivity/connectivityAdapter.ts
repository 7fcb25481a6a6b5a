import type { AxiosAdapter } from 'axios';

/** The device's network: whether it has one, and the transports that run over it. */
export interface ConnectivityAdapter {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  watchOnline(listener: (isOnline: boolean) => void): () => void;
  sendRequest: AxiosAdapter;
  openSocket(url: string): WebSocket;
}
