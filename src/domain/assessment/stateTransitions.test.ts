import type { Tomogram } from '@/domain/records';
import { zAssessment } from '@/services/api/generated/zod.gen';
import { createTestAssessment, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { applyComputedResult } from './applyComputedResult';
import { finaliseAssessment } from './finaliseAssessment';
import { returnToDraft } from './returnToDraft';
import { createTestComputedAssessment, createTestFinalAssessment } from './testing/assessments';

const SIGNATURE = { assessorName: 'Robin Ash', finalisedAt: TEST_TIMESTAMP };

it('applyComputedResult stores the safety factor on the assessment and its sections', () => {
  expect(applyComputedResult(createTestAssessment())).toMatchObject({
    state: 'computed',
    safetyFactor: expect.closeTo(6.71),
    crossSections: [{ safetyFactor: expect.closeTo(6.71) }],
  });
});

it('applyComputedResult rejects a final assessment', () => {
  expect(() => applyComputedResult(createTestFinalAssessment())).toThrow('is final');
});

it('returnToDraft removes everything that applyComputedResult stored', () => {
  const draft = createTestAssessment();

  expect(returnToDraft(applyComputedResult(draft))).toEqual(draft);
});

it('finaliseAssessment records the assessor and the time', () => {
  expect(finaliseAssessment(createTestComputedAssessment(), SIGNATURE)).toMatchObject({
    state: 'final',
    ...SIGNATURE,
  });
});

it("finaliseAssessment returns a record that matches the server's schema", () => {
  const assessment = createTestFinalAssessment();

  expect(zAssessment.parse(assessment)).toEqual(assessment);
});

it('finaliseAssessment rejects a draft', () => {
  expect(() => finaliseAssessment(createTestAssessment(), SIGNATURE)).toThrow('got draft');
});

function createAssessmentWithTomogram(flags: Partial<Tomogram>) {
  const crossSections = [createTestCrossSection({ tomogram: flags as Tomogram })];
  return { ...createTestComputedAssessment(), crossSections };
}

it('finaliseAssessment rejects a tomogram with a pending choice', () => {
  const assessment = createAssessmentWithTomogram({ isReferenceChoicePending: true });

  expect(() => finaliseAssessment(assessment, SIGNATURE)).toThrow('isReferenceChoicePending');
});

it('finaliseAssessment accepts a reading gap as release 1.0.0 stored it', () => {
  const assessment = createAssessmentWithTomogram({
    hasReadingGap: true,
    isReferenceChoicePending: false,
  });

  expect(finaliseAssessment(assessment, SIGNATURE).state).toBe('final');
});
