export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface FileChecksum {
  sizeBytes: number;
  /** Lower-case hexadecimal. */
  md5: string;
}

export interface UploadReply {
  status: number;
  body: string;
}

/**
 * The app's private files. A path is `<directory>/<name>`, relative to the document directory.
 * A file that is written or downloaded appears whole or not at all.
 */
export interface FilesAdapter {
  hasFile(path: string): Promise<boolean>;
  /** Returns the file names in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Returns a URI that an image component can display. */
  getUri(path: string): Promise<string>;
  computeChecksum(path: string): Promise<FileChecksum>;
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes what the pickers, the camera and the printer have left in the cache directory. */
  deleteCachedFiles(): Promise<void>;
  /** Sends the file as the body of a PUT. Rejects only if no reply arrives. */
  uploadFile(path: string, transfer: FileTransfer): Promise<UploadReply>;
  /** Rejects unless the reply's status is 2xx. */
  downloadFile(path: string, transfer: FileTransfer): Promise<void>;
}
