import { least } from 'd3-array';

import type { Point, Polygon } from '@/domain/geometry/types';
import { CLUTTER } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

import { computeDetour } from './tourEdges';

/** Returns the nodes of `unusedNodes` that lie along the edge, in order, and removes them. */
function takeNodesAlongEdge(
  start: Point,
  end: Point,
  unusedNodes: Set<Point>,
  minGapM: number,
): Point[] {
  const gapM = computePlanDistance(start, end);
  if (gapM <= minGapM) return [];
  const node = least(unusedNodes, (candidate) => computeDetour(start, candidate, end));
  if (!node || computeDetour(start, node, end) > CLUTTER.maxDetourPerGap * gapM) return [];
  unusedNodes.delete(node);
  return [
    ...takeNodesAlongEdge(start, node, unusedNodes, minGapM),
    node,
    ...takeNodesAlongEdge(node, end, unusedNodes, minGapM),
  ];
}

/** Adds the sparse nodes that continue the bark across a gap of `ring`. The others are clutter. */
export function fillGaps(ring: Polygon, sparseNodes: Point[], minGapM: number): Polygon {
  const unusedNodes = new Set(sparseNodes);
  return ring.flatMap((start, index) => [
    start,
    ...takeNodesAlongEdge(start, ring[(index + 1) % ring.length], unusedNodes, minGapM),
  ]);
}
