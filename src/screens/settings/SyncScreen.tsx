import type { ReactElement } from 'react';

import { ConflictCard } from '@/components/sync/ConflictCard';
import { DamagedRecordsCard } from '@/components/sync/DamagedRecordsCard';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { RefusedChangeCard } from '@/components/sync/RefusedChangeCard';
import { RescuedWorkCard } from '@/components/sync/RescuedWorkCard';
import { RetrySyncButton } from '@/components/sync/RetrySyncButton';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { SyncSection } from '@/components/sync/SyncSection';
import { SyncStatusPanel } from '@/components/sync/SyncStatusPanel';
import { UploadRow } from '@/components/sync/UploadRow';
import { WaitingChangeRow } from '@/components/sync/WaitingChangeRow';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSyncActivity } from '@/hooks/useSyncActivity';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SyncScreen(): ReactElement {
  const status = useSyncStatus();
  const activity = useSyncActivity();
  const { refused, rescuedWork, conflicts, failedUploads, uploads, waiting } = activity;

  return (
    <Screen
      header={
        <ScreenHeader title="Sync" variant="rounded">
          <SyncStatusPanel status={status} />
        </ScreenHeader>
      }
      footer={<RetrySyncButton status={status} />}
    >
      <OfflineBanner />
      {status.kind === 'failing' && (
        <Banner message="Your work stays on this phone. Windfirm keeps trying to send it." />
      )}
      {activity.unreadableCount > 0 && (
        <DamagedRecordsCard recordCount={activity.unreadableCount} />
      )}
      <SyncSection title="Refused" {...refused}>
        {refused.items.map((change) => (
          <RefusedChangeCard key={change.recordId} change={change} />
        ))}
      </SyncSection>
      <SyncSection title="Kept aside" items={rescuedWork}>
        {rescuedWork.map((work) => (
          <RescuedWorkCard key={work.tree.id} work={work} />
        ))}
      </SyncSection>
      <SyncSection title="Changed on two devices" {...conflicts}>
        {conflicts.items.map((conflict) => (
          <ConflictCard key={conflict.recordId} conflict={conflict} />
        ))}
      </SyncSection>
      <SyncSection title="Couldn’t upload" {...failedUploads}>
        <ListCard>
          {failedUploads.items.map((upload) => (
            <UploadRow key={upload.fileKey} upload={upload} />
          ))}
        </ListCard>
      </SyncSection>
      <SyncSection title="Uploading" {...uploads}>
        <ListCard>
          {uploads.items.map((upload) => (
            <UploadRow key={upload.fileKey} upload={upload} />
          ))}
        </ListCard>
      </SyncSection>
      <SyncSection title="Waiting" {...waiting}>
        <ListCard>
          {waiting.items.map((change) => (
            <WaitingChangeRow key={change.recordId} change={change} />
          ))}
        </ListCard>
      </SyncSection>
      <SyncOverview counts={activity.storedCounts} />
    </Screen>
  );
}
