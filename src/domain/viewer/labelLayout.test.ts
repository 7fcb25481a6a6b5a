import { pairs, sort } from 'd3-array';
import fc from 'fast-check';

import { createTestCrossSection } from '@/testing/records';

import { layOutLabels } from './labelLayout';
import type { ProjectedPlane } from './planePicking';
import { createSectionPlane } from './sectionPlanes';
import { TEST_VIEWPORT } from './testing/camera';

const LABEL_HEIGHT = 50;

function createProjectedPlane(y: number, safetyFactor = 2): ProjectedPlane {
  const section = createTestCrossSection({ heightM: 8 - y / 100, safetyFactor });
  return { plane: createSectionPlane(section, [], undefined), center: [200, y], rim: [] };
}

function getCenterYs(planeYs: number[]) {
  const planes = planeYs.map((y) => createProjectedPlane(y));
  return layOutLabels(planes, TEST_VIEWPORT, LABEL_HEIGHT).map(({ centerY }) => centerY);
}

it('keeps labels level with planes that are far apart', () => {
  expect(getCenterYs([200, 400])).toEqual([200, 400]);
});

it('spreads the labels of close planes about their mean', () => {
  expect(getCenterYs([295, 305])).toEqual([275, 325]);
});

it('omits the label of a plane behind the panel', () => {
  expect(getCenterYs([300, 650])).toEqual([300]);
});

it('never overlaps a label with another, the header or the panel', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 100, max: 600 }), { maxLength: 20, size: 'max' }),
      (planeYs) => {
        const centerYs = [
          100 - LABEL_HEIGHT / 2,
          ...getCenterYs(sort(planeYs)),
          600 + LABEL_HEIGHT / 2,
        ];
        const gaps = pairs(centerYs, (upperY, lowerY) => lowerY - upperY);
        expect(Math.min(...gaps)).toBeGreaterThan(LABEL_HEIGHT - 1e-6);
      },
    ),
    { seed: 1 },
  );
});

it('keeps the label of the weakest section when only one fits', () => {
  const planes = [createProjectedPlane(200, 3), createProjectedPlane(400, 0.9)];
  const labels = layOutLabels(planes, TEST_VIEWPORT, 300);
  expect(labels.map(({ plane }) => plane.section.safetyFactor)).toEqual([0.9]);
});
