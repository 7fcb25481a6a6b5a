import { randomUUID } from 'node:crypto';

import { createJobFields, createPhotoScan } from '@/domain/capture/testing/jobScans';
import { listScanSourceKeys } from '@/domain/fileKeys';
import type { Session } from '@/services/session/session';
import { createTestAssessment } from '@/testing/records';
import { createTestEnvironment, createTestSession } from '@/testing/testSession';

import { listJobScans, savePhoto, savePhotoScale } from './jobScans';

const DRAFT = createTestAssessment();
const IDENTITY = { id: randomUUID(), assessmentId: DRAFT.id };

function saveTextPhoto(session: Session, photoIndex: number, content: string) {
  return savePhoto(session, IDENTITY, {
    photoIndex,
    jpegBytes: Buffer.from(content),
    gravity: [0, 1, 0],
  });
}

function readPhotos({ store, files }: Session) {
  const [scan] = listJobScans(store, DRAFT.treeId);
  return Promise.all(listScanSourceKeys(scan).map((fileKey) => files.readText(fileKey)));
}

it('keeps the photos of an unfinished set across a restart', async () => {
  const environment = createTestEnvironment();
  await saveTextPhoto(await createTestSession({ draft: DRAFT }, environment), 0, 'first');

  const restartedSession = await createTestSession({ draft: DRAFT }, environment);

  expect(await readPhotos(restartedSession)).toEqual(['first']);
});

it('puts a retaken photo at the index of the one that it replaces', async () => {
  const session = await createTestSession({ draft: DRAFT });
  await saveTextPhoto(session, 0, 'blurred');
  await saveTextPhoto(session, 1, 'second');

  await saveTextPhoto(session, 0, 'sharp');

  expect(await readPhotos(session)).toEqual(['sharp', 'second']);
});

it('replaces a built scan with a new one when its scale is corrected', async () => {
  const builtScan = createPhotoScan(DRAFT.id, createJobFields('ready'));
  const { store } = await createTestSession({ draft: DRAFT, scans: [builtScan] });
  const scale = { kind: 'girth', lengthM: 3 } as const;

  await savePhotoScale(store, builtScan.id, scale);

  expect(listJobScans(store, DRAFT.treeId)).toMatchObject([
    {
      id: expect.not.stringMatching(builtScan.id),
      job: null,
      photoSet: { ...builtScan.photoSet, scale },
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
