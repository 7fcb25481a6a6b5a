import { greatest } from 'd3-array';

import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { computeEquivalentRadius } from '@/domain/geometry/polygon';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import { CM_PER_METRE } from '@/domain/units';

import { matchSections, type ComputedSection } from './matchSections';
import { findSourceChange } from './methodChanges';

/** A relative change of the safety factor below this is reported as no change. */
const MIN_RELATIVE_CHANGE = 0.01;
const CROWN_FIELD_NAMES = ['heightM', 'crownBaseM', 'crownWidthXM', 'crownWidthYM'] as const;

export type Cause =
  | 'decay'
  | 'decayData'
  | 'trunkSize'
  | 'outlineSource'
  | 'bark'
  | 'crownSize'
  | 'crownSource'
  | 'windSpeed'
  | 'exposure'
  | 'dragCoeff'
  | 'woodStrength'
  | 'unmatchedSection';

export interface MainCause {
  cause: Cause;
  direction: 'drop' | 'rise';
  sectionHeightM: number;
}

type Side = ComputedSection & { assessment: AssessmentWithResult };

/** Returns the share of a round section's modulus that remains under its bark. */
function computeBarkTerm({ section, result }: Side): number {
  const radiusM = computeEquivalentRadius(result.outlineAreaM2);
  return (1 - section.barkThicknessCm / CM_PER_METRE / radiusM) ** 3;
}

/**
 * Splits a section's safety factor into terms whose product is proportional to it. A term whose
 * method of measurement changed is attributed to the method, so that it is not read as growth.
 */
function listTerms(earlier: Side, later: Side): [Cause, (side: Side) => number][] {
  const isDecayComparable =
    (earlier.section.decayMeasuredAt === null) === (later.section.decayMeasuredAt === null);
  const isOutlineComparable = earlier.section.outlineSource === later.section.outlineSource;
  const isCrownComparable = CROWN_FIELD_NAMES.every(
    (fieldName) => !findSourceChange(earlier.assessment, later.assessment, fieldName),
  );
  return [
    [isDecayComparable ? 'decay' : 'decayData', ({ result }) => 1 - result.strengthLossFraction],
    [
      isOutlineComparable ? 'trunkSize' : 'outlineSource',
      (side) => side.result.solidSectionModulusM3 / computeBarkTerm(side),
    ],
    ['bark', computeBarkTerm],
    [
      isCrownComparable ? 'crownSize' : 'crownSource',
      ({ assessment: { result }, section }) =>
        1 / (result.crownAreaM2 * (result.loadHeightM - section.heightM)),
    ],
    ['windSpeed', ({ assessment }) => 1 / assessment.windSpeed ** 2],
    ['exposure', ({ assessment }) => 1 / EXPOSURE_FACTORS[assessment.exposure] ** 2],
    ['dragCoeff', ({ assessment }) => 1 / assessment.dragCoeff],
    ['woodStrength', ({ assessment }) => assessment.woodStrengthMPa],
  ];
}

function findLargestTerm(earlier: Side, later: Side, direction: MainCause['direction']): Cause {
  const terms = listTerms(earlier, later);
  const [weaker, stronger] = direction === 'drop' ? [later, earlier] : [earlier, later];
  const [cause] =
    greatest(terms, ([, computeTerm]) => computeTerm(stronger) / computeTerm(weaker)) ?? terms[0];
  return cause;
}

/** Returns what moved the safety factor most, from stored figures, or null if it hardly moved. */
export function findMainCause(
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
): MainCause | null {
  const change = later.safetyFactor - earlier.safetyFactor;
  if (Math.abs(change) <= MIN_RELATIVE_CHANGE * earlier.safetyFactor) return null;

  // The section that governs the weaker assessment moved at least as far as the whole factor.
  const direction = change < 0 ? 'drop' : 'rise';
  const [pair] = matchSections(earlier, later).filter((candidate) =>
    direction === 'drop'
      ? candidate.later?.section.id === later.governingSectionId
      : candidate.earlier?.section.id === earlier.governingSectionId,
  );
  const sectionHeightM = pair.heightM;
  if (!pair.earlier || !pair.later) return { cause: 'unmatchedSection', direction, sectionHeightM };

  const cause = findLargestTerm(
    { ...pair.earlier, assessment: earlier },
    { ...pair.later, assessment: later },
    direction,
  );
  return { cause, direction, sectionHeightM };
}
