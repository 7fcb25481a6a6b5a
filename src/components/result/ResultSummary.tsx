import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { UrgentBadge } from '@/components/ui/UrgentBadge';
import { colors } from '@/constants/theme';
import { getComputedSection } from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { getTreeStatus } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

import { SafetyGauge } from './SafetyGauge';

/** The gauge, status and governing section, for a header's green ground. */
export function ResultSummary({ assessment }: { assessment: AssessmentWithResult }): ReactElement {
  const units = useUnits();
  const { section } = getComputedSection(assessment);
  return (
    <View style={styles.summary}>
      <SafetyGauge safetyFactor={assessment.safetyFactor} />
      <View style={styles.statusRow}>
        <StatusBadge status={getTreeStatus(assessment.safetyFactor)} />
        {assessment.health.priority === 'urgent' && <UrgentBadge />}
        <AppText variant="control" color={colors.textOnPrimary}>
          Weakest at {formatSectionHeight(section.heightM, units)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
