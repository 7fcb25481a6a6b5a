import { cross, range } from 'd3-array';
import { polygonCentroid } from 'd3-polygon';
import { randomLcg } from 'd3-random';

import { getBearingVector } from '@/domain/geometry/transforms';

import { findReadingGaps } from './readingGaps';
import { samplePoints } from './samplePoints';
import { omitCavity, sampleField } from './testing/tomograms';
import type { FilePosition } from './types';

const BOUNDS = { minX: -0.3, minY: -0.3, maxX: 0.3, maxY: 0.3 };
const GRID_POINTS = sampleField(() => 1500);
const COARSE_GRID_POINTS = sampleField(() => 1500, { stepM: 0.06 });
const random = randomLcg(1);

it('locates a 5 cm cavity whose rows are omitted', () => {
  const gaps = findReadingGaps(omitCavity(GRID_POINTS, 0.025, [0.2, -0.1]), BOUNDS);

  expect(gaps.map(polygonCentroid)).toEqual([[expect.closeTo(0.2, 1), expect.closeTo(-0.1, 1)]]);
});

it('returns separate cavities as separate gaps', () => {
  const points = omitCavity(omitCavity(GRID_POINTS, 0.05, [0.15, 0]), 0.05, [-0.15, 0]);

  expect(findReadingGaps(points, BOUNDS)).toHaveLength(2);
});

it.each<[string, FilePosition[]]>([
  ['a central cavity', omitCavity(GRID_POINTS, 0.1)],
  ['a cavity that takes a third of a coarse grid', omitCavity(COARSE_GRID_POINTS, 0.17)],
  ['a cavity inside a single ring of points', omitCavity(GRID_POINTS, 0.29)],
  ['a cavity that is open to the bark', omitCavity(GRID_POINTS, 0.15, [0.2, 0])],
])('finds %s', (_, points) => {
  expect(findReadingGaps(points, BOUNDS)).toHaveLength(1);
});

it.each<[string, FilePosition[]]>([
  ['scattered points', GRID_POINTS.filter(() => random() < 0.1)],
  ['a coarse grid that lacks one point', omitCavity(COARSE_GRID_POINTS, 0.01)],
  ['a 3 × 3 grid', cross([-0.3, 0, 0.3], [-0.3, 0, 0.3], (xM, yM) => ({ xM, yM }))],
  [
    'a sample of a fine grid',
    samplePoints(
      sampleField(() => 1500, { stepM: 0.003 }),
      12_000,
    ),
  ],
  [
    'a polar grid',
    cross(range(0.03, 0.3, 0.03), range(0, 360, 15).map(getBearingVector), (radiusM, [x, y]) => ({
      xM: radiusM * x,
      yM: radiusM * y,
    })),
  ],
  [
    'a fluted trunk',
    GRID_POINTS.filter(
      ({ xM, yM }) => Math.hypot(xM, yM) < 0.22 + 0.08 * Math.cos(5 * Math.atan2(yM, xM)),
    ),
  ],
])('finds no gap in %s', (_, points) => {
  expect(findReadingGaps(points, BOUNDS)).toEqual([]);
});
