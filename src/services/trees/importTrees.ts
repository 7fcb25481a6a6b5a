import { createTree, type TreeFields } from '@/domain/inventory/createTree';
import type { Tree } from '@/domain/records';
import {
  runTask,
  scaleProgress,
  type Task,
  TaskCancelledError,
  type TaskOptions,
} from '@/domain/task';
import type { LocalStore } from '@/services/storage/localStore';
import { assertUniqueTags } from '@/services/storage/treeValidation';

interface ImportContext {
  store: LocalStore;
  createId: () => string;
}

/** The progress at which the records are ready and the two writes start. */
const WRITE_START_PROGRESS = 0.4;

function* createTrees(
  { store, createId }: ImportContext,
  treeFields: readonly TreeFields[],
): Task<Tree[]> {
  const ownerId = store.getProfile().id;
  const createdAt = new Date().toISOString();
  const trees: Tree[] = [];
  for (const fields of treeFields) {
    trees.push(createTree(fields, { id: createId(), ownerId, createdAt }));
    yield trees.length / treeFields.length;
  }
  return trees;
}

/**
 * Adds a tree for each of `treeFields`, which `checkImportRows` has validated. It adds none if it
 * rejects: with `DuplicateTagError`, with `TaskCancelledError` once `signal` is aborted, or with a
 * storage error.
 */
export async function importTrees(
  context: ImportContext,
  treeFields: readonly TreeFields[],
  options: TaskOptions = {},
): Promise<void> {
  const { mutex, queue, trees } = context.store.database;
  const task = createTrees(context, treeFields);
  const newTrees = await runTask(scaleProgress(task, 0, WRITE_START_PROGRESS), options);
  const treeIds = newTrees.map((tree) => tree.id);

  // A push needs the mutex too, so no tree reaches the server before a rollback.
  await mutex.runExclusive(async () => {
    assertUniqueTags(newTrees, trees);
    try {
      // Not in chunks: on iOS, each write saves AsyncStorage's whole manifest file again.
      await queue.enqueue('trees', treeIds);
      options.onProgress?.((WRITE_START_PROGRESS + 1) / 2);
      if (!options.signal?.aborted) await trees.write(newTrees);
      if (options.signal?.aborted) throw new TaskCancelledError();
    } catch (error) {
      await trees.remove(treeIds);
      await queue.remove(treeIds);
      throw error;
    }
  });
}
