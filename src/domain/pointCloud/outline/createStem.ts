import { median, range, sum } from 'd3-array';

import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import {
  computeArea,
  computeCentroid,
  computePerimeter,
  computeSignedArea,
} from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import type { ExtractedStem } from '@/domain/pointCloud/types';

import { completeGaps, type RingVertex } from './completeGaps';
import { findRoundCenter } from './findRoundCenter';
import { limitVertexCount } from './limitVertexCount';

/** π/3 from averaging over one spacing each way, and π/6 from chords one spacing long. */
const AREA_LOSS_SQUARE_SPACINGS = Math.PI / 2;

/** Returns the median angle in degrees by which `ring` turns at a vertex. */
export function computeMedianTurn(ring: Polygon): number {
  const headingsRad = ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return Math.atan2(end[1] - start[1], end[0] - start[0]);
  });
  const turnsRad = headingsRad.map((headingRad, index) =>
    Math.acos(Math.cos(headingsRad[(index + 1) % ring.length] - headingRad)),
  );
  return convertToDegrees(median(turnsRad) ?? 0);
}

/**
 * The mean of an arc lies inside it, and so does a chord. Round any ring, the two lose an area
 * that depends only on the spacing. This scales the ring to give that area back.
 */
function restoreArea(ring: Polygon, spacingM: number): Polygon {
  const scale = Math.sqrt(1 + (AREA_LOSS_SQUARE_SPACINGS * spacingM ** 2) / computeArea(ring));
  const [centerX, centerY] = computeCentroid(ring);
  return ring.map(([x, y]) => [centerX + scale * (x - centerX), centerY + scale * (y - centerY)]);
}

function computeCoverage(ring: RingVertex[]): number {
  const lengthsM = ring.map(({ point }, index) =>
    computePlanDistance(point, ring[(index + 1) % ring.length].point),
  );
  return sum(lengthsM.filter((_, index) => !ring[index].isInferred)) / sum(lengthsM);
}

/** Returns null unless `loop` is wide, smooth and closed enough to be the bark of a stem. */
export function createStem(loop: Polygon, spacingM: number): ExtractedStem | null {
  const signedAreaM2 = computeSignedArea(loop);
  const meanWidthM = (2 * Math.abs(signedAreaM2)) / computePerimeter(loop);
  if (meanWidthM < OUTLINE.minWidthSpacings * spacingM) return null;

  // Leaves do not line up on a circle by chance, so a round loop need not be smooth as well.
  const roundCenter = findRoundCenter(loop);
  const turnDeg = roundCenter ? 0 : computeMedianTurn(loop);
  if (turnDeg > OUTLINE.maxTurnDeg) return null;

  const fullRing = completeGaps(
    signedAreaM2 > 0 ? loop : [...loop].reverse(),
    spacingM,
    roundCenter,
  );
  const coverage = computeCoverage(fullRing);
  const ring = limitVertexCount(fullRing);
  const outline = restoreArea(
    ring.map(({ point }) => point),
    spacingM,
  );
  if (coverage < OUTLINE.minCoverage || findSelfIntersection(outline)) return null;
  return {
    outline,
    coverage,
    inferredEdgeIndices: range(ring.length).filter((index) => ring[index].isInferred),
    needsReview: coverage < OUTLINE.minConfidentCoverage || turnDeg > OUTLINE.maxConfidentTurnDeg,
  };
}
