/** A temporary file that is written in order to leave the app. */
export interface OutgoingFile {
  name: string;
  getSizeBytes(): number;
  appendBytes(bytes: Uint8Array): void;
  /** Resolves when the sheet closes, whether or not the user chose a destination. */
  openShareSheet(): Promise<void>;
  delete(): void;
}

export interface SharingAdapter {
  /** Creates an empty file. It does not replace an earlier file with the same `name`. */
  createFile(name: string, mimeType: string): OutgoingFile;
  /** Deletes every outgoing file, including those of earlier runs of the app. */
  deleteFiles(): Promise<void>;
}
