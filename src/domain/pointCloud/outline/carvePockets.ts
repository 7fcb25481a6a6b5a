import { maxIndex, minIndex } from 'd3-array';

import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import type { Point, Polygon } from '@/domain/geometry/types';
import { CLUTTER, OUTLINE } from '@/domain/pointCloud/parameters';
import { clusterPositions, computePlanDistance } from '@/domain/pointCloud/planGrid';
import { runTaskSync } from '@/domain/task';

import { findShortestTour } from './findShortestTour';
import { computeEdgeLengths } from './tourEdges';

function rotateRing(ring: Polygon, startIndex: number): Polygon {
  return [...ring.slice(startIndex), ...ring.slice(0, startIndex)];
}

/** Orders `nodes` into an open path: their shortest tour without its longest edge. */
function orderIntoChain(nodes: Point[]): Point[] {
  const ring = runTaskSync(findShortestTour(nodes));
  return rotateRing(ring, maxIndex(computeEdgeLengths(ring)) + 1);
}

/** Reroutes `ring` along `chain`, provided that both ends of the chain meet the ring. */
function followChain(ring: Polygon, chain: Point[], maxGapM: number): Polygon {
  const head = chain[0];
  const tail = chain[chain.length - 1];
  const fromHead = rotateRing(
    ring,
    minIndex(ring, (vertex) => computePlanDistance(vertex, head)),
  );
  const tailIndex = minIndex(fromHead, (vertex) => computePlanDistance(vertex, tail));
  const gapM = Math.max(
    computePlanDistance(fromHead[0], head),
    computePlanDistance(fromHead[tailIndex], tail),
  );
  if (gapM > maxGapM || tailIndex === 0) return ring;

  const rerouted =
    tailIndex < ring.length / 2
      ? [fromHead[0], ...chain, ...fromHead.slice(tailIndex)]
      : [...fromHead.slice(0, tailIndex + 1), ...[...chain].reverse()];
  return findSelfIntersection(rerouted) ? ring : rerouted;
}

/**
 * Ivy, a strap or a sign can bridge a flute, and the tour then takes the shorter way across. A
 * scanner cannot see into wood, so a chain of nodes inside the ring is the true bark.
 */
export function carvePockets(ring: Polygon, innerNodes: Point[], maxGapM: number): Polygon {
  return clusterPositions(innerNodes, maxGapM / 2)
    .filter(
      (cluster) =>
        cluster.length >= CLUTTER.minPocketNodeCount &&
        cluster.length <= OUTLINE.maxInnerNodeFraction * ring.length,
    )
    .reduce((carved, cluster) => followChain(carved, orderIntoChain(cluster), maxGapM), ring);
}
