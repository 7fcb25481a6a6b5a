import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';

import { getImportedDecay } from './decayEdits';
import { updateTomogram } from './tomogramEdits';

/** The user chooses the reference when the 95th percentile takes this much more strength. */
const MAX_UNCONFIRMED_STRENGTH_DIFFERENCE = 0.1;

/** Leaves out drawn decay, which could hide the difference and then be deleted. */
function computeModulusM3(section: CrossSection, decayHull: Polygon | null): number {
  const decayPolygons = getImportedDecay(updateTomogram(section, { decayHull }));
  return analyseSection({ ...section, decayPolygons }).sectionModulusM3;
}

function isDecayGradual(section: CrossSection): boolean {
  const { tomogram } = section;
  if (!tomogram?.percentile95DecayHull) return false;
  return (
    computeModulusM3(section, tomogram.percentile95DecayHull) <
    computeModulusM3(section, tomogram.decayHull) * (1 - MAX_UNCONFIRMED_STRENGTH_DIFFERENCE)
  );
}

/** Decides, for the current outline, bark and alignment, whether the user must choose. */
export function updateReferenceChoice(section: CrossSection): CrossSection {
  const { outline, tomogram } = section;
  if (!tomogram?.percentile95DecayHull || findOutlineViolation(outline)) return section;
  const isGapUnclassified = tomogram.hasReadingGap && tomogram.isReferenceChoicePending;
  const isReferenceChoicePending = isGapUnclassified || isDecayGradual(section);
  return { ...section, tomogram: { ...tomogram, isReferenceChoicePending } };
}

/**
 * Returns the next choice that blocks Finalise for `section`, whose outline must be valid.
 * `isReferenceChoicePending` stores both. The reference is first, as its decay can enclose the gap.
 */
export function findPendingChoice(section: CrossSection): 'reference' | 'gap' | null {
  if (!section.tomogram?.isReferenceChoicePending) return null;
  return section.tomogram.hasReadingGap && !isDecayGradual(section) ? 'gap' : 'reference';
}
