import type { CameraHandle } from '@/adapters/camera/cameraAdapter';
import { getPendingScaleKey } from '@/domain/capture/checkpointKeys';
import { createScan } from '@/domain/capture/createScan';
import type { PhotoSetScale, Scan } from '@/domain/records';
import type { Vector3 } from '@/domain/vector3';
import { createId } from '@/services/ids';
import type { Session } from '@/services/session/session';

export interface PhotoRequest {
  camera: CameraHandle;
  /** The set's photo count to add a photo, or less to replace one. */
  photoIndex: number;
  gravity: Vector3;
}

/** The system can still rotate a photo just after the phone is turned upright. */
export class LandscapePhotoError extends Error {
  constructor(widthPx: number, heightPx: number) {
    super(`widthPx ${widthPx} exceeds heightPx ${heightPx}`);
  }
}

/** Keeps the scale of an unfinished set on this device. In the record it would start the job. */
export function savePendingScale(
  { files }: Session,
  scanId: string,
  scale: PhotoSetScale | null,
): Promise<void> {
  return files.writeFile(getPendingScaleKey(scanId), JSON.stringify(scale));
}

/** Returns the scale of a finished set, or the pending scale of an unfinished one. */
export async function readPhotoScale(
  { store, files }: Session,
  scanId: string,
): Promise<PhotoSetScale | null> {
  const storedScale = store.getScan(scanId)?.photoSet?.scale;
  if (storedScale) return storedScale;
  const fileKey = getPendingScaleKey(scanId);
  return (await files.hasLocalFile(fileKey)) ? JSON.parse(await files.readText(fileKey)) : null;
}

/** Takes and stores a photo. The first creates the scan, and one added to a failed set reopens it. */
export async function takePhoto(
  session: Session,
  identity: Pick<Scan, 'id' | 'assessmentId'>,
  { camera, photoIndex, gravity }: PhotoRequest,
): Promise<void> {
  const { store, files } = session;
  const { jpegBytes, widthPx, heightPx } = await camera.takePhoto();
  if (widthPx > heightPx) throw new LandscapePhotoError(widthPx, heightPx);
  const fileKey = `${createId()}.jpg`;
  await files.writeFile(fileKey, jpegBytes);

  const scan =
    store.getScan(identity.id) ??
    createScan({ ...identity, method: 'photo', capturedAt: new Date().toISOString() });
  const photos = [...(scan.photoSet?.photos ?? [])];
  const scale = await readPhotoScale(session, scan.id);
  // A distance belongs to the position of the first photo.
  const isScaleObsolete = scale?.kind === 'distance' && photoIndex === 0 && photos.length > 0;
  await savePendingScale(session, scan.id, isScaleObsolete ? null : scale);

  photos[photoIndex] = { fileKey, gravity };
  const photoSet = { photos, scale: null };
  await store.saveScan({ ...scan, photoSet, job: null, uploadState: 'local' });
}

/**
 * Gives a photo set its scale, which starts its job. A corrected scale is saved as a new scan,
 * because the server ignores changes to one whose model it has built meanwhile.
 */
export async function finishPhotoSet(
  { store }: Session,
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
