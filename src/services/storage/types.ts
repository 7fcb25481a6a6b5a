import type { Assessment, PullReply, Scan, Tree } from '@/domain/records';

/** A record or a tombstone, as the server sends it. */
export type Change = PullReply['changes'][number];
export type Table = Change['table'];

export interface RecordRef {
  table: Table;
  recordId: string;
}

/** Pushed as a delete if the record has a tombstone, otherwise as an upsert. */
export interface QueueItem extends RecordRef {
  id: string;
  position: number;
}

/** Kept until the descendants are removed and the server knows of the deletion. */
export interface Tombstone extends RecordRef {
  updatedAt: string;
}

/** A file on this device that the server lacks. */
export interface Upload {
  fileKey: string;
  treeId: string | null;
  failedAttemptCount: number;
}

/** Unsynced work whose tree or draft another device deleted. */
export interface RescuedAssessment {
  assessment: Assessment;
  tree: Tree;
  scans: Scan[];
}

/** Tells the user that a push did not end as they made it. */
export interface ConflictNotice {
  recordId: string;
  treeId: string;
  kind: 'keptAsCopy' | 'assessmentReplaced' | 'treeReplaced' | 'discardRefused';
}
