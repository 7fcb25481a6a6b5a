import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import { createScan } from '@/domain/capture/createScan';
import type { PhotoSet, Scan, ScanJob } from '@/domain/records';
import { TEST_TIMESTAMP } from '@/testing/records';

export function createPhotoSet(
  photoCount = 30,
  scale: PhotoSet['scale'] = { kind: 'girth', lengthM: 2.23 },
): PhotoSet {
  return {
    photos: range(photoCount).map(() => ({ fileKey: `${randomUUID()}.jpg`, gravity: [0, 1, 0] })),
    scale,
  };
}

export function createPhotoScan(assessmentId: string, overrides: Partial<Scan> = {}): Scan {
  const scan = createScan({
    id: randomUUID(),
    assessmentId,
    method: 'photo',
    capturedAt: TEST_TIMESTAMP,
  });
  return { ...scan, photoSet: createPhotoSet(), ...overrides };
}

/** Returns the fields that the server has written once every file is uploaded. */
export function createJobFields(
  state: ScanJob['state'],
  overrides: Partial<ScanJob> = {},
): Partial<Scan> {
  return {
    uploadState: 'uploaded',
    job: { state, progress: 0, failureReason: null, ...overrides },
  };
}
