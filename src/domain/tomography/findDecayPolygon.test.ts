import { range } from 'd3-array';
import { polygonArea, polygonCentroid, polygonHull } from 'd3-polygon';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';

import type { Point } from '@/domain/geometry/types';

import { findDecayPolygon } from './findDecayPolygon';
import { findPointHull } from './pointHull';
import { createHollowField, GRADUAL_FIELD, sampleField } from './testing/tomograms';

function sampleSquarePatch(patchVelocityMs: number) {
  return sampleField((xM, yM) =>
    Math.max(Math.abs(xM), Math.abs(yM)) < 0.105 ? patchVelocityMs : 1000,
  );
}

describe('findDecayPolygon', () => {
  it('returns the hull of the points below 70% of the median', () => {
    expect(polygonArea(findDecayPolygon(sampleSquarePatch(699))!)).toBeCloseTo(0.2 * 0.2, 9);
  });

  it('returns null when the slowest points are at exactly 70% of the median', () => {
    expect(findDecayPolygon(sampleSquarePatch(700))).toBeNull();
  });

  it('returns null when the slow points are collinear', () => {
    expect(findDecayPolygon(sampleField((xM, yM) => (xM === yM ? 400 : 1500)))).toBeNull();
  });

  it('keeps the coordinates of the file', () => {
    const points = sampleField(createHollowField(0.105), { center: [5, -2] });

    expect(polygonCentroid(findDecayPolygon(points)!)).toEqual([
      expect.closeTo(5),
      expect.closeTo(-2),
    ]);
  });

  it('finds a cavity that holds the median', () => {
    const decay = findDecayPolygon(sampleField(createHollowField(0.24), { stepM: 0.005 }))!;

    expect(polygonArea(decay) / (Math.PI * 0.3 ** 2)).toBeCloseTo(0.64, 1);
  });

  it('uses referenceVelocityMs when it is given', () => {
    const decay = findDecayPolygon(sampleField(GRADUAL_FIELD), 1500)!;

    const expectedRadiusM = 0.3 * ((1050 - 400) / 1100) ** (1 / 1.5);
    expect(polygonArea(decay)).toBeCloseTo(Math.PI * expectedRadiusM ** 2, 2);
  });
});

describe('findPointHull', () => {
  it('equals the hull computed without dropping interior points', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const positionLists = fc.array(fc.tuple(coordinate, coordinate), {
      minLength: 20,
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(positionLists, (positions) => {
        const points = positions.map(([xM, yM]) => ({ xM, yM, velocityMs: 1000 }));
        expect(findPointHull(points)).toEqual(polygonHull(positions));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('loses no vertex of a file that is larger than its sample', () => {
    const random = randomNormal.source(randomLcg(1))();
    const positions = range(10_000).map((): Point => [random(), random()]);

    expect(findPointHull(positions.map(([xM, yM]) => ({ xM, yM })))).toEqual(
      polygonHull(positions),
    );
  });
});
