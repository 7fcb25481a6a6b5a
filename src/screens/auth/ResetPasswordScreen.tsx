import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { PasswordField } from '@/components/forms/PasswordField';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useConfirmPasswordReset } from '@/hooks/useAccountMutations';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { PASSWORD_RULE } from '@/services/accounts/accountMessages';
import { passwordResetSchema } from '@/services/accounts/accountSchemas';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const form = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', newPassword: '' },
    onSubmit: useConfirmPasswordReset().mutateAsync,
  });

  return (
    <AccountFormScreen
      title="New password"
      icon="email-check-outline"
      introduction={`If ${email} has an account, a code is on its way.`}
      submitLabel="Set password and sign in"
      form={form}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="No e-mail? Check your spam, or go back and send a new code."
        icon="numeric"
        inputMode="numeric"
        autoComplete="one-time-code"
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
