import { createTree } from '@/domain/inventory/createTree';
import type { Tree } from '@/domain/records';
import type { LocalStore } from '@/services/storage/localStore';

import type { SyncEngine } from './syncEngine';

/** Its position is 0° N 0° E, which cannot be mistaken for the real one. */
function createBlankTree(id: string, ownerId: string): Tree {
  const fields = {
    tag: `Recovered ${id.slice(0, 8)}`,
    speciesName: '',
    taxonId: null,
    lat: 0,
    lon: 0,
    siteName: '',
    notes: 'This tree’s tag, species and position were lost. Edit it to enter them again.',
  };
  return createTree(fields, { id, ownerId, createdAt: new Date().toISOString() });
}

/**
 * Discards the damaged records that a full pull does not replace, and nothing if the pull fails.
 * A damaged tree that has readable assessments is replaced by a blank one, which keeps them.
 */
export async function discardUnreadableRecords(store: LocalStore, sync: SyncEngine): Promise<void> {
  const { mutex, trees, assessments, scans, rescued } = store.database;
  await sync.pullAllRecords();

  await mutex.runExclusive(async () => {
    await assessments.remove([...assessments.summaries.unreadableIds]);
    for (const collection of [assessments, scans, rescued]) {
      await collection.remove([...collection.unreadableIds]);
    }
  });
  const assessedTreeIds = [...trees.unreadableIds].filter(
    (treeId) => assessments.listTreeAssessmentIds(treeId).length > 0,
  );
  await store.saveTrees(assessedTreeIds.map((id) => createBlankTree(id, store.getProfile().id)));
  await trees.remove([...trees.unreadableIds]);
  // The push drops the queue items of the removed records.
  void sync.synchronise();
}
