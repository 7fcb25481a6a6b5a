import type { Tree } from '@/domain/records';
import { formatSafetyFactor, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

/** Returns the tag and species, such as "T-014 · Small-leaved lime". */
export function formatTreeTitle({ tag, speciesName }: Pick<Tree, 'tag' | 'speciesName'>): string {
  return speciesName === '' ? tag : `${tag} · ${speciesName}`;
}

/** Returns what a screen reader says for a tree's card or pin. */
export function describeTree(tree: TreeSummary): string {
  const { latestSafetyFactor } = tree;
  return [
    tree.tag,
    tree.speciesName,
    TREE_STATUS_LABELS[tree.status],
    tree.priority === 'urgent' && 'Urgent',
    latestSafetyFactor !== null && `safety factor ${formatSafetyFactor(latestSafetyFactor)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
