import { cross, range } from 'd3-array';

import { computeArea } from '@/domain/geometry/polygon';
import { runTaskSync } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { createRandomSource } from '@/domain/viewer/randomSource';

import { buildScanModel } from './buildScanModel';
import { extractSection } from './extractSection';
import {
  createCloud,
  createTrunkCloud,
  cropCloud,
  measureModulusErrors,
  mergeClouds,
  moveCloud,
  prepareCloud,
  SMALL_SCAN,
} from './testing/clouds';
import type { PointCloud } from './types';

const WITHOUT_GROUND = { ...SMALL_SCAN, groundPointCount: 0 };

/** `cloud` has its trunk base at the origin. */
function cutCloud(cloud: PointCloud, heightM: number) {
  return extractSection(runTaskSync(buildScanModel(cloud)), heightM);
}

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
    topHeightM: 1.7,
    barkPointCount: 10_000,
    groundPointCount: 1000,
    noiseM: 0.005,
    undergrowthPointCount: 700,
  });

  const errors = measureModulusErrors(options, cloud).map(Math.abs);

  expect(Math.max(...errors)).toBeLessThan(0.03);
});

it('reports the lean of the stem', () => {
  expect(cutCloud(createTrunkCloud({ leanDeg: 18 }, SMALL_SCAN), 1.1).leanDeg).toBeCloseTo(18, 0);
});

it('finds no stem above the end of the scan', () => {
  expect(cutCloud(createTrunkCloud({}, SMALL_SCAN), 3).stems).toEqual([]);
});

it('finds no stem where the trunk has only a few points', () => {
  expect(cutCloud(createTrunkCloud({}, { barkPointCount: 50 }), 1).stems).toEqual([]);
});

describe('needsReview', () => {
  it('is true for a ring that dips into a slope', () => {
    const cloud = createTrunkCloud({ radiusM: 0.6, groundSlopeDeg: 25 });

    expect(cutCloud(cloud, 0.25).stems[0].needsReview).toBe(true);
  });

  it.each([
    [false, 0.005],
    [true, 0.015],
  ])('is %s with %d m of noise on a 50 cm stem', (expected, noiseM) => {
    const cloud = createTrunkCloud({ radiusM: 0.25 }, { ...SMALL_SCAN, noiseM });

    expect(cutCloud(cloud, 1).stems[0].needsReview).toBe(expected);
  });

  it.each([
    [false, 'round', 0],
    [true, 'fluted', 0.15],
  ])('is %s with a fifth of a %s stem unseen', (expected, _, lobeDepth) => {
    const cloud = createTrunkCloud({ lobeDepth }, { ...SMALL_SCAN, scannedArcDeg: 288 });

    expect(cutCloud(cloud, 1).stems[0].needsReview).toBe(expected);
  });

  it('is false for a fluted stem that is scanned whole', () => {
    const cloud = createTrunkCloud({ lobeDepth: 0.15 }, SMALL_SCAN);

    expect(cutCloud(cloud, 1).stems[0].needsReview).toBe(false);
  });

  it('is true when a stake against the bark becomes part of the outline', () => {
    const trunk = createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, SMALL_SCAN);
    const stake = createTrunkCloud({ radiusM: 0.04 }, { ...WITHOUT_GROUND, barkPointCount: 600 });
    const cloud = cropCloud(
      mergeClouds(trunk, moveCloud(stake, [0.34, 0, 0])),
      ([x, y]) => Math.hypot(x - 0.3, y) > 0.04,
    );

    expect(cutCloud(cloud, 1).stems[0].needsReview).toBe(true);
  });

  it('is true when ivy leaves hide a third of the bark', () => {
    const bark = createTrunkCloud({ radiusM: 0.6 }, { ...SMALL_SCAN, scannedArcDeg: 240 });
    const leaves = cross(range(14), range(0, 2.3, 0.015), (index, z): Vector3 => {
      const distanceM = index % 2 === 0 ? 0.64 : 0.68;
      const angleRad = -0.15 * (index + 0.5);
      return [distanceM * Math.cos(angleRad), distanceM * Math.sin(angleRad), z];
    });

    expect(cutCloud(mergeClouds(bark, createCloud(leaves)), 1).stems[0].needsReview).toBe(true);
  });

  it('is true in the root flare alone when long grass hides the soil', () => {
    const { sampleUniform } = createRandomSource(1);
    const grass = range(4000)
      .map((): Vector3 => [sampleUniform(-2, 2), sampleUniform(-2, 2), sampleUniform(0, 0.2)])
      .filter(([x, y]) => Math.hypot(x, y) > 0.4);
    const model = runTaskSync(
      buildScanModel(mergeClouds(createTrunkCloud({}, WITHOUT_GROUND), createCloud(grass))),
    );

    expect([0.3, 1].map((heightM) => extractSection(model, heightM).stems[0].needsReview)).toEqual([
      true,
      false,
    ]);
  });

  it('is true when most of the stem ends 30 cm above its lowest point', () => {
    const cloud = cropCloud(
      createTrunkCloud({}, WITHOUT_GROUND),
      ([x, y, z]) => z > 0.3 * (1 + Math.sin(3 * Math.atan2(y, x))),
    );

    expect(extractSection(prepareCloud(cloud).model, 1).stems[0].needsReview).toBe(true);
  });
});

it('gives a second stem its own outline, cut square to its own lean', () => {
  const leaningStem = createTrunkCloud(
    { radiusM: 0.2, taperPerM: 0, leanDeg: 25, leanDirectionDeg: 0 },
    WITHOUT_GROUND,
  );
  const cloud = mergeClouds(
    createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, SMALL_SCAN),
    moveCloud(leaningStem, [0.55, 0, 0]),
  );

  // Cut level, the leaning stem would have 0.139 m².
  expect(cutCloud(cloud, 1).stems.map(({ outline }) => computeArea(outline))).toEqual([
    expect.closeTo(0.283, 2),
    expect.closeTo(0.126, 2),
  ]);
});

it('marks a blurred second stem for review beside a clean first one', () => {
  const blurredStem = createTrunkCloud({ radiusM: 0.2 }, { ...WITHOUT_GROUND, noiseM: 0.012 });
  const cloud = mergeClouds(createTrunkCloud({}, SMALL_SCAN), moveCloud(blurredStem, [0.9, 0, 0]));

  expect(cutCloud(cloud, 1).stems.map(({ needsReview }) => needsReview)).toEqual([false, true]);
});
