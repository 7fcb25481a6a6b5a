import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

/** A ListCard row for free text, which runs under its label. */
export function NoteRow({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 12 },
});
