import type { Point, Polygon } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import type { Task } from '@/domain/task';

import { buildGreedyTour } from './buildGreedyTour';
import { computeDetour, findCloseEdgePairs, type EdgePair } from './tourEdges';

/** Smaller gains are rounding error, and accepting them could loop for ever. */
const MIN_GAIN_M = 1e-9;

/** The 2-opt move: replaces edges a–b and c–d by a–c and b–d, if that is shorter. */
function reverseSegment(tour: Polygon, { first, second }: EdgePair): boolean {
  const a = tour[first];
  const b = tour[first + 1];
  const c = tour[second];
  const d = tour[(second + 1) % tour.length];
  const oldLengthM = computePlanDistance(a, b) + computePlanDistance(c, d);
  if (computePlanDistance(a, c) + computePlanDistance(b, d) > oldLengthM - MIN_GAIN_M) return false;
  tour.splice(first + 1, second - first, ...tour.slice(first + 1, second + 1).reverse());
  return true;
}

/** Moves the node at `index` into the edge that starts at `edgeIndex`, if that is shorter. */
function relocateNode(tour: Polygon, index: number, edgeIndex: number): boolean {
  const nodeCount = tour.length;
  const node = tour[index];
  const oldDetourM = computeDetour(
    tour[(index + nodeCount - 1) % nodeCount],
    node,
    tour[(index + 1) % nodeCount],
  );
  const newDetourM = computeDetour(tour[edgeIndex], node, tour[(edgeIndex + 1) % nodeCount]);
  if (newDetourM > oldDetourM - MIN_GAIN_M) return false;
  tour.splice(index, 1);
  tour.splice(edgeIndex < index ? edgeIndex + 1 : edgeIndex, 0, node);
  return true;
}

/** Applies local moves until none shortens the tour. Such a tour never crosses itself. */
export function* shortenTour(initialTour: Polygon): Task<Polygon> {
  const tour = [...initialTour];
  const applyMove = (pair: EdgePair): boolean =>
    reverseSegment(tour, pair) ||
    relocateNode(tour, pair.first, pair.second) ||
    relocateNode(tour, pair.second, pair.first);
  let moveCount = Infinity;
  while (moveCount > 0) {
    yield 0;
    moveCount = findCloseEdgePairs(tour).filter(applyMove).length;
  }
  return tour;
}

/**
 * Orders the nodes into a short closed path. The shortest tour through close samples of a closed
 * curve is that curve, however concave it is.
 */
export function findShortestTour(nodes: Point[]): Task<Polygon> {
  return shortenTour(buildGreedyTour(nodes));
}
