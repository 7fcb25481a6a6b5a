import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatPercent } from '@/domain/numbers';
import type { CrownReduction } from '@/domain/records';
import { formatSafetyFactor, MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

import { findReductionAdvice, MAX_ADVISABLE_FRACTION } from './crownReduction';

export const EXCESSIVE_REDUCTION_MESSAGE = `Reaching ${MIN_STABLE_SAFETY_FACTOR} needs more than a ${formatPercent(MAX_ADVISABLE_FRACTION)} reduction`;

/** Returns a phrase such as "1.4 m off the height and 1.0 m off the width". */
export function describeReduction(reduction: CrownReduction, units: UnitFormatter): string {
  const height = units.formatQuantity('length', reduction.heightReductionM);
  const width = units.formatQuantity('length', reduction.widthReductionM);
  return `${height} off the height and ${width} off the width`;
}

/** Words the saved recommendation, or else the advice. Returns null for an urgent tree without one. */
export function summariseReduction(
  assessment: AssessmentWithResult,
  units: UnitFormatter,
): { title: string; subtitle: string } | null {
  const { crownReduction } = assessment;
  if (crownReduction) {
    return {
      title: `${formatPercent(crownReduction.fraction)} crown reduction recommended`,
      subtitle: `${describeReduction(crownReduction, units)} gives ${formatSafetyFactor(crownReduction.safetyFactor)}`,
    };
  }
  const advice = findReductionAdvice(assessment);
  const subtitle = 'See what pruning would change';
  switch (advice.kind) {
    case 'urgent':
      return null;
    case 'unnecessary':
      return { title: 'No crown reduction needed', subtitle };
    case 'excessive':
      return { title: EXCESSIVE_REDUCTION_MESSAGE, subtitle };
    case 'sufficient': {
      const height = units.formatQuantity('length', advice.reduction.heightReductionM);
      return {
        title: `About ${MIN_STABLE_SAFETY_FACTOR} if reduced by ${height}`,
        subtitle: 'Try a crown reduction',
      };
    }
  }
}
