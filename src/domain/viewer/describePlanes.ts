import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { describeAbsentDecay, formatSectionHeight } from '@/domain/crossSection/describeSection';
import { computeMeanDiameterCm } from '@/domain/crossSection/outlineShape';
import { formatPercent } from '@/domain/numbers';
import type { Assessment, CrossSection } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import { formatSafetyFactor, getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

/** A stored result takes precedence, since a final assessment is never recomputed. */
function describeDecay(section: CrossSection, { result }: Assessment): string {
  if (section.decayPolygons.length === 0) return describeAbsentDecay(section);
  const storedResult = result?.sections.find(({ id }) => id === section.id);
  if (!storedResult && findGeometryViolation(section)) return 'Needs correcting';
  return `${formatPercent((storedResult ?? analyseSection(section)).decayFraction)}\u00A0decay`;
}

/** Returns text such as "Governing · 39% decay". */
export function describeCondition(section: CrossSection, assessment: Assessment): string {
  const decayText = describeDecay(section, assessment);
  return section.id === assessment.governingSectionId ? `Governing · ${decayText}` : decayText;
}

/** Returns text such as "Section at 1.0 m, safety factor 1.25, Monitor", for screen readers. */
export function describeSectionPlane(
  { heightM, safetyFactor }: CrossSection,
  units: UnitFormatter,
): string {
  const name = `Section at ${formatSectionHeight(heightM, units)}`;
  if (safetyFactor === null) return name;
  const statusLabel = TREE_STATUS_LABELS[getTreeStatus(safetyFactor)];
  return `${name}, safety factor ${formatSafetyFactor(safetyFactor)}, ${statusLabel}`;
}

/** Returns text such as "68 cm across · 100% seen". */
export function describePreview(
  { outline, extraction }: CrossSection,
  units: UnitFormatter,
): string {
  if (!extraction) return 'Too few points for an outline';
  const diameterCm = computeMeanDiameterCm(outline);
  const summary = extraction.needsReview
    ? 'Uncertain'
    : `${units.formatQuantity('diameter', diameterCm)} across`;
  return `${summary} · ${formatPercent(extraction.coverage)}\u00A0seen`;
}
