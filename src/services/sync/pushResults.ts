import type { FileStore } from '@/services/files/fileStore';
import type { Database } from '@/services/storage/database';
import { rescueAssessment } from '@/services/storage/deletion';
import type { RecordRef, Upload } from '@/services/storage/types';

import { applyServerChanges, rescueAssessmentsInUse } from './applyServerChanges';
import { findConflict, isDraftReplaced } from './conflicts';
import type { PushExchange } from './types';

/** Returns the id of the tree that a record belongs to, if this device knows it. */
export function findTreeId(database: Database, { table, recordId }: RecordRef): string | null {
  if (table === 'trees') return recordId;
  const assessmentId = database.scans.get(recordId)?.assessmentId ?? recordId;
  return database.assessments.summaries.get(assessmentId)?.treeId ?? null;
}

async function findUploads(
  database: Database,
  files: FileStore,
  exchanges: readonly PushExchange[],
): Promise<Upload[]> {
  const uploads: Upload[] = [];
  for (const { item, result } of exchanges) {
    for (const fileKey of result.missingFileKeys) {
      if (!(await files.hasLocalFile(fileKey))) continue;
      const failedAttemptCount = database.uploads.get(fileKey)?.failedAttemptCount ?? 0;
      uploads.push({ fileKey, treeId: findTreeId(database, item), failedAttemptCount });
    }
  }
  return uploads;
}

/**
 * The server deleted the scans of a discarded draft with it, so a final that it has now stored as a
 * copy needs them pushed again. That final supersedes the rescued draft, if there is one.
 */
async function restoreScansOfCopy(database: Database, assessmentId: string): Promise<void> {
  const { assessments, scans, queue, rescued } = database;
  const scanIds = assessments.summaries.get(assessmentId)?.scanIds ?? [];
  const rescuedScans = rescued.get(assessmentId)?.scans ?? [];
  await queue.enqueue('scans', scanIds);
  await scans.write(rescuedScans.filter(({ id }) => scanIds.includes(id) && !scans.has(id)));
  await rescued.remove([assessmentId]);
}

/** Keeps a pushed assessment that the server holds neither as itself nor as a copy. */
async function rescueIfRejected(database: Database, exchange: PushExchange): Promise<void> {
  const { item, result } = exchange;
  if (item.table !== 'assessments' || !item.record || result.conflictCopyId) return;
  const tree = database.trees.get(item.record.treeId);
  if (!tree) return;
  if (!result.serverRecord.record) await rescueAssessment(database, item.record, tree);
  // The draft still exists and can be replaced again, so each version has its queue item's id.
  else if (isDraftReplaced(exchange)) await rescueAssessment(database, item.record, tree, item.id);
}

/** A photo set does not edit its assessment, which may therefore have no queue item. */
function listParentsOfDeletedScans(exchanges: readonly PushExchange[]): string[] {
  return exchanges.flatMap(({ item, result }) =>
    item.table === 'scans' && item.record && !result.serverRecord.record
      ? [item.record.assessmentId]
      : [],
  );
}

/**
 * Stores the results of one batch. A record that was edited since it was sent keeps its local
 * version and its item. Items are removed last, so an interrupted call is repeated. Hold the mutex.
 */
export async function storePushResults(
  database: Database,
  files: FileStore,
  exchanges: readonly PushExchange[],
): Promise<void> {
  const { queue } = database;
  await database.uploads.write(await findUploads(database, files, exchanges));
  await database.notices.write(exchanges.flatMap((exchange) => findConflict(exchange) ?? []));
  for (const { result } of exchanges) {
    const isCopyOfDiscarded = result.conflictCopyId !== null && !result.serverRecord.record;
    if (isCopyOfDiscarded) await restoreScansOfCopy(database, result.recordId);
  }

  const completed = exchanges.filter(({ item }) => queue.isUnchangedSinceSent(item.recordId));
  for (const exchange of completed) await rescueIfRejected(database, exchange);
  await rescueAssessmentsInUse(database, listParentsOfDeletedScans(completed));
  const serverRecords = completed.map(({ result }) => result.serverRecord);
  await applyServerChanges(database, serverRecords);

  const recordIds = completed.map(({ item }) => item.recordId);
  await queue.remove(recordIds);
  await database.tombstones.remove(recordIds);
}
