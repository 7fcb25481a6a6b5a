import { least, mean } from 'd3-array';

import type { Point, Polygon } from '@/domain/geometry/types';
import { CLUTTER, OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

import { findRoundCenter } from './findRoundCenter';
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

/** The gaps of a round ring run along its circle, and not across stray returns inside it. */
function selectPlausibleNodes(ring: Polygon, nodes: Point[]): Point[] {
  const center = findRoundCenter(ring);
  if (!center) return nodes;
  const radiusM = mean(ring, (node) => computePlanDistance(node, center)) ?? 0;
  const toleranceM = 2 * OUTLINE.maxCircleResidualPerRadius * radiusM;
  return nodes.filter(
    (node) => Math.abs(computePlanDistance(node, center) - radiusM) <= toleranceM,
  );
}

/** Adds the sparse nodes that continue the bark across a gap of `ring`. The others are clutter. */
export function fillGaps(ring: Polygon, sparseNodes: Point[], minGapM: number): Polygon {
  const unusedNodes = new Set(selectPlausibleNodes(ring, sparseNodes));
  return ring.flatMap((start, index) => [
    start,
    ...takeNodesAlongEdge(start, ring[(index + 1) % ring.length], unusedNodes, minGapM),
  ]);
}
