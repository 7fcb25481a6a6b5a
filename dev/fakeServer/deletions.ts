import type { Assessment, PushResult } from '@/domain/records';

import type { Account } from './accounts';
import type { Change } from './changeLog';
import { listTreeAssessments, storeScan } from './upserts';

function listAssessmentsUsingScan({ changeLog }: Account, scanId: string): Assessment[] {
  return changeLog.listRecords('assessments').filter(({ scanIds }) => scanIds.includes(scanId));
}

export function isStoredAsFinal({ changeLog }: Account, recordId: string): boolean {
  return changeLog.findRecord('assessments', recordId)?.state === 'final';
}

/** Passes each scan of a deleted assessment to one that still uses it, or else deletes it. */
function settleOrphanedScans(account: Account, updatedAt: string): void {
  for (const scan of account.changeLog.listRecords('scans')) {
    if (!account.changeLog.isDeleted(scan.assessmentId)) continue;
    const [newParent] = listAssessmentsUsingScan(account, scan.id);
    if (newParent) storeScan(account, { ...scan, assessmentId: newParent.id });
    else account.changeLog.storeTombstone('scans', scan.id, updatedAt);
  }
}

export function applyDeletion(
  account: Account,
  { table, recordId, updatedAt }: Change,
): PushResult['outcome'] {
  const dependantIds = listAssessmentsUsingScan(account, recordId).map(({ id }) => id);
  if ([recordId, ...dependantIds].some((id) => isStoredAsFinal(account, id)))
    return 'rejectedFinal';
  if (dependantIds.length > 0) return 'rejectedStale';

  account.changeLog.storeTombstone(table, recordId, updatedAt);
  for (const assessment of listTreeAssessments(account, recordId)) {
    account.changeLog.storeTombstone('assessments', assessment.id, updatedAt);
  }
  settleOrphanedScans(account, updatedAt);
  return 'applied';
}
