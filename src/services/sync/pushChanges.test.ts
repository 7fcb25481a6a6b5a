import { randomUUID } from 'node:crypto';

import type { RefusedRecord } from '@/domain/records';
import { createTestAssessment, createTestTree } from '@/testing/records';

import { createTestScan, createTombstone, createUpsert } from './testing/records';
import {
  connectToStubServer,
  createErrorReply,
  createResult,
  type StubServer,
} from './testing/stubServer';

const tree = createTestTree({ tag: 'T-001' });
const otherTree = createTestTree({ tag: 'T-002' });
const scan = createTestScan();
const draft = createTestAssessment({ id: scan.assessmentId, treeId: tree.id, scanIds: [scan.id] });
const final = { ...draft, state: 'final' as const };

describe('queue', () => {
  it('keeps the id and position of an item when its record is edited again', async () => {
    const { store, database } = await connectToStubServer();
    await store.saveTrees([tree, otherTree]);
    const items = database.queue.listInOrder();

    await store.saveTrees([{ ...tree, notes: 'Leans east' }]);

    expect(database.queue.listInOrder()).toEqual(items);
  });

  it('pushes all trees in one batch, then assessments, then scans', async () => {
    const { store, server, sync } = await connectToStubServer();
    await store.saveTrees([tree]);
    await store.saveScan(scan);
    await store.saveAssessment(draft);
    await store.saveTrees([otherTree]);

    await sync.synchronise();

    expect(server.listPushedIds()).toEqual([[tree.id, otherTree.id], [draft.id], [scan.id]]);
  });

  it('drops an item without a record or tombstone', async () => {
    const { database, server, sync } = await connectToStubServer();
    await database.queue.enqueue('trees', [tree.id]);

    await sync.synchronise();

    expect(database.queue.list()).toEqual([]);
    expect(server.answerPush).not.toHaveBeenCalled();
  });

  it('splits a batch whose body is too large', async () => {
    const { store, server, sync } = await connectToStubServer();
    server.answerPush.mockRejectedValueOnce(createErrorReply(413, { code: 'bodyTooLarge' }));
    await store.saveTrees([tree, otherTree]);

    await sync.synchronise();

    expect(server.listPushedIds()).toEqual([[tree.id, otherTree.id], [tree.id], [otherTree.id]]);
  });

  it('sends an item once when two syncs overlap', async () => {
    const { store, server, sync } = await connectToStubServer();
    await store.saveTrees([tree]);

    await Promise.all([sync.synchronise(), sync.synchronise()]);

    expect(server.listPushedIds()).toEqual([[tree.id]]);
  });
});

