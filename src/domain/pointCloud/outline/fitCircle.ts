import { mean } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { fitPlane } from '@/domain/pointCloud/fitPlane';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

export interface FittedCircle {
  center: Point;
  radiusM: number;
  /** Root mean square distance of the points from the circle. */
  residualM: number;
}

/**
 * Kåsa's fit: on a circle, x² + y² is linear in x and y. On a short, noisy arc it errs toward a
 * smaller radius, which is the safe side.
 */
export function fitCircle(points: Point[]): FittedCircle | null {
  const plane = fitPlane(points.map(([x, y]) => [x, y, x * x + y * y]));
  if (!plane) return null;
  const center: Point = [plane.slopeX / 2, plane.slopeY / 2];
  const distancesM = points.map((point) => computePlanDistance(point, center));
  const radiusM = mean(distancesM) ?? 0;
  const residualM = Math.sqrt(mean(distancesM, (distanceM) => (distanceM - radiusM) ** 2) ?? 0);
  return { center, radiusM, residualM };
}
