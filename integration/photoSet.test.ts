import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WebSocket as NodeWebSocket } from 'ws';

import type { CameraHandle } from '@/adapters/camera/cameraAdapter';
import type { Scan } from '@/domain/records';
import { finishPhotoSet, takePhoto } from '@/services/capture/photoSets';
import { createJobSource } from '@/services/scans/scanSources';
import { openSession, type Session, stopSession } from '@/services/session/session';
import { createTestAssessment, createTestTree } from '@/testing/records';
import { createTestEnvironment } from '@/testing/testSession';
import { SCAN_JOB_TIMEOUT_MS } from '@dev/backend/runScanJob';
import { registerTestClient } from '@dev/backend/testClient';
import { waitUntil } from '@dev/backend/waitUntil';
import { measureModulusErrors } from '@dev/photoSets/measureModulusErrors';
import { type RenderedPhotoSet, renderPhotoSet } from '@dev/photoSets/renderPhotoSet';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';

import { realServer } from './support/realServer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.setTimeout(SCAN_JOB_TIMEOUT_MS);

const PHOTO_SIZE = { widthPx: 360, heightPx: 480 };
/** The walk passes its start after 30 photos. */
const WALK = { photoCount: 35, arcDeg: 420 };
const HALF_RING_PHOTO_COUNT = 15;

const photoDirectory = mkdtempSync(path.join(tmpdir(), 'windfirm-photos-'));
let truth: RenderedPhotoSet;
let phone: Session;

beforeAll(async () => {
  truth = await renderPhotoSet(photoDirectory, { seed: 1, widthPx: PHOTO_SIZE.widthPx, ...WALK });
  const { apiUrl } = realServer;
  const connectivity = createSimulatedConnectivity({
    openSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
  });
  const { session } = await registerTestClient(apiUrl);
  phone = await openSession(createTestEnvironment({ apiUrl, connectivity }), session);
  phone.sync.start();
});

afterAll(async () => {
  rmSync(photoDirectory, { recursive: true });
  await stopSession(phone);
});

function createCamera(fileName: string): CameraHandle {
  const filePath = path.join(photoDirectory, fileName);
  return { takePhoto: async () => ({ jpegBytes: await readFile(filePath), ...PHOTO_SIZE }) };
}

/** Takes `photos` of a new tree as the capture screens do, and waits for the worker. */
async function capturePhotoSet(photos: RenderedPhotoSet['photos']): Promise<Scan> {
  const tree = createTestTree({ ownerId: phone.userId, tag: randomUUID() });
  const draft = createTestAssessment({ ownerId: phone.userId, treeId: tree.id });
  await phone.store.saveTrees([tree]);
  await phone.store.saveAssessment(draft);

  const identity = { id: randomUUID(), assessmentId: draft.id };
  for (const [photoIndex, { fileName, gravity }] of photos.entries()) {
    await takePhoto(phone, identity, { camera: createCamera(fileName), photoIndex, gravity });
  }
  await finishPhotoSet(phone, identity.id, { kind: 'girth', lengthM: truth.girthM });

  const getScan = () => phone.store.getScan(identity.id)!;
  await waitUntil(
    'the scan job finishes',
    () => ['ready', 'failed'].includes(getScan().job?.state ?? ''),
    SCAN_JOB_TIMEOUT_MS,
  );
  return getScan();
}

it('gives each section modulus of a lobed trunk on a slope within 3%', async () => {
  const scan = await capturePhotoSet(truth.photos);
  expect(scan.job).toMatchObject({ state: 'ready', failureReason: null });

  const { cloud } = await createJobSource(phone, scan).readCloud({});

  expect(Math.max(...measureModulusErrors(cloud, truth).map(Math.abs))).toBeLessThan(0.03);
});

it('refuses half a ring, and gives no model', async () => {
  const scan = await capturePhotoSet(truth.photos.slice(0, HALF_RING_PHOTO_COUNT));

  expect(scan.job).toMatchObject({ state: 'failed', failureReason: 'incompleteRing' });
  await expect(createJobSource(phone, scan).readCloud({})).rejects.toThrow('cannot download');
});
