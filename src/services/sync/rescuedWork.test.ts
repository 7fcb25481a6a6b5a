import { randomUUID } from 'node:crypto';

import { createTestAssessment, createTestTree } from '@/testing/records';

import { restoreRescuedWork } from './rescuedWork';
import { createTestScan, createTombstone, createUpsert } from './testing/records';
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

it('rescues a synced draft that has an unsynced photo set', async () => {
  const draft = createTestAssessment();
  const photoSet = createTestScan({ assessmentId: draft.id, method: 'photo' });
  const { store, database, server, sync } = await connectToStubServer({ assessments: [draft] });
  server.answerPush.mockResolvedValue([
    createResult(createTombstone('scans', photoSet.id), { outcome: 'rejectedStale' }),
  ]);
  await store.saveScan(photoSet);

  await sync.synchronise();

  expect(database.rescued.list()).toMatchObject([{ scans: [{ id: photoSet.id }] }]);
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

describe("a draft that loses to another device's later edit", () => {
  const draft = createTestAssessment({ treeId: tree.id, heightM: 20 });

  async function pushStaleHeights(heightsM: number[]) {
    const { store, database, server, sync } = await connectToStubServer({ draft });
    server.answerPush.mockImplementation(async ([item]) => {
      const updatedAt = new Date(Date.parse(item.updatedAt) + 1).toISOString();
      const serverRecord = createUpsert('assessments', { ...draft, updatedAt });
      return [createResult(serverRecord, { outcome: 'rejectedStale' })];
    });
    for (const heightM of heightsM) {
      await store.saveAssessment({ ...draft, heightM });
      await sync.synchronise();
    }
    return database.rescued.list().map(({ assessment }) => assessment.heightM);
  }

  it('is rescued', async () => {
    expect(await pushStaleHeights([21])).toEqual([21]);
  });

  it('does not replace an earlier rescued version', async () => {
    expect(await pushStaleHeights([21, 22])).toEqual([21, 22]);
  });

  it('is not rescued if the server has the same content', async () => {
    expect(await pushStaleHeights([20])).toEqual([]);
  });
});
