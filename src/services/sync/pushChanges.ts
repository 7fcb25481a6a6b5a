import { z } from 'zod';

import type { RefusedRecord } from '@/domain/records';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { zPushReply } from '@/services/api/generated/zod.gen';
import { splitIntoChunks } from '@/services/chunks';
import type { FileStore } from '@/services/files/fileStore';
import type { Database } from '@/services/storage/database';
import type { QueueItem, Table } from '@/services/storage/types';

import { storePushResults } from './pushResults';
import type { PushItem } from './types';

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

const pushReplySchema = z.compile(zPushReply);

/** U+0000 and unpaired surrogates. They come from pasted text, device names and truncation. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Omits the characters that the server refuses: they are invisible, and a final is read-only. */
function serialiseBatch(items: PushItem[]): string {
  const json = JSON.stringify({ items });
  // Each such character is written as a Unicode escape. A replacer takes four times as long.
  if (!json.includes('\\u')) return json;
  return JSON.stringify({ items }, (_key, value) =>
    typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTERS, '') : value,
  );
}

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

async function sendBatch(
  { database, files, api }: SyncContext,
  items: PushItem[],
  signal: AbortSignal,
): Promise<void> {
  const { results } = await api.fetchJson(pushReplySchema, {
    method: 'POST',
    url: '/sync/push',
    headers: { 'Content-Type': 'application/json' },
    data: items,
    transformRequest: serialiseBatch,
    timeout: PUSH_TIMEOUT_MS,
    signal,
  });
  const exchanges = results.map((result, index) => ({ item: items[index], result }));
  await database.mutex.runExclusive(() => storePushResults(database, files, exchanges));
}

/**
 * Pushes `items` and returns the records that the server refused. A refusal rolls the batch back,
 * so the other items are sent again. A batch over the body limit is sent in halves.
 */
async function pushItems(
  context: SyncContext,
  items: PushItem[],
  signal: AbortSignal,
): Promise<RefusedRecord[]> {
  if (items.length === 0) return [];
  try {
    await sendBatch(context, items, signal);
    return [];
  } catch (error) {
    if (hasErrorCode(error, 'bodyTooLarge') && items.length > 1) {
      const [firstHalf, secondHalf] = splitIntoChunks(items, Math.ceil(items.length / 2));
      const refusedRecords = await pushItems(context, firstHalf, signal);
      return refusedRecords.concat(await pushItems(context, secondHalf, signal));
    }
    const refusedRecords = error instanceof ApiError ? error.refusedRecords : [];
    const refusedIds = new Set(refusedRecords.map((refused) => refused.recordId));
    const otherItems = items.filter((item) => !refusedIds.has(item.recordId));
    if (otherItems.length === items.length) throw error;
    return refusedRecords.concat(await pushItems(context, otherItems, signal));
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
  const refusedRecords: RefusedRecord[] = [];
  // One snapshot of all tables, so that a child added meanwhile is not pushed before its parent.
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
    const items = batch.filter((item) => !heldIds.has(item.recordId));
    for (const refused of await pushItems(context, items, signal)) {
      heldIds.add(refused.recordId);
      refusedRecords.push(refused);
    }
  }
  await database.mutex.runExclusive(() => removeOrphanedScans(database, refusedRecords));
  return refusedRecords.filter(({ recordId }) => database.queue.isUnchangedSinceSent(recordId));
}
