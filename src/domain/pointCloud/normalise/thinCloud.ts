import { quantile, range } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import { ORIENTATION, THINNING } from '@/domain/pointCloud/parameters';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import { getSearchRadius, sortByHeightDistance } from '@/domain/pointCloud/stemAxis';
import type { PointCloud, StemNode } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import { subtractVectors, type Vector3 } from '@/domain/vector3';

import { copyPoints } from './copyPoints';

/** The dense cylinder round one metre of the stem, relative to the trunk base. */
interface TrunkZone {
  x: number;
  y: number;
  squaredRadiusM2: number;
  voxelsPerMetre: number;
}

const HEIGHT_SAMPLE_COUNT = 2000;
const HEIGHT_QUANTILE = 0.995;
const MAX_HEIGHT_M = ORIENTATION.maxHeightM;
/** One flag per hashed voxel. Two voxels seldom share a flag, and then only one keeps a point. */
const VOXEL_TABLE_BITS = 24;

function createTrunkZones(stemAxis: StemNode[], baseM: Vector3): TrunkZone[] {
  const stemHeightM = stemAxis[stemAxis.length - 1].centerM[2] - baseM[2];
  return range(Math.max(stemHeightM + 1, THINNING.denseTrunkHeightM)).map((heightM) => {
    const [node] = sortByHeightDistance(stemAxis, baseM[2] + heightM + 0.5);
    const [x, y] = subtractVectors(node.centerM, baseM);
    const isLow = heightM < THINNING.denseTrunkHeightM;
    return {
      x,
      y,
      squaredRadiusM2: (getSearchRadius(node) + THINNING.trunkMarginM) ** 2,
      voxelsPerMetre: 1 / (isLow ? THINNING.trunkVoxelSizeM : THINNING.upperTrunkVoxelSizeM),
    };
  });
}

function chooseCrownVoxelSize(cloud: PointCloud, baseM: Vector3): number {
  const sample = samplePositions(cloud, HEIGHT_SAMPLE_COUNT);
  const heightM = (quantile(sample, HEIGHT_QUANTILE, ([, , z]) => z) ?? 0) - baseM[2];
  const voxelSizeM = Math.min(heightM, MAX_HEIGHT_M) / THINNING.crownVoxelsPerHeight;
  return Math.max(voxelSizeM, THINNING.minCrownVoxelSizeM);
}

/** Returns the index of the first point in each voxel. */
function* selectPoints(cloud: PointCloud, stemAxis: StemNode[], baseM: Vector3): Task<Uint32Array> {
  const zones = createTrunkZones(stemAxis, baseM);
  const crownVoxelsPerMetre = 1 / chooseCrownVoxelSize(cloud, baseM);
  const isVoxelTaken = new Uint8Array(2 ** VOXEL_TABLE_BITS);
  const selectedIndices = new Uint32Array(cloud.positions.length / 3);
  let selectedCount = 0;

  yield* forEachChunk(selectedIndices.length, (start, end) => {
    const { positions } = cloud;
    const { imul } = Math;
    const { maxRadiusM } = THINNING;
    const [baseX, baseY, baseZ] = baseM;
    for (let index = start; index < end; index += 1) {
      const x = positions[index * 3] - baseX;
      const y = positions[index * 3 + 1] - baseY;
      const z = positions[index * 3 + 2] - baseZ;
      const isInRange =
        x * x + y * y <= maxRadiusM * maxRadiusM && z > -maxRadiusM && z < MAX_HEIGHT_M;
      if (!isInRange) continue;

      const zone = zones[z > 0 ? z | 0 : 0];
      const isTrunk =
        zone && (x - zone.x) * (x - zone.x) + (y - zone.y) * (y - zone.y) <= zone.squaredRadiusM2;
      const scale = isTrunk ? zone.voxelsPerMetre : crownVoxelsPerMetre;
      // imul truncates each coordinate, which is shifted to be positive, to its voxel number.
      const hash =
        imul((x + maxRadiusM) * scale, 0x9e3779b1) ^
        imul((y + maxRadiusM) * scale, 0x85ebca77) ^
        imul((z + maxRadiusM) * scale, 0xc2b2ae3d);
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
