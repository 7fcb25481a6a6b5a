import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/numbers';
import { useSignOut } from '@/hooks/useAccountMutations';
import { useFeedback } from '@/hooks/useFeedback';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutRow(): ReactElement {
  const { requestConfirmation, showToast } = useFeedback();
  const { unsyncedCount } = useSyncStatus();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title:
        unsyncedCount > 0
          ? `Sign out with ${formatCount(unsyncedCount, 'change')} not synced?`
          : 'Sign out?',
      message:
        unsyncedCount > 0
          ? 'Your work stays on this phone, and syncs when you next sign in here.'
          : 'Your trees stay on this phone. You will need a signal to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    signOut.mutate(undefined, {
      onError: () =>
        showToast('Your work could not be saved, so you are still signed in.', 'error'),
    });
  }

  return (
    <ListRow
      icon="logout"
      tone="unassessed"
      title="Sign out"
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
