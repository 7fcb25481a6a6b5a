import { findInputProblems } from '@/domain/assessment/findInputProblems';
import { formatCount, formatPercent } from '@/domain/numbers';
import type { Assessment, CrossSection, Tomogram } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import { computeAssessment } from '@/domain/statics/computeAssessment';
import type { ReferenceVelocity } from '@/domain/tomography/referenceVelocity';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

export const REFERENCE_LABELS: Record<Tomogram['reference'], string> = {
  median: 'Median',
  percentile95: '95th percentile',
  typed: 'Typed',
};

const PLACEMENT_LABELS: Record<Tomogram['placement'], string> = {
  original: 'As in the file',
  centred: 'Centred',
  manual: 'Aligned by hand',
};

export function describeReference(
  { reference, referenceVelocityMs }: ReferenceVelocity,
  units: UnitFormatter,
): string {
  return `${REFERENCE_LABELS[reference]} · ${units.formatQuantity('soundVelocity', referenceVelocityMs)}`;
}

export function describeTomogramFile({ pointCount, placement }: Tomogram): string {
  return `${formatCount(pointCount, 'point')} · ${PLACEMENT_LABELS[placement]}`;
}

/** Names the decayed share with the section's factor, or its strength loss while inputs are missing. */
export function describeDecayEffect(section: CrossSection, assessment: Assessment): string {
  const { decayFraction, strengthLossFraction } = analyseSection(section);
  const input = { ...assessment, crossSections: [section] };
  const effect =
    findInputProblems(input).length === 0
      ? `Safety factor ${formatSafetyFactor(computeAssessment(input).safetyFactor)}`
      : `${formatPercent(strengthLossFraction)} strength lost`;
  return `${formatPercent(decayFraction)} decay · ${effect}`;
}
