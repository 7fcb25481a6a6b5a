import { cross, range } from 'd3-array';

import type { Vector3 } from '@/domain/vector3';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

import { guessOrientation } from './normalise/guessOrientation';
import {
  createCloud,
  createGroveCloud,
  createTrunkCloud,
  listPositions,
  mapPositions,
  mergeClouds,
  moveCloud,
  prepareCloud,
  scaleCloud,
  surveyCloud,
} from './testing/clouds';

const TRUNK_CLOUD = createTrunkCloud({ radiusM: 0.3 });

function matchPosition(...coordinatesM: number[]) {
  return coordinatesM.map((coordinateM) => expect.closeTo(coordinateM, 1));
}

describe('orientation', () => {
  it.each([
    ['m', 1],
    ['cm', 100],
    ['mm', 1000],
  ])('recognises a trunk scan in %s', (unit, scale) => {
    const cloud = scaleCloud(TRUNK_CLOUD, scale);

    expect(guessOrientation(cloud)).toEqual({ upAxis: 'z', unit });
  });

  it('recognises a thin trunk in mm, which in cm would be a large tree without a crown', () => {
    const cloud = scaleCloud(createTrunkCloud({ radiusM: 0.08 }), 1000);

    expect(guessOrientation(cloud).unit).toBe('mm');
  });

  it('does not take a root for the trunk of a Y-up scan', () => {
    const root = range(0.3, 0.9, 0.002).map((y): Vector3 => [0, y, 0]);
    const cloud = mergeClouds(createTrunkCloud({}, { groundPointCount: 0 }), createCloud(root));

    expect(guessOrientation(cloud).upAxis).toBe('z');
  });

  it('stands a Y-up scan upright without mirroring it', () => {
    const leaningNorth = createTrunkCloud({ leanDeg: 10, leanDirectionDeg: 90 });

    const { findings } = prepareCloud(mapPositions(leaningNorth, ([x, y, z]) => [x, z, -y]));

    expect(findings.sections[1].normal).toEqual(matchPosition(0, 0.17, 0.98));
  });
});

describe('the trunk base', () => {
  it('is where a leaning stem meets a slope', () => {
    const cloud = moveCloud(createTrunkCloud({ leanDeg: 15, groundSlopeDeg: 20 }), [40, -7, 12]);

    expect(prepareCloud(cloud).baseM).toEqual(matchPosition(40, -7, 12));
  });

  it('is on the slope when the scan shows only 15 cm of ground', () => {
    const cloud = createTrunkCloud(
      { radiusM: 0.55, leanDeg: 9, groundSlopeDeg: 28 },
      { groundRadiusM: 0.7 },
    );

    expect(prepareCloud(cloud).baseM).toEqual(matchPosition(0, 0, 0));
  });

  it('is the lowest point of a scan without ground', () => {
    const cloud = moveCloud(createTrunkCloud({}, { groundPointCount: 0 }), [0, 0, 5]);

    expect(prepareCloud(cloud).baseM).toEqual(matchPosition(0, 0, 5));
  });

  it('ignores reflections below the ground and points without a return', () => {
    const strays = createCloud([
      [0.8, 0, -1.5],
      [0.1, 0.2, -40],
      [NaN, NaN, NaN],
    ]);

    expect(prepareCloud(mergeClouds(strays, TRUNK_CLOUD)).baseM).toEqual(matchPosition(0, 0, 0));
  });

  it("follows the user's correction of the ground level", () => {
    const { baseM } = prepareCloud(TRUNK_CLOUD, { trunkIndex: 0, groundOffsetM: 0.2 });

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
    expect(prepareCloud(cloud, { trunkIndex: 1, groundOffsetM: 0 }).findings.dbhCm).toBeCloseTo(
      50,
      0,
    );
  });
});

describe('a whole tree', () => {
  const dimensions = { heightM: 18, crownBaseM: 5, crownWidthXM: 12, crownWidthYM: 9 };
  const cloud = generateTree(createMatureTrunk(60), dimensions, 60_000);
  const { findings } = prepareCloud(cloud);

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
    const positions = listPositions(cloud).filter(([, , z]) => z < 10);

    expect(prepareCloud(createCloud(positions)).findings.crown).toBeNull();
  });

  it('does not count a bird above the crown', () => {
    const { crown } = prepareCloud(mergeClouds(cloud, createCloud([[0, 0, 25]]))).findings;

    expect(crown?.heightM).toBeCloseTo(18, 0);
  });

  it('is recognised in cm', () => {
    expect(guessOrientation(scaleCloud(cloud, 100)).unit).toBe('cm');
  });

  it('is taken to be in feet when it is 72 units tall', () => {
    expect(guessOrientation(scaleCloud(cloud, 4)).unit).toBe('ft');
  });

  it.each([
    ['to a narrower cylinder', ([x, y]: Vector3) => Math.hypot(x, y) < 3],
    ['on one side', ([x]: Vector3) => x < 2.5],
    ['on opposite sides', ([x]: Vector3) => Math.abs(x) < 3],
  ])('gives no crown width when the scan is cropped %s', (_, isKept) => {
    const positions = listPositions(cloud).filter(isKept);

    expect(prepareCloud(createCloud(positions)).findings.crown).toMatchObject({
      crownWidthXM: null,
      crownWidthYM: null,
    });
  });
});

it.each([2.3, 8])('gives no height or crown for %d m of trunk alone', (topHeightM) => {
  expect(prepareCloud(createTrunkCloud({}, { topHeightM })).findings.crown).toBeNull();
});

it('gives the DBH of a trunk that stands 20 cm from a wall', () => {
  const wall = cross(range(-2.5, 2.5, 0.02), range(0, 1.8, 0.02), (x, z): Vector3 => [x, 0.5, z]);

  const { findings } = prepareCloud(mergeClouds(TRUNK_CLOUD, createCloud(wall)));

  expect(findings.dbhCm).toBeCloseTo(60, 0);
});

it('stores no more points when every point is repeated', () => {
  const { model } = prepareCloud(mergeClouds(TRUNK_CLOUD, TRUNK_CLOUD));

  expect(model.cloud.positions.length).toBeLessThanOrEqual(TRUNK_CLOUD.positions.length);
});

it('throws tooFewPoints for a cloud of one point', () => {
  expect(() => surveyCloud(createCloud([[1, 2, 3]]))).toThrow(
    expect.objectContaining({ code: 'tooFewPoints' }),
  );
});
