import { createStore } from 'zustand/vanilla';

import type { RefusedRecord } from '@/domain/records';
import { ApiError, getSessionEndReason, type SessionEndReason } from '@/services/api/apiError';
import { Emitter } from '@/services/emitter';
import type { Environment } from '@/services/environment';
import { Mutex } from '@/services/mutex';
import { CURSOR_ID } from '@/services/storage/database';
import { countUnreadableRecords } from '@/services/storage/unreadableValues';

import { computeBackoffDelayMs } from './backoff';
import { connectLiveUpdates } from './liveUpdates';
import { pullChanges } from './pullChanges';
import { pushChanges, type SyncContext } from './pushChanges';
import { Uploader } from './uploader';

export type SyncFailure = 'cantConnect' | 'serverError' | 'appOutdated' | 'storageError';

export interface SyncState {
  isOnline: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  failure: SyncFailure | null;
  refusedRecords: RefusedRecord[];
  /** Null until a sync has succeeded since the app started. */
  lastSyncedAt: string | null;
}

const POLL_INTERVAL_MS = 30_000;
/** Batches consecutive keystrokes into one push. */
const EDIT_DELAY_MS = 750;

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'storageError';
  if (error.code === 'schemaMismatch') return 'appOutdated';
  return error.code === 'cantConnect' ? 'cantConnect' : 'serverError';
}

/** Decides when to push, pull and upload. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({
    isOnline: true,
    failure: null,
    refusedRecords: [],
    lastSyncedAt: null,
  }));
  /** Fires when the server refuses the session's token. */
  readonly sessionEnds = new Emitter<SessionEndReason>();
  readonly uploader: Uploader;

  private readonly mutex = new Mutex();
  private waitingSync: Promise<boolean> | null = null;
  private abortController = new AbortController();
  private failureCount = 0;
  private timer: { id: ReturnType<typeof setTimeout>; dueTimeMs: number } | null = null;
  private stopWatchingOnline: (() => void) | null = null;
  /** Set while the engine is started and the device is online. */
  private disconnectLiveUpdates: (() => void) | null = null;

  constructor(
    private readonly environment: Environment,
    private readonly context: SyncContext,
    private readonly token: string,
  ) {
    this.uploader = new Uploader(context, environment.getTimeMs, (delayMs) =>
      this.requestSync(delayMs),
    );
    context.database.queue.edits.subscribe(() => this.handleEdit());
  }

  start(): void {
    this.stopWatchingOnline = this.environment.connectivity.watchOnline((isOnline) => {
      this.state.setState({ isOnline });
      if (isOnline) this.connect();
      else this.disconnect();
    });
  }

  /** Aborts the requests in flight and resolves once the engine writes nothing more. */
  async stop(): Promise<void> {
    this.stopWatchingOnline?.();
    this.disconnect();
    await this.mutex.waitUntilIdle();
    await this.uploader.waitUntilIdle();
  }

  /** Schedules a sync within `delayMs`. Does nothing while stopped or offline. */
  requestSync(delayMs = 0): void {
    const dueTimeMs = performance.now() + delayMs;
    if (!this.disconnectLiveUpdates || (this.timer && this.timer.dueTimeMs <= dueTimeMs)) return;
    this.cancelTimer();
    const id = setTimeout(() => {
      this.timer = null;
      void this.synchronise();
    }, delayMs);
    this.timer = { id, dueTimeMs };
  }

  /** Pushes, pulls, then uploads. Never rejects: `state` reports a failure. */
  async synchronise(): Promise<void> {
    const { signal } = this.abortController;
    // Calls made during a sync share the one that follows it.
    this.waitingSync ??= this.mutex.runExclusive(() => {
      this.waitingSync = null;
      return this.exchangeRecords(this.abortController.signal);
    });
    // Uploads wait while the server is unavailable, so that they use no attempts.
    if (!(await this.waitingSync)) return;
    await this.uploader.uploadDueFiles(signal).catch((error) => this.reportFailure(error));
  }

  /** Syncs now, tries failed uploads again, and pulls everything if a stored record is damaged. */
  async retryAll(): Promise<void> {
    const { database } = this.context;
    if (countUnreadableRecords(database) > 0) {
      await this.mutex.runExclusive(() => database.cursor.remove([CURSOR_ID]));
    }
    await this.uploader.resetAttempts();
    await this.synchronise();
  }

  /** Pulls from the beginning. Unlike `synchronise`, it rejects on a failure. */
  pullAllRecords(): Promise<void> {
    const { database, api } = this.context;
    return this.mutex.runExclusive(async () => {
      await database.cursor.remove([CURSOR_ID]);
      await pullChanges(database, api, this.abortController.signal);
    });
  }

  /** Pushes and pulls. Returns whether uploads may follow. */
  private async exchangeRecords(signal: AbortSignal): Promise<boolean> {
    try {
      this.state.setState({ refusedRecords: await pushChanges(this.context, signal) });
      await pullChanges(this.context.database, this.context.api, signal);
    } catch (error) {
      if (!signal.aborted) this.reportFailure(error);
      return classifyFailure(error) === 'appOutdated';
    }
    this.failureCount = 0;
    const lastSyncedAt = new Date(this.environment.getTimeMs()).toISOString();
    this.state.setState({ failure: null, lastSyncedAt });
    this.requestSync(POLL_INTERVAL_MS);
    return true;
  }

  /** An edit may be the fix for a refusal, so the record counts as waiting again. */
  private handleEdit(): void {
    const { queue } = this.context.database;
    this.state.setState(({ refusedRecords }) => ({
      refusedRecords: refusedRecords.filter(({ recordId }) => queue.isUnchangedSinceSent(recordId)),
    }));
    this.requestSync(EDIT_DELAY_MS);
  }

  private reportFailure(error: unknown): void {
    this.failureCount += 1;
    this.state.setState({ failure: classifyFailure(error) });
    this.requestSync(computeBackoffDelayMs(this.failureCount));
    const sessionEndReason = getSessionEndReason(error);
    if (sessionEndReason) this.sessionEnds.emit(sessionEndReason);
  }

  private connect(): void {
    if (this.disconnectLiveUpdates) return;
    if (this.abortController.signal.aborted) this.abortController = new AbortController();
    this.state.setState({ failure: null });
    this.disconnectLiveUpdates = connectLiveUpdates(this.environment, this.token, () =>
      this.requestSync(),
    );
    this.requestSync();
  }

  private disconnect(): void {
    this.disconnectLiveUpdates?.();
    this.disconnectLiveUpdates = null;
    this.cancelTimer();
    this.abortController.abort();
  }

  private cancelTimer(): void {
    clearTimeout(this.timer?.id);
    this.timer = null;
  }
}
