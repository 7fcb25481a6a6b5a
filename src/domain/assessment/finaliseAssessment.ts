import type { Assessment, CrossSection } from '@/domain/records';

interface Signature {
  assessorName: string;
  finalisedAt: string;
}

/** Returns the sections whose tomogram awaits the choice of a reference velocity. */
export function findPendingReferenceSections(assessment: Assessment): CrossSection[] {
  return assessment.crossSections.filter(({ tomogram }) => tomogram?.isReferenceChoicePending);
}

/** Returns `assessment` as a final. Throws unless it is computed and no choice is pending. */
export function finaliseAssessment(assessment: Assessment, signature: Signature): Assessment {
  if (assessment.state !== 'computed') {
    throw new Error(`assessment.state must be computed, got ${assessment.state}`);
  }
  const [pendingSection] = findPendingReferenceSections(assessment);
  if (pendingSection) {
    throw new Error(`tomogram.isReferenceChoicePending is true for section ${pendingSection.id}`);
  }
  return { ...assessment, ...signature, state: 'final' };
}
