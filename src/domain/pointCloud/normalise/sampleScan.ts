import { samplePositions } from '@/domain/pointCloud/samplePositions';
import { ScanError } from '@/domain/pointCloud/scanError';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Vector3 } from '@/domain/vector3';

const MIN_POINT_COUNT = 100;

/** Returns up to `maxCount` finite positions. Throws `ScanError` when there are too few. */
export function sampleScan(cloud: PointCloud, maxCount: number): Vector3[] {
  const positions = samplePositions(cloud, maxCount);
  if (positions.length >= MIN_POINT_COUNT) return positions;
  throw new ScanError(
    'tooFewPoints',
    `cloud must have at least ${MIN_POINT_COUNT} finite points, got ${positions.length}`,
  );
}
