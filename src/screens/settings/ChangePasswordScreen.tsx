import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { PasswordField } from '@/components/forms/PasswordField';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useChangePassword } from '@/hooks/useAccountMutations';
import { useFeedback } from '@/hooks/useFeedback';
import { PASSWORD_RULE } from '@/services/accounts/accountMessages';
import { zPasswordChange } from '@/services/api/generated/zod.gen';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const passwordChange = useChangePassword();
  const form = useAccountForm({
    schema: zPasswordChange,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await passwordChange.mutateAsync(passwords);
      showToast('Password changed');
      navigation.goBack();
    },
  });

  return (
    <AccountFormScreen
      title="Change password"
      icon="lock-outline"
      introduction="You stay signed in here. Your other devices will ask for the new password."
      submitLabel="Change password"
      form={form}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        {...form.getNextKeyProps('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
