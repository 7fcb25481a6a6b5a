import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { EmailField } from '@/components/forms/EmailField';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useRequestPasswordReset } from '@/hooks/useAccountMutations';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { resetRequestSchema } from '@/services/accounts/accountSchemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const resetRequest = useRequestPasswordReset();
  const form = useAccountForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await resetRequest.mutateAsync({ email });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AccountFormScreen
      title="Forgot password"
      icon="lock-reset"
      introduction="We will e-mail you a code that lets you choose a new password."
      submitLabel="Send code"
      form={form}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
