import type { Database } from './database';

/** Counts the records found damaged so far. An assessment is checked only when it is read. */
export function countUnreadableRecords({ trees, assessments, scans, rescued }: Database): number {
  const collections = [trees, assessments, assessments.summaries, scans, rescued];
  return new Set(collections.flatMap((collection) => [...collection.unreadableIds])).size;
}

/** Writes the damaged summaries, queue items and uploads again, from their keys and records. */
export async function rebuildDerivedValues(database: Database): Promise<void> {
  const { users, trees, assessments, scans, queue, tombstones, uploads } = database;
  const { summaries } = assessments;
  await assessments.updateSummaries(await assessments.read([...summaries.unreadableIds]));
  await uploads.write(
    [...uploads.unreadableIds].map((fileKey) => ({ fileKey, treeId: null, failedAttemptCount: 0 })),
  );
  for (const recordId of [...queue.unreadableIds]) {
    const tombstone = tombstones.get(recordId);
    if (tombstone) await queue.enqueue(tombstone.table, [recordId]);
    else if (users.has(recordId)) await queue.enqueue('users', [recordId]);
    else if (trees.has(recordId)) await queue.enqueue('trees', [recordId]);
    else if (summaries.has(recordId)) await queue.enqueue('assessments', [recordId]);
    else if (scans.has(recordId)) await queue.enqueue('scans', [recordId]);
  }
}
