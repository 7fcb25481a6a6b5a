import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import type { FormProblem } from '@/services/accounts/accountMessages';

interface AccountFormScreenProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  introduction: string;
  submitLabel: string;
  form: { submitForm: () => void; isSubmitting: boolean; formProblem: FormProblem | null };
}

/** The frame of an account form. Its children are the fields. */
export function AccountFormScreen({
  title,
  icon,
  introduction,
  submitLabel,
  form: { submitForm, isSubmitting, formProblem },
  children,
}: AccountFormScreenProps): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <View style={styles.introduction}>
        <IconTile icon={icon} size={56} />
        <AppText color={colors.textMuted} align="center">
          {introduction}
        </AppText>
      </View>
      {formProblem && <Banner tone="critical" {...formProblem} />}
      <Card>{children}</Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 10, padding: 8 },
});
