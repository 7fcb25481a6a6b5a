import { quantile, range } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import { ORIENTATION, THINNING } from '@/domain/pointCloud/parameters';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import { getNearestNode, getSearchRadius } from '@/domain/pointCloud/stemAxis';
import type { PointCloud, StemNode } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import { addScaledVector, subtractVectors, type Vector3 } from '@/domain/vector3';

import { copyPoints } from './copyPoints';

/*
 * Positions here are whole numbers of trunk voxels from the corner of the kept box, and a coarser
 * voxel is a right shift. An interpreter runs integer arithmetic several times faster.
 */
const CELLS_PER_METRE = 1 / THINNING.trunkVoxelSizeM;
const BOX_WIDTH = Math.round(2 * THINNING.maxDistanceM * CELLS_PER_METRE);
const BOX_HEIGHT = Math.round((THINNING.maxDistanceM + ORIENTATION.maxHeightM) * CELLS_PER_METRE);
const ZONE_HEIGHT_SHIFT = 6;
/** One flag per hashed voxel. Two voxels seldom share a flag, and then only one keeps a point. */
const VOXEL_TABLE_BITS = 24;
const HEIGHT_SAMPLE_COUNT = 2000;
const HEIGHT_QUANTILE = 0.995;

/** The dense cylinder round one short length of the stem. */
interface TrunkZone {
  x: number;
  y: number;
  squaredRadius: number;
  voxelShift: number;
}

function convertToVoxelShift(voxelSizeM: number): number {
  return Math.round(Math.log2(voxelSizeM * CELLS_PER_METRE));
}

function createTrunkZones(stemAxis: StemNode[], cornerM: Vector3): TrunkZone[] {
  const denseTopZM = cornerM[2] + THINNING.maxDistanceM + THINNING.denseTrunkHeightM;
  const topZM =
    Math.max(stemAxis[stemAxis.length - 1].centerM[2], denseTopZM) + THINNING.stemOverrunM;
  return range(cornerM[2], topZM, 2 ** ZONE_HEIGHT_SHIFT / CELLS_PER_METRE).map((zM) => {
    const node = getNearestNode(stemAxis, zM);
    const [x, y] = subtractVectors(node.centerM, cornerM).map((valueM) =>
      Math.round(valueM * CELLS_PER_METRE),
    );
    const radius = Math.round((getSearchRadius(node) + THINNING.trunkMarginM) * CELLS_PER_METRE);
    const voxelShift = zM < denseTopZM ? 0 : convertToVoxelShift(THINNING.upperTrunkVoxelSizeM);
    return { x, y, squaredRadius: radius * radius, voxelShift };
  });
}

function chooseCrownVoxelSize(cloud: PointCloud, baseM: Vector3): number {
  const sample = samplePositions(cloud, HEIGHT_SAMPLE_COUNT);
  const heightM = (quantile(sample, HEIGHT_QUANTILE, (position) => position[2]) ?? 0) - baseM[2];
  const voxelSizeM =
    Math.min(heightM, ORIENTATION.maxLikelyHeightM) / THINNING.crownVoxelsPerHeight;
  return Math.max(voxelSizeM, THINNING.minCrownVoxelSizeM);
}

/** Returns the index of the first point in each voxel. */
function* selectPoints(cloud: PointCloud, stemAxis: StemNode[], baseM: Vector3): Task<Uint32Array> {
  const cornerM = addScaledVector(baseM, [1, 1, 1], -THINNING.maxDistanceM);
  const zones = createTrunkZones(stemAxis, cornerM);
  const crownShift = convertToVoxelShift(chooseCrownVoxelSize(cloud, baseM));
  const isVoxelTaken = new Uint8Array(2 ** VOXEL_TABLE_BITS);
  const selectedIndices = new Uint32Array(cloud.positions.length / 3);
  let selectedCount = 0;

  yield* forEachChunk(selectedIndices.length, (start, end) => {
    const { positions } = cloud;
    const { imul } = Math;
    const [cornerX, cornerY, cornerZ] = cornerM;
    for (let index = start; index < end; index += 1) {
      // NaN becomes 0, which is outside the box.
      const x = ((positions[index * 3] - cornerX) * CELLS_PER_METRE) | 0;
      const y = ((positions[index * 3 + 1] - cornerY) * CELLS_PER_METRE) | 0;
      const z = ((positions[index * 3 + 2] - cornerZ) * CELLS_PER_METRE) | 0;
      if (x <= 0 || y <= 0 || z <= 0 || x > BOX_WIDTH || y > BOX_WIDTH || z > BOX_HEIGHT) continue;

      let shift = crownShift;
      const zone = zones[z >> ZONE_HEIGHT_SHIFT];
      if (zone) {
        const deltaX = x - zone.x;
        const deltaY = y - zone.y;
        if (deltaX * deltaX + deltaY * deltaY <= zone.squaredRadius) shift = zone.voxelShift;
      }
      const hash =
        imul(x >> shift, 0x9e3779b1) ^ imul(y >> shift, 0x85ebca77) ^ imul(z >> shift, 0xc2b2ae3d);
      const slot = hash >>> (32 - VOXEL_TABLE_BITS);
      if (isVoxelTaken[slot]) continue;
      isVoxelTaken[slot] = 1;
      selectedIndices[selectedCount++] = index;
    }
  });
  return selectedIndices.subarray(0, selectedCount);
}

/** Moves the origin to `baseM` and keeps one point per voxel: fine on the trunk, coarse elsewhere. */
export function* thinCloud(
  cloud: PointCloud,
  stemAxis: StemNode[],
  baseM: Vector3,
): Task<PointCloud> {
  const selectedIndices = yield* scaleProgress(selectPoints(cloud, stemAxis, baseM), 0, 0.8);
  return yield* scaleProgress(copyPoints(cloud, selectedIndices, baseM), 0.8, 1);
}
