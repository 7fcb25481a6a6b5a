import type { Assessment } from '@/domain/records';
import { compareBySequence } from '@/domain/treeSummary';

import { hasResult, type AssessmentWithResult } from './hasResult';

export const ASSESSMENT_STATE_LABELS: Record<Assessment['state'], string> = {
  draft: 'Draft',
  computed: 'Computed, not final',
  final: 'Final',
};

export function sortBySequence(assessments: Assessment[]): Assessment[] {
  return [...assessments].sort(compareBySequence);
}

/** Returns the final assessments, oldest first. */
export function listFinals(assessments: Assessment[]): AssessmentWithResult[] {
  return sortBySequence(assessments)
    .filter(hasResult)
    .filter(({ state }) => state === 'final');
}

/** Returns the newest assessment that is not final. */
export function findOpenDraft(assessments: Assessment[]): Assessment | undefined {
  return sortBySequence(assessments).findLast(({ state }) => state !== 'final');
}

/** Returns when `assessment` was finalised, or last edited if it is not final. */
export function getAssessmentDate(assessment: Assessment): string {
  return assessment.finalisedAt ?? assessment.updatedAt;
}
