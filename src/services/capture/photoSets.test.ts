import { randomUUID } from 'node:crypto';

import { createJobFields, createPhotoScan } from '@/domain/capture/testing/jobScans';
import { listScanSourceKeys } from '@/domain/fileKeys';
import type { Session } from '@/services/session/session';
import { createTestAssessment } from '@/testing/records';
import { createTestEnvironment, createTestSession } from '@/testing/testSession';

import { listJobScans } from './jobScans';
import {
  finishPhotoSet,
  LandscapePhotoError,
  readPhotoScale,
  savePendingScale,
  takePhoto,
} from './photoSets';

const DRAFT = createTestAssessment();
const SCAN_ID = randomUUID();
const DISTANCE = { kind: 'distance', lengthM: 2.04 } as const;
const GIRTH = { kind: 'girth', lengthM: 3 } as const;

function takeTextPhoto(session: Session, photoIndex: number, content = 'jpeg', widthPx = 1200) {
  const photo = { jpegBytes: Buffer.from(content), widthPx, heightPx: 1600 };
  return takePhoto(
    session,
    { id: SCAN_ID, assessmentId: DRAFT.id },
    { camera: { takePhoto: async () => photo }, photoIndex, gravity: [0, 1, 0] },
  );
}

function readPhotos({ store, files }: Session) {
  const [scan] = listJobScans(store, DRAFT.treeId);
  return Promise.all(listScanSourceKeys(scan).map((fileKey) => files.readText(fileKey)));
}

describe('an unfinished set after a restart', () => {
  async function restartDuringSet() {
    const environment = createTestEnvironment();
    const session = await createTestSession({ draft: DRAFT }, environment);
    await savePendingScale(session, SCAN_ID, DISTANCE);
    await takeTextPhoto(session, 0, 'first');
    await takeTextPhoto(session, 1, 'second');
    const restartedSession = await createTestSession({ draft: DRAFT }, environment);
    await restartedSession.store.database.mutex.waitUntilIdle();
    return restartedSession;
  }

  it('has its photos', async () => {
    expect(await readPhotos(await restartDuringSet())).toEqual(['first', 'second']);
  });

  it('has the distance that was shot before the first photo', async () => {
    expect(await readPhotoScale(await restartDuringSet(), SCAN_ID)).toEqual(DISTANCE);
  });
});

it('puts a retaken photo at the index of the one that it replaces', async () => {
  const session = await createTestSession({ draft: DRAFT });
  await takeTextPhoto(session, 0, 'blurred');
  await takeTextPhoto(session, 1, 'second');

  await takeTextPhoto(session, 0, 'sharp');

  expect(await readPhotos(session)).toEqual(['sharp', 'second']);
});

it.each([
  ['clears a distance', DISTANCE, null],
  ['keeps a girth', GIRTH, GIRTH],
])('%s when the first photo is retaken', async (_, scale, expectedScale) => {
  const session = await createTestSession({ draft: DRAFT });
  await takeTextPhoto(session, 0);
  await finishPhotoSet(session, SCAN_ID, scale);

  await takeTextPhoto(session, 0);

  expect(await readPhotoScale(session, SCAN_ID)).toEqual(expectedScale);
});

it('refuses a photo in landscape', async () => {
  const session = await createTestSession({ draft: DRAFT });

  await expect(takeTextPhoto(session, 0, 'jpeg', 2133)).rejects.toThrow(LandscapePhotoError);
});

describe('a photo added to a set whose ring was incomplete', () => {
  const failedScan = createPhotoScan(DRAFT.id, {
    id: SCAN_ID,
    ...createJobFields('failed', { failureReason: 'incompleteRing' }),
  });

  async function addPhoto() {
    const session = await createTestSession({ draft: DRAFT, scans: [failedScan] });
    await takeTextPhoto(session, 30);
    return session;
  }

  it('reopens the set', async () => {
    const { store } = await addPhoto();

    expect(store.getScan(SCAN_ID)).toMatchObject({ job: null, photoSet: { scale: null } });
  });

  it('keeps the scale for the user to confirm', async () => {
    expect(await readPhotoScale(await addPhoto(), SCAN_ID)).toEqual(failedScan.photoSet?.scale);
  });
});

it('replaces a built scan with a new one when its scale is corrected', async () => {
  const builtScan = createPhotoScan(DRAFT.id, createJobFields('ready'));
  const session = await createTestSession({ draft: DRAFT, scans: [builtScan] });

  await finishPhotoSet(session, builtScan.id, GIRTH);

  expect(listJobScans(session.store, DRAFT.treeId)).toMatchObject([
    {
      id: expect.not.stringMatching(builtScan.id),
      job: null,
      photoSet: { ...builtScan.photoSet, scale: GIRTH },
    },
  ]);
});

it('lists the photo sets of every assessment of the tree, and of no other tree', async () => {
  const earlier = createTestAssessment({ id: randomUUID(), treeId: DRAFT.treeId });
  const unrelated = createTestAssessment({ id: randomUUID(), treeId: randomUUID() });
  const scans = [createPhotoScan(earlier.id), createPhotoScan(unrelated.id)];

  const { store } = await createTestSession({
    draft: DRAFT,
    assessments: [earlier, unrelated],
    scans,
  });

  expect(listJobScans(store, DRAFT.treeId)).toEqual([scans[0]]);
});
