import { normaliseTag } from '@/domain/inventory/tags';
import type { Tree } from '@/domain/records';
import { zTree } from '@/services/api/generated/zod.gen';

import type { CachedCollection } from './collection';

export class DuplicateTagError extends Error {
  constructor(readonly tag: string) {
    super('tag is already used by another tree');
  }
}

/** Returns `tree` with a trimmed tag and only the fields that the server accepts. */
export function parseTree(tree: Tree): Tree {
  return zTree.parse({ ...tree, tag: tree.tag.trim() });
}

/**
 * Throws `DuplicateTagError` if a new or renamed tree would share its tag once all of `trees` are
 * saved. A tree that keeps its tag passes, because a pull may already have stored a duplicate.
 */
export function assertUniqueTags(
  trees: readonly Tree[],
  storedTrees: CachedCollection<Tree>,
): void {
  const retaggedTrees = trees.filter((tree) => tree.tag !== storedTrees.get(tree.id)?.tag);
  const retaggedIds = new Set(retaggedTrees.map((tree) => tree.id));
  const otherTrees = storedTrees.list().filter((tree) => !retaggedIds.has(tree.id));
  const usedTags = new Set(otherTrees.map((tree) => normaliseTag(tree.tag)));
  for (const { tag } of retaggedTrees) {
    if (usedTags.has(normaliseTag(tag))) throw new DuplicateTagError(tag);
    usedTags.add(normaliseTag(tag));
  }
}
