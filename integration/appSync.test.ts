import { randomUUID } from 'node:crypto';

import { WebSocket as NodeWebSocket } from 'ws';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment, AuthSession, Scan } from '@/domain/records';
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

it('syncs a final whose text has U+0000 and half of a surrogate pair', async () => {
  const final = createTestFinalAssessment(await createDraft(createTestScan()));
  const health = { ...final.health, notes: 'Oak\u0000 \u{1f333}\ud83c' };
  await phone.store.saveAssessment({ ...final, health });

  await phone.sync.synchronise();
  await tablet.sync.synchronise();

  expect((await tablet.store.readAssessment(final.id))?.health.notes).toBe('Oak \u{1f333}');
});

describe('a final whose draft another device discarded', () => {
  const scan = createTestScan();
  const photoKey = `${randomUUID()}.jpg`;
  let draft: Assessment;

  async function finaliseOnPhone() {
    await phone.store.saveAssessment(createTestFinalAssessment(draft));
    await phone.sync.synchronise();
    // The first sync queues the scan again.
    await phone.sync.synchronise();
  }

  async function pullDeletionWhileEditing() {
    phone.store.database.assessments.markOpen(draft.id);
    await phone.sync.synchronise();
  }

  function readFilesOnTablet() {
    return Promise.all([scan.fileKey, photoKey].map((fileKey) => tablet.files.readText(fileKey)));
  }

  beforeEach(async () => {
    draft = addTestPhoto(await createDraft(scan), photoKey);
    await phone.files.writeFile(scan.fileKey, 'ply');
    await phone.files.writeFile(photoKey, 'jpeg');
    await phone.store.saveAssessment(draft);
    await phone.store.saveScan(scan);
    await phone.sync.synchronise();
    await tablet.store.deleteDraft(draft.id);
    await tablet.sync.synchronise();
  });

  it('keeps its scan and photo', async () => {
    await finaliseOnPhone();

    expect(await readFilesOnTablet()).toEqual(['ply', 'jpeg']);
  });

  it('keeps its scan and photo if the deletion arrived while the wizard was open', async () => {
    await pullDeletionWhileEditing();

    await finaliseOnPhone();

    expect(await readFilesOnTablet()).toEqual(['ply', 'jpeg']);
  });

  it('replaces its rescued draft', async () => {
    await pullDeletionWhileEditing();

    await finaliseOnPhone();

    expect(phone.store.database.rescued.list()).toEqual([]);
  });
});
