import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runScanJob, SCAN_JOB_TIMEOUT_MS, type ScanJobResult } from '@dev/backend/runScanJob';
import { measureModulusErrors } from '@dev/photoSets/measureModulusErrors';
import { type RenderedPhotoSet, renderPhotoSet } from '@dev/photoSets/renderPhotoSet';

import { realServer } from './support/realServer';

jest.setTimeout(SCAN_JOB_TIMEOUT_MS);

const PHOTO_COUNT = 30;

const photoDirectory = mkdtempSync(path.join(tmpdir(), 'windfirm-photos-'));
let truth: RenderedPhotoSet;

beforeAll(async () => {
  truth = await renderPhotoSet(photoDirectory, { seed: 1, photoCount: PHOTO_COUNT, widthPx: 480 });
});

afterAll(() => rmSync(photoDirectory, { recursive: true }));

function submitPhotos(renderedPhotos: RenderedPhotoSet['photos']): Promise<ScanJobResult> {
  const contentsByKey = new Map<string, Buffer>();
  const photos = renderedPhotos.map(({ fileName, gravity }) => {
    const fileKey = `${randomUUID()}.jpg`;
    contentsByKey.set(fileKey, readFileSync(path.join(photoDirectory, fileName)));
    return { fileKey, gravity };
  });
  const scale = { kind: 'girth', lengthM: truth.girthM } as const;
  return runScanJob(realServer.apiUrl, { photoSet: { photos, scale } }, contentsByKey);
}

it('gives each section modulus of a lobed trunk on a slope within 3%', async () => {
  const { job, scanFile } = await submitPhotos(truth.photos);
  if (!scanFile) throw new Error(`The job failed: ${job?.failureReason}`);
  expect(Math.max(...measureModulusErrors(scanFile, truth).map(Math.abs))).toBeLessThan(0.03);
});

it('refuses half a ring', async () => {
  expect(await submitPhotos(truth.photos.slice(0, PHOTO_COUNT / 2))).toMatchObject({
    job: { state: 'failed', failureReason: 'incompleteRing' },
    scanFile: null,
  });
});
