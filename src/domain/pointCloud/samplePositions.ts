import type { Vector3 } from '@/domain/vector3';

import type { PointCloud } from './types';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Returns up to `maxCount` ascending indices below `totalCount`. The stride is jittered, since a
 * fixed one can keep hitting the same side of a scanner's rows.
 */
export function sampleIndices(totalCount: number, maxCount: number): number[] {
  const sampleCount = Math.min(totalCount, maxCount);
  const stride = totalCount / sampleCount;
  const indices: number[] = [];
  for (let index = 0; index < sampleCount; index += 1) {
    indices.push(Math.floor(index * stride + ((index * GOLDEN_RATIO) % 1) * (stride - 1)));
  }
  return indices;
}

export function sampleItems<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  return sampleIndices(items.length, maxCount).map((index) => items[index]);
}

export function getPosition({ positions }: PointCloud, pointIndex: number): Vector3 {
  return [positions[pointIndex * 3], positions[pointIndex * 3 + 1], positions[pointIndex * 3 + 2]];
}

/** Returns up to `maxCount` finite positions spread over `cloud`. */
export function samplePositions(cloud: PointCloud, maxCount: number): Vector3[] {
  return sampleIndices(cloud.positions.length / 3, maxCount)
    .map((pointIndex) => getPosition(cloud, pointIndex))
    .filter((position) => Number.isFinite(position[0] + position[1] + position[2]));
}
