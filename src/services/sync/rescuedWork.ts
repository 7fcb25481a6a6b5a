import { getScanFileKey, listScanSourceKeys } from '@/domain/fileKeys';
import type { Assessment, Scan, Tree } from '@/domain/records';
import { compareBySequence } from '@/domain/treeSummary';
import type { FileStore } from '@/services/files/fileStore';
import type { LocalStore } from '@/services/storage/localStore';
import type { RescuedAssessment } from '@/services/storage/types';

interface RestoreContext {
  store: LocalStore;
  files: FileStore;
  createId: () => string;
}

function listRescued(store: LocalStore, treeId: string): RescuedAssessment[] {
  return store.database.rescued
    .list()
    .filter((rescued) => rescued.tree.id === treeId)
    .sort((first, second) => compareBySequence(first.assessment, second.assessment));
}

/** Returns an unsaved copy of `scan`, or null if its files were never on this device. */
async function copyScan(
  { files, createId }: RestoreContext,
  scan: Scan,
  assessmentId: string,
): Promise<Scan | null> {
  for (const fileKey of listScanSourceKeys(scan)) {
    if (!(await files.hasLocalFile(fileKey))) return null;
  }
  const id = createId();
  const fileKey = getScanFileKey(id);
  if (listScanSourceKeys(scan).includes(scan.fileKey)) {
    await files.writeFile(fileKey, await files.readBytes(scan.fileKey));
  }
  return { ...scan, id, assessmentId, fileKey, job: null, uploadState: 'local' };
}

/** A scan that has no entry in `newScanIds` is dropped; the outlines taken from it are kept. */
function replaceScanIds(assessment: Assessment, newScanIds: Map<string, string>): Assessment {
  const crossSections = assessment.crossSections.map(({ extraction, ...section }) => ({
    ...section,
    extraction: extraction && {
      ...extraction,
      scanId: newScanIds.get(extraction.scanId) ?? extraction.scanId,
    },
  }));
  const scanIds = assessment.scanIds.flatMap((scanId) => newScanIds.get(scanId) ?? []);
  return { ...assessment, crossSections, scanIds };
}

/** The server holds tombstones for the old ids, so every record is saved under a new one. */
async function restoreAssessment(
  context: RestoreContext,
  { id: rescuedId, assessment, scans }: RescuedAssessment,
  treeId: string,
): Promise<void> {
  const { store, createId } = context;
  const id = createId();
  const newScanIds = new Map<string, string>();
  const newScans: Scan[] = [];
  for (const scan of scans) {
    const newScan = await copyScan(context, scan, id);
    if (newScan) newScans.push(newScan);
    const usableScan = newScan ?? store.getScan(scan.id);
    if (usableScan) newScanIds.set(scan.id, usableScan.id);
  }

  const summaries = store.database.assessments.listTreeSummaries(treeId);
  const sequence = Math.max(0, ...summaries.map((summary) => summary.sequence)) + 1;
  await store.saveAssessment({ ...replaceScanIds(assessment, newScanIds), id, treeId, sequence });
  for (const scan of newScans) await store.saveScan(scan);
  await store.database.rescued.remove([rescuedId]);
}

/**
 * Saves the assessments rescued from `tree`. If it has been deleted, they go under a new tree with
 * the fields of `tree`, which can fail with `DuplicateTagError`.
 */
export async function restoreRescuedWork(context: RestoreContext, tree: Tree): Promise<void> {
  const { store, createId } = context;
  let treeId = tree.id;
  if (!store.getTree(treeId)) {
    treeId = createId();
    await store.saveTrees([
      { ...tree, id: treeId, status: 'unassessed', latestSafetyFactor: null, lastAssessedAt: null },
    ]);
  }
  for (const rescued of listRescued(store, tree.id)) {
    await restoreAssessment(context, rescued, treeId);
  }
}

export function discardRescuedWork(store: LocalStore, treeId: string): Promise<void> {
  return store.database.rescued.remove(listRescued(store, treeId).map((rescued) => rescued.id));
}
