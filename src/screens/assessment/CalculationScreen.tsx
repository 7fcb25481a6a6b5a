import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CalculationStepCard } from '@/components/result/CalculationStepCard';
import {
  type ResultSectionProps,
  ResultSectionScreen,
} from '@/components/result/ResultSectionScreen';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { listCalculationSteps } from '@/domain/assessment/calculationSteps';
import type { SectionRef } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

export function CalculationScreen({ route }: StaticScreenProps<SectionRef>): ReactElement {
  return (
    <ResultSectionScreen title="Calculation" sectionRef={route.params}>
      {(props) => <Calculation {...props} />}
    </ResultSectionScreen>
  );
}

function Calculation({ assessment, computedSection }: ResultSectionProps): ReactElement {
  const steps = listCalculationSteps(assessment, computedSection.result, useUnits());
  return (
    <>
      {steps.map((step, index) => (
        <CalculationStepCard key={step.title} stepNumber={index + 1} step={step} />
      ))}
      <AppText variant="caption" color={colors.textMuted} align="center">
        The tree takes the lowest factor of its sections.{'\n'}Method version{' '}
        {assessment.result.methodVersion}.
      </AppText>
    </>
  );
}
