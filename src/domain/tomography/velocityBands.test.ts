import { polygonArea, polygonCentroid } from 'd3-polygon';
import { randomLcg } from 'd3-random';

import { createRectangle } from '@/domain/geometry/testing/shapes';

import { createHollowField, createTestTomographyFile } from './testing/tomograms';
import { computeVelocityBands } from './velocityBands';
import { createVelocityGrid } from './velocityGrid';

const UNIT_BOUNDS = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

function findCavityRing() {
  const file = createTestTomographyFile(createHollowField(0.1, [0.12, -0.05]));
  return computeVelocityBands(file).find(({ velocityMs }) => velocityMs < 950)!.rings[0];
}

describe('computeVelocityBands', () => {
  it('centres the slow bands on the cavity', () => {
    expect(polygonCentroid(findCavityRing())).toEqual([
      expect.closeTo(0.12),
      expect.closeTo(-0.05),
    ]);
  });

  it('gives the halfway band the area of the cavity', () => {
    expect(Math.abs(polygonArea(findCavityRing())) / (Math.PI * 0.1 ** 2)).toBeCloseTo(1, 1);
  });

  it('returns one band for a uniform file', () => {
    const file = createTestTomographyFile(() => 1200);

    expect(computeVelocityBands(file).map(({ velocityMs }) => velocityMs)).toEqual([1200]);
  });

  it('needs under 15,000 vertices for 12,000 scattered points of pure noise', () => {
    const random = randomLcg(1);
    const points = Array.from({ length: 12_000 }, () => ({
      xM: random(),
      yM: random(),
      velocityMs: 400 + 1200 * random(),
    }));

    const bands = computeVelocityBands({ sample: points, extent: createRectangle(0, 0, 1, 1) });

    expect(bands.flatMap(({ rings }) => rings.flat()).length).toBeLessThan(15_000);
  });
});

describe('createVelocityGrid', () => {
  it('fills the cells between sparse points with velocities in their range', () => {
    const points = [
      { xM: 0, yM: 0, velocityMs: 500 },
      { xM: 1, yM: 0, velocityMs: 1000 },
      { xM: 1, yM: 1, velocityMs: 1500 },
    ];

    const { velocitiesMs } = createVelocityGrid(points, UNIT_BOUNDS);

    expect([Math.min(...velocitiesMs), Math.max(...velocitiesMs)]).toEqual([500, 1500]);
  });
});
