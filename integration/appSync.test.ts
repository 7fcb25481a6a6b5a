import { randomUUID } from 'node:crypto';

import { WebSocket as NodeWebSocket } from 'ws';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { AuthSession, Scan } from '@/domain/records';
import { openSession, stopSession, type Session } from '@/services/session/session';
import { addTestPhoto, createTestScan } from '@/services/sync/testing/records';
import { createTestAssessment, createTestTree } from '@/testing/records';
import { createTestEnvironment } from '@/testing/testSession';
import { registerTestClient } from '@dev/backend/testClient';
import { waitUntil } from '@dev/backend/waitUntil';
import { createSimulatedConnectivity } from '@dev/standIns/connectivity/simulatedConnectivity';

import { realServer } from './support/realServer';

let phone: Session;
let tablet: Session;

function openDevice(authSession: AuthSession) {
  const connectivity = createSimulatedConnectivity({
    openSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
  });
  return openSession(
    createTestEnvironment({ apiUrl: realServer.apiUrl, connectivity }),
    authSession,
  );
}

/** Saves a tree on the phone and returns an unsaved draft of it that uses `scan`. */
async function createDraft(scan: Scan) {
  const ownerId = phone.userId;
  const tree = createTestTree({ ownerId });
  await phone.store.saveTrees([tree]);
  return createTestAssessment({
    id: scan.assessmentId,
    treeId: tree.id,
    ownerId,
    scanIds: [scan.id],
  });
}

beforeEach(async () => {
  const { session } = await registerTestClient(realServer.apiUrl);
  [phone, tablet] = await Promise.all([openDevice(session), openDevice(session)]);
});

afterEach(() => Promise.all([phone, tablet].map(stopSession)));

it('delivers a tree to a connected device before its next periodic pull', async () => {
  phone.sync.start();
  tablet.sync.start();
  await waitUntil(
    'the tablet has synced',
    () => tablet.sync.state.getState().lastSyncedAt !== null,
  );

  await phone.store.saveTrees([createTestTree({ ownerId: phone.userId, tag: 'T-007' })]);
  await waitUntil('the tablet has a tree', () => tablet.store.listTrees().length > 0, 15_000);

  expect(tablet.store.listTrees()).toMatchObject([{ tag: 'T-007' }]);
});

it('uploads the photos of a photo set', async () => {
  const fileKey = `${randomUUID()}.jpg`;
  const scan = createTestScan({
    method: 'photo',
    photoSet: { photos: [{ fileKey, gravity: [0, 1, 0] }], scale: null },
  });
  await phone.files.writeFile(fileKey, 'jpeg');
  await phone.store.saveAssessment(await createDraft(scan));
  await phone.store.saveScan(scan);

  await phone.sync.synchronise();

  expect(await tablet.files.readText(fileKey)).toBe('jpeg');
});

it('keeps the scan and photo of a final whose draft another device discarded', async () => {
  const scan = createTestScan();
  const photoKey = `${randomUUID()}.jpg`;
  const draft = addTestPhoto(await createDraft(scan), photoKey);
  await phone.files.writeFile(scan.fileKey, 'ply');
  await phone.files.writeFile(photoKey, 'jpeg');
  await phone.store.saveAssessment(draft);
  await phone.store.saveScan(scan);
  await phone.sync.synchronise();
  await tablet.store.deleteDraft(draft.id);
  await tablet.sync.synchronise();

  await phone.store.saveAssessment(createTestFinalAssessment(draft));
  await phone.sync.synchronise();
  await phone.sync.synchronise();

  expect(await tablet.files.readText(scan.fileKey)).toBe('ply');
  expect(await tablet.files.readText(photoKey)).toBe('jpeg');
});
