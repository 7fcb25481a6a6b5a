import { greatest, max } from 'd3-array';

import type { Assessment, Scan, Tree, User } from '@/domain/records';
import { getTreeStatus } from '@/domain/treeStatus';

import type { Account } from './accounts';

export function listTreeAssessments({ changeLog }: Account, treeId: string): Assessment[] {
  return changeLog.listRecords('assessments').filter((assessment) => assessment.treeId === treeId);
}

export function storeProfile({ changeLog, email }: Account, profile: User): void {
  changeLog.storeRecord('users', { ...profile, email });
}

export function storeTree(account: Account, tree: Tree): void {
  const finals = listTreeAssessments(account, tree.id).filter(({ state }) => state === 'final');
  const latestFinal = greatest(finals, ({ sequence }) => sequence);
  const latestSafetyFactor = latestFinal?.safetyFactor ?? null;
  account.changeLog.storeRecord('trees', {
    ...tree,
    ownerId: account.id,
    status: getTreeStatus(latestSafetyFactor),
    latestSafetyFactor,
    lastAssessedAt: latestFinal?.finalisedAt ?? null,
  });
}

export function storeAssessment(account: Account, assessment: Assessment): void {
  const { changeLog } = account;
  const siblings = listTreeAssessments(account, assessment.treeId);
  const nextSequence = (max(siblings, (sibling) => sibling.sequence) ?? 0) + 1;
  const sequence = changeLog.findRecord('assessments', assessment.id)?.sequence ?? nextSequence;
  changeLog.storeRecord('assessments', { ...assessment, ownerId: account.id, sequence });
  const tree = changeLog.findRecord('trees', assessment.treeId);
  if (tree && assessment.state === 'final') storeTree(account, tree);
}

export function storeScan({ changeLog, filesByKey }: Account, scan: Scan): void {
  const uploadState = filesByKey.has(scan.fileKey) ? 'uploaded' : 'local';
  changeLog.storeRecord('scans', { ...scan, uploadState, job: null });
}
