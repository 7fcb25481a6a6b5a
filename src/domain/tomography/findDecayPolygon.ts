import type { Polygon } from '@/domain/geometry/types';

import { findPointHull } from './pointHull';
import {
  computeVelocityStatistics,
  getDecayThresholdMs,
  getDefaultReference,
} from './referenceVelocity';
import type { VelocityPoint } from './types';

/**
 * Returns the convex hull of the points slower than 70% of `referenceVelocityMs`, in the file's
 * coordinates, or null when they enclose no area. The default reference is the median, or the 95th
 * percentile in a mostly decayed section.
 */
export function findDecayPolygon(
  points: VelocityPoint[],
  referenceVelocityMs = getDefaultReference(computeVelocityStatistics(points)).referenceVelocityMs,
): Polygon | null {
  const thresholdMs = getDecayThresholdMs(referenceVelocityMs);
  return findPointHull(points.filter((point) => point.velocityMs < thresholdMs));
}
