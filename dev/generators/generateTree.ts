import { computeGirthDiameterCm } from '@/domain/pointCloud/measureScan';
import type { PointCloud } from '@/domain/pointCloud/types';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { growCrown } from '@/domain/viewer/growCrown';
import { createPointCloudBuilder } from '@/domain/viewer/pointCloudBuilder';
import { createRandomSource } from '@/domain/viewer/randomSource';
import { addFoliagePoints, addLimbPoints } from '@/domain/viewer/sampleCrown';

import { addTrunkPoints } from './sampleTrunk';
import {
  createTrunkShape,
  getAxisPosition,
  getTrunkOutline,
  type TrunkOptions,
  type TrunkShape,
} from './trunkShape';

export interface CrownDimensions {
  heightM: number;
  crownBaseM: number;
  crownWidthXM: number;
  crownWidthYM: number;
}

const MATURE_TRUNK: Partial<TrunkOptions> = {
  lobeDepth: 0.06,
  buttressFlare: 0.85,
  leanDeg: 1.5,
  groundSlopeDeg: 2,
};
const FOLIAGE_CLUSTER_COUNT = 260;
/** A hand-held scanner records the lower stem most densely. */
const SCANNER_POINT_SHARES = { bark: 0.34, ground: 0.1, limbs: 0.24, foliage: 0.32 };

/** Returns the diameter that a tape reads at `heightM`. */
function getTapeDiameterM(shape: TrunkShape, heightM: number): number {
  return computeGirthDiameterCm(getTrunkOutline(shape, heightM)) / 100;
}

/** Returns a fluted, buttressed trunk on which a tape reads `dbhCm`. */
export function createMatureTrunk(
  dbhCm: number,
  overrides: Partial<TrunkOptions> = {},
): TrunkShape {
  const unitShape = createTrunkShape({ ...MATURE_TRUNK, ...overrides, radiusM: 1 });
  return { ...unitShape, radiusM: dbhCm / 100 / getTapeDiameterM(unitShape, BREAST_HEIGHT_M) };
}

/** Returns a coloured scan, of about `pointCount` points, of a whole tree in leaf. */
export function generateTree(
  trunk: TrunkShape,
  { heightM, crownBaseM, crownWidthXM, crownWidthYM }: CrownDimensions,
  pointCount: number,
  pointShares = SCANNER_POINT_SHARES,
): PointCloud {
  const builder = createPointCloudBuilder();
  const random = createRandomSource(trunk.seed);
  const envelope = {
    stemTop: getAxisPosition(trunk, crownBaseM),
    stemRadiusM: getTapeDiameterM(trunk, crownBaseM) / 2,
    depthM: heightM - crownBaseM,
    widthXM: crownWidthXM,
    widthYM: crownWidthYM,
  };
  const crown = growCrown(envelope, FOLIAGE_CLUSTER_COUNT, random);
  addTrunkPoints(builder, trunk, {
    topHeightM: crownBaseM,
    noiseM: 0.003,
    barkPointCount: pointCount * pointShares.bark,
    groundPointCount: pointCount * pointShares.ground,
    groundRadiusM: 6,
    halfDensityHeightM: 3,
  });
  addLimbPoints(builder, crown.limbs, pointCount * pointShares.limbs, random);
  addFoliagePoints(builder, crown, pointCount * pointShares.foliage, random);
  return builder.buildCloud();
}
