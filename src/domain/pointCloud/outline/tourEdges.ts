import { cumsum } from 'd3-array';

import type { Point, Polygon } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

/** Two edges of a tour that share no node, by the index of their start. `first` is the lower. */
export interface EdgePair {
  first: number;
  second: number;
}

export function computeEdgeLengths(tour: Polygon): number[] {
  return tour.map((node, index) => computePlanDistance(node, tour[(index + 1) % tour.length]));
}

/** Returns how much longer the way from `start` to `end` is through `node`. */
export function computeDetour(start: Point, node: Point, end: Point): number {
  return (
    computePlanDistance(start, node) +
    computePlanDistance(node, end) -
    computePlanDistance(start, end)
  );
}

/**
 * Lists the pairs of edges whose starts are nearer than their summed lengths. Reconnecting any
 * other pair lengthens the tour.
 */
export function findCloseEdgePairs(tour: Polygon): EdgePair[] {
  const nodeCount = tour.length;
  const lengthsM = computeEdgeLengths(tour);
  const endsM = cumsum(lengthsM);
  const pairs: EdgePair[] = [];
  for (let first = 0; first < nodeCount - 2; first += 1) {
    const limit = first === 0 ? nodeCount - 1 : nodeCount;
    let second = first + 2;
    while (second < limit) {
      const clearanceM = computePlanDistance(tour[first], tour[second]) - lengthsM[first];
      if (clearanceM < lengthsM[second]) pairs.push({ first, second });
      // The tour must travel at least `clearanceM` before it can be close again.
      const resumeM = endsM[second - 1] + clearanceM;
      second += 1;
      while (endsM[second] < resumeM) second += 1;
    }
  }
  return pairs;
}
