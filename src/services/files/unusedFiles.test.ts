import { getCheckpointKeys } from '@/domain/capture/checkpointKeys';
import { addTestPhoto, createTestScan } from '@/services/sync/testing/records';
import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestAssessment } from '@/testing/records';

const PHOTO_KEY = 'photo.jpg';
const final = addTestPhoto(createTestAssessment({ state: 'final' }), PHOTO_KEY);
const draft = addTestPhoto(createTestAssessment({ treeId: final.treeId }), PHOTO_KEY);
const scan = createTestScan({ assessmentId: final.id });
const data = {
  assessments: [final, draft],
  scans: [scan],
  files: { [PHOTO_KEY]: 'jpeg', [scan.fileKey]: 'ply' },
};

it("removes a deleted tree's files", async () => {
  const { store, database, files } = await connectToStubServer(data);

  await store.deleteTree(final.treeId);
  await database.mutex.waitUntilIdle();

  expect(await files.listLocalFileKeys()).toEqual([]);
});

it("keeps a discarded draft's file that another assessment uses", async () => {
  const { store, database, files } = await connectToStubServer(data);

  await store.deleteDraft(draft.id);
  await database.mutex.waitUntilIdle();

  expect(await files.hasLocalFile(PHOTO_KEY)).toBe(true);
});

it('removes only the files that no record names at the next start', async () => {
  const { files, restartApp } = await connectToStubServer(data);
  await files.writeFile('abandoned.csv', 'x_m,y_m');

  await restartApp();

  expect(await files.listLocalFileKeys()).toEqual([PHOTO_KEY, scan.fileKey]);
});

it('keeps a file that the server still needs, although no local record names it', async () => {
  const { database, files, restartApp } = await connectToStubServer({ files: data.files });
  await database.uploads.write([{ fileKey: PHOTO_KEY, treeId: null, failedAttemptCount: 0 }]);

  await restartApp();

  expect(await files.listLocalFileKeys()).toEqual([PHOTO_KEY]);
});

it("keeps only a draft's LiDAR checkpoint at the next start", async () => {
  const [draftKey, finalKey] = [draft, final].map(({ id }) => getCheckpointKeys(id).bark);
  const { files, restartApp } = await connectToStubServer({
    assessments: [final, draft],
    files: { [draftKey]: 'points', [finalKey]: 'points' },
  });

  await restartApp();

  expect(await files.listLocalFileKeys()).toEqual([draftKey]);
});

it("removes a deleted scan's file that was waiting to upload", async () => {
  const { store, database, files } = await connectToStubServer(data);
  await database.uploads.write([{ fileKey: scan.fileKey, treeId: null, failedAttemptCount: 0 }]);

  await store.deleteScan(scan.id);
  await database.mutex.waitUntilIdle();

  expect(await files.hasLocalFile(scan.fileKey)).toBe(false);
});
