import { range } from 'd3-array';

import type { Bounds } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import { forEachChunk } from '@/domain/pointCloud/chunks';
import { ORIENTATION, THINNING } from '@/domain/pointCloud/parameters';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import { getNearestNode, getSearchRadius } from '@/domain/pointCloud/stemAxis';
import type { PointCloud, StemNode } from '@/domain/pointCloud/types';
import { computeQuantile } from '@/domain/statistics';
import { scaleProgress, type Task } from '@/domain/task';
import { addScaledVector, subtractVectors, type Vector3 } from '@/domain/vector3';

import { copyPoints } from './copyPoints';

/*
 * Positions here are whole numbers of trunk voxels from the corner of the kept box, and a coarser
 * voxel is a right shift. An interpreter runs integer arithmetic several times faster.
 */
const CELLS_PER_METRE = 1 / THINNING.trunkVoxelSizeM;
const BOX_WIDTH = Math.round(2 * THINNING.maxDistanceM * CELLS_PER_METRE);
const BOX_HEIGHT = Math.round(
  (THINNING.maxDistanceM + ORIENTATION.heightLimitsM.max) * CELLS_PER_METRE,
);
const ZONE_HEIGHT_SHIFT = 6;
const VOXEL_TABLE_BITS = 24;
/** 2³² divided by the golden ratio, as a signed integer. */
const FIBONACCI_HASH_FACTOR = 0x9e3779b1 | 0;
const HEIGHT_SAMPLE_COUNT = 2000;
const HEIGHT_QUANTILE = 0.995;

/** The dense box round one short length of the stem. */
interface TrunkZone extends Bounds {
  voxelShift: number;
}

function convertToVoxelShift(voxelSizeM: number): number {
  return Math.round(Math.log2(voxelSizeM * CELLS_PER_METRE));
}

function createTrunkZones(stemAxis: StemNode[], cornerM: Vector3): TrunkZone[] {
  const denseTopZM = cornerM[2] + THINNING.maxDistanceM + THINNING.denseTrunkHeightM;
  const topZM =
    Math.max(stemAxis[stemAxis.length - 1].centerM[2], denseTopZM) + THINNING.stemOverrunM;
  return range(0, BOX_HEIGHT, 2 ** ZONE_HEIGHT_SHIFT).map((z) => {
    const zM = cornerM[2] + z / CELLS_PER_METRE;
    if (zM > topZM) return { minX: 0, maxX: 0, minY: 0, maxY: 0, voxelShift: 0 };
    const node = getNearestNode(stemAxis, zM);
    const [x, y] = subtractVectors(node.centerM, cornerM).map((valueM) =>
      Math.round(valueM * CELLS_PER_METRE),
    );
    const radius = Math.round((getSearchRadius(node) + THINNING.trunkMarginM) * CELLS_PER_METRE);
    const voxelShift = zM < denseTopZM ? 0 : convertToVoxelShift(THINNING.upperTrunkVoxelSizeM);
    return { minX: x - radius, maxX: x + radius, minY: y - radius, maxY: y + radius, voxelShift };
  });
}

function chooseCrownVoxelSize(cloud: PointCloud, baseM: Vector3): number {
  const sample = samplePositions(cloud, HEIGHT_SAMPLE_COUNT);
  const levelsM = sample.map((position) => position[2]);
  const heightM = (computeQuantile(levelsM, HEIGHT_QUANTILE) ?? 0) - baseM[2];
  return clampNumber(
    heightM / THINNING.crownVoxelsPerHeight,
    THINNING.minCrownVoxelSizeM,
    THINNING.maxCrownVoxelSizeM,
  );
}

interface Selection {
  cornerM: Vector3;
  zones: TrunkZone[];
  crownShift: number;
  /** Two voxels seldom share a bit, and then only one of them keeps a point. */
  takenVoxelBits: Int32Array;
  pointIndices: Uint32Array;
  pointCount: number;
}

/** Adds each point of the range whose voxel has no point yet to `selection`. */
function selectPoints(
  selection: Selection,
  positions: Float32Array,
  start: number,
  end: number,
): void {
  const { zones, crownShift, takenVoxelBits, pointIndices } = selection;
  const [cornerX, cornerY, cornerZ] = selection.cornerM;
  const { imul } = Math;
  for (let index = start, offset = start * 3; index < end; index += 1, offset += 3) {
    // NaN becomes 0, which is outside the box.
    const x = ((positions[offset] - cornerX) * CELLS_PER_METRE) | 0;
    const y = ((positions[offset + 1] - cornerY) * CELLS_PER_METRE) | 0;
    const z = ((positions[offset + 2] - cornerZ) * CELLS_PER_METRE) | 0;
    if (x <= 0 || y <= 0 || z <= 0 || x >= BOX_WIDTH || y >= BOX_WIDTH || z >= BOX_HEIGHT) continue;

    const zone = zones[z >> ZONE_HEIGHT_SHIFT];
    const isTrunk = x > zone.minX && x < zone.maxX && y > zone.minY && y < zone.maxY;
    const shift = isTrunk ? zone.voxelShift : crownShift;
    const voxelKey = ((x >> shift) << 21) ^ ((y >> shift) << 10) ^ (z >> shift);
    const slot = imul(voxelKey, FIBONACCI_HASH_FACTOR) >>> (32 - VOXEL_TABLE_BITS);
    const bit = 1 << (slot & 31);
    if (takenVoxelBits[slot >> 5] & bit) continue;
    takenVoxelBits[slot >> 5] |= bit;
    pointIndices[selection.pointCount++] = index;
  }
}

/** Moves the origin to `baseM` and keeps one point per voxel: fine on the trunk, coarse elsewhere. */
export function* thinCloud(
  cloud: PointCloud,
  stemAxis: StemNode[],
  baseM: Vector3,
): Task<PointCloud> {
  const cornerM = addScaledVector(baseM, [1, 1, 1], -THINNING.maxDistanceM);
  const selection: Selection = {
    cornerM,
    zones: createTrunkZones(stemAxis, cornerM),
    crownShift: convertToVoxelShift(chooseCrownVoxelSize(cloud, baseM)),
    takenVoxelBits: new Int32Array(2 ** VOXEL_TABLE_BITS / 32),
    pointIndices: new Uint32Array(cloud.positions.length / 3),
    pointCount: 0,
  };
  const selectAll = forEachChunk(selection.pointIndices.length, (start, end) =>
    selectPoints(selection, cloud.positions, start, end),
  );
  yield* scaleProgress(selectAll, 0, 0.8);
  const pointIndices = selection.pointIndices.subarray(0, selection.pointCount);
  return yield* scaleProgress(copyPoints(cloud, pointIndices, baseM), 0.8, 1);
}
