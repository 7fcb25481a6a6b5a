import { useState, type ReactElement } from 'react';

import { ExportRun } from '@/components/export/ExportRun';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { MAX_IMAGE_COUNT } from '@/domain/export/exportScope';
import { useRemoveLocalData } from '@/hooks/useAccountMutations';
import { useExportCounts } from '@/hooks/useExportCounts';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile } from '@/hooks/useProfile';
import { REMOVAL_FAILED_MESSAGE } from '@/services/accounts/accountMessages';

export function AccountRemovedScreen(): ReactElement {
  const { email } = useProfile();
  const { requestConfirmation, showToast } = useFeedback();
  const removal = useRemoveLocalData();
  const { treeCount, resultCount } = useExportCounts({ kind: 'all' });
  const [isExporting, setIsExporting] = useState(false);
  const header = <TabHeader title="Account deleted" overline={email} />;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove everything from this phone?',
      message: 'This is the last copy of your trees and assessments.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, {
      onError: () => showToast(REMOVAL_FAILED_MESSAGE, 'error'),
    });
  }

  if (isExporting) {
    return (
      <ExportRun
        header={header}
        request={{ scope: { kind: 'all' }, includesImages: resultCount <= MAX_IMAGE_COUNT }}
        onClose={() => setIsExporting(false)}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {treeCount > 0 && (
            <Button
              label="Export my data"
              icon="file-export-outline"
              isDisabled={removal.isPending}
              onPress={() => setIsExporting(true)}
            />
          )}
          <Button
            label="Remove data from this phone"
            variant="outline"
            isLoading={removal.isPending}
            onPress={confirmRemoval}
          />
        </>
      }
    >
      <EmptyState
        icon="account-off-outline"
        tone="monitor"
        title="This account no longer exists"
        message="It was deleted on another device. Its trees and assessments are still on this phone, so you can export them before you remove them."
      />
    </Screen>
  );
}
