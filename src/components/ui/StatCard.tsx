import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: string;
}

/** Two to four figures side by side. Each takes the width that it needs, so that no unit is split. */
export function StatCard({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Card variant="flush" style={styles.card}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <AppText variant="heading" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {value}
          </AppText>
          <AppText variant="small" color={colors.textMuted} align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, paddingVertical: 12 },
  stat: { flexGrow: 1, gap: 1, paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
