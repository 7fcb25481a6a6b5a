import type { ConnectivityAdapter } from '@/adapters/connectivity/connectivityAdapter';
import type { FilesAdapter } from '@/adapters/files/filesAdapter';

import { createSimulatedFiles, type Disk } from './simulatedFiles';

export const FILES_CACHE_NAME = 'windfirm-files';

function openCache(): Promise<Cache> {
  return caches.open(FILES_CACHE_NAME);
}

const cacheDisk: Disk = {
  createUri: (bytes) => URL.createObjectURL(new Blob([bytes])),

  async listPaths() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },

  async read(path) {
    const cache = await openCache();
    const response = await cache.match(`/${path}`);
    return response && new Uint8Array(await response.arrayBuffer());
  },

  async write(path, bytes) {
    const cache = await openCache();
    await cache.put(`/${path}`, new Response(bytes));
  },

  async remove(path) {
    const cache = await openCache();
    await cache.delete(`/${path}`);
  },
};

/** Returns files held in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserFiles(connectivity: ConnectivityAdapter): FilesAdapter {
  return createSimulatedFiles(cacheDisk, connectivity);
}
