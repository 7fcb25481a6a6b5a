import {
  findGeometryViolation,
  findSectionHeightViolation,
} from '@/domain/assessment/findSectionViolations';
import type { Assessment, CrossSection } from '@/domain/records';
import { isDecayAtTomogramEdge, isTomogramOutsideOutline } from '@/domain/tomography/coverage';
import { findSizeMismatch } from '@/domain/tomography/placement';

import { doesCircleDifferFromDbh } from './outlineShape';

export function doesOutlineNeedAttention(section: CrossSection, assessment: Assessment): boolean {
  return Boolean(
    section.isOutlineCarriedOver ||
    section.extraction?.needsReview ||
    doesCircleDifferFromDbh(section, assessment.dbhCm) ||
    findSectionHeightViolation(section.heightM, assessment) ||
    findGeometryViolation({ ...section, decayPolygons: [] }),
  );
}

/** True while the tomogram leaves the extent of the decay to the user, which blocks Finalise. */
export function isDecayChoicePending({ tomogram }: CrossSection): boolean {
  return tomogram !== null && tomogram.isReferenceChoicePending;
}

export function doesDecayNeedAttention(section: CrossSection): boolean {
  return Boolean(
    section.isDecayCarriedOver ||
    section.isDecayPositionUnconfirmed ||
    isDecayChoicePending(section) ||
    findGeometryViolation(section) ||
    findSizeMismatch(section) ||
    isTomogramOutsideOutline(section) ||
    isDecayAtTomogramEdge(section),
  );
}
