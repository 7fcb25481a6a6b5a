import type { ReactElement } from 'react';

import type { TreeStatus } from '@/domain/records';
import { TREE_STATUS_LABELS } from '@/domain/treeStatus';

import { Badge } from './Badge';
import type { IconName } from './Icon';

export const STATUS_ICONS: Record<TreeStatus, IconName> = {
  critical: 'alert-octagon',
  monitor: 'eye',
  stable: 'check-circle',
  unassessed: 'circle-outline',
};

export function StatusBadge({ status }: { status: TreeStatus }): ReactElement {
  return <Badge label={TREE_STATUS_LABELS[status]} tone={status} icon={STATUS_ICONS[status]} />;
}
