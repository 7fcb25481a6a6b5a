import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { colors, type Tone } from '@/constants/theme';
import type { MetricComparison, MetricGroup, Trend } from '@/domain/history/compareMetrics';

const TREND_TONES: Record<Trend, Tone> = {
  better: 'stable',
  worse: 'critical',
  neutral: 'unassessed',
};

function describeComparison({ label, earlierText, laterText, change }: MetricComparison): string {
  const values = `from ${earlierText ?? 'not recorded'} to ${laterText ?? 'not recorded'}`;
  return change ? `${label}: ${values}, ${change.text}` : `${label}: ${values}`;
}

function MetricRow({ comparison }: { comparison: MetricComparison }): ReactElement {
  const { label, earlierText, laterText, change } = comparison;
  return (
    <View accessible role="group" aria-label={describeComparison(comparison)} style={styles.row}>
      <AppText variant="caption" style={styles.label}>
        {label.replace(', ', ',\u00a0')}
      </AppText>
      <AppText variant="caption" color={colors.textMuted} align="right" style={styles.value}>
        {earlierText ?? '–'}
      </AppText>
      <AppText variant="control" align="right" style={styles.value}>
        {laterText ?? '–'}
      </AppText>
      <View style={styles.change}>
        {change && <Badge label={change.text} tone={TREND_TONES[change.trend]} />}
      </View>
    </View>
  );
}

export function MetricTable({ title, comparisons }: MetricGroup): ReactElement {
  return (
    <>
      <GroupHeading title={title} variant="muted" />
      <ListCard>
        {comparisons.map((comparison) => (
          <MetricRow key={comparison.label} comparison={comparison} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  label: { flex: 1 },
  value: { minWidth: 54, paddingLeft: 4 },
  change: { minWidth: 64, alignItems: 'flex-end' },
});
