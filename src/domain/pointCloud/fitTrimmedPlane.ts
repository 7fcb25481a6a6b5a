import { computeMedian } from '@/domain/statistics';
import type { Vector3 } from '@/domain/vector3';

import { fitPlane, getPlaneZ, type Plane } from './fitPlane';

const TRIMMING_ROUND_COUNT = 6;
/** Residuals up to this multiple of their median are kept for the next fit. */
const TRIMMING_FACTOR = 1.5;

function computeResiduals(plane: Plane, positions: Vector3[]): number[] {
  return positions.map((position) => Math.abs(position[2] - getPlaneZ(plane, position)));
}

/** Fits a plane, dropping outliers such as shrubs, roots and reflections round by round. */
export function fitTrimmedPlane(
  positions: Vector3[],
  toleranceM: number,
): { plane: Plane; inliers: Vector3[] } | null {
  let plane = fitPlane(positions);
  for (let round = 0; plane && round < TRIMMING_ROUND_COUNT; round += 1) {
    const residualsM = computeResiduals(plane, positions);
    const limitM = Math.max(toleranceM, TRIMMING_FACTOR * (computeMedian(residualsM) ?? 0));
    plane = fitPlane(positions.filter((_, index) => residualsM[index] <= limitM));
  }
  if (!plane) return null;
  const residualsM = computeResiduals(plane, positions);
  return { plane, inliers: positions.filter((_, index) => residualsM[index] <= toleranceM) };
}
