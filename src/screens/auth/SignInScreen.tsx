import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeHero } from '@/components/account/WelcomeHero';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { colors, contentColumn, radii } from '@/constants/theme';
import { useAccountForm } from '@/hooks/useAccountForm';
import { useSignIn } from '@/hooks/useAccountMutations';
import { useAuth } from '@/hooks/useAuth';
import { useStoredAccounts } from '@/hooks/useStoredAccounts';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { signInSchema } from '@/services/accounts/accountSchemas';

/** Keeps the Sign in button above the keyboard while the password field has focus. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();
  const auth = useAuth();
  const hasStoredAccounts = useStoredAccounts().length > 0;
  const endedSessionEmail = 'email' in auth ? auth.email : null;
  const { control, getValues, getNextKeyProps, submitForm, isSubmitting, formProblem } =
    useAccountForm({
      schema: signInSchema,
      defaultValues: { email: endedSessionEmail ?? '', password: '' },
      onSubmit: useSignIn().mutateAsync,
    });

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      <WelcomeHero />
      <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, 20) }]}>
        {endedSessionEmail !== null && (
          <Banner message="Please sign in again" detail="Your work is still on this phone." />
        )}
        <EmailField control={control} name="email" {...getNextKeyProps('password')} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <View style={styles.forgotPassword}>
          <TextButton
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues().email })}
          />
        </View>
        {formProblem && <Banner tone="critical" {...formProblem} />}
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
        <Button
          label="Create account"
          variant="outline"
          onPress={() => navigation.navigate('Register', { email: getValues().email })}
        />
        {hasStoredAccounts && (
          <View style={styles.storedAccounts}>
            <TextButton
              label="Data on this phone"
              onPress={() => navigation.navigate('StoredAccounts')}
            />
          </View>
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.backgroundDark },
  scrollContent: { flexGrow: 1 },
  sheet: {
    ...contentColumn,
    gap: 10,
    padding: 24,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -10 },
  storedAccounts: { marginTop: -6, marginBottom: -14 },
});
