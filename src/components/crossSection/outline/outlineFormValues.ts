import { describeInputProblem, formatLimits } from '@/domain/assessment/describeInputProblem';
import { findSectionHeightViolation } from '@/domain/assessment/findSectionViolations';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { createCircularOutline, createEllipticalOutline } from '@/domain/crossSection/outlineShape';
import { findSectionAtHeight, removeSection } from '@/domain/crossSection/sectionList';
import type { Polygon } from '@/domain/geometry/types';
import type { Assessment, CrossSection } from '@/domain/records';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import type { UnitFormatter } from '@/domain/units';

export interface OutlineFormValues {
  heightM: number | null;
  source: CrossSection['outlineSource'];
  /** Of a circle, or the widest of an ellipse. */
  diameterCm: number | null;
  narrowestDiameterCm: number | null;
  bearingDeg: number | null;
}

/** `sectionId` names the section that is being moved, which may keep its own height. */
export function findHeightError(
  heightM: number,
  assessment: Assessment,
  units: UnitFormatter,
  sectionId = '',
): string | undefined {
  const violation = findSectionHeightViolation(heightM, assessment);
  if (violation) return describeInputProblem(violation, units);
  const otherSection = findSectionAtHeight(
    removeSection(assessment.crossSections, sectionId),
    heightM,
  );
  return (
    otherSection &&
    `There is already a section at ${formatSectionHeight(otherSection.heightM, units)}`
  );
}

export function findDiameterError(diameterCm: number, units: UnitFormatter): string | undefined {
  if (isWithinLimits(diameterCm, INPUT_LIMITS.dbhCm)) return undefined;
  return `A diameter must be ${formatLimits(INPUT_LIMITS.dbhCm, 'diameter', units)}`;
}

/** Returns the typed circle or ellipse, or an empty outline for a blank sheet. */
export function createTypedOutline({
  source,
  diameterCm,
  narrowestDiameterCm,
  bearingDeg,
}: OutlineFormValues): Polygon {
  if (source === 'circle' && diameterCm) return createCircularOutline(diameterCm);
  if (source === 'ellipse' && diameterCm && narrowestDiameterCm) {
    return createEllipticalOutline(diameterCm, narrowestDiameterCm, bearingDeg ?? 0);
  }
  return [];
}
