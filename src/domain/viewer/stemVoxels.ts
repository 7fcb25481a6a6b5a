import { range, sum } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { StemNode } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';

import { getStemNodeAt } from './stemNodes';

/** The points near the lower stem, grouped into cubes. */
export interface StemVoxels {
  /** Maps x + `VOXELS_PER_AXIS` × (y + `VOXELS_PER_AXIS` × z) to a voxel index. */
  indicesByKey: Map<number, number>;
  /** x, y and z of the centroid of each voxel's points. */
  centroids: Float32Array;
  pointIndices: number[];
  /** The voxel index of each entry of `pointIndices`. */
  voxelIndices: Uint32Array;
}

export const VOXELS_PER_AXIS = 1024;

const MIN_HEIGHT_M = -1;
const MAX_HEIGHT_M = 8;
const LAYER_HEIGHT_M = 0.25;
/** Reaches the buttresses, which spread beyond the traced stem. */
const SEARCH_RADIUS_FACTOR = 2;
const TARGET_VOXEL_COUNT = 18_000;
const MIN_POINTS_PER_VOXEL = 2;
const MIN_VOXEL_SIZE_M = 0.02;

function* findStemPoints(positions: Float32Array, layers: StemNode[]): Task<number[]> {
  const pointIndices: number[] = [];
  yield* forEachChunk(positions.length / 3, (start, end) => {
    for (let index = start; index < end; index++) {
      const z = positions[3 * index + 2];
      if (!(z >= MIN_HEIGHT_M && z < MAX_HEIGHT_M)) continue;
      const { centerM, outerRadiusM } = layers[Math.floor((z - MIN_HEIGHT_M) / LAYER_HEIGHT_M)];
      const x = positions[3 * index] - centerM[0];
      const y = positions[3 * index + 1] - centerM[1];
      const searchRadiusM = outerRadiusM * SEARCH_RADIUS_FACTOR;
      if (x * x + y * y < searchRadiusM * searchRadiusM) pointIndices.push(index);
    }
  });
  return pointIndices;
}

function getVoxelSizeM(layers: StemNode[], pointCount: number): number {
  const barkAreaM2 = sum(layers, ({ radiusM }) => 2 * Math.PI * radiusM * LAYER_HEIGHT_M);
  const voxelCount = Math.min(TARGET_VOXEL_COUNT, pointCount / MIN_POINTS_PER_VOXEL);
  return Math.max(Math.sqrt(barkAreaM2 / voxelCount), MIN_VOXEL_SIZE_M);
}

export function* buildStemVoxels(positions: Float32Array, stemAxis: StemNode[]): Task<StemVoxels> {
  const layers = range(MIN_HEIGHT_M, MAX_HEIGHT_M, LAYER_HEIGHT_M).map((heightM) =>
    getStemNodeAt(stemAxis, heightM),
  );
  const pointIndices = yield* scaleProgress(findStemPoints(positions, layers), 0, 0.4);
  const voxelSizeM = getVoxelSizeM(layers, pointIndices.length);
  const indicesByKey = new Map<number, number>();
  const centroids = new Float32Array(3 * pointIndices.length);
  const pointCounts = new Uint32Array(pointIndices.length);
  const voxelIndices = new Uint32Array(pointIndices.length);

  function addPoints(start: number, end: number): void {
    for (let index = start; index < end; index++) {
      const offset = 3 * pointIndices[index];
      let key = 0;
      for (let axis = 2; axis >= 0; axis--) {
        key = key * VOXELS_PER_AXIS + Math.floor(positions[offset + axis] / voxelSizeM);
      }
      const voxelIndex = indicesByKey.get(key) ?? indicesByKey.size;
      const pointCount = ++pointCounts[voxelIndex];
      if (pointCount === 1) indicesByKey.set(key, voxelIndex);
      voxelIndices[index] = voxelIndex;
      for (let axis = 0; axis < 3; axis++) {
        const previousMean = centroids[3 * voxelIndex + axis];
        centroids[3 * voxelIndex + axis] += (positions[offset + axis] - previousMean) / pointCount;
      }
    }
  }

  yield* scaleProgress(forEachChunk(pointIndices.length, addPoints), 0.4, 1);
  return { indicesByKey, centroids, pointIndices, voxelIndices };
}
