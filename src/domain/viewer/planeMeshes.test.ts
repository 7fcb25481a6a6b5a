import { range, sum } from 'd3-array';

import type { Polygon } from '@/domain/geometry/types';
import { getPosition } from '@/domain/pointCloud/samplePositions';
import type { CrossSection } from '@/domain/records';
import { computeCrossProduct, getVectorLength, subtractVectors } from '@/domain/vector3';
import { createTestCrossSection } from '@/testing/records';

import { createPlaneMeshes } from './planeMeshes';
import { createSectionPlane } from './sectionPlanes';
import { createTestExtraction } from './testing/extraction';

const L_SHAPE: Polygon = [
  [0, 0],
  [0.2, 0],
  [0.2, 0.1],
  [0.1, 0.1],
  [0.1, 0.2],
  [0, 0.2],
];

function createMeshes(overrides: Partial<CrossSection>) {
  return createPlaneMeshes(createSectionPlane(createTestCrossSection(overrides), [], undefined));
}

function computeMeshArea(positions: Float32Array) {
  return sum(range(0, positions.length / 3, 3), (firstIndex) => {
    const [first, second, third] = range(3).map((corner) =>
      getPosition({ positions, colors: null }, firstIndex + corner),
    );
    return (
      getVectorLength(
        computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first)),
      ) / 2
    );
  });
}

it('fills concave decay without covering its concavity', () => {
  expect(computeMeshArea(createMeshes({ decayPolygons: [L_SHAPE] }).decayFill)).toBeCloseTo(
    0.03,
    4,
  );
});

it('draws half the length of inferred edges', () => {
  const extraction = createTestExtraction({ inferredEdgeIndices: range(L_SHAPE.length) });
  const solidArea = computeMeshArea(createMeshes({ outline: L_SHAPE }).outline);
  const dashedArea = computeMeshArea(createMeshes({ outline: L_SHAPE, extraction }).outline);
  expect(dashedArea / solidArea).toBeCloseTo(0.5);
});

it('returns finite coordinates for an outline with a repeated vertex', () => {
  const { outline } = createMeshes({ outline: [...L_SHAPE, L_SHAPE[0]] });
  expect(outline.every(Number.isFinite)).toBe(true);
});

it('fills nothing for a decay polygon that is still being drawn', () => {
  expect(createMeshes({ decayPolygons: [L_SHAPE.slice(0, 2)] }).decayFill).toHaveLength(0);
});
