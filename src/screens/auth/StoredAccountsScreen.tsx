import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountIntroduction } from '@/components/account/AccountIntroduction';
import { StoredAccountCard } from '@/components/account/StoredAccountCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStoredAccounts } from '@/hooks/useStoredAccounts';

export function StoredAccountsScreen(): ReactElement {
  const navigation = useNavigation();
  const accounts = useStoredAccounts();
  const header = <ScreenHeader title="Data on this phone" />;

  if (accounts.length === 0) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="cellphone-check"
          title="Nothing is left"
          message="This phone holds no trees, scans or photos of any account."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <AccountIntroduction
        icon="cellphone-remove"
        text="Signing out leaves a copy of your trees here. Remove it before you pass the phone on, or after deleting the account."
      />
      {accounts.map((account) => (
        <StoredAccountCard key={account.userId} account={account} />
      ))}
    </Screen>
  );
}
