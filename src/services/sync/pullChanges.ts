import type { ApiClient } from '@/services/api/apiClient';
import { zPullReply } from '@/services/api/generated/zod.gen';
import type { Database } from '@/services/storage/database';
import { listRecordIds } from '@/services/storage/deletion';
import type { Change } from '@/services/storage/types';

import { applyServerChanges } from './applyServerChanges';

/** A page can hold megabytes, and the signal in a wood is weak. */
const PULL_TIMEOUT_MS = 60_000;

/**
 * Returns the scans that `changes` delete although an unsynced assessment uses them. They are pushed
 * again after that assessment, and the server then decides whether they live.
 */
function listDeletedScansInUse(database: Database, changes: readonly Change[]): string[] {
  const usedScanIds = new Set(
    listRecordIds(database.queue.list(), 'assessments').flatMap(
      (assessmentId) => database.assessments.summaries.get(assessmentId)?.scanIds ?? [],
    ),
  );
  const deletions = changes.filter((change) => change.op === 'delete');
  return listRecordIds(deletions, 'scans').filter((scanId) => usedScanIds.has(scanId));
}

/** Stores every page of the server's changes. A record that has a queue item is skipped. */
export async function pullChanges(
  database: Database,
  api: ApiClient,
  signal: AbortSignal,
): Promise<void> {
  const { mutex, queue, cursor } = database;
  let hasMore = true;
  while (hasMore) {
    const [since] = cursor.list();
    const request = { url: '/sync/pull', params: { since }, timeout: PULL_TIMEOUT_MS, signal };
    const page = await api.fetchJson(zPullReply, request);
    await mutex.runExclusive(async () => {
      await queue.enqueue('scans', listDeletedScansInUse(database, page.changes));
      const changes = page.changes.filter((change) => !queue.has(change.recordId));
      await applyServerChanges(database, changes);
      if (page.nextSince !== since) await cursor.write([page.nextSince]);
    });
    hasMore = page.hasMore;
  }
}
