import type { Point, Polygon } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import { BARK_NODES, OUTLINE } from '@/domain/pointCloud/parameters';
import type { ExtractedStem } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { createStem } from './createStem';
import { findBarkNodes } from './findBarkNodes';
import { computeMedianTurn, isHorseshoe } from './loopShape';
import { traceLoops } from './traceLoops';

export interface TracedStem extends ExtractedStem {
  spacingM: number;
  /** Slice points per metre of typical bark. */
  barkDensityPerM: number;
  /** 1 for a smooth, whole ring, and less for nodes left out and for zigzags. */
  fit: number;
}

/** The median turn of a tour through random points. */
const RANDOM_TURN_DEG = 50;

export function chooseNodeSpacing(outerRadiusM: number): number {
  const { spacingPerRadius, minSpacingM, maxSpacingM } = BARK_NODES;
  return clampNumber(outerRadiusM * spacingPerRadius, minSpacingM, maxSpacingM);
}

function computeFit(loop: Polygon, coverage: number, nodeCount: number): number {
  if (coverage === 1 && isHorseshoe(loop)) return 0;
  const nodeShare = Math.min(loop.length / nodeCount, 1);
  const isWholeRing = coverage === 1 && nodeShare >= BARK_NODES.minClosedRingShare;
  const zigzagDeg = Math.max(computeMedianTurn(loop) - 360 / loop.length, 0);
  return (isWholeRing ? 1 : nodeShare) - zigzagDeg / RANDOM_TURN_DEG;
}

function* traceStemsOnce(
  points: Point[],
  spacingM: number,
  minRelativeDensity: number,
): Task<TracedStem[]> {
  yield 0;
  const nodes = findBarkNodes(points, spacingM, minRelativeDensity);
  yield 0;
  const loops = yield* traceLoops(nodes);
  yield 0;
  return loops.flatMap((loop) => {
    const stem = createStem(loop, spacingM);
    if (!stem) return [];
    const fit = computeFit(loop, stem.coverage, nodes.strongNodes.length);
    return { ...stem, spacingM, barkDensityPerM: nodes.barkDensityPerM, fit };
  });
}

/**
 * Returns an outline for each ring of bark in a slice, the largest first. In a band of noise that
 * is wider than `spacingM` a tour zigzags or doubles back, so a poor fit is tried more coarsely.
 */
export function* traceStems(points: Point[], spacingM: number): Task<TracedStem[]> {
  if (points.length < OUTLINE.minNodeCount) return [];
  const getFit = (stems: TracedStem[]): number => stems.at(0)?.fit ?? -Infinity;
  let bestStems = yield* traceStemsOnce(points, spacingM, BARK_NODES.minRelativeDensity);
  for (const { spacingFactor, minRelativeDensity } of BARK_NODES.retries) {
    if (getFit(bestStems) >= BARK_NODES.sufficientFit) break;
    const stems = yield* traceStemsOnce(points, spacingFactor * spacingM, minRelativeDensity);
    if (getFit(stems) > getFit(bestStems) + BARK_NODES.minFitGain) bestStems = stems;
  }
  return bestStems;
}
