import { createTestCrossSection } from '@/testing/records';

import { convertDragToHeightM, findPlaneAt } from './planePicking';
import { createProjection } from './projection';
import { createSectionPlane } from './sectionPlanes';
import { matchCloseTo, TEST_ORBIT, TEST_VIEWPORT } from './testing/camera';

const project = createProjection(TEST_ORBIT, TEST_VIEWPORT);

function createPlanes(heightsM: number[]) {
  return heightsM.map((heightM) =>
    createSectionPlane(createTestCrossSection({ heightM }), [], undefined),
  );
}

it('finds a plane seen edge-on from 20 px away', () => {
  expect(findPlaneAt(createPlanes([1]), [200, 370], project)?.section.heightM).toBe(1);
});

it('finds no plane from 40 px away', () => {
  expect(findPlaneAt(createPlanes([1]), [200, 390], project)).toBeUndefined();
});

it('finds the nearer of two planes within the touch tolerance', () => {
  expect(findPlaneAt(createPlanes([1, 1.1]), [200, 333], project)?.section.heightM).toBe(1.1);
});

it('converts a drag to the height that stays under the finger', () => {
  const heightM = 1 + convertDragToHeightM(-120, TEST_ORBIT, TEST_VIEWPORT);
  expect(project([0, 0, heightM])).toEqual(matchCloseTo([200, 350 - 120]));
});
