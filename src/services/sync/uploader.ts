import { createStore } from 'zustand/vanilla';

import { listScanFileKeys } from '@/domain/fileKeys';
import type { Scan } from '@/domain/records';
import { getSessionEndReason, hasErrorCode } from '@/services/api/apiError';
import { Mutex } from '@/services/mutex';
import type { Database } from '@/services/storage/database';
import type { Upload } from '@/services/storage/types';

import { computeBackoffDelayMs } from './backoff';
import type { SyncContext } from './pushChanges';

export interface ActiveUpload {
  fileKey: string;
  /** From 0 to 1. */
  progress: number;
}

export const MAX_RETRY_COUNT = 5;

export function hasUploadFailed(upload: Upload): boolean {
  return upload.failedAttemptCount > MAX_RETRY_COUNT;
}

/** The server knows only `local` and `uploaded`; the device that has the files knows the rest. */
export function getUploadState({ uploads }: Database, scan: Scan): Scan['uploadState'] {
  const scanUploads = listScanFileKeys(scan).flatMap((fileKey) => uploads.get(fileKey) ?? []);
  if (scanUploads.length === 0) return scan.uploadState;
  return scanUploads.some(hasUploadFailed) ? 'failed' : 'uploading';
}

/** Uploads the files that the server lacks, one at a time. */
export class Uploader {
  readonly activeUpload = createStore<ActiveUpload | null>(() => null);
  private readonly mutex = new Mutex();
  private readonly retryTimesMs = new Map<string, number>();

  constructor(
    private readonly context: SyncContext,
    private readonly getTimeMs: () => number,
    private readonly requestSync: (delayMs: number) => void,
  ) {}

  /** Tries each due file once. Aborting `signal` uses no attempt. Rejects if the session ended. */
  uploadDueFiles(signal: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const upload of this.context.database.uploads.list()) {
        if (signal.aborted) return;
        if (hasUploadFailed(upload)) continue;
        const delayMs = (this.retryTimesMs.get(upload.fileKey) ?? 0) - this.getTimeMs();
        if (delayMs > 0) this.requestSync(delayMs);
        else await this.attemptUpload(upload, signal);
      }
    });
  }

  /** Gives every file its full number of attempts again, due at once. */
  async resetAttempts(): Promise<void> {
    const { mutex, uploads } = this.context.database;
    this.retryTimesMs.clear();
    await mutex.runExclusive(() =>
      uploads.write(uploads.list().map((upload) => ({ ...upload, failedAttemptCount: 0 }))),
    );
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitUntilIdle();
  }

  private async attemptUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { fileKey } = upload;
    const { database, files } = this.context;
    const onProgress = (progress: number): void => this.reportProgress({ fileKey, progress });
    this.activeUpload.setState({ fileKey, progress: 0 }, true);
    try {
      const hasFile = await files.hasLocalFile(fileKey);
      if (hasFile) await files.uploadFile(fileKey, { signal, onProgress });
      await database.uploads.remove([fileKey]);
      // The server has changed the scan's `uploadState` or `job`.
      this.requestSync(0);
    } catch (error) {
      if (getSessionEndReason(error)) throw error;
      if (hasErrorCode(error, 'notFound')) await this.removeUnreferencedUpload(upload);
      else if (!signal.aborted) await this.recordFailedAttempt(fileKey);
    } finally {
      this.activeUpload.setState(null, true);
    }
  }

  /** A progress event can arrive after its upload has ended. */
  private reportProgress(upload: ActiveUpload): void {
    const isActive = this.activeUpload.getState()?.fileKey === upload.fileKey;
    if (isActive) this.activeUpload.setState(upload, true);
  }

  /** No record on the server names the file. It stays only if a push has requested it since. */
  private removeUnreferencedUpload(upload: Upload): Promise<void> {
    const { mutex, uploads } = this.context.database;
    return mutex.runExclusive(async () => {
      if (uploads.get(upload.fileKey) === upload) await uploads.remove([upload.fileKey]);
    });
  }

  private recordFailedAttempt(fileKey: string): Promise<void> {
    const { mutex, uploads } = this.context.database;
    return mutex.runExclusive(async () => {
      const upload = uploads.get(fileKey);
      if (!upload) return;
      const failedAttemptCount = upload.failedAttemptCount + 1;
      const delayMs = computeBackoffDelayMs(failedAttemptCount);
      this.retryTimesMs.set(fileKey, this.getTimeMs() + delayMs);
      this.requestSync(delayMs);
      await uploads.write([{ ...upload, failedAttemptCount }]);
    });
  }
}
