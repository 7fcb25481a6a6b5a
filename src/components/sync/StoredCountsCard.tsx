import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatNumber } from '@/domain/numbers';
import type { SyncActivity } from '@/services/sync/syncActivity';

export function StoredCountsCard(counts: SyncActivity['storedCounts']): ReactElement {
  return (
    <ListCard>
      <ValueRow label="Trees" value={formatNumber(counts.trees)} />
      <ValueRow label="Assessments" value={formatNumber(counts.assessments)} />
      <ValueRow label="Scans" value={formatNumber(counts.scans)} />
    </ListCard>
  );
}
