import { cross, greatest } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { StemNode } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import { computeCrossProduct, getVectorLength, scaleVector, type Vector3 } from '@/domain/vector3';

import { buildStemVoxels, VOXELS_PER_AXIS, type StemVoxels } from './stemVoxels';

const NORMAL_SCALE = 127;
const VOXELS_PER_CHUNK = 256;
const STEPS = [-1, 0, 1];
const NEIGHBOUR_KEY_OFFSETS = STEPS.flatMap((z) =>
  cross(STEPS, STEPS, (x, y) => x + VOXELS_PER_AXIS * (y + VOXELS_PER_AXIS * z)),
);

/** Returns the rows of the scatter matrix of the neighbouring centroids about a voxel's own. */
function computeScatterMatrix(
  { indicesByKey, centroids }: StemVoxels,
  key: number,
  voxelIndex: number,
): Vector3[] {
  const centerX = centroids[3 * voxelIndex];
  const centerY = centroids[3 * voxelIndex + 1];
  const centerZ = centroids[3 * voxelIndex + 2];
  const sums = { xx: 0, xy: 0, xz: 0, yy: 0, yz: 0, zz: 0 };
  for (let index = 0; index < NEIGHBOUR_KEY_OFFSETS.length; index++) {
    const neighbourIndex = indicesByKey.get(key + NEIGHBOUR_KEY_OFFSETS[index]);
    if (neighbourIndex === undefined) continue;
    const x = centroids[3 * neighbourIndex] - centerX;
    const y = centroids[3 * neighbourIndex + 1] - centerY;
    const z = centroids[3 * neighbourIndex + 2] - centerZ;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.xz += x * z;
    sums.yy += y * y;
    sums.yz += y * z;
    sums.zz += z * z;
  }
  return [
    [sums.xx, sums.xy, sums.xz],
    [sums.xy, sums.yy, sums.yz],
    [sums.xz, sums.yz, sums.zz],
  ];
}

/** On a surface the rows lie in its tangent plane. Their largest cross product is the steadiest. */
function computeNormal([rowX, rowY, rowZ]: Vector3[]): Vector3 {
  const candidates = [
    computeCrossProduct(rowX, rowY),
    computeCrossProduct(rowX, rowZ),
    computeCrossProduct(rowY, rowZ),
  ];
  const normal = greatest(candidates, getVectorLength) ?? candidates[0];
  const length = getVectorLength(normal);
  return length > 0 ? scaleVector(normal, NORMAL_SCALE / length) : normal;
}

function* computeVoxelNormals(voxels: StemVoxels): Task<Int8Array> {
  const voxelCount = voxels.indicesByKey.size;
  const normals = new Int8Array(3 * voxelCount);
  for (const [key, voxelIndex] of voxels.indicesByKey) {
    normals.set(computeNormal(computeScatterMatrix(voxels, key, voxelIndex)), 3 * voxelIndex);
    if (voxelIndex % VOXELS_PER_CHUNK === 0) yield voxelIndex / voxelCount;
  }
  return normals;
}

/** Returns the surface normals of the lower stem, scaled by 127, and zero for all other points. */
export function* estimateNormals(positions: Float32Array, stemAxis: StemNode[]): Task<Int8Array> {
  const voxels = yield* scaleProgress(buildStemVoxels(positions, stemAxis), 0, 0.5);
  const voxelNormals = yield* scaleProgress(computeVoxelNormals(voxels), 0.5, 0.9);
  const { pointIndices, voxelIndices } = voxels;
  const normals = new Int8Array(positions.length);

  function copyNormals(start: number, end: number): void {
    for (let index = start; index < end; index++) {
      for (let axis = 0; axis < 3; axis++) {
        normals[3 * pointIndices[index] + axis] = voxelNormals[3 * voxelIndices[index] + axis];
      }
    }
  }

  yield* scaleProgress(forEachChunk(pointIndices.length, copyNormals), 0.9, 1);
  return normals;
}
