import { max } from 'd3-array';

import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findSectionHeightViolation } from '@/domain/assessment/findSectionViolations';
import { createCrossSection } from '@/domain/crossSection/createCrossSection';
import { createScannedOutline } from '@/domain/crossSection/scannedSection';
import { findSectionAtHeight, MAX_SECTION_COUNT } from '@/domain/crossSection/sectionList';
import { clampNumber } from '@/domain/numbers';
import type { ExtractedSection, StemNode } from '@/domain/pointCloud/types';
import type { Assessment, CrossSection, Scan, UnitSystem } from '@/domain/records';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { METRES_PER_FOOT, type UnitFormatter } from '@/domain/units';

export const PREVIEW_SECTION_ID = 'preview';
export const PREVIEW_STEPS_M: Record<UnitSystem, number> = {
  metric: 0.1,
  imperial: METRES_PER_FOOT / 2,
};

/** The preview can always reach this height, however little of the stem was traced. */
const MIN_PREVIEW_RANGE_M = 2;

const FIRST_PREVIEW_GAP_M = 0.4;

/** Returns a height that is clear of the planes of `sections`. */
export function getFirstPreviewHeight(sections: CrossSection[]): number {
  return max(sections, ({ heightM }) => heightM + FIRST_PREVIEW_GAP_M) ?? BREAST_HEIGHT_M;
}

/** Rounds `heightM` to a whole step between the first step and the top of the traced stem. */
export function snapPreviewHeight(
  heightM: number,
  stemAxis: StemNode[],
  system: UnitSystem,
): number {
  const stepM = PREVIEW_STEPS_M[system];
  const stemTopM = max(stemAxis, ({ centerM }) => centerM[2]) ?? 0;
  const maxStepCount = Math.round(Math.max(stemTopM, MIN_PREVIEW_RANGE_M) / stepM);
  const stepCount = clampNumber(Math.round(heightM / stepM), 1, maxStepCount);
  return Number((stepCount * stepM).toFixed(4));
}

/** Returns the section that `extracted` would add. Its outline is empty if the slice is sparse. */
export function createPreviewSection(
  extracted: ExtractedSection,
  stemIndex: number,
  scan: Pick<Scan, 'id' | 'assessmentId' | 'capturedAt'>,
  assessmentId: string,
): CrossSection {
  const isCarriedOver = scan.assessmentId !== assessmentId;
  const source = { scanId: scan.id, measuredAt: scan.capturedAt, stemIndex, isCarriedOver };
  return createCrossSection({
    id: PREVIEW_SECTION_ID,
    heightM: extracted.heightM,
    outline: [],
    outlineSource: 'scan',
    outlineMeasuredAt: scan.capturedAt,
    ...createScannedOutline(extracted, source),
  });
}

/** Returns why `preview` cannot be added to `assessment`, in the user's words, or null if it can. */
export function describeAddRefusal(
  preview: CrossSection,
  assessment: Assessment,
  units: UnitFormatter,
): string | null {
  if (assessment.state === 'final') return 'This assessment is final, so no section can be added.';
  if (preview.outline.length === 0) return 'Move the plane to a better-scanned height.';
  if (findSectionAtHeight(assessment.crossSections, preview.heightM))
    return 'There is already a section at this height.';
  if (assessment.crossSections.length >= MAX_SECTION_COUNT)
    return `An assessment holds up to ${MAX_SECTION_COUNT} sections.`;
  const violation = findSectionHeightViolation(preview.heightM, assessment);
  return violation && describeInputProblem(violation, units);
}
