import type { ConnectivityAdapter } from '@/adapters/connectivity/connectivityAdapter';
import type { FilesAdapter } from '@/adapters/files/filesAdapter';

import { createSimulatedFiles, type Disk } from './simulatedFiles';

/** Returns files held in memory, for Jest and Node. Its URIs are base64 data URIs. */
export function createMemoryFiles(connectivity: ConnectivityAdapter): FilesAdapter {
  const files = new Map<string, Uint8Array>();
  const disk: Disk = {
    listPaths: async () => [...files.keys()],
    read: async (path) => files.get(path)?.slice(),
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => void files.delete(path),
    createUri: (bytes) => `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
  };
  return createSimulatedFiles(disk, connectivity);
}
