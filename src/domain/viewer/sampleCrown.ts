import { sum } from 'd3-array';

import { clampNumber } from '@/domain/numbers';
import {
  addScaledVector,
  computeCrossProduct,
  getVectorLength,
  interpolateVectors,
  normaliseVector,
  scaleVector,
  subtractVectors,
} from '@/domain/vector3';

import type { CrownStructure, Limb } from './growCrown';
import { BARK_COLOR, SHADED_LEAF_COLOR, SUNLIT_LEAF_COLOR } from './palette';
import type { PointCloudBuilder } from './pointCloudBuilder';
import type { RandomSource } from './randomSource';

const CLUSTER_FLATTENING = 0.55;

/** Thin limbs get more than their share by area, so that they stay visible. */
function getSamplingWeight([start, end]: Limb): number {
  const lengthM = getVectorLength(subtractVectors(end.position, start.position));
  return lengthM * (start.radiusM + end.radiusM) ** 0.8;
}

export function addLimbPoints(
  builder: PointCloudBuilder,
  limbs: Limb[],
  pointCount: number,
  random: RandomSource,
): void {
  const pointsPerWeight = pointCount / sum(limbs, getSamplingWeight);
  for (const limb of limbs) {
    const [start, end] = limb;
    const direction = subtractVectors(end.position, start.position);
    const expectedCount = getSamplingWeight(limb) * pointsPerWeight;
    const limbPointCount = Math.floor(expectedCount + random.sampleUniform(0, 1));
    for (let index = 0; index < limbPointCount; index += 1) {
      const fraction = random.sampleUniform(0, 1);
      const center = addScaledVector(start.position, direction, fraction);
      const normal = normaliseVector(computeCrossProduct(direction, random.sampleOffset(1)));
      const radiusM = start.radiusM + (end.radiusM - start.radiusM) * fraction;
      const brightness = random.sampleUniform(0.68, 0.88) + 0.2 * normal[2];
      builder.addPoint(
        addScaledVector(center, normal, radiusM),
        scaleVector(BARK_COLOR, brightness),
      );
    }
  }
}

export function addFoliagePoints(
  builder: PointCloudBuilder,
  { tips, clusterRadiusM }: CrownStructure,
  pointCount: number,
  random: RandomSource,
): void {
  for (const tip of tips) {
    const clusterSunlight = random.sampleUniform(0.25, 0.7);
    for (let index = 0; index < pointCount / tips.length; index += 1) {
      const [x, y, z] = normaliseVector(random.sampleOffset(1));
      const extent = Math.sqrt(random.sampleUniform(0, 1));
      const sunlight = clampNumber(clusterSunlight + 0.55 * z * extent, 0, 1);
      builder.addPoint(
        addScaledVector(tip, [x, y, z * CLUSTER_FLATTENING], extent * clusterRadiusM),
        interpolateVectors(SHADED_LEAF_COLOR, SUNLIT_LEAF_COLOR, sunlight),
      );
    }
  }
}
