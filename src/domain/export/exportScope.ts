import type { Tree, TreeStatus } from '@/domain/records';
import { TREE_STATUS_LABELS } from '@/domain/treeStatus';

/** At up to 1.3 MB each, these fit in the 4 GB that a ZIP can hold. */
export const MAX_IMAGE_COUNT = 3000;

export type ExportScope =
  | { kind: 'all' }
  | { kind: 'site'; siteName: string }
  | { kind: 'status'; status: TreeStatus }
  | { kind: 'tree'; treeId: string; tag: string };

export type ExportRequest = {
  scope: ExportScope;
  includesImages: boolean;
};

function isInScope(tree: Tree, scope: ExportScope): boolean {
  switch (scope.kind) {
    case 'all':
      return true;
    case 'site':
      return tree.siteName === scope.siteName;
    case 'status':
      return tree.status === scope.status;
    case 'tree':
      return tree.id === scope.treeId;
  }
}

export function selectTrees<Item extends Tree>(trees: readonly Item[], scope: ExportScope): Item[] {
  return trees.filter((tree) => isInScope(tree, scope));
}

/** Returns `scope` with its tree's current tag, or null once none of `trees` is in it. */
export function refreshScope(scope: ExportScope, trees: readonly Tree[]): ExportScope | null {
  const tree = trees.find((candidate) => isInScope(candidate, scope));
  if (!tree) return null;
  return scope.kind === 'tree' ? { ...scope, tag: tree.tag } : scope;
}

export function describeScope(scope: ExportScope): string {
  switch (scope.kind) {
    case 'all':
      return 'All trees';
    case 'site':
      return scope.siteName;
    case 'status':
      return `${TREE_STATUS_LABELS[scope.status]} trees`;
    case 'tree':
      return scope.tag;
  }
}
