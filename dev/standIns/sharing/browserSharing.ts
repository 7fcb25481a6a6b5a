import { createSimulatedSharing, type MemoryFile } from './simulatedSharing';

function downloadFile({ name, mimeType, chunks }: MemoryFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the file that a phone would offer in its share sheet. */
export const browserSharing = createSimulatedSharing(downloadFile);
