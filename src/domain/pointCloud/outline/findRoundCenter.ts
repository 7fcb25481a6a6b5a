import { mean } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { fitPlane } from '@/domain/pointCloud/fitPlane';
import { OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

/**
 * Returns the centre of the circle that `points` lie on, or null if they lie on none. This is
 * Kåsa's fit: on a circle, x² + y² is linear in x and y. On a short, noisy arc it errs toward a
 * smaller radius, which is the safe side.
 */
export function findRoundCenter(points: Point[]): Point | null {
  const plane = fitPlane(points.map(([x, y]) => [x, y, x * x + y * y]));
  if (!plane) return null;
  const center: Point = [plane.slopeX / 2, plane.slopeY / 2];
  const distancesM = points.map((point) => computePlanDistance(point, center));
  const radiusM = mean(distancesM) ?? 0;
  const residualM = Math.sqrt(mean(distancesM, (distanceM) => (distanceM - radiusM) ** 2) ?? 0);
  return residualM <= OUTLINE.maxCircleResidualPerRadius * radiusM ? center : null;
}
