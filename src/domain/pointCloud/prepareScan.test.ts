import { cross, range } from 'd3-array';

import { runTaskSync } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

import { indexByHeight } from './heightIndex';
import { measureCrown } from './measureCrown';
import { DEFAULT_BASE_CHOICE, normaliseScan } from './normalise/normaliseScan';
import {
  createCloud,
  createGroveCloud,
  createTrunkCloud,
  cropCloud,
  mapPositions,
  mergeClouds,
  moveCloud,
  prepareCloud,
  SMALL_SCAN,
  surveyCloud,
} from './testing/clouds';
import type { PointCloud } from './types';

const TRUNK_CLOUD = createTrunkCloud({ radiusM: 0.3 }, SMALL_SCAN);

function matchPosition(...coordinatesM: number[]) {
  return coordinatesM.map((coordinateM) => expect.closeTo(coordinateM, 1));
}

function normaliseCloud(cloud: PointCloud, choice = DEFAULT_BASE_CHOICE) {
  return runTaskSync(normaliseScan(surveyCloud(cloud), choice));
}

describe('the trunk base', () => {
  it('is where a leaning stem meets a slope', () => {
    const cloud = createTrunkCloud({ leanDeg: 15, groundSlopeDeg: 20 }, SMALL_SCAN);

    expect(normaliseCloud(moveCloud(cloud, [40, -7, 12])).baseM).toEqual(matchPosition(40, -7, 12));
  });

  it('is on the slope when the scan shows only 15 cm of ground', () => {
    const cloud = createTrunkCloud(
      { radiusM: 0.55, leanDeg: 9, groundSlopeDeg: 28 },
      { ...SMALL_SCAN, groundRadiusM: 0.7, groundPointCount: 3000 },
    );

    expect(normaliseCloud(cloud).baseM).toEqual(matchPosition(0, 0, 0));
  });

  it('is the lowest point of a scan without ground', () => {
    const cloud = createTrunkCloud({}, { ...SMALL_SCAN, groundPointCount: 0 });

    expect(normaliseCloud(moveCloud(cloud, [0, 0, 5])).baseM).toEqual(matchPosition(0, 0, 5));
  });

  it('ignores reflections below the ground and points without a return', () => {
    const strays = createCloud([
      [0.8, 0, -1.5],
      [0.1, 0.2, -40],
      [NaN, NaN, NaN],
    ]);

    expect(normaliseCloud(mergeClouds(strays, TRUNK_CLOUD)).baseM).toEqual(matchPosition(0, 0, 0));
  });

  it("follows the user's correction of the ground level", () => {
    const { baseM } = normaliseCloud(TRUNK_CLOUD, { trunkIndex: 0, groundOffsetM: 0.2 });

    expect(baseM).toEqual(matchPosition(0, 0, 0.2));
  });
});

describe('several trunks', () => {
  const cloud = createGroveCloud();

  it('are listed from the thickest', () => {
    const radiiM = surveyCloud(cloud).trunks.map(({ radiusM }) => radiusM.toFixed(2));

    expect(radiiM).toEqual(['0.40', '0.25', '0.18']);
  });

  it('give the DBH of the chosen one', () => {
    const { findings } = prepareCloud(cloud, { trunkIndex: 1, groundOffsetM: 0 });

    expect(findings.dbhCm).toBeCloseTo(50, 0);
  });
});

describe('a whole tree', () => {
  const dimensions = { heightM: 18, crownBaseM: 5, crownWidthXM: 12, crownWidthYM: 9 };
  const { model, findings } = prepareCloud(generateTree(createMatureTrunk(60), dimensions, 25_000));

  /** Measures an edited copy of the tree, without tracing its stem again. */
  function measureEditedCrown(cloud: PointCloud) {
    return runTaskSync(measureCrown({ ...model, ...runTaskSync(indexByHeight(cloud)) }));
  }

  it.each([
    ['heightM', 0.3],
    ['crownBaseM', 1],
    ['crownWidthXM', 0.6],
    ['crownWidthYM', 0.6],
  ] as const)('gives %s within %d m', (name, toleranceM) => {
    expect(Math.abs(findings.crown![name]! - dimensions[name])).toBeLessThanOrEqual(toleranceM);
  });

  it('gives the DBH that a tape reads over the flutes', () => {
    expect(findings.dbhCm).toBeCloseTo(60, 0);
  });

  it('gives no height when the scan ends inside the crown', () => {
    expect(measureEditedCrown(cropCloud(model.cloud, ([, , z]) => z < 10))).toBeNull();
  });

  it('gives no height when a sparsely scanned top is cut off', () => {
    const cloud = cropCloud(model.cloud, ([, , z], index) => z < (index % 3 === 0 ? 16 : 15));

    expect(measureEditedCrown(cloud)).toBeNull();
  });

  it('does not count a bird above the crown', () => {
    const cloud = mergeClouds(model.cloud, createCloud([[0, 0, 25]]));

    expect(measureEditedCrown(cloud)?.heightM).toBeCloseTo(18, 0);
  });

  it.each([
    ['to a narrower cylinder', ([x, y]: Vector3) => Math.hypot(x, y) < 3],
    ['on one side', ([x]: Vector3) => x < 2.5],
    ['on opposite sides', ([x]: Vector3) => Math.abs(x) < 3],
  ])('gives no crown width when the scan is cropped %s', (_, isKept) => {
    expect(measureEditedCrown(cropCloud(model.cloud, isKept))).toMatchObject({
      crownWidthXM: null,
      crownWidthYM: null,
    });
  });
});

it.each([2.3, 8])('gives no height or crown for %d m of trunk alone', (topHeightM) => {
  expect(
    prepareCloud(createTrunkCloud({}, { ...SMALL_SCAN, topHeightM })).findings.crown,
  ).toBeNull();
});

it('marks every outline of an upside-down trunk for review', () => {
  const { findings } = prepareCloud(mapPositions(TRUNK_CLOUD, ([x, y, z]) => [x, -y, -z]));

  expect(findings.sections.map(({ stems }) => stems[0].needsReview)).toEqual([true, true, true]);
});

it('gives the DBH of a trunk that stands 20 cm from a wall', () => {
  const wall = cross(range(-2.5, 2.5, 0.02), range(0, 1.8, 0.06), (x, z): Vector3 => [x, 0.5, z]);

  const { findings } = prepareCloud(mergeClouds(TRUNK_CLOUD, createCloud(wall)));

  expect(findings.dbhCm).toBeCloseTo(60, 0);
});

it('stores no more points when every point is repeated', () => {
  const { cloud } = normaliseCloud(mergeClouds(TRUNK_CLOUD, TRUNK_CLOUD));

  expect(cloud.positions.length).toBeLessThanOrEqual(TRUNK_CLOUD.positions.length);
});

it('throws tooFewPoints for a cloud of one point', () => {
  expect(() => surveyCloud(createCloud([[1, 2, 3]]))).toThrow(
    expect.objectContaining({ code: 'tooFewPoints' }),
  );
});
