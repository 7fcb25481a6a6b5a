import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useRemoveLocalData } from '@/hooks/useAccountMutations';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile } from '@/hooks/useProfile';

export function AccountRemovedScreen(): ReactElement {
  const { email } = useProfile();
  const { requestConfirmation, showToast } = useFeedback();
  const removal = useRemoveLocalData();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove everything from this phone?',
      message: 'This is the last copy of your trees and assessments.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, {
      onError: () => showToast('Some data could not be removed. Try again.', 'error'),
    });
  }

  return (
    <Screen
      header={<TabHeader title="Account deleted" overline={email} />}
      footer={
        <Button
          label="Remove data from this phone"
          variant="outline"
          isLoading={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    >
      <EmptyState
        icon="account-off-outline"
        tone="monitor"
        title="This account no longer exists"
        message="It was deleted on another device. Its trees and assessments are still on this phone."
      />
    </Screen>
  );
}
