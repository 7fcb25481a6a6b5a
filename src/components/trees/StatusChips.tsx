import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TREE_STATUS_LABELS, TREE_STATUSES } from '@/domain/treeStatus';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

export function StatusChips(): ReactElement {
  const { filter, updateFilter } = useTreeListOptions();
  return (
    <ChipRow>
      {[null, ...TREE_STATUSES].map((status) => (
        <Chip
          key={status ?? 'all'}
          label={status ? TREE_STATUS_LABELS[status] : 'All'}
          isSelected={filter.status === status}
          onPress={() => updateFilter({ status })}
        />
      ))}
    </ChipRow>
  );
}
