import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import { METRES_PER_FOOT } from '@/domain/units';
import type { Vector3 } from '@/domain/vector3';

export type ScanUnit = 'm' | 'ft' | 'cm' | 'mm';
export type UpAxis = 'x' | 'y' | 'z';

export interface ScanOrientation {
  upAxis: UpAxis;
  unit: ScanUnit;
  /** True when `upAxis` points down. Only the user sets it. */
  isInverted?: boolean;
}

/** In the order of a position's coordinates. */
export const UP_AXES: UpAxis[] = ['x', 'y', 'z'];

export const SCAN_UNITS: ScanUnit[] = ['m', 'ft', 'cm', 'mm'];

export const METRES_PER_SCAN_UNIT: Record<ScanUnit, number> = {
  m: 1,
  ft: METRES_PER_FOOT,
  cm: 0.01,
  mm: 0.001,
};

/** That of a stored scan, and of every cloud that the phone captures. */
export const STORED_ORIENTATION: ScanOrientation = { upAxis: 'z', unit: 'm' };

/** For each up axis, the file's axis and its sign that become x, y and z. None mirrors the scan. */
const ROTATIONS: Record<UpAxis, { sourceAxes: Vector3; signs: Vector3 }> = {
  x: { sourceAxes: [1, 2, 0], signs: [1, 1, 1] },
  y: { sourceAxes: [0, 2, 1], signs: [1, -1, 1] },
  z: { sourceAxes: [0, 1, 2], signs: [1, 1, 1] },
};

/** Returns `cloud` in metres and Z-up. An inverted one is also rotated by 180° about x. */
export function* orientCloud(
  cloud: PointCloud,
  { upAxis, unit, isInverted }: ScanOrientation,
): Task<PointCloud> {
  if (upAxis === 'z' && unit === 'm' && !isInverted) return cloud;
  const { sourceAxes, signs } = ROTATIONS[upAxis];
  const [axisX, axisY, axisZ] = sourceAxes;
  const [scaleX, scaleY, scaleZ] = signs.map(
    (sign, axis) => (isInverted && axis > 0 ? -sign : sign) * METRES_PER_SCAN_UNIT[unit],
  );
  const source = cloud.positions;
  const positions = new Float32Array(source.length);
  yield* forEachChunk(source.length / 3, (start, end) => {
    for (let index = start * 3; index < end * 3; index += 3) {
      positions[index] = source[index + axisX] * scaleX;
      positions[index + 1] = source[index + axisY] * scaleY;
      positions[index + 2] = source[index + axisZ] * scaleZ;
    }
  });
  return { positions, colors: cloud.colors };
}
