import { randomUUID } from 'node:crypto';

import { createTestAssessment, createTestTree } from '@/testing/records';

import { restoreRescuedWork } from './rescuedWork';
import { createTestScan, createTombstone } from './testing/records';
import { connectToStubServer, createResult } from './testing/stubServer';

const tree = createTestTree();
const scan = createTestScan();
const final = createTestAssessment({
  id: scan.assessmentId,
  treeId: tree.id,
  state: 'final',
  safetyFactor: 1.2,
  scanIds: [scan.id],
});

/** Saves a final with a scan under a tree that the server has deleted. */
async function assessDeletedTree() {
  const context = await connectToStubServer({ trees: [tree], files: { [scan.fileKey]: 'ply' } });
  context.server.answerPush.mockImplementation(async (items) =>
    items.map(({ table, recordId }) =>
      createResult(createTombstone(table, recordId), { outcome: 'rejectedStale' }),
    ),
  );
  context.server.addPullPage([createTombstone('trees', tree.id)]);
  await context.store.saveScan(scan);
  await context.store.saveAssessment(final);
  return { ...context, createId: randomUUID };
}

it('rescues an assessment whose push returns a tombstone', async () => {
  const { database, sync } = await assessDeletedTree();

  await sync.synchronise();

  expect(database.rescued.list()).toMatchObject([{ assessment: { id: final.id }, tree }]);
});

it("rescues an unsynced assessment when its tree's push returns a tombstone", async () => {
  const { store, database, sync } = await assessDeletedTree();
  await store.saveTrees([{ ...tree, notes: 'Leans east' }]);

  await sync.synchronise();

  expect(database.rescued.list()).toMatchObject([{ assessment: { id: final.id } }]);
});

it('rescues a photo set that is not in scanIds yet', async () => {
  const { store, database, sync } = await assessDeletedTree();
  await store.saveScan(createTestScan({ assessmentId: final.id, method: 'photo' }));

  await sync.synchronise();

  expect(database.rescued.list()[0].scans).toMatchObject([{ id: scan.id }, { method: 'photo' }]);
});

it('does not rescue an assessment that had synced', async () => {
  const { database, server, sync } = await connectToStubServer({ assessments: [final] });
  server.addPullPage([createTombstone('trees', tree.id)]);

  await sync.synchronise();

  expect(database.rescued.list()).toEqual([]);
});

it('gives the new tree the status of the rescued final', async () => {
  const context = await assessDeletedTree();
  await context.sync.synchronise();

  await restoreRescuedWork(context, { ...tree, tag: 'T-009' });

  expect(context.store.listTrees()).toMatchObject([{ tag: 'T-009', status: 'monitor' }]);
});

it('restores the scan file after a restart', async () => {
  const { sync, restartApp, createId } = await assessDeletedTree();
  await sync.synchronise();
  const { store, files } = await restartApp();

  await restoreRescuedWork({ store, files, createId }, tree);

  const [{ scanIds }] = await store.readTreeAssessments(store.listTrees()[0].id);
  expect(await files.readText(store.getScan(scanIds[0])!.fileKey)).toBe('ply');
});
