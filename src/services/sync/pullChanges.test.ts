import { createTestAssessment, createTestTree, createTestUser } from '@/testing/records';

import { createTestScan, createTombstone, createUpsert } from './testing/records';
import { connectToStubServer } from './testing/stubServer';

const tree = createTestTree({ tag: 'T-001' });
const scan = createTestScan();
const draft = createTestAssessment({ id: scan.assessmentId, treeId: tree.id, scanIds: [scan.id] });

it('requests each page with the cursor of the one before', async () => {
  const { server, sync } = await connectToStubServer();
  server.addPullPage([], { nextSince: 'second', hasMore: true });

  await sync.synchronise();

  expect(server.answerPull.mock.calls).toEqual([['initial'], ['second']]);
});

it('does not save the cursor of a page that was not stored completely', async () => {
  const { server, storage, sync, restartApp } = await connectToStubServer();
  server.addPullPage([createUpsert('trees', tree), createUpsert('scans', scan)]);
  storage.terminateAfterWrites(1);
  await sync.synchronise();

  await (await restartApp()).sync.synchronise();

  expect(server.answerPull).toHaveBeenLastCalledWith('initial');
});

it('skips a record that has a queue item', async () => {
  const { store, server, sync } = await connectToStubServer();
  server.answerPull.mockImplementation(async () => {
    await store.saveTrees([{ ...tree, notes: 'Leans east' }]);
    return { changes: [createUpsert('trees', tree)], nextSince: 'next', hasMore: false };
  });

  await sync.synchronise();

  expect(store.getTree(tree.id)?.notes).toBe('Leans east');
});

it('keeps a deleted scan that an unsynced assessment uses', async () => {
  const { store, server, sync } = await connectToStubServer({ draft, scans: [scan] });
  server.answerPull.mockImplementation(async () => {
    await store.saveAssessment(draft);
    return { changes: [createTombstone('scans', scan.id)], nextSince: 'next', hasMore: false };
  });

  await sync.synchronise();

  expect(store.getScan(scan.id)).toEqual(scan);
});

it('stores a record whose updatedAt is earlier than the local one', async () => {
  const { store, server, sync } = await connectToStubServer({ trees: [tree] });
  const updatedAt = '2020-01-01T00:00:00.000Z';
  server.addPullPage([createUpsert('trees', { ...tree, updatedAt })]);

  await sync.synchronise();

  expect(store.getTree(tree.id)?.updatedAt).toBe(updatedAt);
});

it('stores an assessment that arrives before its tree', async () => {
  const { store, server, sync } = await connectToStubServer();
  server.addPullPage([createUpsert('assessments', draft)], { hasMore: true });
  server.addPullPage([createUpsert('trees', tree)]);

  await sync.synchronise();

  expect(store.getTree(tree.id)?.hasOpenDraft).toBe(true);
});

it('stores a tree whose tag a local tree has', async () => {
  const { store, server, sync } = await connectToStubServer({ trees: [tree] });
  server.addPullPage([createUpsert('trees', createTestTree({ tag: 'T-001' }))]);

  await sync.synchronise();

  expect(store.listTrees()).toHaveLength(2);
});

it('stores the profile', async () => {
  const { store, server, sync } = await connectToStubServer();
  server.addPullPage([createUpsert('users', createTestUser({ units: 'imperial' }))]);

  await sync.synchronise();

  expect(store.getProfile().units).toBe('imperial');
});

it('stores nothing from a reply that does not match the schema', async () => {
  const { store, server, sync } = await connectToStubServer();
  server.addPullPage([createUpsert('trees', { ...tree, lat: 200 })]);

  await sync.synchronise();

  expect(store.listTrees()).toEqual([]);
  expect(sync.state.getState().failure).toBe('serverError');
});
