import type { RefusedRecord, Tree } from '@/domain/records';
import type { Database } from '@/services/storage/database';
import type { ConflictNotice, RecordRef, Upload } from '@/services/storage/types';
import { countUnreadableRecords } from '@/services/storage/unreadableValues';

import { findTreeId } from './pushResults';
import type { SyncState } from './syncEngine';
import { hasUploadFailed } from './uploader';

/** `tree` is null for the profile, and once the tree has been deleted. */
type WithTree<Value> = Value & { tree: Tree | null };

export type WaitingChange = WithTree<RecordRef & { isDeletion: boolean }>;
export type RefusedChange = WaitingChange & Pick<RefusedRecord, 'code'>;
export type PendingUpload = WithTree<Upload>;
export type Conflict = WithTree<ConflictNotice>;

/** The rescued assessments of one tree. */
export interface RescuedWork {
  tree: Tree;
  isTreeDeleted: boolean;
  assessmentCount: number;
}

/** The start of a list that can have tens of thousands of items. */
export interface Excerpt<Item> {
  items: Item[];
  omittedCount: number;
}

export interface SyncActivity {
  waiting: Excerpt<WaitingChange>;
  refused: Excerpt<RefusedChange>;
  uploads: Excerpt<PendingUpload>;
  failedUploads: Excerpt<PendingUpload>;
  conflicts: Excerpt<Conflict>;
  rescuedWork: RescuedWork[];
  unreadableCount: number;
  storedCounts: { trees: number; assessments: number; scans: number };
}

const MAX_EXCERPT_LENGTH = 20;

function takeExcerpt<Source, Item>(
  sources: readonly Source[],
  convert: (source: Source) => Item,
): Excerpt<Item> {
  const items = sources.slice(0, MAX_EXCERPT_LENGTH).map(convert);
  return { items, omittedCount: sources.length - items.length };
}

function groupRescuedWork({ rescued, trees }: Database): RescuedWork[] {
  const workByTreeId = new Map<string, RescuedWork>();
  for (const { tree } of rescued.list()) {
    workByTreeId.set(tree.id, {
      tree: trees.get(tree.id) ?? tree,
      isTreeDeleted: !trees.has(tree.id),
      assessmentCount: (workByTreeId.get(tree.id)?.assessmentCount ?? 0) + 1,
    });
  }
  return [...workByTreeId.values()];
}

export function getSyncActivity(database: Database, { refusedRecords }: SyncState): SyncActivity {
  const { queue, trees, tombstones, assessments, scans } = database;

  function attachTree<Value extends { treeId: string | null }>(value: Value): WithTree<Value> {
    return { ...value, tree: (value.treeId && trees.get(value.treeId)) || null };
  }
  function describeChange<Ref extends RecordRef>(ref: Ref): Ref & WaitingChange {
    const isDeletion = tombstones.has(ref.recordId);
    return attachTree({ ...ref, isDeletion, treeId: findTreeId(database, ref) });
  }

  const refusedIds = new Set(refusedRecords.map((refused) => refused.recordId));
  const waitingItems = queue.listInOrder().filter((item) => !refusedIds.has(item.recordId));
  const refusedItems = refusedRecords.flatMap(({ recordId, code }) => {
    const item = queue.get(recordId);
    return item ? [{ ...item, code }] : [];
  });
  const uploads = database.uploads.list();
  const activeUploads = uploads.filter((upload) => !hasUploadFailed(upload));

  return {
    waiting: takeExcerpt(waitingItems, describeChange),
    refused: takeExcerpt(refusedItems, describeChange),
    uploads: takeExcerpt(activeUploads, attachTree),
    failedUploads: takeExcerpt(uploads.filter(hasUploadFailed), attachTree),
    conflicts: takeExcerpt(database.notices.list(), attachTree),
    rescuedWork: groupRescuedWork(database),
    unreadableCount: countUnreadableRecords(database),
    storedCounts: {
      trees: trees.list().length,
      assessments: assessments.summaries.list().length,
      scans: scans.list().length,
    },
  };
}
