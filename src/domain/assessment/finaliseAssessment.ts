import { isDecayChoicePending } from '@/domain/crossSection/sectionAttention';
import type { Assessment, CrossSection } from '@/domain/records';

interface Signature {
  assessorName: string;
  finalisedAt: string;
}

export function findPendingDecaySections(assessment: Assessment): CrossSection[] {
  return assessment.crossSections.filter(isDecayChoicePending);
}

/** Returns `assessment` as a final. Throws unless it is computed and no choice is pending. */
export function finaliseAssessment(assessment: Assessment, signature: Signature): Assessment {
  if (assessment.state !== 'computed') {
    throw new Error(`assessment.state must be computed, got ${assessment.state}`);
  }
  const [pendingSection] = findPendingDecaySections(assessment);
  if (pendingSection) {
    throw new Error(`isReferenceChoicePending is true for section ${pendingSection.id}`);
  }
  return { ...assessment, ...signature, state: 'final' };
}
