import { sort } from 'd3-array';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { createScan } from '@/domain/capture/createScan';
import { isJobScan } from '@/domain/capture/jobStatus';
import type { Scan } from '@/domain/records';
import { createId } from '@/services/ids';
import { getSourceFileName } from '@/services/scans/scanSources';
import type { Session } from '@/services/session/session';
import type { LocalStore } from '@/services/storage/localStore';
import { getUploadState } from '@/services/sync/uploader';

/**
 * Returns the tree's photo sets and LAZ files, newest first. Those of earlier assessments are
 * included, so that a model which arrives after finalising can serve the next assessment.
 */
export function listJobScans({ database }: LocalStore, treeId: string): Scan[] {
  const assessmentIds = database.assessments.listTreeAssessmentIds(treeId);
  const scans = database.scans
    .list()
    .filter((scan) => isJobScan(scan) && assessmentIds.includes(scan.assessmentId))
    .map((scan) => ({ ...scan, uploadState: getUploadState(database, scan) }));
  return sort(scans, ({ capturedAt }) => -Date.parse(capturedAt));
}

/** Stores a LAZ file for the server to convert. */
export async function saveLazFile(
  { store, files }: Session,
  assessmentId: string,
  document: PickedDocument,
): Promise<void> {
  const sourceFileKey = `${createId()}.laz`;
  await files.writeFile(sourceFileKey, await document.readBytes());
  await store.saveScan(
    createScan({
      id: createId(),
      assessmentId,
      method: 'import',
      sourceFileName: getSourceFileName(document),
      sourceFileKey,
      capturedAt: new Date().toISOString(),
    }),
  );
}
