import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { TreeStatus } from '@/domain/records';
import { describeAllowances } from '@/domain/statics/describeAllowances';
import { formatSafetyFactor, getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

import { UncertaintyBar } from './UncertaintyBar';

/** Returns a different status that the range reaches, the worse one if it reaches two. */
function findAlternativeStatus({
  safetyFactor,
  result,
}: AssessmentWithResult): TreeStatus | undefined {
  const { minSafetyFactor, maxSafetyFactor } = result.uncertainty;
  return [minSafetyFactor, maxSafetyFactor]
    .map(getTreeStatus)
    .find((status) => status !== getTreeStatus(safetyFactor));
}

export function UncertaintyCard({
  assessment,
}: {
  assessment: AssessmentWithResult;
}): ReactElement {
  const units = useUnits();
  const { uncertainty } = assessment.result;
  const alternativeStatus = findAlternativeStatus(assessment);
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="figure">
          {formatSafetyFactor(uncertainty.minSafetyFactor)} to{' '}
          {formatSafetyFactor(uncertainty.maxSafetyFactor)}
        </AppText>
        {alternativeStatus ? (
          <Badge
            label={`Could be ${TREE_STATUS_LABELS[alternativeStatus]}`}
            tone={alternativeStatus}
          />
        ) : (
          <Badge label="Same status throughout" tone="unassessed" />
        )}
      </View>
      <MeasuredView aria-hidden style={styles.bar}>
        {(size) => <UncertaintyBar assessment={assessment} size={size} />}
      </MeasuredView>
      <AppText variant="caption" color={colors.textMuted}>
        {describeAllowances(uncertainty, units)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  bar: { height: 42 },
});
