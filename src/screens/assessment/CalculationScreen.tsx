import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SectionChips } from '@/components/crossSection/SectionChips';
import { CalculationStepCard } from '@/components/result/CalculationStepCard';
import { ResultLoader } from '@/components/result/ResultLoader';
import { formatResultSubtitle, type ResultProps } from '@/components/result/resultProps';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors } from '@/constants/theme';
import { listCalculationSteps } from '@/domain/assessment/calculationSteps';
import { getComputedSection } from '@/domain/assessment/computedSections';
import type { SectionRef } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

const TITLE = 'Calculation';

export function CalculationScreen({ route }: StaticScreenProps<SectionRef>): ReactElement {
  return (
    <ResultLoader title={TITLE} assessmentRef={route.params}>
      {(props) => <Calculation {...props} initialSectionId={route.params.sectionId} />}
    </ResultLoader>
  );
}

function Calculation({
  tree,
  assessment,
  initialSectionId,
}: ResultProps & { initialSectionId: string }): ReactElement {
  const [sectionId, setSectionId] = useState(initialSectionId);
  const { section, result } = getComputedSection(assessment, sectionId);
  const steps = listCalculationSteps(assessment, result, useUnits());
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={formatResultSubtitle({ tree, assessment })} />}
    >
      <SectionChips
        sections={assessment.crossSections}
        governingId={assessment.governingSectionId}
        selectedId={section.id}
        onSelect={setSectionId}
      />
      {steps.map((step, index) => (
        <CalculationStepCard key={step.title} stepNumber={index + 1} step={step} />
      ))}
      <AppText variant="caption" color={colors.textMuted} align="center">
        The tree takes the lowest factor of its sections. Method version{' '}
        {assessment.result.methodVersion}.
      </AppText>
    </Screen>
  );
}
