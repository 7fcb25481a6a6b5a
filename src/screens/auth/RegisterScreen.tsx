import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { EmailField } from '@/components/forms/EmailField';
import { FormTextField } from '@/components/forms/FormTextField';
import { PasswordField } from '@/components/forms/PasswordField';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useRegister } from '@/hooks/useAccountMutations';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { PASSWORD_RULE } from '@/services/accounts/accountMessages';
import { registrationSchema } from '@/services/accounts/accountSchemas';

export function RegisterScreen({ route }: AuthScreenProps<'Register'>): ReactElement {
  const form = useAccountForm({
    schema: registrationSchema,
    defaultValues: { email: route.params.email, password: '', displayName: '' },
    onSubmit: useRegister().mutateAsync,
  });

  return (
    <AccountFormScreen
      title="Create account"
      icon="account-plus-outline"
      introduction="Your account keeps your trees safe and brings them to every device you sign in on."
      submitLabel="Create account"
      form={form}
    >
      <EmailField control={form.control} name="email" {...form.getNextKeyProps('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={PASSWORD_RULE}
        autoComplete="new-password"
        {...form.getNextKeyProps('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name (optional)"
        hint="Shown as the assessor in your reports"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
