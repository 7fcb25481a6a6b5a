import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import type { Table } from '@/services/storage/types';
import type { WaitingChange } from '@/services/sync/syncActivity';

import { RECORD_NOUNS } from './syncTexts';

const ICONS: Record<Table, IconName> = {
  users: 'account-outline',
  trees: 'tree-outline',
  assessments: 'clipboard-text-outline',
  scans: 'cube-scan',
};

export function WaitingChangeRow({ change }: { change: WaitingChange }): ReactElement {
  const { table, tree, isDeletion } = change;
  if (isDeletion) {
    return (
      <ListRow
        icon="trash-can-outline"
        tone="unassessed"
        title={`${RECORD_NOUNS[table]} deleted`}
      />
    );
  }
  const subtitle = tree ? formatTreeTitle(tree) : undefined;
  return <ListRow icon={ICONS[table]} title={RECORD_NOUNS[table]} subtitle={subtitle} />;
}
