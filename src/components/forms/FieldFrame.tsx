import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

import { FieldError } from './FieldError';

export interface FieldTexts {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldTexts>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color={colors.textMuted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
