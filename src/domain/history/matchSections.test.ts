import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createTestCrossSection } from '@/testing/records';

import { matchSections } from './matchSections';

function createFinalWithSections(heightsM: number[]) {
  const crossSections = heightsM.map((heightM) => createTestCrossSection({ heightM }));
  return createTestFinalAssessment({ crossSections });
}

function matchHeights(earlierHeightsM: number[], laterHeightsM: number[]) {
  const pairs = matchSections(
    createFinalWithSections(earlierHeightsM),
    createFinalWithSections(laterHeightsM),
  );
  return pairs.map(({ earlier, later }) => [earlier?.section.heightM, later?.section.heightM]);
}

it('pairs equal heights from the top down', () => {
  expect(matchHeights([0.3, 1.3], [1.3, 0.3])).toEqual([
    [1.3, 1.3],
    [0.3, 0.3],
  ]);
});

it('pairs metric and imperial breast height', () => {
  expect(matchHeights([1.3], [1.3716])).toEqual([[1.3, 1.3716]]);
});

it('pairs heights that are exactly 0.1 m apart', () => {
  expect(matchHeights([1], [1.1])).toEqual([[1, 1.1]]);
});

it('pairs a section only with its closest counterpart', () => {
  expect(matchHeights([1], [1.08, 1.02])).toEqual([
    [undefined, 1.08],
    [1, 1.02],
  ]);
});

it('keeps a section that the later assessment lacks', () => {
  expect(matchHeights([0.3, 1], [1])).toContainEqual([0.3, undefined]);
});
