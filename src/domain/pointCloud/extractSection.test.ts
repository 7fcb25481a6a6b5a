import { computeArea } from '@/domain/geometry/polygon';

import { extractSection } from './extractSection';
import {
  createCloud,
  createTrunkCloud,
  listPositions,
  measureModulusErrors,
  mergeClouds,
  moveCloud,
  prepareCloud,
} from './testing/clouds';

it.each([
  ['a round trunk', { radiusM: 0.25 }],
  ['a lobed trunk', { lobeDepth: 0.2, seed: 2 }],
  ['a buttressed veteran', { radiusM: 0.7, lobeDepth: 0.1, buttressFlare: 0.8, seed: 3 }],
  ['a leaning trunk', { leanDeg: 20, seed: 4 }],
  [
    'a lobed, leaning trunk on a slope',
    { lobeDepth: 0.12, leanDeg: 12, groundSlopeDeg: 15, seed: 5 },
  ],
])('gives the section modulus of %s among undergrowth within 3%%', (_, options) => {
  const cloud = createTrunkCloud(options, {
    barkPointCount: 30_000,
    noiseM: 0.005,
    undergrowthPointCount: 2000,
  });

  const errors = measureModulusErrors(options, cloud).map(Math.abs);

  expect(Math.max(...errors)).toBeLessThan(0.03);
});

it('reports the lean of the stem', () => {
  const { model } = prepareCloud(createTrunkCloud({ leanDeg: 18 }));

  expect(extractSection(model, 1.1).leanDeg).toBeCloseTo(18, 0);
});

it('finds no stem above the end of the scan', () => {
  expect(extractSection(prepareCloud(createTrunkCloud()).model, 3).stems).toEqual([]);
});

it('finds no stem where the trunk has only a few points', () => {
  const { model } = prepareCloud(createTrunkCloud({}, { barkPointCount: 50 }));

  expect(extractSection(model, 1).stems).toEqual([]);
});

it('marks a ring that dips into a slope for review', () => {
  const { model } = prepareCloud(
    createTrunkCloud({ radiusM: 0.6, groundSlopeDeg: 25 }, { barkPointCount: 30_000 }),
  );

  expect(extractSection(model, 0.25).stems[0].needsReview).toBe(true);
});

it.each([
  [0.005, false],
  [0.015, true],
])('with %d m of noise on a 50 cm stem, sets needsReview to %s', (noiseM, expected) => {
  const { model } = prepareCloud(createTrunkCloud({ radiusM: 0.25 }, { noiseM }));

  expect(extractSection(model, 1).stems[0].needsReview).toBe(expected);
});

it('marks outlines for review when most of the stem ends 30 cm above its lowest point', () => {
  const positions = listPositions(createTrunkCloud({}, { groundPointCount: 0 }));
  const raggedPositions = positions.filter(
    ([x, y, z]) => z > 0.3 * (1 + Math.sin(3 * Math.atan2(y, x))),
  );

  const { model } = prepareCloud(createCloud(raggedPositions));

  expect(extractSection(model, 1).stems[0].needsReview).toBe(true);
});

it('gives a second stem its own outline, cut square to its own lean', () => {
  const leaningStem = createTrunkCloud(
    { radiusM: 0.2, taperPerM: 0, leanDeg: 25, leanDirectionDeg: 0 },
    { groundPointCount: 0 },
  );
  const cloud = mergeClouds(
    createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }),
    moveCloud(leaningStem, [0.55, 0, 0]),
  );

  const { stems } = extractSection(prepareCloud(cloud).model, 1);

  // Cut level, the leaning stem would have 0.139 m².
  expect(stems.map(({ outline }) => computeArea(outline))).toEqual([
    expect.closeTo(0.283, 2),
    expect.closeTo(0.126, 2),
  ]);
});
