import type { FilesAdapter, FileTransfer } from '@/adapters/files/filesAdapter';
import { SCAN_FILE_EXTENSION } from '@/domain/fileKeys';
import type { ApiClient } from '@/services/api/apiClient';
import { parseErrorReply } from '@/services/api/apiError';
import { Mutex } from '@/services/mutex';

export type TransferOptions = Pick<FileTransfer, 'signal' | 'onProgress'>;

/** The file is not on this device, and the server is unreachable or does not have it yet. */
export class FileUnavailableError extends Error {
  constructor(fileKey: string, cause: unknown) {
    super(`cannot download fileKey ${fileKey}`, { cause });
  }
}

const UPLOAD_SUCCESS_STATUS = 204;

function getRoute(fileKey: string): string {
  if (!fileKey.endsWith(SCAN_FILE_EXTENSION)) return `/files/${fileKey}`;
  return `/scans/${fileKey.slice(0, -SCAN_FILE_EXTENSION.length)}/file`;
}

/**
 * One user's files by key. A key's content never changes. Reading downloads a file that is not on
 * this device. Write a file before saving the record that names it; sync then uploads it.
 */
export class FileStore {
  private readonly downloadMutexes = new Map<string, Mutex>();

  constructor(
    private readonly adapter: FilesAdapter,
    private readonly api: ApiClient,
    private readonly userId: string,
  ) {}

  async readBytes(fileKey: string, options?: TransferOptions): Promise<Uint8Array> {
    await this.downloadIfMissing(fileKey, options);
    return this.adapter.readBytes(this.getPath(fileKey));
  }

  async readText(fileKey: string, options?: TransferOptions): Promise<string> {
    await this.downloadIfMissing(fileKey, options);
    return this.adapter.readText(this.getPath(fileKey));
  }

  async getUri(fileKey: string, options?: TransferOptions): Promise<string> {
    await this.downloadIfMissing(fileKey, options);
    return this.adapter.getUri(this.getPath(fileKey));
  }

  writeFile(fileKey: string, content: Uint8Array | string): Promise<void> {
    return this.adapter.writeFile(this.getPath(fileKey), content);
  }

  hasLocalFile(fileKey: string): Promise<boolean> {
    return this.adapter.hasFile(this.getPath(fileKey));
  }

  listLocalFileKeys(): Promise<string[]> {
    return this.adapter.listFiles(this.userId);
  }

  async deleteLocalFiles(fileKeys: readonly string[]): Promise<void> {
    for (const fileKey of fileKeys) await this.adapter.deleteFile(this.getPath(fileKey));
  }

  /** Rejects with an `ApiError` if the server refuses the file. */
  async uploadFile(fileKey: string, options: TransferOptions): Promise<void> {
    const path = this.getPath(fileKey);
    const { sizeBytes, md5 } = await this.adapter.computeChecksum(path);
    const { status, body } = await this.adapter.uploadFile(path, {
      ...options,
      url: `${this.api.baseUrl}${getRoute(fileKey)}?sizeBytes=${sizeBytes}&md5=${md5}`,
      headers: { ...this.api.authHeaders, 'Content-Type': 'application/octet-stream' },
    });
    if (status !== UPLOAD_SUCCESS_STATUS) throw parseErrorReply(status, body);
  }

  private getPath(fileKey: string): string {
    return `${this.userId}/${fileKey}`;
  }

  private downloadIfMissing(fileKey: string, options?: TransferOptions): Promise<void> {
    const mutex = this.downloadMutexes.get(fileKey) ?? new Mutex();
    this.downloadMutexes.set(fileKey, mutex);
    return mutex.runExclusive(async () => {
      if (await this.hasLocalFile(fileKey)) return;
      const { baseUrl, authHeaders } = this.api;
      const transfer = { ...options, url: baseUrl + getRoute(fileKey), headers: authHeaders };
      try {
        await this.adapter.downloadFile(this.getPath(fileKey), transfer);
      } catch (error) {
        throw new FileUnavailableError(fileKey, error);
      }
    });
  }
}
