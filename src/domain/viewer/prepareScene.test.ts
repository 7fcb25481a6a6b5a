import { range } from 'd3-array';

import { convertToDegrees } from '@/domain/numbers';
import { getPosition } from '@/domain/pointCloud/samplePositions';
import type { PointCloud, StemNode } from '@/domain/pointCloud/types';
import { computeMedian } from '@/domain/statistics';
import { runTaskSync } from '@/domain/task';
import { computeDotProduct, normaliseVector } from '@/domain/vector3';
import { sampleTrunk } from '@dev/generators/sampleTrunk';
import { createTrunkShape } from '@dev/generators/trunkShape';

import { prepareScene, type ViewerScene } from './prepareScene';

const stemAxis: StemNode[] = [0, 3].map((z) => ({
  centerM: [0, 0, z],
  radiusM: 0.35,
  outerRadiusM: 0.35,
}));

function createScene(cloud: PointCloud, pointBudget?: number) {
  return runTaskSync(prepareScene({ cloud, stemAxis }, pointBudget));
}

/** Point i is at (i, i, i) and has the colour (i, i, i). */
function createDiagonalCloud(pointCount: number): PointCloud {
  const values = range(pointCount).flatMap((index) => [index, index, index]);
  return { positions: new Float32Array(values), colors: new Uint8Array(values) };
}

function getAngleFromRadialDeg({ cloud, normals }: ViewerScene, pointIndex: number) {
  const [x, y] = getPosition(cloud, pointIndex);
  const [normalX, normalY, normalZ] = normals.subarray(3 * pointIndex);
  const cosine = computeDotProduct(normaliseVector([x, y, 0]), [normalX, normalY, normalZ]) / 127;
  return convertToDegrees(Math.acos(Math.min(Math.abs(cosine), 1)));
}

it('does not copy a cloud that is within the point budget', () => {
  const cloud = createDiagonalCloud(100);
  expect(createScene(cloud, 100).cloud).toBe(cloud);
});

it('thins a larger cloud evenly to the point budget', () => {
  const { positions } = createScene(createDiagonalCloud(100), 4).cloud;
  expect([...new Set(positions)]).toEqual([0, 25, 50, 75]);
});

it('keeps each colour with its point when thinning', () => {
  const { positions, colors } = createScene(createDiagonalCloud(100), 30).cloud;
  expect(colors).toEqual(new Uint8Array(positions));
});

it('returns the bounds of the points', () => {
  expect(createScene(createDiagonalCloud(10)).bounds).toEqual({ min: [0, 0, 0], max: [9, 9, 9] });
});

it.each([2000, 40_000])(
  'estimates radial normals on a noisy cylinder of %i points',
  (barkPointCount) => {
    const cloud = sampleTrunk(createTrunkShape({ taperPerM: 0 }), {
      barkPointCount,
      groundPointCount: 0,
    });
    const scene = createScene(cloud);
    expect(
      computeMedian(range(1000).map((index) => getAngleFromRadialDeg(scene, index))),
    ).toBeLessThan(10);
  },
);

it('gives no normal to points far from the stem', () => {
  const { positions } = sampleTrunk(createTrunkShape(), {
    barkPointCount: 2000,
    groundPointCount: 0,
  });
  const { normals } = createScene({
    positions: positions.map((coordinate) => coordinate + 4),
    colors: null,
  });
  expect(new Set(normals)).toEqual(new Set([0]));
});
