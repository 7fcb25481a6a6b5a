import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { SafetyFactorSummary } from '@/components/ui/SafetyFactorSummary';
import { colors, spacing, tones } from '@/constants/theme';
import { formatCriticalWind, formatWindSpeed } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

import { WindChart } from './WindChart';

export function WindResponseCard({
  assessment,
}: {
  assessment: AssessmentWithResult;
}): ReactElement {
  const units = useUnits();
  const { safetyFactor, windSpeed, result } = assessment;
  const criticalWind = formatCriticalWind(result.criticalWindSpeed, units);
  const designWind = formatWindSpeed(windSpeed, units);
  const summary = `The factor is ${formatSafetyFactor(safetyFactor)} at ${designWind} and 1.0 at the critical wind of ${criticalWind}.`;
  return (
    <ListCard>
      <View style={styles.figure}>
        <AppText variant="label" color={colors.textMuted}>
          Safety factor against gust speed, {units.getUnit('windSpeed').symbol}
        </AppText>
        <MeasuredView accessible role="img" aria-label={summary} style={styles.chart}>
          {(size) => <WindChart assessment={assessment} size={size} />}
        </MeasuredView>
        <View aria-hidden style={styles.legend}>
          <LegendItem
            icon="circle"
            color={tones[getTreeStatus(safetyFactor)].fill}
            label={`Design ${designWind}`}
          />
          <LegendItem
            icon="dots-vertical"
            color={tones.critical.text}
            label={`Critical ${criticalWind}`}
          />
        </View>
      </View>
      <ListRow
        icon="weather-hurricane"
        title={`At ${formatWindSpeed(HURRICANE_WIND_SPEED, units)}`}
        subtitle="Hurricane force"
        trailing={<SafetyFactorSummary safetyFactor={result.hurricaneSafetyFactor} />}
      />
    </ListCard>
  );
}

interface LegendItemProps {
  icon: IconName;
  color: string;
  label: string;
}

function LegendItem({ icon, color, label }: LegendItemProps): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="badge">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 4, paddingTop: spacing.insideCard, paddingBottom: 10 },
  chart: { height: 180 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
