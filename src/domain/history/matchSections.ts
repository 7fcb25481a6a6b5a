import { cross, sort } from 'd3-array';

import { type ComputedSection, listComputedSections } from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';

/**
 * Sections this close are the same section: 4.5 ft is 1.37 m, against 1.3 m. The margin is for
 * floating-point error, by which 1.1 − 1.0 exceeds 0.1.
 */
const MAX_HEIGHT_DIFFERENCE_M = 0.1 + 1e-9;

/** The sections of two assessments at one height. Either may lack one. */
export interface SectionPair {
  heightM: number;
  earlier?: ComputedSection;
  later?: ComputedSection;
}

function getHeightDifference([earlier, later]: [ComputedSection, ComputedSection]): number {
  return Math.abs(later.section.heightM - earlier.section.heightM);
}

/** Pairs the sections by height, closest first, and returns the pairs from the top down. */
export function matchSections(
  earlierAssessment: AssessmentWithResult,
  laterAssessment: AssessmentWithResult,
): SectionPair[] {
  const unmatchedEarlier = new Set(listComputedSections(earlierAssessment));
  const unmatchedLater = new Set(listComputedSections(laterAssessment));
  const candidates = cross(unmatchedEarlier, unmatchedLater).filter(
    (candidate) => getHeightDifference(candidate) <= MAX_HEIGHT_DIFFERENCE_M,
  );

  const pairs: SectionPair[] = [];
  for (const [earlier, later] of sort(candidates, getHeightDifference)) {
    if (!unmatchedEarlier.has(earlier) || !unmatchedLater.has(later)) continue;
    unmatchedEarlier.delete(earlier);
    unmatchedLater.delete(later);
    pairs.push({ heightM: later.section.heightM, earlier, later });
  }
  for (const earlier of unmatchedEarlier) pairs.push({ heightM: earlier.section.heightM, earlier });
  for (const later of unmatchedLater) pairs.push({ heightM: later.section.heightM, later });
  return sort(pairs, ({ heightM }) => -heightM);
}
