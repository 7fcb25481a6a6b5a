import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  /** A muted line under the label, such as the value's source and date. */
  note?: string;
}

export function ValueRow({ label, value, note }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {Boolean(note) && (
          <AppText variant="small" color={colors.textMuted}>
            {note}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: { flex: 1 },
  value: { maxWidth: '65%' },
});
