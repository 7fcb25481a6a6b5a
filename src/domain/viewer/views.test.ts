import type { Vector3 } from '@/domain/vector3';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import type { ViewerScene } from './prepareScene';
import { createProjection, type Orbit } from './projection';
import { createSectionPlane } from './sectionPlanes';
import { TEST_ORBIT, TEST_VIEWPORT } from './testing/camera';
import { createTestExtraction } from './testing/extraction';
import { getOrbitShowingHeight, getViewOrbit } from './views';

const scene: ViewerScene = {
  cloud: { positions: new Float32Array(), colors: null },
  normals: new Int8Array(),
  stemAxis: [{ centerM: [0, 0, 1], radiusM: 0.3, outerRadiusM: 0.3 }],
  bounds: { min: [-8, -6, 0], max: [8, 6, 24] },
};

function listHiddenPositions(orbit: Orbit, positions: Vector3[]) {
  return positions.filter((position) => {
    const point = createProjection(orbit, TEST_VIEWPORT)(position);
    return !point || point[0] < 0 || point[0] > 400 || point[1] < 100 || point[1] > 600;
  });
}

it('shows the base, top and crown edges in the whole-tree view', () => {
  const orbit = getViewOrbit('wholeTree', scene, [], TEST_VIEWPORT);
  expect(
    listHiddenPositions(orbit, [
      [0, 0, 0],
      [0, 0, 24],
      [-8, 0, 14],
      [8, 0, 14],
    ]),
  ).toEqual([]);
});

it('shows the crown edges from above', () => {
  const orbit = getViewOrbit('fromAbove', scene, [], TEST_VIEWPORT);
  expect(
    listHiddenPositions(orbit, [
      [8, 0, 14],
      [0, -6, 14],
    ]),
  ).toEqual([]);
});

it('shows the base and the highest section in the trunk view', () => {
  const plane = createSectionPlane(createTestCrossSection({ heightM: 5 }), [], undefined);
  const orbit = getViewOrbit('trunk', scene, [plane], TEST_VIEWPORT);
  expect(
    listHiddenPositions(orbit, [
      [0, -0.3, 0],
      [0, 0, 5],
    ]),
  ).toEqual([]);
});

it('shows the base and a section of a second stem in the trunk view', () => {
  const extraction = createTestExtraction();
  const section = createTestCrossSection({ outline: createTestCircle(0.2, [-1.3, 0]), extraction });
  const plane = createSectionPlane(section, scene.stemAxis, extraction.scanId);
  const orbit = getViewOrbit('trunk', scene, [plane], TEST_VIEWPORT);
  expect(
    listHiddenPositions(orbit, [
      [0.3, 0, 0],
      [-1.5, 0, 1],
    ]),
  ).toEqual([]);
});

it('returns to the stem after a pan has moved it out of view sideways', () => {
  const orbit: Orbit = { ...TEST_ORBIT, target: [-1.3, 0, 1] };
  expect(getOrbitShowingHeight(1, orbit, scene, TEST_VIEWPORT).target).toEqual([0, 0, 1]);
});

it('keeps the orbit when the height is already in view', () => {
  expect(getOrbitShowingHeight(1.3, TEST_ORBIT, scene, TEST_VIEWPORT)).toBe(TEST_ORBIT);
});

it('centres the orbit on a height that is out of view', () => {
  expect(getOrbitShowingHeight(4, TEST_ORBIT, scene, TEST_VIEWPORT).target).toEqual([0, 0, 4]);
});
