import { greatest } from 'd3-array';

import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { forEachChunk } from './chunks';
import { getPointIndicesBetween } from './heightIndex';
import { CROWN } from './parameters';
import { computePlanDistance, findConnectedComponents } from './planGrid';
import { getPosition, sampleIndices } from './samplePositions';
import type { ScanModel } from './types';

const SAMPLE_COUNT = 20_000;
/** The highest points are all kept, since a sample would miss the tip of a leader. */
const TOP_POINT_COUNT = 1000;
const KEYS_PER_AXIS = 512;
const STEPS = [-1, 0, 1];
const NEIGHBOUR_KEY_OFFSETS = STEPS.flatMap((x) =>
  STEPS.flatMap((y) => STEPS.map((z) => combineKey(x, y, z))),
);

function combineKey(x: number, y: number, z: number): number {
  return (x * KEYS_PER_AXIS + y) * KEYS_PER_AXIS + z;
}

function getVoxelKey(position: Vector3): number {
  const { voxelSizeM } = CROWN;
  return combineKey(
    Math.floor(position[0] / voxelSizeM),
    Math.floor(position[1] / voxelSizeM),
    Math.floor(position[2] / voxelSizeM),
  );
}

function* groupByVoxel(model: ScanModel): Task<Map<number, Vector3[]>> {
  const lowestFirst = getPointIndicesBetween(model, CROWN.clearanceM, Infinity);
  const pointIndices = sampleIndices(lowestFirst.length, SAMPLE_COUNT)
    .map((index) => lowestFirst[index])
    .concat(Array.from(lowestFirst.subarray(-TOP_POINT_COUNT)));
  const voxels = new Map<number, Vector3[]>();
  yield* forEachChunk(pointIndices.length, (start, end) => {
    for (let index = start; index < end; index += 1) {
      const position = getPosition(model.cloud, pointIndices[index]);
      const distanceM = computePlanDistance(position, [0, 0]);
      if (position[2] < CROWN.clearanceM + CROWN.clearanceSlope * distanceM) continue;
      const key = getVoxelKey(position);
      const voxel = voxels.get(key);
      if (voxel) voxel.push(position);
      else voxels.set(key, [position]);
    }
  });
  return voxels;
}

/** Returns a sample of the tree's own points, without ground, stray points or separate trees. */
export function* isolateTree(model: ScanModel): Task<Vector3[]> {
  const voxels = yield* scaleProgress(groupByVoxel(model), 0, 0.7);
  const components = findConnectedComponents(voxels.keys(), (key) =>
    NEIGHBOUR_KEY_OFFSETS.map((offset) => key + offset),
  );
  yield 0.9;
  const getPositions = (key: number): Vector3[] => voxels.get(key) ?? [];
  const stemTopM = model.stemAxis.at(-1)?.centerM ?? [0, 0, 0];
  const isOverStem = (key: number): boolean =>
    computePlanDistance(getPositions(key)[0], stemTopM) <= CROWN.coreRadiusM;
  const treeKeys = greatest(components, (keys) => keys.filter(isOverStem).length) ?? [];
  return treeKeys.flatMap(getPositions);
}
