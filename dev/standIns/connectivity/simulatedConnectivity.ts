import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { ConnectivityAdapter } from '@/adapters/connectivity/connectivityAdapter';
import { Emitter } from '@/services/emitter';

export interface SimulatedConnectivity extends ConnectivityAdapter {
  isOnline(): boolean;
  /** Going offline fails this device's requests, also those in flight, and closes its sockets. */
  setOnline(isOnline: boolean): void;
}

type Transport = Partial<Pick<ConnectivityAdapter, 'sendRequest' | 'openSocket'>>;

const sendWithDefaultAdapter: AxiosAdapter = (config) => axios.getAdapter(['xhr', 'http'])(config);

export function createSimulatedConnectivity({
  sendRequest = sendWithDefaultAdapter,
  openSocket = (url) => new WebSocket(url),
}: Transport = {}): SimulatedConnectivity {
  const changes = new Emitter<boolean>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,

    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },

    watchOnline(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },

    async sendRequest(config) {
      if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const unsubscribe = changes.subscribe(abortRequest);
      config.signal?.addEventListener?.('abort', abortRequest);
      try {
        return await sendRequest({ ...config, signal: controller.signal });
      } finally {
        unsubscribe();
        config.signal?.removeEventListener?.('abort', abortRequest);
      }
    },

    openSocket(url) {
      if (!isOnline) throw new Error(`cannot open ${url} while offline`);
      const socket = openSocket(url);
      const unsubscribe = changes.subscribe(() => socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
