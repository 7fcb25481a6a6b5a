import { range, sum } from 'd3-array';

import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import {
  computeArea,
  computeCentroid,
  computePerimeter,
  computeSignedArea,
} from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { OUTLINE } from '@/domain/pointCloud/parameters';
import type { ExtractedStem } from '@/domain/pointCloud/types';

import { completeGaps, type RingVertex } from './completeGaps';
import { findRoundCenter } from './findRoundCenter';
import { limitVertexCount } from './limitVertexCount';
import { computeMedianTurn, hasStemShape, isHorseshoe, isOval } from './loopShape';
import { computeEdgeLengths } from './tourEdges';

/** π/3 from averaging over one spacing each way, and π/6 from chords one spacing long. */
const AREA_LOSS_SQUARE_SPACINGS = Math.PI / 2;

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
  const lengthsM = computeEdgeLengths(ring.map(({ point }) => point));
  return sum(lengthsM.filter((_, index) => !ring[index].isInferred)) / sum(lengthsM);
}

/** Returns null unless `loop` is wide, smooth and closed enough to be the bark of a stem. */
export function createStem(loop: Polygon, spacingM: number): ExtractedStem | null {
  const signedAreaM2 = computeSignedArea(loop);
  const meanWidthM = (2 * Math.abs(signedAreaM2)) / computePerimeter(loop);
  if (meanWidthM < OUTLINE.minWidthSpacings * spacingM) return null;

  // Leaves do not line up on a circle or an oval by chance, so those need no further test.
  const roundCenter = findRoundCenter(loop);
  const isRegular = roundCenter !== null || isOval(loop, spacingM);
  const turnDeg = isRegular ? 0 : computeMedianTurn(loop);
  if (!isRegular && (turnDeg > OUTLINE.maxTurnDeg || !hasStemShape(loop))) return null;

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
  const minConfidentCoverage = roundCenter
    ? OUTLINE.minConfidentCoverage
    : OUTLINE.minConfidentIrregularCoverage;
  return {
    outline,
    coverage,
    inferredEdgeIndices: range(ring.length).filter((index) => ring[index].isInferred),
    needsReview:
      coverage < minConfidentCoverage || turnDeg > OUTLINE.maxConfidentTurnDeg || isHorseshoe(loop),
  };
}
