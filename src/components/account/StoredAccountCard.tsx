import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/numbers';
import { useFeedback, type Confirmation } from '@/hooks/useFeedback';
import { useRemoveStoredAccount } from '@/hooks/useStoredAccounts';
import { REMOVAL_FAILED_MESSAGE } from '@/services/accounts/accountMessages';
import type { StoredAccount } from '@/services/storage/storedAccounts';

function describeRemoval({ unsyncedCount }: StoredAccount): Confirmation {
  if (unsyncedCount > 0) {
    return {
      title: `Lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
      message: 'This work exists only on this phone. To keep it, sign in and sync first.',
      confirmLabel: 'Remove for good',
    };
  }
  return {
    title: 'Remove this copy?',
    message:
      'Signing in brings your trees back, unless the account has been deleted. Unfinished LiDAR scans and guided measurements are lost.',
    confirmLabel: 'Remove',
  };
}

export function StoredAccountCard({ account }: { account: StoredAccount }): ReactElement {
  const { requestConfirmation, showToast } = useFeedback();
  const removal = useRemoveStoredAccount();

  async function confirmRemoval(): Promise<void> {
    if (!(await requestConfirmation({ ...describeRemoval(account), isDestructive: true }))) return;
    removal.mutate(account.userId, { onError: () => showToast(REMOVAL_FAILED_MESSAGE, 'error') });
  }

  return (
    <Card>
      <ListRow
        icon="account-outline"
        title={account.email ?? 'Unknown account'}
        subtitle={formatCount(account.treeCount, 'tree')}
      />
      {account.unsyncedCount > 0 && (
        <Banner
          icon="cloud-off-outline"
          message={`${formatCount(account.unsyncedCount, 'change has', 'changes have')} not synced`}
        />
      )}
      <Button
        label="Remove from this phone"
        variant="outline"
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
    </Card>
  );
}
