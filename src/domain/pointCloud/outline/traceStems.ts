import { range, sum } from 'd3-array';

import { listEdges } from '@/domain/geometry/edges';
import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { computeArea, computePerimeter, computeSignedArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { clampNumber, convertToDegrees } from '@/domain/numbers';
import { BARK_NODES, OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import type { ExtractedStem } from '@/domain/pointCloud/types';

import { completeGaps, type RingVertex } from './completeGaps';
import { findBarkNodes } from './findBarkNodes';
import { computeDistanceMatrix, findShortestTour } from './findShortestTour';
import { limitVertexCount } from './limitVertexCount';
import { splitTour } from './splitTour';

export function chooseNodeSpacing(outerRadiusM: number): number {
  const { spacingPerRadius, minSpacingM, maxSpacingM } = BARK_NODES;
  return clampNumber(outerRadiusM * spacingPerRadius, minSpacingM, maxSpacingM);
}

/** Returns the mean turn per vertex in degrees, beyond the one full turn of a convex ring. */
function computeRoughness(ring: Polygon): number {
  const headingsRad = listEdges(ring).map(({ start, end }) =>
    Math.atan2(end[1] - start[1], end[0] - start[0]),
  );
  const totalTurnRad = sum(headingsRad, (headingRad, index) =>
    Math.acos(Math.cos(headingsRad[(index + 1) % ring.length] - headingRad)),
  );
  return convertToDegrees(totalTurnRad - 2 * Math.PI) / ring.length;
}

function computeCoverage(ring: RingVertex[]): number {
  const scannedLengthM = sum(ring, ({ point, isInferred }, index) =>
    isInferred ? 0 : computePlanDistance(point, ring[(index + 1) % ring.length].point),
  );
  return Math.min(scannedLengthM / computePerimeter(ring.map(({ point }) => point)), 1);
}

/** Returns null unless `loop` is smooth enough and closed enough to be the bark of a stem. */
function createStem(loop: Polygon, spacingM: number): ExtractedStem | null {
  const roughnessDeg = computeRoughness(loop);
  const meanWidthM = (2 * computeArea(loop)) / computePerimeter(loop);
  if (roughnessDeg > OUTLINE.maxRoughnessDeg || meanWidthM < spacingM) return null;

  const fullRing = completeGaps(computeSignedArea(loop) > 0 ? loop : [...loop].reverse(), spacingM);
  const coverage = computeCoverage(fullRing);
  const ring = limitVertexCount(fullRing);
  const outline = ring.map(({ point }) => point);
  if (coverage < OUTLINE.minCoverage || findSelfIntersection(outline)) return null;
  return {
    outline,
    coverage,
    inferredEdgeIndices: range(ring.length).filter((index) => ring[index].isInferred),
    needsReview:
      coverage < OUTLINE.minConfidentCoverage || roughnessDeg > OUTLINE.maxConfidentRoughnessDeg,
  };
}

/** Returns an outline for each ring of bark among the points of a slice. */
export function traceStems(points: Point[], spacingM: number): ExtractedStem[] {
  const nodes = findBarkNodes(points, spacingM);
  if (nodes.length < OUTLINE.minNodeCount) return [];
  const distances = computeDistanceMatrix(nodes);
  return splitTour(findShortestTour(distances), distances, spacingM)
    .map((loop) => loop.map((node) => nodes[node]))
    .flatMap((loop) => createStem(loop, spacingM) ?? []);
}
