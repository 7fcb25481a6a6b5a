import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';
import axios from 'axios';

import type { ConnectivityAdapter } from '@/adapters/connectivity/connectivityAdapter';
import type { FilesAdapter } from '@/adapters/files/filesAdapter';

/** Where a stand-in keeps its bytes. */
export interface Disk {
  listPaths(): Promise<string[]>;
  read(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(path: string): Promise<void>;
  createUri(bytes: Uint8Array<ArrayBuffer>): string;
}

/** Returns a files adapter on `disk` whose transfers run over `connectivity`. */
export function createSimulatedFiles(disk: Disk, connectivity: ConnectivityAdapter): FilesAdapter {
  const http = axios.create({ adapter: connectivity.sendRequest });

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await disk.read(path);
    if (!bytes) throw new Error(`no file at path ${path}`);
    return bytes;
  }

  return {
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    getUri: async (path) => disk.createUri(await readBytes(path)),
    hasFile: async (path) => (await disk.listPaths()).includes(path),
    deleteFile: disk.remove,
    // The simulated pickers make no copies.
    deleteCachedFiles: async () => undefined,

    async listFiles(directory) {
      const prefix = `${directory}/`;
      const paths = (await disk.listPaths()).filter((path) => path.startsWith(prefix));
      return paths.map((path) => path.slice(prefix.length));
    },

    async computeChecksum(path) {
      const bytes = await readBytes(path);
      return { sizeBytes: bytes.length, md5: bytesToHex(md5(bytes)) };
    },

    writeFile(path, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return disk.write(path, new Uint8Array(bytes));
    },

    async uploadFile(path, { url, headers, signal, onProgress }) {
      const { buffer } = await readBytes(path);
      const { status, data } = await http.put<string>(url, buffer, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return { status, body: data };
    },

    async downloadFile(path, { url, headers, signal, onProgress }) {
      const { data } = await http.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      await disk.write(path, new Uint8Array(data));
    },
  };
}
