import { replaceEqualDeep } from '@tanstack/react-query';

import type { ConflictNotice } from '@/services/storage/types';

import type { PushExchange } from './types';

/** Overrides the fields that the server or the store sets, which are not the user's edits. */
const ASSIGNED_FIELDS = {
  updatedAt: null,
  sequence: null,
  status: null,
  latestSafetyFactor: null,
  lastAssessedAt: null,
};

function hasSameContent(first: object, second: object): boolean {
  const firstContent = { ...first, ...ASSIGNED_FIELDS };
  return replaceEqualDeep(firstContent, { ...second, ...ASSIGNED_FIELDS }) === firstContent;
}

/**
 * Whether the server kept another device's version because its `updatedAt` is later or equal. An
 * item that is sent again after a lost reply is rejected too, but has the stored content.
 */
function isReplaced({ item, result }: PushExchange): boolean {
  const { outcome, serverRecord, conflictCopyId } = result;
  if (outcome === 'applied' || conflictCopyId || !item.record || !serverRecord.record) return false;
  const isStale = outcome === 'rejectedStale' || item.updatedAt <= serverRecord.updatedAt;
  return isStale && !hasSameContent(item.record, serverRecord.record);
}

/** A rejected final is not lost: the server stores a copy unless another final has its inputs. */
export function isDraftReplaced(exchange: PushExchange): boolean {
  const { table, record } = exchange.item;
  return table === 'assessments' && record?.state !== 'final' && isReplaced(exchange);
}

export function findConflict(exchange: PushExchange): ConflictNotice | null {
  const { item, result } = exchange;
  const { recordId, serverRecord, conflictCopyId } = result;
  if (conflictCopyId && item.table === 'assessments' && item.record) {
    return { kind: 'keptAsCopy', recordId: conflictCopyId, treeId: item.record.treeId };
  }
  if (item.op === 'delete' && serverRecord.table === 'assessments' && serverRecord.record) {
    return { kind: 'discardRefused', recordId, treeId: serverRecord.record.treeId };
  }
  if (item.table === 'trees' && isReplaced(exchange)) {
    return { kind: 'treeReplaced', recordId, treeId: recordId };
  }
  return null;
}
