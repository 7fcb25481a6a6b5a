import type { ReactElement } from 'react';

import { TreeCard } from '@/components/trees/TreeCard';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { sortTrees } from '@/domain/inventory/treeSort';
import { formatCount } from '@/domain/numbers';
import type { TreeSummary } from '@/domain/treeSummary';
import { useToday } from '@/hooks/useToday';

const MAX_CARD_COUNT = 30;

interface ClusterSheetProps {
  /** The sheet is closed while this is empty. */
  trees: readonly TreeSummary[];
  onSelect: (tree: TreeSummary) => void;
  onClose: () => void;
}

/** Lists trees that stand too close together for the map to separate their pins. */
export function ClusterSheet({ trees, onSelect, onClose }: ClusterSheetProps): ReactElement {
  const today = useToday();
  const listedTrees = sortTrees(trees, { key: 'safetyFactor' }).slice(0, MAX_CARD_COUNT);
  return (
    <Sheet
      title={`${formatCount(trees.length, 'tree')} here`}
      isOpen={trees.length > 0}
      onClose={onClose}
    >
      {trees.length > MAX_CARD_COUNT && (
        <Banner
          tone="primary"
          message={`Showing the first ${MAX_CARD_COUNT}, lowest safety factor first`}
          detail="Search the tree list for the others."
        />
      )}
      {listedTrees.map((tree) => (
        <TreeCard key={tree.id} tree={tree} today={today} onPress={() => onSelect(tree)} />
      ))}
    </Sheet>
  );
}
