import { create } from 'zustand';

import type { SharingAdapter } from '@/adapters/sharing/sharingAdapter';

import { createSimulatedSharing, type MemoryFile } from './simulatedSharing';

export const useSharingConditions = create(() => ({ isStorageFull: false }));

function downloadFile({ name, mimeType, chunks }: MemoryFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

const sharing = createSimulatedSharing(downloadFile);

/** Downloads the file that a phone would offer in its share sheet. */
export const browserSharing: SharingAdapter = {
  deleteFiles: sharing.deleteFiles,
  createFile(name, mimeType) {
    if (useSharingConditions.getState().isStorageFull) throw new Error(`no space left for ${name}`);
    return sharing.createFile(name, mimeType);
  },
};
