import { range } from 'd3-array';
import fc from 'fast-check';

import { listEdges } from '@/domain/geometry/edges';
import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { computeArea } from '@/domain/geometry/polygon';
import { createCircle } from '@/domain/geometry/shapes';
import { rotatePolygon } from '@/domain/geometry/transforms';
import type { Point, Polygon } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import { runTaskSync } from '@/domain/task';
import { createRandomSource } from '@/domain/viewer/randomSource';

import { traceStems } from './traceStems';

const POINTS_PER_METRE = 300;

/** Samples the edges of `polygon` with 3 mm of noise. */
function sampleEdges(polygon: Polygon): Point[] {
  const random = createRandomSource(1);
  return listEdges(polygon).flatMap(({ start, end }) =>
    range(0, 1, 1 / (POINTS_PER_METRE * computePlanDistance(start, end))).map((fraction): Point => {
      const [noiseX, noiseY] = random.sampleOffset(0.003);
      return [
        start[0] + fraction * (end[0] - start[0]) + noiseX,
        start[1] + fraction * (end[1] - start[1]) + noiseY,
      ];
    }),
  );
}

function scatterPoints(pointCount: number, seed = 1): Point[] {
  const { sampleUniform } = createRandomSource(seed);
  return range(pointCount).map(() => [sampleUniform(-0.6, 0.6), sampleUniform(-0.6, 0.6)]);
}

function tracePoints(points: Point[], spacingM = 0.02) {
  return runTaskSync(traceStems(points, spacingM));
}

/** A 0.6 m square with a slot of 0.4 × 0.1 m that a ray from the centre crosses. */
const SLOTTED_SQUARE: Polygon = [
  [-0.3, -0.3],
  [0.3, -0.3],
  [0.3, 0.1],
  [-0.1, 0.1],
  [-0.1, 0.2],
  [0.3, 0.2],
  [0.3, 0.3],
  [-0.3, 0.3],
];

/** A 0.6 m square core with four triangular planks of 0.36 m² each. */
const PLANKED_STEM = [0, 90, 180, 270].flatMap((angleDeg) =>
  rotatePolygon(
    [
      [1.5, 0],
      [0.3, 0.3],
    ],
    angleDeg,
  ),
);

const RING_POINTS = sampleEdges(createCircle(0.3));
const RING_AREA_M2 = 0.2827;

it('follows a flute that a radius per angle cannot', () => {
  expect(computeArea(tracePoints(sampleEdges(SLOTTED_SQUARE))[0].outline)).toBeCloseTo(0.32, 2);
});

it('follows a flute behind a strap that bridges it', () => {
  const strap = range(0.1, 0.2, 1 / POINTS_PER_METRE).map((y): Point => [0.3, y]);

  const [{ outline }] = tracePoints([...sampleEdges(SLOTTED_SQUARE), ...strap]);

  expect(computeArea(outline)).toBeCloseTo(0.32, 2);
});

it('does not count the air between two planks whose inner faces are unseen', () => {
  const points = sampleEdges(PLANKED_STEM).filter(([x, y]) => x < 0 || y < 0);

  // The stem has 1.8 m², and a straight edge from tip to tip would add 0.675 m².
  expect(computeArea(tracePoints(points, 0.05)[0].outline)).toBeLessThan(1.9);
});

it('simplifies a long outline to 128 vertices', () => {
  expect(tracePoints(sampleEdges(PLANKED_STEM), 0.04)[0].outline).toHaveLength(128);
});

it('leaves a twig out of the outline', () => {
  const twig = range(0.3, 0.55, 1 / POINTS_PER_METRE).map((x): Point => [x, 0]);

  const [{ outline }] = tracePoints([...RING_POINTS, ...twig]);

  expect(Math.max(...outline.map(([x]) => x))).toBeLessThan(0.34);
});

it('leaves surrounding leaves out of the outline', () => {
  const leaves = scatterPoints(300).filter(([x, y]) => Math.hypot(x, y) > 0.3);

  expect(computeArea(tracePoints([...RING_POINTS, ...leaves])[0].outline)).toBeCloseTo(
    RING_AREA_M2,
    2,
  );
});

it('gives two stems that are 6 cm apart an outline each', () => {
  const stems = tracePoints([...RING_POINTS, ...sampleEdges(createCircle(0.2, [0.56, 0]))]);

  expect(stems.map(({ outline }) => computeArea(outline))).toEqual([
    expect.closeTo(RING_AREA_M2, 2),
    expect.closeTo(0.1257, 2),
  ]);
});

it('finds the stem inside a tree guard', () => {
  const [{ outline }] = tracePoints([...RING_POINTS, ...sampleEdges(createCircle(0.45))]);

  expect(computeArea(outline)).toBeCloseTo(RING_AREA_M2, 2);
});

describe('half a ring', () => {
  const [stem] = tracePoints(RING_POINTS.filter(([x]) => x > 0));

  it('is completed along its circle', () => {
    expect(computeArea(stem.outline)).toBeCloseTo(RING_AREA_M2, 2);
  });

  it('reports half coverage and needs review', () => {
    expect(stem).toMatchObject({ coverage: expect.closeTo(0.5, 1), needsReview: true });
  });

  it('marks every edge on the unseen side as inferred', () => {
    const unseenIndices = range(stem.outline.length).filter((index) => stem.outline[index][0] < 0);

    expect(stem.inferredEdgeIndices).toEqual(expect.arrayContaining(unseenIndices));
  });
});

it('finds no stem in a sixth of a ring', () => {
  expect(tracePoints(RING_POINTS.filter(([x]) => x > 0.26))).toEqual([]);
});

it('never finds a confident or self-intersecting outline in scattered points', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 300 }),
    fc.integer({ min: 1, max: 1e6 }),
    (pointCount, seed) =>
      tracePoints(scatterPoints(pointCount, seed), 0.03).every(
        ({ needsReview, outline }) => needsReview && !findSelfIntersection(outline),
      ),
  );

  expect(fc.check(property, { seed: 1, numRuns: 30 }).counterexample).toBeNull();
});
