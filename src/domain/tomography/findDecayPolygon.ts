import { cross } from 'd3-array';

import type { Polygon } from '@/domain/geometry/types';

import { findPointHull } from './pointHull';
import {
  computeVelocityStatistics,
  getDecayThresholdMs,
  getDefaultReference,
} from './referenceVelocity';
import type { VelocityPoint } from './types';

function listSlowPoints(points: VelocityPoint[], referenceVelocityMs: number): VelocityPoint[] {
  const thresholdMs = getDecayThresholdMs(referenceVelocityMs);
  return points.filter((point) => point.velocityMs < thresholdMs);
}

/**
 * Returns the convex hull of the points slower than 70% of `referenceVelocityMs`, in the file's
 * coordinates, or null when they enclose no area. The default reference is the median, or the 95th
 * percentile in a mostly decayed section.
 */
export function findDecayPolygon(
  points: VelocityPoint[],
  referenceVelocityMs = getDefaultReference(computeVelocityStatistics(points)).referenceVelocityMs,
): Polygon | null {
  return findPointHull(listSlowPoints(points, referenceVelocityMs));
}

/**
 * Returns the hull of a square of side `spacingM` round each slow point, or null without any.
 * Unlike `findDecayPolygon`, it has an area for one point, two, or a line such as a crack.
 */
export function findSlowCellHull(
  points: VelocityPoint[],
  referenceVelocityMs: number,
  spacingM: number,
): Polygon | null {
  const offsetsM = [-spacingM / 2, spacingM / 2];
  return findPointHull(
    listSlowPoints(points, referenceVelocityMs).flatMap(({ xM, yM }) =>
      cross(offsetsM, offsetsM, (offsetXM, offsetYM) => ({ xM: xM + offsetXM, yM: yM + offsetYM })),
    ),
  );
}
