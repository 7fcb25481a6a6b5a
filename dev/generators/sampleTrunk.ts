import { convertToRadians } from '@/domain/numbers';
import type { PointCloud } from '@/domain/pointCloud/types';
import { addVectors, interpolateVectors, scaleVector, type Vector3 } from '@/domain/vector3';
import { BARK_COLOR, GRASS_COLOR, type RgbColor } from '@/domain/viewer/palette';
import { createPointCloudBuilder, type PointCloudBuilder } from '@/domain/viewer/pointCloudBuilder';
import { createRandomSource, type RandomSource } from '@/domain/viewer/randomSource';

import { getBarkPosition, getDistanceToBark, getGroundHeight, type TrunkShape } from './trunkShape';

export interface TrunkSamplingOptions {
  /** The height at which the scan of the stem ends. */
  topHeightM: number;
  barkPointCount: number;
  /** The height at which the density of bark points has fallen to half. */
  halfDensityHeightM: number;
  /** The standard deviation of the noise on each coordinate. */
  noiseM: number;
  /** How much of the ring is scanned, anticlockwise from the x axis. */
  scannedArcDeg: number;
  groundPointCount: number;
  groundRadiusM: number;
  undergrowthPointCount: number;
}

interface Sampler extends TrunkSamplingOptions {
  shape: TrunkShape;
  random: RandomSource;
  builder: PointCloudBuilder;
}

const DEFAULT_OPTIONS: TrunkSamplingOptions = {
  topHeightM: 3,
  barkPointCount: 40_000,
  halfDensityHeightM: Infinity,
  noiseM: 0.005,
  scannedArcDeg: 360,
  groundPointCount: 10_000,
  groundRadiusM: 2.5,
  undergrowthPointCount: 0,
};

const BARK_FURROW_COLOR: RgbColor = [150, 112, 72];
const MOSS_COLOR: RgbColor = [96, 138, 72];
const SHRUB_COLOR: RgbColor = [64, 150, 66];
const MOSS_HEIGHT_M = 0.16;
const FURROW_COUNT = 34;
const SHRUB_COUNT = 7;
const SHRUB_SPREAD_M = 0.2;
/** On a slope the bark reaches below the origin. */
const LOWEST_BARK_HEIGHT_M = -1;

function getHeightAboveGround(shape: TrunkShape, [x, y, z]: Vector3): number {
  return z - getGroundHeight(shape, x, y);
}

function addNoisyPoint(sampler: Sampler, position: Vector3, color: RgbColor): void {
  const { builder, random, noiseM } = sampler;
  builder.addPoint(
    addVectors(position, random.sampleOffset(noiseM)),
    scaleVector(color, random.sampleUniform(0.85, 1.1)),
  );
}

function getBarkColor(heightAboveGroundM: number, angleRad: number): RgbColor {
  const waviness = 1.6 * Math.sin(4 * heightAboveGroundM + 7 * angleRad);
  const furrowDepth = Math.max(Math.sin(FURROW_COUNT * angleRad + waviness), 0);
  const color = interpolateVectors(BARK_COLOR, BARK_FURROW_COLOR, furrowDepth);
  return interpolateVectors(color, MOSS_COLOR, Math.exp(-heightAboveGroundM / MOSS_HEIGHT_M));
}

function addBark(sampler: Sampler): void {
  const { shape, random } = sampler;
  let pointCount = 0;
  while (pointCount < sampler.barkPointCount) {
    const heightM = random.sampleUniform(LOWEST_BARK_HEIGHT_M, sampler.topHeightM);
    const density = 1 / (1 + (heightM / sampler.halfDensityHeightM) ** 4);
    if (random.sampleUniform(0, 1) > density) continue;
    const angleRad = random.sampleUniform(0, convertToRadians(sampler.scannedArcDeg));
    const position = getBarkPosition(shape, heightM, angleRad);
    const heightAboveGroundM = getHeightAboveGround(shape, position);
    if (heightAboveGroundM < 0) continue;
    addNoisyPoint(sampler, position, getBarkColor(heightAboveGroundM, angleRad));
    pointCount += 1;
  }
}

/** Density falls with distance from the stem, as a scanner's does, to 0 at `groundRadiusM`. */
function sampleGroundPosition({ shape, random, groundRadiusM }: Sampler): Vector3 {
  const angleRad = random.sampleAngle();
  const distanceM = groundRadiusM * (1 - Math.sqrt(random.sampleUniform(0, 1)));
  const x = distanceM * Math.cos(angleRad);
  const y = distanceM * Math.sin(angleRad);
  return [x, y, getGroundHeight(shape, x, y)];
}

function addPointsOutsideStem(
  sampler: Sampler,
  count: number,
  color: RgbColor,
  samplePosition: () => Vector3,
): void {
  for (let index = 0; index < count; index += 1) {
    const position = samplePosition();
    const isVisible =
      getDistanceToBark(sampler.shape, position) > 0 &&
      getHeightAboveGround(sampler.shape, position) >= 0;
    if (isVisible) addNoisyPoint(sampler, position, color);
  }
}

function addUndergrowth(sampler: Sampler): void {
  const { random } = sampler;
  for (let index = 0; index < SHRUB_COUNT; index += 1) {
    const center = addVectors(sampleGroundPosition(sampler), [
      0,
      0,
      random.sampleUniform(0.1, 0.6),
    ]);
    addPointsOutsideStem(sampler, sampler.undergrowthPointCount / SHRUB_COUNT, SHRUB_COLOR, () =>
      addVectors(center, random.sampleOffset(SHRUB_SPREAD_M)),
    );
  }
}

/** Adds a scan of `shape`. Ground and undergrowth samples inside the stem are omitted. */
export function addTrunkPoints(
  builder: PointCloudBuilder,
  shape: TrunkShape,
  overrides: Partial<TrunkSamplingOptions>,
): void {
  const random = createRandomSource(shape.seed);
  const sampler = { ...DEFAULT_OPTIONS, ...overrides, shape, random, builder };
  addBark(sampler);
  addPointsOutsideStem(sampler, sampler.groundPointCount, GRASS_COLOR, () =>
    sampleGroundPosition(sampler),
  );
  addUndergrowth(sampler);
}

/** Returns a coloured scan of `shape` and its surroundings, the same for the same seed. */
export function sampleTrunk(
  shape: TrunkShape,
  overrides: Partial<TrunkSamplingOptions> = {},
): PointCloud {
  const builder = createPointCloudBuilder();
  addTrunkPoints(builder, shape, overrides);
  return builder.buildCloud();
}
