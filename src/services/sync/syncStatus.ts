import { formatDateTime } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/numbers';
import type { Database } from '@/services/storage/database';
import { countUnreadableRecords } from '@/services/storage/unreadableValues';

import type { SyncFailure, SyncState } from './syncEngine';
import { hasUploadFailed } from './uploader';

interface SyncHeadline {
  kind: 'needsAttention' | 'offline' | 'failing' | 'syncing' | 'synced';
  /** One or two words. */
  label: string;
  /** One line. */
  description: string;
}

export interface SyncStatus extends SyncHeadline {
  isOnline: boolean;
  /** The records and files that exist only on this device. */
  unsyncedCount: number;
  /** True while an empty store may only mean that the account's records have not arrived. */
  isAwaitingFirstPull: boolean;
}

const FAILURE_DESCRIPTIONS: Record<SyncFailure, string> = {
  cantConnect: 'Can’t reach the server',
  serverError: 'The server has a problem',
  appOutdated: 'Update Windfirm to get new changes',
  storageError: 'Can’t save on this phone',
};

function countProblems(database: Database, { refusedRecords }: SyncState): number {
  return (
    refusedRecords.length +
    database.uploads.list().filter(hasUploadFailed).length +
    database.rescued.list().length +
    database.notices.list().length +
    countUnreadableRecords(database)
  );
}

/** Returns a text such as "3 changes and 1 file", or an empty one if nothing is waiting. */
function describeBacklog({ queue, uploads }: Database): string {
  const parts: string[] = [];
  if (queue.list().length > 0) parts.push(formatCount(queue.list().length, 'change'));
  if (uploads.list().length > 0) parts.push(formatCount(uploads.list().length, 'file'));
  return parts.join(' and ');
}

function getHeadline(database: Database, state: SyncState): SyncHeadline {
  const problemCount = countProblems(database, state);
  const backlog = describeBacklog(database);
  if (problemCount > 0) {
    const failure = state.isOnline ? state.failure : null;
    const description = failure ? FAILURE_DESCRIPTIONS[failure] : 'Some work needs attention';
    return { kind: 'needsAttention', label: `${formatNumber(problemCount)} to check`, description };
  }
  if (!state.isOnline) {
    const description = backlog ? `${backlog} waiting for signal` : 'Nothing is waiting to be sent';
    return { kind: 'offline', label: 'Offline', description };
  }
  if (state.failure) {
    const description = FAILURE_DESCRIPTIONS[state.failure];
    return { kind: 'failing', label: 'Not synced', description };
  }
  if (backlog || !state.lastSyncedAt) {
    const description = backlog ? `Sending ${backlog}` : 'Checking for changes';
    return { kind: 'syncing', label: 'Syncing', description };
  }
  const description = `Last synced ${formatDateTime(state.lastSyncedAt)}`;
  return { kind: 'synced', label: 'Synced', description };
}

export function getSyncStatus(database: Database, state: SyncState): SyncStatus {
  const { queue, uploads, rescued, cursor } = database;
  return {
    ...getHeadline(database, state),
    isOnline: state.isOnline,
    unsyncedCount: queue.list().length + uploads.list().length + rescued.list().length,
    isAwaitingFirstPull: cursor.list().length === 0 && state.isOnline && !state.failure,
  };
}
