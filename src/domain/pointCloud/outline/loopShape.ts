import { median } from 'd3-array';
import { polygonContains, polygonHull } from 'd3-polygon';

import { computeArea, computeCentroid, computePerimeter } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { CLUTTER, OUTLINE, PLANKS } from '@/domain/pointCloud/parameters';
import { sampleItems } from '@/domain/pointCloud/samplePositions';

import { computeEdgeLengths } from './tourEdges';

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

function computeSolidity(loop: Polygon): number {
  return computeArea(loop) / computeArea(polygonHull(loop) ?? loop);
}

function hasGap(loop: Polygon, spacingM: number): boolean {
  return Math.max(...computeEdgeLengths(loop)) > OUTLINE.minGapSpacings * spacingM;
}

export function isFoliage(tour: Polygon): boolean {
  return (
    tour.length >= CLUTTER.minFoliageNodeCount &&
    computeMedianTurn(tour) >= CLUTTER.minFoliageTurnDeg
  );
}

/** A horseshoe is an open cavity, or else the space between a stem and a guard or ivy round it. */
export function isHorseshoe(loop: Polygon): boolean {
  return !polygonContains(loop, computeCentroid(loop));
}

export function isOval(loop: Polygon, spacingM: number): boolean {
  return !hasGap(loop, spacingM) && computeSolidity(loop) >= OUTLINE.minOvalSolidity;
}

/** Returns whether `loop` is a stem with plank buttresses that the scanner did not see whole. */
export function hasShadedPlanks(loop: Polygon, spacingM: number): boolean {
  return (
    computePerimeter(loop) >= PLANKS.minPerimeterM &&
    hasGap(loop, spacingM) &&
    computeSolidity(loop) <= PLANKS.maxSolidity &&
    computeMedianTurn(loop) <= OUTLINE.maxConfidentTurnDeg
  );
}

/** Returns whether an irregular loop could be a fluted stem, or one side of one. */
export function hasStemShape(loop: Polygon): boolean {
  if (loop.length < OUTLINE.minIrregularNodeCount) return false;
  const longestEdgeM = Math.max(...computeEdgeLengths(loop));
  const isOneSided = longestEdgeM > OUTLINE.oneSidedGapFraction * computePerimeter(loop);
  if (!isOneSided) return true;
  return (
    computeSolidity(loop) >= OUTLINE.minOneSidedSolidity &&
    computeMedianTurn(sampleItems(loop, OUTLINE.coarseStepCount)) >= OUTLINE.minOneSidedTurnDeg
  );
}
