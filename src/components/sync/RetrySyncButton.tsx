import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useFeedback } from '@/hooks/useFeedback';
import { useRetrySync } from '@/hooks/useSyncMutations';
import type { SyncStatus } from '@/services/sync/syncStatus';

import { SAVE_FAILED_MESSAGE } from './syncTexts';

export function RetrySyncButton({ status }: { status: SyncStatus }): ReactElement {
  const { mutate: retrySync, isPending } = useRetrySync();
  const { showToast } = useFeedback();
  const hasProblem = status.kind === 'failing' || status.kind === 'needsAttention';

  function handlePress(): void {
    retrySync(undefined, { onError: () => showToast(SAVE_FAILED_MESSAGE, 'error') });
  }

  return (
    <Button
      label={hasProblem ? 'Retry' : 'Sync now'}
      icon="sync"
      isDisabled={!status.isOnline}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
