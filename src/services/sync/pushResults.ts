import type { PushRequest, PushResult } from '@/domain/records';
import type { FileStore } from '@/services/files/fileStore';
import type { Database } from '@/services/storage/database';
import type { ConflictNotice, RecordRef, Upload } from '@/services/storage/types';

import { applyServerChanges, rescueUnsyncedAssessments } from './applyServerChanges';

export type PushItem = PushRequest['items'][number];

export interface PushExchange {
  item: PushItem;
  result: PushResult;
}

/** Returns the id of the tree that a record belongs to, if this device knows it. */
export function findTreeId(database: Database, { table, recordId }: RecordRef): string | null {
  if (table === 'trees') return recordId;
  const assessmentId = database.scans.get(recordId)?.assessmentId ?? recordId;
  return database.assessments.summaries.get(assessmentId)?.treeId ?? null;
}

function findConflict({ item, result }: PushExchange): ConflictNotice | null {
  const { recordId, outcome, serverRecord, conflictCopyId } = result;
  if (conflictCopyId && item.table === 'assessments' && item.record) {
    return { kind: 'keptAsCopy', recordId: conflictCopyId, treeId: item.record.treeId };
  }
  // An item that is sent again after a lost reply ties with its own stored version.
  if (outcome === 'applied' || serverRecord.updatedAt === item.updatedAt) return null;
  if (serverRecord.table === 'trees' && serverRecord.record) {
    return { kind: 'treeReplaced', recordId, treeId: recordId };
  }
  if (serverRecord.table === 'assessments' && serverRecord.record) {
    const kind = item.op === 'delete' ? 'discardRefused' : 'assessmentReplaced';
    return { kind, recordId, treeId: serverRecord.record.treeId };
  }
  return null;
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

/** A discarded draft's scans are deleted with it, so a copy of it needs them pushed again. */
function listScansOfKeptCopies(database: Database, exchanges: readonly PushExchange[]): string[] {
  return exchanges
    .filter(({ result }) => result.conflictCopyId !== null && !result.serverRecord.record)
    .flatMap(({ item }) => database.assessments.summaries.get(item.recordId)?.scanIds ?? []);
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
  await database.uploads.write(await findUploads(database, files, exchanges));
  await database.notices.write(exchanges.flatMap((exchange) => findConflict(exchange) ?? []));
  await database.queue.enqueue('scans', listScansOfKeptCopies(database, exchanges));

  const results = exchanges
    .map((exchange) => exchange.result)
    .filter((result) => database.queue.isUnchangedSinceSent(result.recordId));
  const deletedAssessmentIds = results
    .filter(({ serverRecord }) => serverRecord.table === 'assessments' && !serverRecord.record)
    .filter((result) => result.conflictCopyId === null)
    .map((result) => result.recordId);
  await rescueUnsyncedAssessments(database, deletedAssessmentIds);
  const serverRecords = results.map((result) => result.serverRecord);
  await applyServerChanges(database, serverRecords);

  const recordIds = results.map((result) => result.recordId);
  await database.queue.remove(recordIds);
  await database.tombstones.remove(recordIds);
}
