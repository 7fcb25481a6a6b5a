import type { Task } from '@/domain/task';

const CHUNK_SIZE_BYTES = 32_768;

/**
 * Decodes `bytes`, with U+FFFD for each invalid sequence. On a phone `TextDecoder` is written in
 * JavaScript, and one call for a large file would block the UI for seconds.
 */
export function* decodeUtf8(bytes: Uint8Array): Task<string> {
  const decoder = new TextDecoder();
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunkBytes = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    chunks.push(decoder.decode(chunkBytes, { stream: true }));
    yield offset / bytes.length;
  }
  chunks.push(decoder.decode());
  return chunks.join('');
}
