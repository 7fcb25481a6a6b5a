import { sum } from 'd3-array';

import type { SharingAdapter } from '@/adapters/sharing/sharingAdapter';

export interface MemoryFile {
  name: string;
  mimeType: string;
  chunks: Uint8Array<ArrayBuffer>[];
}

export interface SimulatedSharing extends SharingAdapter {
  /** The outgoing files that have not been deleted. */
  files: Set<MemoryFile>;
}

/** Keeps outgoing files in memory, and calls `onShare` instead of opening a share sheet. */
export function createSimulatedSharing(onShare?: (file: MemoryFile) => void): SimulatedSharing {
  const files = new Set<MemoryFile>();
  return {
    files,
    deleteFiles: async () => files.clear(),

    createFile(name, mimeType) {
      const file: MemoryFile = { name, mimeType, chunks: [] };
      files.add(file);
      return {
        name,
        getSizeBytes: () => sum(file.chunks, (chunk) => chunk.length),
        appendBytes: (bytes) => void file.chunks.push(bytes.slice()),
        openShareSheet: async () => onShare?.(file),
        delete: () => void files.delete(file),
      };
    },
  };
}
