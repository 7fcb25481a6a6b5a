import { z } from 'zod';

import type { ApiClient } from '@/services/api/apiClient';
import { zPullReply } from '@/services/api/generated/zod.gen';
import type { Database } from '@/services/storage/database';
import { listRecordIds } from '@/services/storage/deletion';
import type { Change, Table } from '@/services/storage/types';

import { applyServerChanges, rescueAssessmentsInUse } from './applyServerChanges';

/** A page can hold megabytes, and the connection can be slow. */
const PULL_TIMEOUT_MS = 60_000;

/** Uncompiled, validation is most of the time that a pull takes. */
const pullReplySchema = z.compile(zPullReply);

/**
 * Returns those of `scanIds` that an unsynced assessment uses. They are pushed again after that
 * assessment, and the server then decides whether to store them.
 */
function listScansInUse(database: Database, scanIds: readonly string[]): string[] {
  const usedScanIds = new Set(
    listRecordIds(database.queue.list(), 'assessments').flatMap(
      (assessmentId) => database.assessments.summaries.get(assessmentId)?.scanIds ?? [],
    ),
  );
  return scanIds.filter((scanId) => usedScanIds.has(scanId));
}

function listDeletedIds(changes: readonly Change[], table: Table): string[] {
  const deletions = changes.filter((change) => change.op === 'delete');
  return listRecordIds(deletions, table);
}

/** An unreadable record is never pushed, so only a pull can repair it. */
function hasEditToPush(database: Database, { table, recordId }: Change): boolean {
  return database.queue.has(recordId) && !database[table].unreadableIds.has(recordId);
}

async function storePulledChanges(database: Database, changes: readonly Change[]): Promise<void> {
  await database.queue.enqueue('scans', listScansInUse(database, listDeletedIds(changes, 'scans')));
  const acceptedChanges = changes.filter((change) => !hasEditToPush(database, change));
  await rescueAssessmentsInUse(database, listDeletedIds(acceptedChanges, 'assessments'));
  await applyServerChanges(database, acceptedChanges);
}

/** Stores every page of the server's changes. A record with an edit to push is skipped. */
export async function pullChanges(
  database: Database,
  api: ApiClient,
  signal: AbortSignal,
): Promise<void> {
  const { mutex, cursor } = database;
  let hasMore = true;
  while (hasMore) {
    const [since] = cursor.list();
    const request = { url: '/sync/pull', params: { since }, timeout: PULL_TIMEOUT_MS, signal };
    const page = await api.fetchJson(pullReplySchema, request);
    await mutex.runExclusive(async () => {
      await storePulledChanges(database, page.changes);
      if (page.nextSince !== since) await cursor.write([page.nextSince]);
    });
    hasMore = page.hasMore;
  }
}
