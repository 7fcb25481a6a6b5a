import { range } from 'd3-array';

import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import type { Point, Polygon } from '@/domain/geometry/types';
import { OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

import { fitCircle } from './fitCircle';

export interface RingVertex {
  point: Point;
  /** Whether the edge to the next vertex crosses a gap in the scan. */
  isInferred: boolean;
}

const FULL_TURN_RAD = 2 * Math.PI;
const ARC_STEP_RAD = FULL_TURN_RAD / 48;

/** Returns `start` and the points of a counter-clockwise arc whose radius blends into `end`'s. */
function createArc(start: Point, end: Point, center: Point): Point[] {
  const getAngle = ([x, y]: Point): number => Math.atan2(y - center[1], x - center[0]);
  const sweepRad = (getAngle(end) - getAngle(start) + FULL_TURN_RAD) % FULL_TURN_RAD;
  const runsClockwise = sweepRad > FULL_TURN_RAD * (1 - OUTLINE.minCoverage / 2);
  if (runsClockwise) return [start];

  const startRadiusM = computePlanDistance(start, center);
  const endRadiusM = computePlanDistance(end, center);
  const stepCount = Math.max(Math.round(sweepRad / ARC_STEP_RAD), 1);
  return range(stepCount).map((step) => {
    const angleRad = getAngle(start) + (sweepRad * step) / stepCount;
    const radiusM = startRadiusM + ((endRadiusM - startRadiusM) * step) / stepCount;
    return [center[0] + radiusM * Math.cos(angleRad), center[1] + radiusM * Math.sin(angleRad)];
  });
}

/**
 * Closes the gaps of a counter-clockwise ring: along the fitted circle when the visible bark is
 * round, and otherwise with straight edges, which add no lobe that the scan does not show.
 */
export function completeGaps(ring: Polygon, spacingM: number): RingVertex[] {
  const getNextPoint = (index: number): Point => ring[(index + 1) % ring.length];
  const straightRing = ring.map((point, index) => ({
    point,
    isInferred: computePlanDistance(point, getNextPoint(index)) > OUTLINE.minGapSpacings * spacingM,
  }));
  const circle = fitCircle(ring);
  if (!circle || circle.residualM > OUTLINE.maxCircleResidualPerRadius * circle.radiusM) {
    return straightRing;
  }
  const roundRing = straightRing.flatMap(({ point, isInferred }, index) => {
    const points = isInferred ? createArc(point, getNextPoint(index), circle.center) : [point];
    return points.map((arcPoint) => ({ point: arcPoint, isInferred }));
  });
  return findSelfIntersection(roundRing.map(({ point }) => point)) ? straightRing : roundRing;
}
