import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Touchable } from '@/components/ui/Touchable';
import { UrgentBadge } from '@/components/ui/UrgentBadge';
import { colors, sizes } from '@/constants/theme';
import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { getComputedSection } from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatDate } from '@/domain/dates';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

interface AssessmentColumnProps extends PropsWithChildren {
  assessment: AssessmentWithResult;
  onChoose: () => void;
}

/** One side of the comparison. Its child is drawn between the date and the result. */
export function AssessmentColumn({
  assessment,
  onChoose,
  children,
}: AssessmentColumnProps): ReactElement {
  const units = useUnits();
  const weakestHeightM = getComputedSection(assessment).section.heightM;
  const { sequence, state, safetyFactor, health } = assessment;
  const date = state === 'final' ? formatDate(getAssessmentDate(assessment)) : 'Not final';
  return (
    <Card style={styles.column}>
      <Touchable
        aria-label={`Assessment ${sequence}, ${date}. Choose another`}
        onPress={onChoose}
        style={styles.chooser}
      >
        <View style={styles.row}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Assessment {sequence}
          </AppText>
          <Icon name="menu-down" size={18} color={colors.text} />
        </View>
        <AppText variant="caption" color={colors.textMuted}>
          {date}
        </AppText>
      </Touchable>
      {children}
      <View accessible style={styles.result}>
        <AppText variant="title">{formatSafetyFactor(safetyFactor)}</AppText>
        <StatusBadge status={getTreeStatus(safetyFactor)} />
        {health.priority === 'urgent' && <UrgentBadge />}
        <AppText variant="small" color={colors.textMuted} align="center" style={styles.note}>
          {`Weakest at ${formatSectionHeight(weakestHeightM, units)}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 8, paddingHorizontal: 6 },
  chooser: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  result: { alignItems: 'center', gap: 2 },
  note: { marginTop: 2 },
});
