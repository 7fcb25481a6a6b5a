import { randomUUID as createId } from 'node:crypto';

import { TaskCancelledError } from '@/domain/task';
import { createTestTree } from '@/testing/records';
import { createTestSession } from '@/testing/testSession';

import { importTrees } from './importTrees';

const TREE_FIELDS = ['A1', 'A2'].map((tag) => createTestTree({ tag }));

it('queues each imported tree for the server', async () => {
  const { store } = await createTestSession();

  await importTrees({ store, createId }, TREE_FIELDS);

  const queuedTags = store.database.queue.list().map((item) => store.getTree(item.recordId)?.tag);
  expect(queuedTags).toEqual(['A1', 'A2']);
});

it('removes the trees again when signal is aborted while they are written', async () => {
  const { store } = await createTestSession({ trees: [createTestTree({ tag: 'Old' })] });
  const controller = new AbortController();
  store.database.trees.changes.subscribe(() => controller.abort());

  await expect(
    importTrees({ store, createId }, TREE_FIELDS, { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);

  expect(store.listTrees()).toMatchObject([{ tag: 'Old' }]);
});

it('leaves nothing queued when storage fails', async () => {
  const { store } = await createTestSession();
  jest.spyOn(store.database.trees, 'write').mockRejectedValue(new Error('disk is full'));

  await expect(importTrees({ store, createId }, TREE_FIELDS)).rejects.toThrow('disk is full');

  expect(store.database.queue.list()).toEqual([]);
});
