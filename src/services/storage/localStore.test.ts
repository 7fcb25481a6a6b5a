import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestScan } from '@/services/sync/testing/records';
import { createTestAssessment, createTestTree, TEST_USER_ID } from '@/testing/records';

import { ProcessTerminatedError } from './testing/interruptibleStorage';
import { DuplicateTagError } from './treeValidation';

const tree = createTestTree({ tag: 'T-001' });
const otherTree = createTestTree({ tag: 'T-002' });
const draft = createTestAssessment({ treeId: tree.id });
const final = { ...draft, state: 'final' as const, safetyFactor: 1.2 };
const treeKey = `windfirm:v1:${TEST_USER_ID}:trees:${tree.id}`;

describe('saveTrees', () => {
  it('stores a tree under the format version and the user id', async () => {
    const { store, storage } = await connectToStubServer();

    await store.saveTrees([tree]);

    expect(JSON.parse(storage.entries.get(treeKey)!)).toMatchObject({ tag: 'T-001' });
  });

  it('refuses a tag that differs only in case and surrounding spaces', async () => {
    const { store } = await connectToStubServer({ trees: [tree] });

    await expect(store.saveTrees([{ ...otherTree, tag: ' t-001 ' }])).rejects.toThrow(
      DuplicateTagError,
    );
  });

  it('saves no tree of a batch that repeats a tag', async () => {
    const { store } = await connectToStubServer();

    await expect(store.saveTrees([otherTree, tree, createTestTree()])).rejects.toThrow();

    expect(store.listTrees()).toEqual([]);
  });

  it('lets two trees swap their tags', async () => {
    const { store } = await connectToStubServer({ trees: [tree, otherTree] });

    await store.saveTrees([
      { ...tree, tag: 'T-002' },
      { ...otherTree, tag: 'T-001' },
    ]);

    expect(store.getTree(tree.id)?.tag).toBe('T-002');
  });

  it('does not store the derived fields of a summary', async () => {
    const { store, database } = await connectToStubServer({ trees: [tree] });

    await store.saveTrees(store.listTrees());

    expect(database.trees.get(tree.id)).not.toHaveProperty('hasOpenDraft');
  });

  it('dates an edit 1 ms after a version from a faster clock', async () => {
    const futureTree = { ...tree, updatedAt: '2999-01-01T00:00:00.000Z' };
    const { store } = await connectToStubServer({ trees: [futureTree] });

    await store.saveTrees([tree]);

    expect(store.getTree(tree.id)?.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });
});

it('refuses a record that Android could not read back', async () => {
  const { store } = await connectToStubServer({ assessments: [draft] });

  await expect(store.saveAssessment({ ...draft, warnings: ['x'.repeat(2 ** 21)] })).rejects.toThrow(
    'at most 1900000 characters',
  );
});

describe('tree status', () => {
  it('follows the final with the highest sequence', async () => {
    const laterFinal = createTestAssessment({ ...final, id: otherTree.id, sequence: 2 });
    const assessments = [{ ...laterFinal, safetyFactor: 0.8 }, final];
    const { store } = await connectToStubServer({ assessments });

    expect(store.getTree(tree.id)).toMatchObject({ status: 'critical', latestSafetyFactor: 0.8 });
  });

  it('ignores a computed assessment', async () => {
    const { store } = await connectToStubServer({ assessments: [{ ...final, state: 'computed' }] });

    expect(store.getTree(tree.id)).toMatchObject({ status: 'unassessed', hasOpenDraft: true });
  });
});

describe('deletion', () => {
  const scan = createTestScan({ assessmentId: draft.id });

  it("removes a tree's assessments and scans from storage", async () => {
    const { store, storage } = await connectToStubServer({ assessments: [draft], scans: [scan] });

    await store.deleteTree(tree.id);

    expect([...storage.entries.values()].join()).not.toContain(draft.id);
  });

  it('refuses a final assessment', async () => {
    const { store } = await connectToStubServer({ assessments: [final] });

    await expect(store.deleteDraft(final.id)).rejects.toThrow('is final');
  });
});

describe('after process termination', () => {
  it('has no record without a queue item', async () => {
    const { store, storage, restartApp } = await connectToStubServer();
    storage.terminateAfterWrites(1);

    await expect(store.saveTrees([tree])).rejects.toThrow(ProcessTerminatedError);

    expect((await restartApp()).store.listTrees()).toEqual([]);
  });

  it('completes a deletion whose tombstone was stored', async () => {
    const { store, storage, restartApp } = await connectToStubServer({ assessments: [draft] });
    storage.terminateAfterWrites(2);

    await expect(store.deleteTree(tree.id)).rejects.toThrow(ProcessTerminatedError);

    expect(await (await restartApp()).store.readAssessment(draft.id)).toBeNull();
  });

  it('derives the status from a final whose summary was not stored', async () => {
    const { store, storage, restartApp } = await connectToStubServer({ assessments: [draft] });
    storage.terminateAfterWrites(2);

    await expect(store.saveAssessment(final)).rejects.toThrow(ProcessTerminatedError);

    expect((await restartApp()).store.getTree(tree.id)?.status).toBe('monitor');
  });
});
