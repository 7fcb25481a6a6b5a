import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/numbers';
import { useFeedback } from '@/hooks/useFeedback';
import { useDiscardUnreadableRecords } from '@/hooks/useSyncMutations';
import { ApiError } from '@/services/api/apiError';

import { ProblemCard } from './ProblemCard';
import { SAVE_FAILED_MESSAGE } from './syncTexts';

const PULL_FAILED_MESSAGE = 'The server could not be checked for a copy, so nothing was discarded.';

export function DamagedRecordsCard({ recordCount }: { recordCount: number }): ReactElement {
  const { mutate: discardRecords, isPending } = useDiscardUnreadableRecords();
  const { showToast, requestConfirmation } = useFeedback();

  function reportFailure(error: Error): void {
    showToast(error instanceof ApiError ? PULL_FAILED_MESSAGE : SAVE_FAILED_MESSAGE, 'error');
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(recordCount, 'damaged record')}?`,
      message:
        'What had synced comes back from the server. The rest is lost, with its scans and photos. A damaged tree’s assessments are kept, under the tag “Recovered”.',
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (isConfirmed) discardRecords(undefined, { onError: reportFailure });
  }

  return (
    <ProblemCard
      icon="file-alert-outline"
      tone="critical"
      title={`${formatCount(recordCount, 'record')} can’t be read`}
      message="Retry fetches the server’s copy. Work that never synced has no copy, and can only be discarded."
    >
      <Button label="Discard" variant="outline" isLoading={isPending} onPress={confirmDiscard} />
    </ProblemCard>
  );
}
