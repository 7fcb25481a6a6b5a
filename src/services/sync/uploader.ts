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

const MAX_RETRY_COUNT = 5;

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
        else await this.attemptUpload(upload.fileKey, signal);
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

  private async attemptUpload(fileKey: string, signal: AbortSignal): Promise<void> {
    this.activeUpload.setState({ fileKey, progress: 0 }, true);
    try {
      await this.sendFile(fileKey, signal);
      await this.context.database.uploads.remove([fileKey]);
      // The server has changed the scan's `uploadState` or `job`.
      this.requestSync(0);
    } catch (error) {
      if (getSessionEndReason(error)) throw error;
      if (!signal.aborted) await this.recordFailedAttempt(fileKey);
    } finally {
      this.activeUpload.setState(null, true);
    }
  }

  private async sendFile(fileKey: string, signal: AbortSignal): Promise<void> {
    // A progress event can arrive after its upload has ended.
    const onProgress = (progress: number): void => {
      if (this.activeUpload.getState()?.fileKey !== fileKey) return;
      this.activeUpload.setState({ fileKey, progress }, true);
    };
    try {
      await this.context.files.uploadFile(fileKey, { signal, onProgress });
    } catch (error) {
      // No record on the server names the file now. A push that names it again queues it again.
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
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
