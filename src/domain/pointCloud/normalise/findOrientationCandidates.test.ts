import { range } from 'd3-array';

import {
  createCloud,
  createTrunkCloud,
  mapPositions,
  mergeClouds,
  moveCloud,
  scaleCloud,
  SMALL_SCAN,
} from '@/domain/pointCloud/testing/clouds';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTaskSync } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

import { findOrientationCandidates } from './findOrientationCandidates';
import { orientCloud, type ScanUnit } from './orientation';
import { rankUpAxes } from './rankUpAxes';

const FEET_PER_METRE = 1 / 0.3048;
const TRUNK_CLOUD = createTrunkCloud({ radiusM: 0.3 }, SMALL_SCAN);
const TREE_CLOUD = generateTree(
  createMatureTrunk(60),
  { heightM: 15, crownBaseM: 4, crownWidthXM: 10, crownWidthYM: 9 },
  12_000,
);

function findCandidates(cloud: PointCloud, statedUnit?: ScanUnit) {
  return runTaskSync(findOrientationCandidates(cloud, statedUnit));
}

function findUnits(cloud: PointCloud, statedUnit?: ScanUnit) {
  return findCandidates(cloud, statedUnit).map(({ orientation }) => orientation.unit);
}

describe('the unit', () => {
  it.each([
    ['a 15 m tree', TREE_CLOUD, 1, ['m', 'ft']],
    ['a 49 ft tree', TREE_CLOUD, FEET_PER_METRE, ['m', 'ft']],
    ['a 150 ft tree', TREE_CLOUD, 10, ['ft', 'cm']],
    ['a 1,500 cm tree', TREE_CLOUD, 100, ['cm', 'mm']],
    ['7.5 ft of a trunk', TRUNK_CLOUD, FEET_PER_METRE, ['m', 'ft']],
    ['2,300 mm of a trunk', TRUNK_CLOUD, 1000, ['cm', 'mm']],
  ])('is ambiguous for %s', (_, cloud, scale, expected) => {
    expect(findUnits(scaleCloud(cloud, scale))).toEqual(expected);
  });

  it('is mm for a tree that would be 150 m tall in cm', () => {
    expect(findUnits(scaleCloud(TREE_CLOUD, 1000))).toEqual(['mm']);
  });

  it('is m for a stem that would be under 5 cm thick in ft', () => {
    expect(findUnits(createTrunkCloud({ radiusM: 0.07 }, SMALL_SCAN))).toEqual(['m']);
  });

  it('is m for one side of a stem that would be under 5 cm thick in ft', () => {
    const cloud = createTrunkCloud({ radiusM: 0.07 }, { ...SMALL_SCAN, scannedArcDeg: 240 });

    expect(findUnits(cloud)).toEqual(['m']);
  });

  it('is statedUnit when the file has one', () => {
    expect(findUnits(TRUNK_CLOUD, 'ft')).toEqual(['ft']);
  });

  it('throws implausibleSize for a scan that is under 0.5 m tall in every unit', () => {
    expect(() => findUnits(scaleCloud(TRUNK_CLOUD, 0.1))).toThrow(
      expect.objectContaining({ code: 'implausibleSize' }),
    );
  });

  it('gives each candidate its own height and diameter', () => {
    const sizes = findCandidates(scaleCloud(TRUNK_CLOUD, FEET_PER_METRE)).map(
      ({ heightM, diameterCm }) => [heightM.toFixed(1), (diameterCm! / 100).toFixed(1)],
    );

    expect(sizes).toEqual([
      ['7.6', '2.0'],
      ['2.3', '0.6'],
    ]);
  });
});

describe('the up axis', () => {
  const convertToYUp = ([x, y, z]: Vector3): Vector3 => [x, z, -y];
  const convertToXUp = ([x, y, z]: Vector3): Vector3 => [z, x, y];
  const findUpAxis = (cloud: PointCloud) => findCandidates(cloud, 'm')[0].orientation.upAxis;
  const trunkInShrubs = createTrunkCloud(
    { radiusM: 0.7 },
    { ...SMALL_SCAN, topHeightM: 1.2, undergrowthPointCount: 8000, groundRadiusM: 2 },
  );

  it('is y for a Y-up tree', () => {
    expect(findUpAxis(mapPositions(TREE_CLOUD, convertToYUp))).toBe('y');
  });

  it('is x for an X-up tree', () => {
    expect(findUpAxis(mapPositions(TREE_CLOUD, convertToXUp))).toBe('x');
  });

  it.each([
    ['x', [12, 0, 0]],
    ['y', [0, 12, 0]],
  ] as [string, Vector3][])('is z for a row of trunks along %s', (_, offsetM) => {
    expect(findUpAxis(mergeClouds(TRUNK_CLOUD, moveCloud(TRUNK_CLOUD, offsetM)))).toBe('z');
  });

  it.each([
    ['z', trunkInShrubs],
    ['y', mapPositions(trunkInShrubs, convertToYUp)],
  ])('is %s for a short, thick trunk in shrubs that stands along it', (expected, cloud) => {
    expect(findUpAxis(cloud)).toBe(expected);
  });

  it('does not follow a root', () => {
    const root = range(0.3, 0.9, 0.002).map((y): Vector3 => [0, y, 0]);
    const cloud = mergeClouds(createTrunkCloud({}, { groundPointCount: 0 }), createCloud(root));

    expect(runTaskSync(rankUpAxes(cloud))[0].upAxis).toBe('z');
  });

  it.each([
    { upAxis: 'y', isInverted: false, position: convertToYUp([1, 2, 3]) },
    { upAxis: 'x', isInverted: false, position: convertToXUp([1, 2, 3]) },
    { upAxis: 'y', isInverted: true, position: convertToYUp([1, -2, -3]) },
  ] as const)(
    'becomes z without mirroring from $upAxis, isInverted $isInverted',
    ({ position, ...orientation }) => {
      const cloud = createCloud([position]);

      expect(runTaskSync(orientCloud(cloud, { ...orientation, unit: 'm' }))).toEqual(
        createCloud([[1, 2, 3]]),
      );
    },
  );
});
