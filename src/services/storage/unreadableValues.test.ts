import { discardUnreadableRecords } from '@/services/sync/discardUnreadableRecords';
import { getSyncStatus } from '@/services/sync/syncStatus';
import { createTestScan, createUpsert } from '@/services/sync/testing/records';
import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestAssessment, createTestTree, TEST_USER_ID } from '@/testing/records';

const DAMAGED_TEXT = '{"tag":"T-0';
const tree = createTestTree({ tag: 'T-001' });
const assessedTree = createTestTree({ tag: 'T-002' });
const draft = createTestAssessment({ treeId: assessedTree.id });
const scan = createTestScan({ assessmentId: draft.id });

/** Saves the records above without syncing them, damages one stored value and restarts the app. */
async function restartWithDamagedValue(collectionName: string, id: string) {
  const { store, storage, server, restartApp } = await connectToStubServer({
    files: { [scan.fileKey]: 'ply' },
  });
  await store.saveTrees([tree, assessedTree]);
  await store.saveAssessment(draft);
  await store.saveScan(scan);
  const key = `windfirm:v1:${TEST_USER_ID}:${collectionName}:${id}`;
  storage.entries.set(key, DAMAGED_TEXT);
  return { ...(await restartApp()), server, getStoredText: () => storage.entries.get(key) };
}

describe('an unreadable record', () => {
  it('does not hide the other records', async () => {
    const { store } = await restartWithDamagedValue('trees', tree.id);

    expect(store.listTrees()).toMatchObject([{ tag: 'T-002' }]);
  });

  it('keeps its text and its queue item through a sync', async () => {
    const { store, sync, getStoredText } = await restartWithDamagedValue('trees', tree.id);

    await sync.synchronise();

    expect(getStoredText()).toBe(DAMAGED_TEXT);
    expect(store.database.queue.list()).toMatchObject([{ recordId: tree.id }]);
  });

  it('makes Retry pull from the start', async () => {
    const { sync, server } = await restartWithDamagedValue('trees', tree.id);

    await sync.retryAll();

    expect(server.answerPull).toHaveBeenCalledWith(undefined);
  });

  it("is replaced by the server's copy although it has a queue item", async () => {
    const { store, sync, server } = await restartWithDamagedValue('trees', tree.id);
    server.addPullPage([createUpsert('trees', tree)]);

    await sync.retryAll();

    expect(store.getTree(tree.id)).toMatchObject({ tag: 'T-001' });
  });
});

describe('discardUnreadableRecords', () => {
  it.each([
    ['trees', tree.id],
    ['assessments', draft.id],
    ['scans', scan.id],
    ['rescued', draft.id],
  ])('lets a store with a damaged value in %s sync', async (collectionName, id) => {
    const { store, sync, getStoredText } = await restartWithDamagedValue(collectionName, id);

    await discardUnreadableRecords(store, sync);
    await sync.synchronise();

    expect(getStoredText()).toBeUndefined();
    expect(getSyncStatus(store.database, sync.state.getState()).kind).toBe('synced');
  });

  it("takes the server's copy if there is one", async () => {
    const { store, sync, server } = await restartWithDamagedValue('trees', assessedTree.id);
    server.addPullPage([createUpsert('trees', assessedTree)]);

    await discardUnreadableRecords(store, sync);

    expect(server.answerPull).toHaveBeenNthCalledWith(1, undefined);
    expect(store.getTree(assessedTree.id)?.tag).toBe('T-002');
  });

  it('discards nothing if the server is unreachable', async () => {
    const { store, sync, server, getStoredText } = await restartWithDamagedValue('trees', tree.id);
    server.connectivity.setOnline(false);

    await expect(discardUnreadableRecords(store, sync)).rejects.toThrow('no reply');

    expect(getStoredText()).toBe(DAMAGED_TEXT);
  });

  it("keeps a damaged tree's assessments under a blank tree", async () => {
    const { store, sync } = await restartWithDamagedValue('trees', assessedTree.id);

    await discardUnreadableRecords(store, sync);

    expect(store.getTree(assessedTree.id)).toMatchObject({
      tag: expect.stringMatching(/^Recovered /),
      hasOpenDraft: true,
    });
  });
});

describe('a damaged value that can be derived', () => {
  it('is rebuilt if it is a summary', async () => {
    const { store } = await restartWithDamagedValue('summaries', draft.id);

    expect(store.getTree(assessedTree.id)?.hasOpenDraft).toBe(true);
  });

  it.each([
    ['a tree', tree.id],
    ['an assessment', draft.id],
    ['a scan', scan.id],
  ])('is rebuilt if it is the queue item of %s', async (_name, recordId) => {
    const { sync, server } = await restartWithDamagedValue('queue', recordId);

    await sync.synchronise();

    expect(server.listPushedIds().flat()).toContain(recordId);
  });

  it('is rebuilt if it is an upload', async () => {
    const { sync, server } = await restartWithDamagedValue('uploads', scan.fileKey);

    await sync.synchronise();

    expect(server.answerRequest.mock.calls[0][0].url).toContain(`/scans/${scan.id}/file`);
  });
});
