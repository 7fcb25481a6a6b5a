import type { Assessment } from '@/domain/records';
import { computeAssessment } from '@/domain/statics/computeAssessment';

/** Returns `assessment` in the computed state. Throws if it is final or its input is invalid. */
export function applyComputedResult(assessment: Assessment): Assessment {
  if (assessment.state === 'final') {
    throw new Error(`assessment ${assessment.id} is final and cannot be recomputed`);
  }
  const { crossSections: sectionResults, ...output } = computeAssessment(assessment);
  return {
    ...assessment,
    ...output,
    state: 'computed',
    crossSections: assessment.crossSections.map((section, index) => {
      const { areaM2, sectionModulusM3, safetyFactor } = sectionResults[index];
      return { ...section, areaM2, sectionModulusM3, safetyFactor };
    }),
  };
}
