import { once } from 'node:events';

import {
  createDeletion,
  createUpsert,
  registerTestClient,
  type TestClient,
} from '@dev/backend/testClient';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment, PushRequest, Tree } from '@/domain/records';
import { createTestAssessment, createTestTree } from '@/testing/records';

import { describeContract } from './support/describeContract';

const LATER_TIMESTAMP = '2999-01-01T00:00:00.000Z';

describeContract((getServer) => {
  let client: TestClient;
  let tree: Tree;
  let final: Assessment;

  beforeEach(async () => {
    client = await registerTestClient(getServer().apiUrl);
    const ownerId = client.session.user.id;
    tree = createTestTree({ ownerId });
    final = createTestFinalAssessment({ ownerId, treeId: tree.id, safetyFactor: 1.2 });
    await client.pushItems([createUpsert('trees', tree), createUpsert('assessments', final)]);
  });

  async function pullRecord(recordId: string | null) {
    const { changes } = await client.pullChanges();
    return changes.find((change) => change.recordId === recordId)?.record;
  }

  async function pushRefusedItems(items: PushRequest['items']) {
    const { status, data } = await client.http.post('/sync/push', { items });
    return { status, refusedRecords: data.refusedRecords };
  }

  it('returns a final from the app exactly as it was pushed', async () => {
    expect(await pullRecord(final.id)).toEqual(final);
  });

  it("derives the tree's status from its latest final", async () => {
    await client.pushItems([
      createUpsert('trees', { ...tree, status: 'stable', updatedAt: LATER_TIMESTAMP }),
    ]);
    expect(await pullRecord(tree.id)).toMatchObject({ status: 'monitor' });
  });

  it('pulls only what changed after the cursor', async () => {
    const { nextSince } = await client.pullChanges();
    const profile = { ...client.session.user, displayName: 'Robin', updatedAt: LATER_TIMESTAMP };
    await client.pushItems([createUpsert('users', profile)]);
    expect((await client.pullChanges(nextSince)).changes).toMatchObject([{ record: profile }]);
  });

  it('keeps the stored record on a tie', async () => {
    const [result] = await client.pushItems([createUpsert('trees', { ...tree, notes: 'edited' })]);
    expect(result).toMatchObject({
      outcome: 'rejectedStale',
      serverRecord: { record: { notes: '' } },
    });
  });

  it('assigns the next sequence', async () => {
    const draft = createTestAssessment({ treeId: tree.id, sequence: 9 });
    await client.pushItems([createUpsert('assessments', draft)]);
    expect(await pullRecord(draft.id)).toMatchObject({ sequence: 2 });
  });

  it.each([
    ['duplicateTag', 409, createUpsert('trees', createTestTree({ tag: ' t-001' }))],
    ['invalidRecord', 422, createUpsert('trees', createTestTree({ tag: 'T-003', lat: 91 }))],
    ['parentNotFound', 422, createUpsert('assessments', createTestAssessment())],
  ])('rolls back a batch and names the record refused with %s', async (code, status, item) => {
    const validTree = createTestTree({ tag: 'T-002' });
    expect(await pushRefusedItems([createUpsert('trees', validTree), item])).toMatchObject({
      status,
      refusedRecords: [{ recordId: item.recordId, code }],
    });
    expect(await pullRecord(validTree.id)).toBeUndefined();
  });

  it('checks tags after the whole batch', async () => {
    const results = await client.pushItems([
      createUpsert('trees', createTestTree({ tag: tree.tag })),
      createUpsert('trees', { ...tree, tag: 'T-002', updatedAt: LATER_TIMESTAMP }),
    ]);
    expect(results.map(({ outcome }) => outcome)).toEqual(['applied', 'applied']);
  });

  it('stores a conflicting final beside the first', async () => {
    const [result] = await client.pushItems([
      createUpsert('assessments', { ...final, heightM: 25 }),
    ]);
    expect(result).toMatchObject({ outcome: 'rejectedFinal', serverRecord: { record: final } });
    expect(await pullRecord(result.conflictCopyId)).toMatchObject({ heightM: 25, sequence: 2 });
  });

  it('answers a repeated push as it did the first time', async () => {
    const items = [createUpsert('assessments', { ...final, heightM: 25 })];
    expect(await client.pushItems(items)).toEqual(await client.pushItems(items));
  });

  it('makes no copy of a final with the same inputs', async () => {
    const [result] = await client.pushItems([
      createUpsert('assessments', { ...final, updatedAt: LATER_TIMESTAMP }),
    ]);
    expect(result.conflictCopyId).toBeNull();
  });

  it('refuses to delete a final', async () => {
    const [result] = await client.pushItems([createDeletion('assessments', final)]);
    expect(result.outcome).toBe('rejectedFinal');
  });

  it("deletes a tree's assessments with it", async () => {
    await client.pushItems([createDeletion('trees', tree)]);
    expect(await pullRecord(final.id)).toBeNull();
  });

  it('answers an upsert under a deleted tree with its own tombstone', async () => {
    const draft = createTestAssessment({ treeId: tree.id });
    await client.pushItems([createDeletion('trees', tree)]);
    expect(await client.pushItems([createUpsert('assessments', draft)])).toMatchObject([
      { outcome: 'rejectedStale', serverRecord: { recordId: draft.id, op: 'delete' } },
    ]);
  });

  it('gives another account none of the records', async () => {
    const otherClient = await registerTestClient(getServer().apiUrl);
    expect((await otherClient.pullChanges()).changes).toMatchObject([{ table: 'users' }]);
  });

  it('signals a push on the WebSocket', async () => {
    const socket = client.openSocket();
    await once(socket, 'message');
    const [[message]] = await Promise.all([
      once(socket, 'message'),
      client.pushItems([createDeletion('trees', tree)]),
    ]);
    socket.close();
    expect(JSON.parse(message)).toEqual({ type: 'changesAvailable' });
  });

  it('closes the WebSocket of an ended session with 4401', async () => {
    await client.http.post('/auth/logout');
    const [closeCode] = await once(client.openSocket(), 'close');
    expect(closeCode).toBe(4401);
  });
});
