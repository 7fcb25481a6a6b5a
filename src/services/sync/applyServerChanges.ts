import type { Assessment, Scan, Tree, User } from '@/domain/records';
import type { Database } from '@/services/storage/database';
import { completeDeletions, listRecordIds, rescueAssessment } from '@/services/storage/deletion';
import type { Change, Tombstone } from '@/services/storage/types';

interface GroupedChanges {
  users: User[];
  trees: Tree[];
  assessments: Assessment[];
  scans: Scan[];
  tombstones: Tombstone[];
}

function groupChanges(changes: readonly Change[]): GroupedChanges {
  const groups: GroupedChanges = {
    users: [],
    trees: [],
    assessments: [],
    scans: [],
    tombstones: [],
  };
  for (const { table, recordId, updatedAt, record } of changes) {
    if (record === null) groups.tombstones.push({ table, recordId, updatedAt });
    else if (table === 'users') groups.users.push(record);
    else if (table === 'trees') groups.trees.push(record);
    else if (table === 'assessments') groups.assessments.push(record);
    else groups.scans.push(record);
  }
  return groups;
}

/** Rescues those of `assessmentIds` that have unsynced edits or scans, or are open in the wizard. */
export async function rescueAssessmentsInUse(
  database: Database,
  assessmentIds: readonly string[],
): Promise<void> {
  if (assessmentIds.length === 0) return;
  const { assessments, scans, queue } = database;
  const unsyncedScans = scans.list().filter((scan) => queue.has(scan.id));
  const scannedIds = new Set(unsyncedScans.map((scan) => scan.assessmentId));
  const idsInUse = assessmentIds.filter(
    (id) => queue.has(id) || scannedIds.has(id) || assessments.isOpen(id),
  );
  for (const assessment of await assessments.read(idsInUse)) {
    const tree = database.trees.get(assessment.treeId);
    if (tree) await rescueAssessment(database, assessment, tree);
  }
}

/** Stores the server's records and tombstones without comparing `updatedAt`. Hold the mutex. */
export async function applyServerChanges(
  database: Database,
  changes: readonly Change[],
): Promise<void> {
  const { users, trees, assessments, scans, tombstones } = groupChanges(changes);
  await database.users.write(users);
  await database.trees.write(trees);
  await database.assessments.write(assessments);
  await database.scans.write(scans);
  // The server refuses to delete a final assessment, or a scan that is in use.
  await database.tombstones.remove([...assessments, ...scans].map((record) => record.id));

  const orphanIds = listRecordIds(tombstones, 'trees').flatMap((treeId) =>
    database.assessments.listTreeAssessmentIds(treeId),
  );
  await rescueAssessmentsInUse(database, orphanIds);
  await database.tombstones.write(tombstones);
  await completeDeletions(database, tombstones);
}
