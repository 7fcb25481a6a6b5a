import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/ChipRow';
import { colors } from '@/constants/theme';

/** A titled group of chips in the dev panel. */
export function DevSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="label" color={colors.textMuted}>
        {title}
      </AppText>
      <ChipRow layout="wrap">{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
