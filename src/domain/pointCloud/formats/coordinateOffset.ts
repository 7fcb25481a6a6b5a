import { computeMedian } from '@/domain/statistics';
import type { Vector3 } from '@/domain/vector3';

export const OFFSET_SAMPLE_COUNT = 101;

/** A 32-bit float resolves 0.06 mm up to 1 km, so coordinates near zero need no offset. */
const OFFSET_STEP = 1000;

/** Returns a round position near the points, given some of their x, y and z values. */
export function chooseCoordinateOffset(samplesByAxis: number[][]): Vector3 {
  const [x, y, z] = samplesByAxis.map((samples) => {
    const center = computeMedian(samples.filter(Number.isFinite)) ?? 0;
    return Math.floor(center / OFFSET_STEP + 0.5) * OFFSET_STEP;
  });
  return [x, y, z];
}
