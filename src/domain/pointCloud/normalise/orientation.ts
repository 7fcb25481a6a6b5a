import { greatest, mean, min, quantile, range, rollup } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import { METRES_PER_FOOT } from '@/domain/units';
import type { Vector3 } from '@/domain/vector3';

export const METRES_PER_SCAN_UNIT = { m: 1, cm: 0.01, mm: 0.001, ft: METRES_PER_FOOT };

export type ScanUnit = keyof typeof METRES_PER_SCAN_UNIT;

export interface ScanOrientation {
  upAxis: 'z' | 'y';
  unit: ScanUnit;
}

const SAMPLE_COUNT = 6000;
/** Stray points far from the tree are left out of its extent. */
const OUTLIER_FRACTION = 0.001;
const VOXELS_PER_EXTENT = 32;
/** Over this share of its height, starting in its lower half, a tree is only a trunk. */
const TRUNK_FRACTION = 0.2;
/** Z-up is the more common, so Y must be narrower by this factor. */
const Y_UP_MARGIN = 0.8;
/** Above the tallest tree, the unit cannot be metres. */
const MAX_HEIGHT_M = 130;
/** A scan of a trunk alone is at least this high, which tells centimetres from millimetres. */
const MAX_LIKELY_HEIGHT_M = 45;

type Extent = [min: number, max: number];

function findExtent(positions: Vector3[], axis: number): Extent {
  const values = positions.map((position) => position[axis]);
  return [quantile(values, OUTLIER_FRACTION) ?? 0, quantile(values, 1 - OUTLIER_FRACTION) ?? 0];
}

/** Returns the typical voxel count per layer in the narrowest stretch along `axis`. */
function measureWaist(voxels: Vector3[], axis: number, layerCount: number): number {
  const counts = rollup(
    voxels,
    (layer) => layer.length,
    (voxel) => voxel[axis],
  );
  const stretchLength = Math.ceil(layerCount * TRUNK_FRACTION);
  const measureStretch = (start: number): number | undefined =>
    mean(range(start, start + stretchLength), (layer) => counts.get(layer));
  return min(range(layerCount / 2), measureStretch) ?? Infinity;
}

function guessUnit(height: number): ScanUnit {
  if (height <= MAX_HEIGHT_M) return 'm';
  return height * METRES_PER_SCAN_UNIT.cm <= MAX_LIKELY_HEIGHT_M ? 'cm' : 'mm';
}

/** Guesses that up is the axis along which the scan has the narrowest waist: the trunk. */
export function guessOrientation(cloud: PointCloud): ScanOrientation {
  const positions = samplePositions(cloud, SAMPLE_COUNT);
  const extents = [0, 1, 2].map((axis) => findExtent(positions, axis));
  const sizes = extents.map(([min, max]) => max - min);
  const voxelSize = (greatest(sizes) ?? 1) / VOXELS_PER_EXTENT;
  const voxelsByKey = new Map<string, Vector3>();
  for (const position of positions) {
    const [x, y, z] = position.map((value, axis) =>
      Math.floor((value - extents[axis][0]) / voxelSize),
    );
    voxelsByKey.set(`${x} ${y} ${z}`, [x, y, z]);
  }
  const [waistY, waistZ] = [1, 2].map((axis) =>
    measureWaist([...voxelsByKey.values()], axis, sizes[axis] / voxelSize),
  );
  const upAxis = waistY < Y_UP_MARGIN * waistZ ? 'y' : 'z';
  return { upAxis, unit: guessUnit(upAxis === 'y' ? sizes[1] : sizes[2]) };
}

/** Returns `cloud` in metres and Z-up. Y-up is turned about x, so that nothing is mirrored. */
export function* orientCloud(
  cloud: PointCloud,
  { upAxis, unit }: ScanOrientation,
): Task<PointCloud> {
  if (upAxis === 'z' && unit === 'm') return cloud;
  const scale = METRES_PER_SCAN_UNIT[unit];
  const isYUp = upAxis === 'y';
  const source = cloud.positions;
  const positions = new Float32Array(source.length);
  yield* forEachChunk(source.length / 3, (start, end) => {
    for (let index = start * 3; index < end * 3; index += 3) {
      const y = source[index + 1] * scale;
      const z = source[index + 2] * scale;
      positions[index] = source[index] * scale;
      positions[index + 1] = isYUp ? -z : y;
      positions[index + 2] = isYUp ? y : z;
    }
  });
  return { positions, colors: cloud.colors };
}
