import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

/** Returns the points at `pointIndices`, relative to `origin`. */
export function* copyPoints(
  { positions: sourcePositions, colors: sourceColors }: PointCloud,
  pointIndices: ArrayLike<number>,
  origin: Vector3,
): Task<PointCloud> {
  const positions = new Float32Array(pointIndices.length * 3);
  const colors = sourceColors && new Uint8Array(positions.length);
  yield* forEachChunk(pointIndices.length, (start, end) => {
    for (let index = start; index < end; index += 1) {
      const source = pointIndices[index] * 3;
      const target = index * 3;
      for (let component = 0; component < 3; component += 1) {
        positions[target + component] = sourcePositions[source + component] - origin[component];
        if (colors && sourceColors) colors[target + component] = sourceColors[source + component];
      }
    }
  });
  return { positions, colors };
}
