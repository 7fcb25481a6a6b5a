import type { Environment } from '@/services/environment';

import { computeBackoffDelayMs } from './backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Calls `onSignal` whenever the server has changes to pull or has ended the session, and reconnects
 * with backoff. Returns the function that disconnects.
 */
export function connectLiveUpdates(
  { apiUrl, connectivity }: Pick<Environment, 'apiUrl' | 'connectivity'>,
  token: string,
  onSignal: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = connectivity.openSocket(`${apiUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    // The only message is `changesAvailable`.
    socket.onmessage = () => {
      failureCount = 0;
      onSignal();
    };
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) onSignal();
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, computeBackoffDelayMs(failureCount));
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    // On Android, close() does nothing to a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.onclose = null;
    socket.close();
  };
}
