import { range } from 'd3-array';

import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { computePerimeter } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

export interface RingVertex {
  point: Point;
  /** Whether the edge to the next vertex crosses a gap in the scan. */
  isInferred: boolean;
}

const FULL_TURN_RAD = 2 * Math.PI;
const MAX_BACKWARD_STEP_RAD = FULL_TURN_RAD / 16;
const ARC_STEP_RAD = FULL_TURN_RAD / 48;

/** Returns `start` and the points of a counter-clockwise arc whose radius blends into `end`'s. */
function createArc(start: Point, end: Point, center: Point): Point[] {
  const getAngle = ([x, y]: Point): number => Math.atan2(y - center[1], x - center[0]);
  const sweepRad = (getAngle(end) - getAngle(start) + FULL_TURN_RAD) % FULL_TURN_RAD;
  const stepsBackward = sweepRad > FULL_TURN_RAD - MAX_BACKWARD_STEP_RAD;
  if (stepsBackward) return [start];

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
export function completeGaps(
  ring: Polygon,
  spacingM: number,
  roundCenter: Point | null,
): RingVertex[] {
  const getNextPoint = (index: number): Point => ring[(index + 1) % ring.length];
  const minGapM = Math.max(
    OUTLINE.minGapSpacings * spacingM,
    Math.min(OUTLINE.minGapPerPerimeter * computePerimeter(ring), OUTLINE.maxSampledEdgeM),
  );
  const straightRing = ring.map((point, index) => ({
    point,
    isInferred: computePlanDistance(point, getNextPoint(index)) > minGapM,
  }));
  if (!roundCenter) return straightRing;
  const roundRing = straightRing.flatMap(({ point, isInferred }, index) => {
    const points = isInferred ? createArc(point, getNextPoint(index), roundCenter) : [point];
    return points.map((arcPoint) => ({ point: arcPoint, isInferred }));
  });
  return findSelfIntersection(roundRing.map(({ point }) => point)) ? straightRing : roundRing;
}
