import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import { METRES_PER_FOOT } from '@/domain/units';

export type ScanUnit = 'm' | 'ft' | 'cm' | 'mm';
export type UpAxis = 'z' | 'y';

export interface ScanOrientation {
  upAxis: UpAxis;
  unit: ScanUnit;
}

export const SCAN_UNITS: ScanUnit[] = ['m', 'ft', 'cm', 'mm'];

export const METRES_PER_SCAN_UNIT: Record<ScanUnit, number> = {
  m: 1,
  ft: METRES_PER_FOOT,
  cm: 0.01,
  mm: 0.001,
};

/** That of a stored scan, and of every cloud that the phone captures. */
export const STORED_ORIENTATION: ScanOrientation = { upAxis: 'z', unit: 'm' };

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
