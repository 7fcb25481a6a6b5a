import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import {
  buildHistorySeries,
  type HistoryMetric,
  type HistoryPoint,
} from '@/domain/history/historySeries';
import { formatCount } from '@/domain/numbers';
import type { Assessment } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

import { HistoryChart } from './HistoryChart';

const METRIC_OPTIONS: Option<HistoryMetric>[] = [
  { value: 'safetyFactor', label: 'Safety' },
  { value: 'dbh', label: 'DBH' },
  { value: 'height', label: 'Height' },
  { value: 'decay', label: 'Decay' },
];

const METRIC_NAMES: Record<HistoryMetric, string> = {
  safetyFactor: 'Safety factor',
  dbh: 'DBH',
  height: 'Height',
  decay: 'Decay at the most decayed section',
};

function summariseSeries(series: HistoryPoint[], metric: HistoryMetric): string {
  const values = series.map(({ text }) => text).join(', ');
  return `${METRIC_NAMES[metric]} over ${formatCount(series.length, 'assessment')}: ${values}`;
}

interface HistoryCardProps {
  finals: AssessmentWithResult[];
  onOpenAssessment: (assessment: Assessment) => void;
}

export function HistoryCard({ finals, onOpenAssessment }: HistoryCardProps): ReactElement {
  const units = useUnits();
  const [metric, setMetric] = useState<HistoryMetric>('safetyFactor');
  const series = buildHistorySeries(finals, metric, units);

  return (
    <Card>
      <SegmentedControl
        label="Chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      {series.length === 0 ? (
        <View style={[styles.chart, styles.empty]}>
          <IconTile icon="chart-line" tone="unassessed" />
          <AppText color={colors.textMuted} align="center">
            Not measured in a final result.
          </AppText>
        </View>
      ) : (
        <MeasuredView testID="history-chart" style={styles.chart}>
          {(size) => (
            <HistoryChart
              series={series}
              metric={metric}
              size={size}
              summary={summariseSeries(series, metric)}
              onOpenAssessment={onOpenAssessment}
            />
          )}
        </MeasuredView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: 164 },
  empty: { alignItems: 'center', justifyContent: 'center', gap: 10, paddingHorizontal: 16 },
});
