import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

function copyTriples(
  source: ArrayLike<number>,
  target: Float32Array | Uint8Array,
  pointIndices: Uint32Array,
  [originX, originY, originZ]: Vector3,
): void {
  const pointCount = pointIndices.length;
  for (let index = 0, targetOffset = 0; index < pointCount; index += 1, targetOffset += 3) {
    const sourceOffset = pointIndices[index] * 3;
    target[targetOffset] = source[sourceOffset] - originX;
    target[targetOffset + 1] = source[sourceOffset + 1] - originY;
    target[targetOffset + 2] = source[sourceOffset + 2] - originZ;
  }
}

/** Returns the points at `pointIndices`, relative to `origin`. */
export function* copyPoints(
  cloud: PointCloud,
  pointIndices: Uint32Array,
  origin: Vector3,
): Task<PointCloud> {
  const positions = new Float32Array(pointIndices.length * 3);
  const colors = new Uint8Array(cloud.colors ? positions.length : 0);
  yield* forEachChunk(pointIndices.length, (start, end) => {
    const chunk = pointIndices.subarray(start, end);
    copyTriples(cloud.positions, positions.subarray(start * 3), chunk, origin);
    if (cloud.colors) copyTriples(cloud.colors, colors.subarray(start * 3), chunk, [0, 0, 0]);
  });
  return { positions, colors: cloud.colors && colors };
}

/** Returns `cloud`, or `maxPointCount` of its points at even intervals when it has more. */
export function* limitPointCount(cloud: PointCloud, maxPointCount: number): Task<PointCloud> {
  const stride = cloud.positions.length / 3 / maxPointCount;
  if (stride <= 1) return cloud;
  const pointIndices = new Uint32Array(maxPointCount);
  for (let index = 0; index < maxPointCount; index++) pointIndices[index] = index * stride;
  return yield* copyPoints(cloud, pointIndices, [0, 0, 0]);
}
