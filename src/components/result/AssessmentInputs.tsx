import type { ReactElement } from 'react';

import {
  describeBarkDeduction,
  describeMeasuredInputs,
  describeSiteInputs,
} from '@/domain/assessment/describeInputs';
import type { Assessment } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

import { InputsCard } from './InputsCard';

export function AssessmentInputs({ assessment }: { assessment: Assessment }): ReactElement {
  const units = useUnits();
  const barkDeduction = describeBarkDeduction(assessment.crossSections, units);
  return (
    <>
      <InputsCard inputs={[...describeMeasuredInputs(assessment, units), barkDeduction]} />
      <InputsCard inputs={describeSiteInputs(assessment, units)} />
    </>
  );
}
