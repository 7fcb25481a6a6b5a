import { sort } from 'd3-array';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { createScan } from '@/domain/capture/createScan';
import { isJobScan } from '@/domain/capture/jobStatus';
import type { PhotoSetScale, Scan } from '@/domain/records';
import type { Vector3 } from '@/domain/vector3';
import { createId } from '@/services/ids';
import { getSourceFileName } from '@/services/scans/scanSources';
import type { Session } from '@/services/session/session';
import type { LocalStore } from '@/services/storage/localStore';
import { getUploadState } from '@/services/sync/uploader';

export interface NewPhoto {
  /** The set's photo count to add a photo, or less to replace one. */
  photoIndex: number;
  jpegBytes: Uint8Array;
  gravity: Vector3;
}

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

/** Stores one photo. The first one creates the scan, and one added to a failed set reopens it. */
export async function savePhoto(
  { store, files }: Session,
  identity: Pick<Scan, 'id' | 'assessmentId'>,
  { photoIndex, jpegBytes, gravity }: NewPhoto,
): Promise<void> {
  const fileKey = `${createId()}.jpg`;
  await files.writeFile(fileKey, jpegBytes);
  const scan =
    store.getScan(identity.id) ??
    createScan({ ...identity, method: 'photo', capturedAt: new Date().toISOString() });
  const photos = [...(scan.photoSet?.photos ?? [])];
  photos[photoIndex] = { fileKey, gravity };
  await store.saveScan({
    ...scan,
    photoSet: { photos, scale: null },
    job: null,
    uploadState: 'local',
  });
}

/**
 * Completes a photo set, which starts its job. A corrected scale is saved as a new scan, because
 * the server ignores changes to one whose model it has built meanwhile.
 */
export async function savePhotoScale(
  store: LocalStore,
  scanId: string,
  scale: PhotoSetScale,
): Promise<void> {
  const scan = store.getScan(scanId);
  if (!scan?.photoSet) throw new Error(`no photo set has scanId ${scanId}`);
  const photoSet = { ...scan.photoSet, scale };
  if (!scan.photoSet.scale) return store.saveScan({ ...scan, photoSet });

  const { assessmentId, method, capturedAt } = scan;
  await store.saveScan(createScan({ id: createId(), assessmentId, method, capturedAt, photoSet }));
  await store.deleteScan(scanId);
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