describe('results', () => {
  async function pushStaleTree() {
    const context = await connectToStubServer();
    const serverRecord = createUpsert('trees', { ...tree, notes: 'From the office' });
    context.server.answerPush.mockResolvedValue([
      createResult(serverRecord, { outcome: 'rejectedStale' }),
    ]);
    await context.store.saveTrees([tree]);
    await context.sync.synchronise();
    return context;
  }

  it('stores the server record of a rejected item', async () => {
    const { store } = await pushStaleTree();

    expect(store.getTree(tree.id)?.notes).toBe('From the office');
  });

  it('reports an edit that lost to a later one', async () => {
    const { database } = await pushStaleTree();

    expect(database.notices.list()).toMatchObject([{ kind: 'treeReplaced', treeId: tree.id }]);
  });

  it('reports nothing when an item ties with itself after a lost reply', async () => {
    const { store, database, server, sync } = await connectToStubServer();
    server.answerPush.mockImplementation(async ([item]) => [
      createResult(item, { outcome: 'rejectedStale' }),
    ]);
    await store.saveTrees([tree]);

    await sync.synchronise();

    expect(database.notices.list()).toEqual([]);
  });

  it("reports an edit that ties with another device's edit", async () => {
    const { store, database, server, sync } = await connectToStubServer();
    server.answerPush.mockImplementation(async ([{ updatedAt }]) => {
      const serverRecord = createUpsert('trees', { ...tree, notes: 'From the office', updatedAt });
      return [createResult(serverRecord, { outcome: 'rejectedStale' })];
    });
    await store.saveTrees([tree]);

    await sync.synchronise();

    expect(database.notices.list()).toMatchObject([{ kind: 'treeReplaced' }]);
  });

  it('keeps the record and its item when it is edited during the push', async () => {
    const { store, database, server, sync } = await connectToStubServer();
    server.answerPush.mockImplementation(async ([item]) => {
      await store.saveTrees([{ ...tree, notes: 'Leans east' }]);
      return [createResult(item)];
    });
    await store.saveTrees([tree]);

    await sync.synchronise();

    expect(store.getTree(tree.id)?.notes).toBe('Leans east');
    expect(database.queue.has(tree.id)).toBe(true);
  });

  it("replaces the provisional sequence with the server's", async () => {
    const { store, server, sync } = await connectToStubServer({ trees: [tree] });
    const serverRecord = createUpsert('assessments', { ...draft, sequence: 3 });
    server.answerPush.mockResolvedValue([createResult(serverRecord)]);
    await store.saveAssessment(draft);

    await sync.synchronise();

    expect(await store.readAssessment(draft.id)).toMatchObject({ sequence: 3 });
  });

  it('reports a conflict copy', async () => {
    const { store, database, server, sync } = await connectToStubServer({ trees: [tree] });
    const conflictCopyId = randomUUID();
    server.answerPush.mockResolvedValue([
      createResult(createUpsert('assessments', final), {
        outcome: 'rejectedFinal',
        conflictCopyId,
      }),
    ]);
    await store.saveAssessment({ ...final, heightM: 25 });

    await sync.synchronise();

    expect(database.notices.list()).toEqual([
      { kind: 'keptAsCopy', recordId: conflictCopyId, treeId: tree.id },
    ]);
  });

  it('queues the scans of a final whose draft another device discarded', async () => {
    const { store, database, server, sync } = await connectToStubServer({ draft, scans: [scan] });
    server.answerPush.mockResolvedValue([
      createResult(createTombstone('assessments', draft.id), { conflictCopyId: randomUUID() }),
    ]);
    await store.saveAssessment(final);

    await sync.synchronise();

    expect(database.queue.list()).toMatchObject([{ recordId: scan.id }]);
  });

  it('restores a discarded draft that another device had finalised', async () => {
    const { store, server, sync, restartApp } = await connectToStubServer({ draft });
    server.answerPush.mockResolvedValue([
      createResult(createUpsert('assessments', final), { outcome: 'rejectedFinal' }),
    ]);
    await store.deleteDraft(draft.id);

    await sync.synchronise();

    expect(await (await restartApp()).store.readAssessment(draft.id)).toEqual(final);
  });
});

describe('refusals', () => {
  function refuseRecord(server: StubServer, recordId: string, code: RefusedRecord['code']) {
    server.answerPush.mockImplementation(async (items) => {
      if (items.every((item) => item.recordId !== recordId)) {
        return items.map((item) => createResult(item));
      }
      const refusedRecords = [{ recordId, code, message: '' }];
      throw createErrorReply(422, { code: 'invalidRequest', refusedRecords });
    });
  }

  async function pushDuplicateTag() {
    const context = await connectToStubServer();
    refuseRecord(context.server, tree.id, 'duplicateTag');
    await context.store.saveTrees([tree, otherTree]);
    await context.store.saveAssessment(draft);
    await context.store.saveScan(scan);
    await context.sync.synchronise();
    return context;
  }

  it('holds a refused tree and its descendants, and pushes the rest', async () => {
    const { server } = await pushDuplicateTag();

    expect(server.listPushedIds()).toEqual([[tree.id, otherTree.id], [otherTree.id]]);
  });

  it('sends a held item again on every sync', async () => {
    const { server, sync } = await pushDuplicateTag();

    await sync.synchronise();

    expect(server.listPushedIds().at(-1)).toEqual([tree.id]);
  });

  it('stops reporting a refusal once the record is edited', async () => {
    const { store, sync } = await pushDuplicateTag();

    await store.saveTrees([{ ...tree, tag: 'T-003' }]);

    expect(sync.state.getState().refusedRecords).toEqual([]);
  });

  it('does not hold a scan whose assessment exists nowhere', async () => {
    const { store, database, server, sync } = await connectToStubServer();
    refuseRecord(server, scan.id, 'parentNotFound');
    await store.saveScan(scan);

    await sync.synchronise();

    expect(database.queue.list()).toEqual([]);
  });
});
