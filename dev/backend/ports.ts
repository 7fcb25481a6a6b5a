import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds `port` and releases it again. Returns the port that was bound. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function isPortFree(port: number): Promise<boolean> {
  return probePort(port).then(
    () => true,
    () => false,
  );
}
