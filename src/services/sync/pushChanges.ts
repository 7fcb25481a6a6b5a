import type { RefusedRecord } from '@/domain/records';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { zPushReply } from '@/services/api/generated/zod.gen';
import { splitIntoChunks } from '@/services/chunks';
import type { FileStore } from '@/services/files/fileStore';
import type { Database } from '@/services/storage/database';
import type { QueueItem, Table } from '@/services/storage/types';

import { storePushResults, type PushItem } from './pushResults';

export interface SyncContext {
  database: Database;
  files: FileStore;
  api: ApiClient;
}

/** Parents come first. Trees go in the largest batch allowed, so that a tag swap is not split. */
const PUSH_ORDER: readonly { table: Table; batchSize: number }[] = [
  { table: 'users', batchSize: 1 },
  { table: 'trees', batchSize: 10_000 },
  { table: 'assessments', batchSize: 10 },
  { table: 'scans', batchSize: 100 },
];

const PUSH_TIMEOUT_MS = 120_000;

async function readPushItem(database: Database, queueItem: QueueItem): Promise<PushItem | null> {
  const { id, table, recordId } = queueItem;
  const tombstone = database.tombstones.get(recordId);
  if (tombstone) return { ...tombstone, id, op: 'delete', record: null };
  const record =
    table === 'assessments'
      ? (await database.assessments.read([recordId])).at(0)
      : database[table].get(recordId);
  if (!record) return null;
  // TypeScript cannot see that `record` was read from `table`.
  return { id, table, recordId, op: 'upsert', updatedAt: record.updatedAt, record } as PushItem;
}

/** Returns what to send for `queueItems`, and drops those without a record or tombstone. */
async function prepareBatch(database: Database, queueItems: QueueItem[]): Promise<PushItem[]> {
  const batch: PushItem[] = [];
  const missingRecordIds: string[] = [];
  for (const queueItem of queueItems) {
    const { table, recordId } = queueItem;
    const item = await readPushItem(database, queueItem);
    if (item) batch.push(item);
    else if (!database[table].unreadableIds.has(recordId)) missingRecordIds.push(recordId);
    database.queue.markSent(recordId);
  }
  await database.queue.remove(missingRecordIds);
  return batch;
}

function hasHeldParent({ table, record }: PushItem, heldIds: Set<string>): boolean {
  if (record === null) return false;
  if (table === 'assessments') return heldIds.has(record.treeId);
  return table === 'scans' && heldIds.has(record.assessmentId);
}

/** Returns the records for which the server refused the whole batch, or none if it was stored. */
async function sendBatch(
  { database, files, api }: SyncContext,
  items: PushItem[],
  signal: AbortSignal,
): Promise<RefusedRecord[]> {
  try {
    const { results } = await api.fetchJson(zPushReply, {
      method: 'POST',
      url: '/sync/push',
      data: { items },
      timeout: PUSH_TIMEOUT_MS,
      signal,
    });
    const exchanges = results.map((result, index) => ({ item: items[index], result }));
    await database.mutex.runExclusive(() => storePushResults(database, files, exchanges));
    return [];
  } catch (error) {
    const sentIds = new Set(items.map((item) => item.recordId));
    const refusedRecords = error instanceof ApiError ? error.refusedRecords : [];
    if (!refusedRecords.some((refused) => sentIds.has(refused.recordId))) throw error;
    return refusedRecords;
  }
}

/** Removes refused scans whose assessment is neither on the server nor in this store. */
async function removeOrphanedScans(
  { scans, assessments, queue }: Database,
  refusedRecords: RefusedRecord[],
): Promise<void> {
  const scanIds = refusedRecords
    .filter((refused) => refused.code === 'parentNotFound')
    .flatMap((refused) => scans.get(refused.recordId) ?? [])
    .filter((scan) => !assessments.summaries.has(scan.assessmentId))
    .map((scan) => scan.id);
  await scans.remove(scanIds);
  await queue.remove(scanIds);
}

/**
 * Pushes the queue and returns the records that the server refused. Those and their descendants
 * are held: they stay in the queue for the next push, and everything else is sent.
 */
export async function pushChanges(
  context: SyncContext,
  signal: AbortSignal,
): Promise<RefusedRecord[]> {
  const { database } = context;
  const heldIds = new Set<string>();
  let refusedRecords: RefusedRecord[] = [];
  // One snapshot of all tables, so that a child added meanwhile cannot overtake its new parent.
  const queueItems = database.queue.listInOrder();
  const chunks = PUSH_ORDER.flatMap(({ table, batchSize }) => {
    const tableItems = queueItems.filter((item) => item.table === table);
    return splitIntoChunks(tableItems, batchSize);
  });

  for (const chunk of chunks) {
    const batch = await database.mutex.runExclusive(() => prepareBatch(database, chunk));
    for (const item of batch) {
      if (hasHeldParent(item, heldIds)) heldIds.add(item.recordId);
    }
    let newlyRefused: RefusedRecord[];
    do {
      const items = batch.filter((item) => !heldIds.has(item.recordId));
      newlyRefused = items.length > 0 ? await sendBatch(context, items, signal) : [];
      for (const { recordId } of newlyRefused) heldIds.add(recordId);
      refusedRecords = refusedRecords.concat(newlyRefused);
    } while (newlyRefused.length > 0);
  }
  await database.mutex.runExclusive(() => removeOrphanedScans(database, refusedRecords));
  return refusedRecords.filter(({ recordId }) => database.queue.isUnchangedSinceSent(recordId));
}
