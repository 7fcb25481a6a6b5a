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

/** This device's version of an assessment that another device deleted or replaced. */
export interface RescuedAssessment {
  id: string;
  assessment: Assessment;
  tree: Tree;
  scans: Scan[];
}

/** Tells the user that the server did not store a change as it was pushed. */
export interface ConflictNotice {
  recordId: string;
  treeId: string;
  kind: 'keptAsCopy' | 'treeReplaced' | 'discardRefused';
}
