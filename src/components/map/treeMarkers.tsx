import type { MapMarker } from '@/adapters/map/mapAdapter';
import { STATUS_ICONS } from '@/components/ui/StatusBadge';
import { describeTree } from '@/domain/inventory/describeTree';
import type { TreeCluster } from '@/domain/inventory/treeClusters';
import { formatCount } from '@/domain/numbers';
import type { TreeStatus } from '@/domain/records';
import { TREE_STATUS_LABELS, TREE_STATUSES } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

import { CLUSTER_LAYOUT, ClusterRing } from './ClusterRing';
import { MapPin, PIN_LAYOUT } from './MapPin';

/** Where markers overlap, the more severe status lies on top. */
function getZIndex(status: TreeStatus): number {
  return TREE_STATUSES.length - TREE_STATUSES.indexOf(status);
}

export function createTreeMarker(tree: TreeSummary, onPress: () => void): MapMarker {
  const { status } = tree;
  const isUrgent = tree.priority === 'urgent';
  return {
    ...PIN_LAYOUT,
    key: [tree.id, status, isUrgent].join(),
    position: tree,
    accessibilityLabel: `Pin ${describeTree(tree)}`,
    content: <MapPin tone={status} icon={STATUS_ICONS[status]} isUrgent={isUrgent} />,
    zIndex: getZIndex(status),
    onPress,
  };
}

export function createClusterMarker(cluster: TreeCluster, onPress: () => void): MapMarker {
  const { trees, worstStatus, hasUrgentTree } = cluster;
  const statusText = TREE_STATUS_LABELS[worstStatus] + (hasUrgentTree ? ', Urgent' : '');
  return {
    ...CLUSTER_LAYOUT,
    key: [trees[0].id, trees.length, worstStatus, hasUrgentTree].join(),
    position: cluster,
    accessibilityLabel: `Group of ${formatCount(trees.length, 'tree')}, worst status ${statusText}`,
    content: <ClusterRing cluster={cluster} />,
    zIndex: getZIndex(worstStatus),
    onPress,
  };
}
