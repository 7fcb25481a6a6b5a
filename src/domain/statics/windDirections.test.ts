import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import { createCircle, createEllipse } from '@/domain/geometry/shapes';
import type { Polygon } from '@/domain/geometry/types';
import { createTestCrossSection } from '@/testing/records';

import { describeWeakestAxis, listDirectionalFactors } from './windDirections';

function listFactors(outline: Polygon) {
  const { result, woodStrengthMPa } = createTestComputedAssessment({
    crossSections: [createTestCrossSection({ outline })],
  });
  return listDirectionalFactors(result.sections[0], woodStrengthMPa);
}

it('gives a 2:1 ellipse twice the safety factor along its long axis', () => {
  const [north, , east] = listFactors(createEllipse(0.4, 0.2));

  expect(east.safetyFactor / north.safetyFactor).toBeCloseTo(2);
});

it('names both ends of the short axis as the weakest', () => {
  expect(describeWeakestAxis(listFactors(createEllipse(0.2, 0.4)))).toBe(
    'Weakest in wind from E (90°) or W (270°)',
  );
});

it('names no direction for a circle', () => {
  expect(describeWeakestAxis(listFactors(createCircle(0.3)))).toBe(
    'Equally strong in every wind direction',
  );
});
