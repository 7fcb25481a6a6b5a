import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Assessment } from '@/domain/records';

import type { Account } from './accounts';
import { listTreeAssessments, storeAssessment } from './upserts';

const NON_INPUT_FIELDS = new Set([
  'id',
  'ownerId',
  'state',
  'sequence',
  'assessorName',
  'createdAt',
  'updatedAt',
  'finalisedAt',
  'safetyFactor',
  'governingSectionId',
  'warnings',
  'result',
  'areaM2',
  'sectionModulusM3',
]);

const copyIdsByItemId = new Map<string, string>();

function getInputs(assessment: Assessment): unknown {
  return JSON.parse(JSON.stringify(assessment), (field, value) =>
    NON_INPUT_FIELDS.has(field) ? undefined : value,
  );
}

function needsConflictCopy(account: Account, rejected: Assessment): boolean {
  const stored = account.changeLog.findRecord('assessments', rejected.id);
  const isLaterEdit = stored !== undefined && rejected.updatedAt > stored.updatedAt;
  if (rejected.state !== 'final' && !isLaterEdit) return false;
  if (account.changeLog.isDeleted(rejected.treeId)) return false;
  return !listTreeAssessments(account, rejected.treeId).some(
    (other) => other.state === 'final' && isDeepStrictEqual(getInputs(other), getInputs(rejected)),
  );
}

/** Keeps `rejected` as a new assessment if it holds work that would be lost. Returns that one's id. */
export function storeConflictCopy(
  account: Account,
  rejected: Assessment,
  itemId: string,
): string | null {
  if (needsConflictCopy(account, rejected)) {
    const copyId = copyIdsByItemId.get(itemId) ?? randomUUID();
    copyIdsByItemId.set(itemId, copyId);
    storeAssessment(account, { ...rejected, id: copyId });
  }
  return copyIdsByItemId.get(itemId) ?? null;
}
