import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { StatCard } from '@/components/ui/StatCard';
import { formatNumber, inflectNoun } from '@/domain/numbers';
import type { SyncActivity } from '@/services/sync/syncActivity';

function createStat(count: number, noun: string): { label: string; value: string } {
  return { label: inflectNoun(count, noun), value: formatNumber(count) };
}

/** What this phone holds, and how it reaches the user's other devices. */
export function SyncOverview({ counts }: { counts: SyncActivity['storedCounts'] }): ReactElement {
  return (
    <>
      <GroupHeading title="Your records" />
      <StatCard
        stats={[
          createStat(counts.trees, 'Tree'),
          createStat(counts.assessments, 'Assessment'),
          createStat(counts.scans, 'Scan'),
        ]}
      />
      <GroupHeading title="How sync works" />
      <ListCard>
        <ListRow
          icon="cellphone-check"
          title="Saved on this phone first"
          subtitle="You can assess trees without signal."
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Sent when there is signal"
          subtitle="“Synced” means that your scans and photos are on the server too."
        />
        <ListRow
          icon="cloud-download-outline"
          title="Files download when opened"
          subtitle="Open another device’s scan before you go on site to have it offline."
        />
      </ListCard>
    </>
  );
}
