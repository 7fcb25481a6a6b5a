import { applyComputedResult } from '@/domain/assessment/applyComputedResult';
import { finaliseAssessment } from '@/domain/assessment/finaliseAssessment';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { Assessment } from '@/domain/records';
import { computeAssessment } from '@/domain/statics/computeAssessment';
import { createTestAssessment, TEST_TIMESTAMP } from '@/testing/records';

/** Computes a test draft. A `safetyFactor` override is reached by scaling the wood strength. */
export function createTestComputedAssessment({
  safetyFactor,
  ...overrides
}: Partial<Assessment> = {}) {
  const draft = createTestAssessment(overrides);
  if (safetyFactor) {
    // The margin keeps a factor that is displayed rounded down from reading 0.01 too low.
    draft.woodStrengthMPa *= (safetyFactor + 1e-9) / computeAssessment(draft).safetyFactor;
  }
  return applyComputedResult(draft) as AssessmentWithResult;
}

export function createTestFinalAssessment(overrides: Partial<Assessment> = {}) {
  return finaliseAssessment(createTestComputedAssessment({ ...overrides, state: 'draft' }), {
    assessorName: overrides.assessorName ?? 'Robin Ash',
    finalisedAt: overrides.finalisedAt ?? TEST_TIMESTAMP,
  }) as AssessmentWithResult;
}
