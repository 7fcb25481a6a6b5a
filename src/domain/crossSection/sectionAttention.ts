import {
  findGeometryViolation,
  findSectionHeightViolation,
} from '@/domain/assessment/findSectionViolations';
import type { Assessment, CrossSection } from '@/domain/records';

export function doesOutlineNeedAttention(section: CrossSection, assessment: Assessment): boolean {
  return Boolean(
    section.isOutlineCarriedOver ||
    section.extraction?.needsReview ||
    findSectionHeightViolation(section.heightM, assessment) ||
    findGeometryViolation({ ...section, decayPolygons: [] }),
  );
}

export function doesDecayNeedAttention(section: CrossSection): boolean {
  return Boolean(
    section.isDecayCarriedOver ||
    section.isDecayPositionUnconfirmed ||
    section.tomogram?.isReferenceChoicePending ||
    findGeometryViolation(section),
  );
}
