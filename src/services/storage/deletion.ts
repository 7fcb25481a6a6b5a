import type { Assessment, Tree } from '@/domain/records';

import type { Database } from './database';
import type { RecordRef, Table, Tombstone } from './types';

export function listRecordIds(refs: readonly RecordRef[], table: Table): string[] {
  return refs.filter((ref) => ref.table === table).map((ref) => ref.recordId);
}

/**
 * Removes the records that `tombstones` name and the descendants of the trees among them, deepest
 * first, so that it can run again after process termination. The scans of a deleted assessment stay
 * until the server deletes them, because another assessment may use them.
 */
export async function completeDeletions(
  database: Database,
  tombstones: readonly Tombstone[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const { trees, assessments, scans, routines, queue } = database;
  const treeIds = listRecordIds(tombstones, 'trees');
  const assessmentIds = new Set(treeIds.flatMap((id) => assessments.listTreeAssessmentIds(id)));
  const scanIds = scans
    .list()
    .filter((scan) => assessmentIds.has(scan.assessmentId))
    .map((scan) => scan.id);
  const deletedAssessmentIds = [...assessmentIds, ...listRecordIds(tombstones, 'assessments')];
  const routineIds = routines
    .list()
    .filter((routine) => deletedAssessmentIds.includes(routine.assessmentId))
    .map((routine) => routine.id);

  await routines.remove(routineIds);
  await scans.remove([...scanIds, ...listRecordIds(tombstones, 'scans')]);
  await assessments.remove(deletedAssessmentIds);
  await trees.remove(treeIds);
  await queue.remove([...scanIds, ...assessmentIds]);

  const recordIds = tombstones.map((tombstone) => tombstone.recordId);
  await database.tombstones.remove(recordIds.filter((recordId) => !queue.has(recordId)));
}

/**
 * Stores `assessment` with its tree and scans, for the user to save again or discard. It replaces
 * the version that was rescued under the same `id`.
 */
export async function rescueAssessment(
  database: Database,
  assessment: Assessment,
  tree: Tree,
  id = assessment.id,
): Promise<void> {
  // A photo set or LAZ file belongs to its assessment without being in `scanIds`.
  const storedScans = database.scans
    .list()
    .filter((scan) => scan.assessmentId === assessment.id || assessment.scanIds.includes(scan.id));
  const earlierScans = database.rescued.get(id)?.scans ?? [];
  const removedScans = earlierScans.filter((scan) => !database.scans.has(scan.id));
  await database.rescued.write([
    { id, assessment, tree, scans: [...removedScans, ...storedScans] },
  ]);
}
