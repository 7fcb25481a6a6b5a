import { max, sort } from 'd3-array';

import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { listComputedSections } from '@/domain/assessment/computedSections';
import { isAssumedSolid } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatPercent } from '@/domain/numbers';
import type { Assessment, CrossSection } from '@/domain/records';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { Quantity, UnitFormatter } from '@/domain/units';

export type HistoryMetric = 'safetyFactor' | 'dbh' | 'height' | 'decay';

interface Reading {
  /** In the unit that the chart's axis shows. */
  value: number;
  text: string;
}

export interface HistoryPoint extends Reading {
  assessment: AssessmentWithResult;
  date: Date;
}

export function findGoverningSection(assessment: Assessment): CrossSection | undefined {
  return assessment.crossSections.find(({ id }) => id === assessment.governingSectionId);
}

/** Returns the largest decayed share among the sections, or null if all were assumed solid. */
function findMaxDecayFraction(assessment: AssessmentWithResult): number | null {
  const examined = listComputedSections(assessment).filter(
    ({ section }) => !isAssumedSolid(section),
  );
  return max(examined, ({ result }) => result.decayFraction) ?? null;
}

function readQuantity(
  quantity: Quantity,
  storedValue: number | null,
  units: UnitFormatter,
): Reading | null {
  if (storedValue === null) return null;
  return {
    value: units.convertToDisplay(quantity, storedValue),
    text: units.formatQuantity(quantity, storedValue),
  };
}

/** Returns one metric of `assessment`, or null if it was not measured. */
export function readMetric(
  assessment: AssessmentWithResult,
  metric: HistoryMetric,
  units: UnitFormatter,
): Reading | null {
  switch (metric) {
    case 'safetyFactor':
      return { value: assessment.safetyFactor, text: formatSafetyFactor(assessment.safetyFactor) };
    case 'dbh':
      return readQuantity('diameter', assessment.dbhCm, units);
    case 'height':
      return readQuantity('length', assessment.heightM, units);
    case 'decay': {
      const fraction = findMaxDecayFraction(assessment);
      return fraction === null ? null : { value: fraction * 100, text: formatPercent(fraction) };
    }
  }
}

/** Returns one point for each of `finals` that measured `metric`, in date order. */
export function buildHistorySeries(
  finals: AssessmentWithResult[],
  metric: HistoryMetric,
  units: UnitFormatter,
): HistoryPoint[] {
  const points = finals.flatMap((assessment) => {
    const reading = readMetric(assessment, metric, units);
    return reading ? { ...reading, assessment, date: new Date(getAssessmentDate(assessment)) } : [];
  });
  return sort(points, ({ date }) => date);
}
