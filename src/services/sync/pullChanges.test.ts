import { createTestAssessment, createTestTree, createTestUser } from '@/testing/records';

import { getSyncStatus } from './syncStatus';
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
});

describe('a record from a later version of the app', () => {
  const newField = { protectionOrder: 'TPO 12' };

  async function pullRecord(...upsert: Parameters<typeof createUpsert>) {
    const context = await connectToStubServer({ trees: [tree], draft });
    context.server.addPullPage([createUpsert(...upsert)]);
    await context.sync.synchronise();

    async function pushRecord() {
      await context.sync.synchronise();
      return context.server.answerPush.mock.calls[0][0][0].record;
    }
    return { ...context, pushRecord };
  }

  it('keeps an unknown field when the tree is edited', async () => {
    const { store, pushRecord } = await pullRecord('trees', { ...tree, ...newField });

    await store.saveTrees([{ ...tree, notes: 'Leans east' }]);

    expect(await pushRecord()).toMatchObject(newField);
  });

  it('keeps an unknown field when the profile is edited', async () => {
    const { store, pushRecord } = await pullRecord('users', { ...createTestUser(), ...newField });

    await store.updateProfile({ units: 'imperial' });

    expect(await pushRecord()).toMatchObject(newField);
  });

  it('keeps an unknown nested field when the draft is edited', async () => {
    const health = { ...draft.health, ...newField };
    const { session, pushRecord } = await pullRecord('assessments', { ...draft, health });

    session.draft.editInputs((assessment) => ({ ...assessment, heightM: 31 }));
    await session.draft.flush();

    expect(await pushRecord()).toMatchObject({ health: newField });
  });

  it('asks for an update when a field has an unknown value', async () => {
    const { database, sync } = await pullRecord('trees', { ...tree, status: 'felled' as never });

    expect(getSyncStatus(database, sync.state.getState()).description).toBe(
      'Update Windfirm to get new changes',
    );
  });
});
