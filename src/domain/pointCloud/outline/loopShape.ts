import { sum } from 'd3-array';
import { polygonContains, polygonHull } from 'd3-polygon';

import { computeArea, computeCentroid, computePerimeter } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { CLUTTER, OUTLINE, PLANKS } from '@/domain/pointCloud/parameters';
import { sampleItems } from '@/domain/pointCloud/samplePositions';
import { computeMedian } from '@/domain/statistics';

import { computeEdgeLengths } from './tourEdges';

/** Returns the counter-clockwise turn in degrees at the end of each edge of `ring`. */
function computeTurns(ring: Polygon): number[] {
  const headingsRad = ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return Math.atan2(end[1] - start[1], end[0] - start[0]);
  });
  return headingsRad.map((headingRad, index) => {
    const turnRad = headingsRad[(index + 1) % ring.length] - headingRad;
    return convertToDegrees(Math.atan2(Math.sin(turnRad), Math.cos(turnRad)));
  });
}

/** Returns the median angle in degrees by which `ring` turns at a vertex. */
export function computeMedianTurn(ring: Polygon): number {
  return computeMedian(computeTurns(ring).map(Math.abs)) ?? 0;
}

/** Returns whether part of `ring` zigzags, as it does over ivy leaves that hide the bark. */
export function isJagged(ring: Polygon): boolean {
  const turnsDeg = computeTurns(ring);
  const lengthsM = computeEdgeLengths(ring);
  const jaggedLengthsM = lengthsM.filter((_, index) => {
    const previousTurnDeg = turnsDeg[(index + ring.length - 1) % ring.length];
    return Math.abs(turnsDeg[index] - previousTurnDeg) > OUTLINE.minJaggedTurnChangeDeg;
  });
  return sum(jaggedLengthsM) > OUTLINE.maxJaggedFraction * sum(lengthsM);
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
