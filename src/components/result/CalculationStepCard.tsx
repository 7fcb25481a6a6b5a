import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, radii, tones } from '@/constants/theme';
import type { CalculationStep } from '@/domain/assessment/calculationSteps';

interface CalculationStepCardProps {
  stepNumber: number;
  step: CalculationStep;
}

export function CalculationStepCard({ stepNumber, step }: CalculationStepCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.stepNumber}>
          <AppText variant="badge" color={colors.primary}>
            {stepNumber}
          </AppText>
        </View>
        <AppText variant="bodyStrong" style={styles.title}>
          {step.title}
        </AppText>
        <AppText variant="heading" color={colors.primary}>
          {step.result}
        </AppText>
      </View>
      <View style={styles.equation}>
        <AppText variant="small" color={colors.textMuted}>
          {step.formula}
        </AppText>
        <AppText variant="control">{step.substitution}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
  title: { flex: 1 },
  equation: { gap: 4, padding: 10, borderRadius: radii.chip, backgroundColor: colors.background },
});
