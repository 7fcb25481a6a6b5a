import { listAssessmentFileKeys, listScanSourceKeys } from '@/domain/fileKeys';
import { normaliseTag } from '@/domain/inventory/tags';
import type { PushRequest, PushResult, RefusedRecord, Tree } from '@/domain/records';
import { zPushRequest } from '@/services/api/generated/zod.gen';

import type { Account } from './accounts';
import type { Change } from './changeLog';
import { storeConflictCopy } from './conflictCopies';
import { applyDeletion, isStoredAsFinal } from './deletions';
import { HttpError } from './errors';
import { storeAssessment, storeProfile, storeScan, storeTree } from './upserts';

type PushItem = PushRequest['items'][number];
type Decision = Pick<PushResult, 'recordId' | 'outcome' | 'conflictCopyId'>;

function refuseRecords(recordIds: string[], code: RefusedRecord['code']): void {
  if (recordIds.length === 0) return;
  const refusedRecords = recordIds.map((recordId) => ({ recordId, code, message: code }));
  if (code === 'duplicateTag') throw new HttpError(409, code, { refusedRecords });
  throw new HttpError(422, 'invalidRequest', { refusedRecords });
}

function getParentId(account: Account, item: PushItem): string {
  if (item.table === 'assessments' && item.record) return item.record.treeId;
  return item.table === 'scans' && item.record ? item.record.assessmentId : account.id;
}

function storeItem(account: Account, item: PushItem): void {
  if (!item.record) return;
  if (item.table === 'users') storeProfile(account, item.record);
  if (item.table === 'trees') storeTree(account, item.record);
  if (item.table === 'assessments') storeAssessment(account, item.record);
  if (item.table === 'scans') storeScan(account, item.record);
}

function applyUpsert(account: Account, item: PushItem): PushResult['outcome'] {
  const { changeLog } = account;
  const parent = changeLog.findChange(getParentId(account, item));
  if (!parent) refuseRecords([item.recordId], 'parentNotFound');
  if (parent?.op === 'delete') changeLog.storeTombstone(item.table, item.recordId, item.updatedAt);
  if (changeLog.isDeleted(item.recordId)) return 'rejectedStale';
  if (isStoredAsFinal(account, item.recordId)) return 'rejectedFinal';

  const stored = changeLog.findChange(item.recordId);
  const isFinal = item.table === 'assessments' && item.record?.state === 'final';
  if (stored && item.updatedAt <= stored.updatedAt && !isFinal) return 'rejectedStale';
  storeItem(account, item);
  return 'applied';
}

function applyItem(account: Account, item: PushItem): Decision {
  const outcome = item.record ? applyUpsert(account, item) : applyDeletion(account, item);
  const rejected = item.table === 'assessments' && outcome !== 'applied' ? item.record : null;
  const conflictCopyId = rejected && storeConflictCopy(account, rejected, item.id);
  return { recordId: item.recordId, outcome, conflictCopyId };
}

/** Returns the trees whose tag another tree had before the batch, or claimed earlier in it. */
function findDuplicateTreeIds(trees: Tree[], treesBefore: Tree[]): string[] {
  const tagsById = new Map(trees.map(({ id, tag }) => [id, normaliseTag(tag)]));
  const holderIdsByTag = new Map<string, string>();
  for (const tree of [...treesBefore, ...trees]) {
    const tag = normaliseTag(tree.tag);
    if (tagsById.get(tree.id) === tag && !holderIdsByTag.has(tag)) holderIdsByTag.set(tag, tree.id);
  }
  return [...tagsById].filter(([id, tag]) => holderIdsByTag.get(tag) !== id).map(([id]) => id);
}

export function listUploadKeys(change: Change | undefined): string[] {
  if (change?.table === 'assessments' && change.record)
    return listAssessmentFileKeys(change.record);
  return change?.table === 'scans' && change.record ? listScanSourceKeys(change.record) : [];
}

function createResult({ changeLog, filesByKey }: Account, decision: Decision): PushResult {
  const serverRecord = changeLog.findChange(decision.recordId) as Change;
  const copy = decision.conflictCopyId ? changeLog.findChange(decision.conflictCopyId) : undefined;
  const keys = new Set([serverRecord, copy].flatMap(listUploadKeys));
  return {
    ...decision,
    serverRecord,
    missingFileKeys: [...keys].filter((key) => !filesByKey.has(key)),
  };
}

/** Applies all of `items`, in their order, or none. */
export function applyBatch(account: Account, items: PushItem[]): PushResult[] {
  const { changeLog } = account;
  const invalidItems = items.filter((item) => zPushRequest.safeParse({ items: [item] }).error);
  refuseRecords(
    invalidItems.map(({ recordId }) => recordId),
    'invalidRecord',
  );
  return changeLog.runAtomically(() => {
    const treesBefore = changeLog.listRecords('trees');
    const decisions = items.map((item) => applyItem(account, item));
    refuseRecords(
      findDuplicateTreeIds(changeLog.listRecords('trees'), treesBefore),
      'duplicateTag',
    );
    return decisions.map((decision) => createResult(account, decision));
  });
}
