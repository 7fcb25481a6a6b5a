import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatCount } from '@/domain/numbers';
import { useDeleteAccount } from '@/hooks/useAccountMutations';
import { useFeedback } from '@/hooks/useFeedback';
import { useProfile } from '@/hooks/useProfile';
import { useTrees } from '@/hooks/useTrees';
import { describeAccountError } from '@/services/accounts/accountMessages';

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { email } = useProfile();
  const { data: trees } = useTrees();
  const { requestConfirmation } = useFeedback();
  const deletion = useDeleteAccount();

  function openExportTab(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Export' }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete everything for good?',
      message: `${email} and all its data will be deleted. This cannot be undone.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<ScreenHeader title="Delete account" subtitle={email} />}
      footer={
        <Button
          label="Delete my account and data"
          variant="danger"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      {deletion.isError && <Banner tone="critical" {...describeAccountError(deletion.error)} />}
      <GroupHeading title="What will be deleted" />
      <ListCard>
        <ListRow
          icon="tree-outline"
          tone="critical"
          title={trees.length > 0 ? formatCount(trees.length, 'tree') : 'Your trees'}
          subtitle="With every assessment, final or draft"
        />
        <ListRow
          icon="cube-scan"
          tone="critical"
          title="Scans, tomograms and photos"
          subtitle="From the server and from this phone"
        />
        <ListRow
          icon="account-outline"
          tone="critical"
          title="Your account"
          subtitle="Name, e-mail, password and settings"
        />
      </ListCard>
      <Banner
        icon="file-export-outline"
        message="Need to keep your records?"
        detail="Save a copy first. Files that you have shared stay as they are."
        action={{ label: 'Export', onPress: openExportTab }}
      />
    </Screen>
  );
}
