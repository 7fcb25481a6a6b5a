import { type ReactElement, useEffect } from 'react';

import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { SyncStatusPill } from '@/components/sync/SyncStatusPill';
import { EmptyInventory } from '@/components/trees/list/EmptyInventory';
import { TreeList } from '@/components/trees/list/TreeList';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';
import { useTrees } from '@/hooks/useTrees';

export function TreeListScreen(): ReactElement {
  const { data: trees } = useTrees();
  const resetOptions = useTreeListOptions((options) => options.resetOptions);
  // This screen unmounts at sign-out, so the next user does not inherit a filter.
  useEffect(() => resetOptions, [resetOptions]);

  if (trees.length > 0) return <TreeList trees={trees} />;
  return (
    <Screen
      header={<TabHeader title="Trees" overline="Your inventory" trailing={<SyncStatusPill />} />}
    >
      <OfflineBanner />
      <EmptyInventory />
    </Screen>
  );
}
