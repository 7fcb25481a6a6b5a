import type { SavedRoutine } from '@/domain/instruments/routines/savedRoutine';
import type { Scan, Tree, User } from '@/domain/records';
import type { AssessmentSummary } from '@/domain/treeSummary';
import type { Environment } from '@/services/environment';
import { Mutex } from '@/services/mutex';

import { AssessmentTable } from './assessmentTable';
import { CachedCollection } from './collection';
import { SyncQueue } from './syncQueue';
import type { ConflictNotice, RescuedAssessment, Tombstone, Upload } from './types';

const FORMAT_VERSION = 1;
export const ROOT_KEY_PREFIX = `windfirm:v${FORMAT_VERSION}:`;
export const CURSOR_ID = 'since';

/** One user's data on this device. An operation that spans collections holds `mutex`. */
export interface Database {
  mutex: Mutex;
  users: CachedCollection<User>;
  trees: CachedCollection<Tree>;
  assessments: AssessmentTable;
  scans: CachedCollection<Scan>;
  queue: SyncQueue;
  tombstones: CachedCollection<Tombstone>;
  uploads: CachedCollection<Upload>;
  rescued: CachedCollection<RescuedAssessment>;
  notices: CachedCollection<ConflictNotice>;
  routines: CachedCollection<SavedRoutine>;
  /** Holds at most one value: the `since` of the next pull. */
  cursor: CachedCollection<string>;
}

export function getKeyPrefix(userId: string, collectionName: string): string {
  return `${ROOT_KEY_PREFIX}${userId}:${collectionName}:`;
}

export async function loadDatabase(
  { storage, createId }: Pick<Environment, 'storage' | 'createId'>,
  userId: string,
): Promise<Database> {
  const define = <Value>(name: string, getId: (value: Value) => string): CachedCollection<Value> =>
    new CachedCollection(storage, getKeyPrefix(userId, name), getId);

  const summaries = define<AssessmentSummary>('summaries', (summary) => summary.id);
  const assessments = new AssessmentTable(storage, getKeyPrefix(userId, 'assessments'), summaries);
  const cachedCollections = {
    users: define<User>('users', (user) => user.id),
    trees: define<Tree>('trees', (tree) => tree.id),
    scans: define<Scan>('scans', (scan) => scan.id),
    queue: new SyncQueue(storage, getKeyPrefix(userId, 'queue'), createId),
    tombstones: define<Tombstone>('tombstones', (tombstone) => tombstone.recordId),
    uploads: define<Upload>('uploads', (upload) => upload.fileKey),
    rescued: define<RescuedAssessment>('rescued', (rescued) => rescued.id),
    notices: define<ConflictNotice>('notices', (notice) => notice.recordId),
    routines: define<SavedRoutine>('routines', (routine) => routine.id),
    cursor: define<string>('cursor', () => CURSOR_ID),
  };

  const storageKeys = await storage.getAllKeys();
  for (const collection of [summaries, ...Object.values(cachedCollections)]) {
    await collection.load(storageKeys);
  }
  return { ...cachedCollections, assessments, mutex: new Mutex() };
}
