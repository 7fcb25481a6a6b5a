import { sum } from 'd3-array';
import JSZip from 'jszip';

/** Byte positions in the end of central directory record (PKWARE APPNOTE 4.3.16). */
const END_RECORD = {
  length: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const END_RECORD_SIGNATURE = 0x06054b50;
/** The byte position of the entry's offset in a central directory header (APPNOTE 4.3.12). */
const ENTRY_OFFSET_POSITION = 42;
const IS_LITTLE_ENDIAN = true;

/** JSZip does not write ZIP64, so counts have 16 bits and offsets 32. */
const MAX_ENTRY_COUNT = 0xfffe;
const MAX_SIZE_BYTES = 4_000_000_000;

export class ArchiveTooLargeError extends Error {
  constructor(entryCount: number, sizeBytes: number) {
    super(`entryCount ${entryCount} or sizeBytes ${sizeBytes} exceeds the ZIP format's limits`);
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Builds an archive of one file and splits it into its entry and its central directory header. */
async function encodeFile(
  path: string,
  content: Uint8Array,
): Promise<{ entry: Uint8Array; directoryHeader: Uint8Array }> {
  const archive = await new JSZip()
    .file(path, content, { createFolders: false })
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
  const endRecord = createView(archive.subarray(-END_RECORD.length));
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, IS_LITTLE_ENDIAN);
  return {
    entry: archive.subarray(0, directoryOffset),
    // A copy, so that it does not keep `archive` in memory.
    directoryHeader: archive.slice(directoryOffset, -END_RECORD.length),
  };
}

/**
 * Writes a ZIP with one file in memory at a time. JSZip needs all of an archive's content before it
 * writes any, so it encodes each file alone, and this class joins the results under one directory.
 */
export class ZipWriter {
  private readonly directoryHeaders: Uint8Array[] = [];
  private offset = 0;

  constructor(private readonly appendBytes: (bytes: Uint8Array) => void) {}

  async addFile(path: string, content: Uint8Array): Promise<void> {
    const { entry, directoryHeader } = await encodeFile(path, content);
    const entryCount = this.directoryHeaders.length + 1;
    const sizeBytes = this.offset + entry.length;
    if (entryCount > MAX_ENTRY_COUNT || sizeBytes > MAX_SIZE_BYTES) {
      throw new ArchiveTooLargeError(entryCount, sizeBytes);
    }
    createView(directoryHeader).setUint32(ENTRY_OFFSET_POSITION, this.offset, IS_LITTLE_ENDIAN);
    this.appendBytes(entry);
    this.directoryHeaders.push(directoryHeader);
    this.offset = sizeBytes;
  }

  /** Completes the archive. */
  writeDirectory(): void {
    const entryCount = this.directoryHeaders.length;
    const directorySize = sum(this.directoryHeaders, (header) => header.length);
    const endRecord = new Uint8Array(END_RECORD.length);
    const view = createView(endRecord);
    view.setUint32(0, END_RECORD_SIGNATURE, IS_LITTLE_ENDIAN);
    view.setUint16(END_RECORD.diskEntryCount, entryCount, IS_LITTLE_ENDIAN);
    view.setUint16(END_RECORD.entryCount, entryCount, IS_LITTLE_ENDIAN);
    view.setUint32(END_RECORD.directorySize, directorySize, IS_LITTLE_ENDIAN);
    view.setUint32(END_RECORD.directoryOffset, this.offset, IS_LITTLE_ENDIAN);
    for (const bytes of [...this.directoryHeaders, endRecord]) this.appendBytes(bytes);
  }
}
