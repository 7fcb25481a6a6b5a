import { greatest, sort } from 'd3-array';

import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { listComputedSections } from '@/domain/assessment/computedSections';
import { isAssumedSolid } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { MEASURANDS, type FieldName } from '@/domain/measurements/fields';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import { formatPercent } from '@/domain/numbers';
import type { Assessment, CrossSection } from '@/domain/records';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

export type HistoryMetric = 'safetyFactor' | 'dbh' | 'height' | 'decay';

interface Reading {
  /** In the unit that the chart's axis shows. */
  value: number;
  text: string;
  /** When the value was measured, if that was at an earlier visit. */
  carriedOverFrom: string | null;
}

export interface HistoryPoint extends Reading {
  assessment: AssessmentWithResult;
  date: Date;
}

export function findGoverningSection(assessment: Assessment): CrossSection | undefined {
  return assessment.crossSections.find(({ id }) => id === assessment.governingSectionId);
}

/** Returns the decayed share of the most decayed section, or null if all were assumed solid. */
function readDecay(assessment: AssessmentWithResult): Reading | null {
  const examined = listComputedSections(assessment).filter(
    ({ section }) => !isAssumedSolid(section),
  );
  const mostDecayed = greatest(examined, ({ result }) => result.decayFraction);
  if (!mostDecayed) return null;
  const { section, result } = mostDecayed;
  return {
    value: result.decayFraction * 100,
    text: formatPercent(result.decayFraction),
    carriedOverFrom: section.isDecayCarriedOver ? section.decayMeasuredAt : null,
  };
}

function readField(
  assessment: Assessment,
  fieldName: FieldName,
  units: UnitFormatter,
): Reading | null {
  const storedValue = assessment[fieldName];
  if (storedValue === null) return null;
  const { quantity } = MEASURANDS[fieldName];
  const measurement = getSelectedMeasurement(assessment, fieldName);
  return {
    value: units.convertToDisplay(quantity, storedValue),
    text: units.formatQuantity(quantity, storedValue),
    carriedOverFrom: measurement?.isCarriedOver ? measurement.measuredAt : null,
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
      return {
        value: assessment.safetyFactor,
        text: formatSafetyFactor(assessment.safetyFactor),
        carriedOverFrom: null,
      };
    case 'dbh':
      return readField(assessment, 'dbhCm', units);
    case 'height':
      return readField(assessment, 'heightM', units);
    case 'decay':
      return readDecay(assessment);
  }
}

/**
 * Plotting a carried-over value again would show growth or decay as having stopped. Decay that the
 * assessor enlarged is new, although it stays marked as carried over until it is confirmed.
 */
function isRepetition(reading: Reading, previous: Reading): boolean {
  return (
    reading.carriedOverFrom !== null && Math.round(reading.value) <= Math.round(previous.value)
  );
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
  const series = sort(points, ({ date }) => date);
  return series.filter((point, index) => index === 0 || !isRepetition(point, series[index - 1]));
}
