import type { ConnectivityAdapter } from '@/adapters/connectivity/connectivityAdapter';
import type { FilesAdapter } from '@/adapters/files/filesAdapter';

import type { KeyValueStorage } from './storage/collection';

/** Everything that the services take from the device. */
export interface Environment {
  storage: KeyValueStorage;
  files: FilesAdapter;
  connectivity: ConnectivityAdapter;
  apiUrl: string;
  createId: () => string;
  getTimeMs: () => number;
}
