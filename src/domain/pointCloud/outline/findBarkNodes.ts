import type { Point } from '@/domain/geometry/types';
import { BARK_NODES } from '@/domain/pointCloud/parameters';
import { computePlanMean, createRadiusSearch, groupByCell } from '@/domain/pointCloud/planGrid';

/** A position and the number of slice points within one spacing of it. */
type WeightedNode = [x: number, y: number, pointCount: number];

/** Nodes start one spacing apart on average, so those much closer describe the same bark. */
const MIN_SEPARATION_SPACINGS = 0.7;

/** Moves the mean of each grid cell to the middle of the band of points that it lies in. */
function findBandCenters(points: Point[], spacingM: number): WeightedNode[] {
  const findNearbyPoints = createRadiusSearch(points, spacingM);
  return Array.from(groupByCell(points, spacingM).values(), (cell) => {
    const roughCenter = computePlanMean(findNearbyPoints(computePlanMean(cell)));
    const nearbyPoints = findNearbyPoints(roughCenter);
    const center = computePlanMean(nearbyPoints);
    return [center[0], center[1], nearbyPoints.length];
  });
}

/** Keeps the first of any nodes that lie within `separationM` of each other. */
function removeCloseNodes(nodes: WeightedNode[], separationM: number): WeightedNode[] {
  const findNearbyNodes = createRadiusSearch(nodes, separationM);
  const keptNodes = new Set<WeightedNode>();
  for (const node of nodes) {
    if (!findNearbyNodes(node).some((other) => keptNodes.has(other))) keptNodes.add(node);
  }
  return [...keptNodes];
}

function removeSparseNodes(nodes: WeightedNode[], spacingM: number): WeightedNode[] {
  const findNearbyNodes = createRadiusSearch(nodes, BARK_NODES.densityRadiusSpacings * spacingM);
  return nodes.filter((node) =>
    findNearbyNodes(node).every((other) => node[2] >= BARK_NODES.minRelativeDensity * other[2]),
  );
}

/**
 * Reduces a slice to evenly spaced nodes along the middle of its noise band. A hull round the
 * points would follow the outside of the band and overstate the section.
 */
export function findBarkNodes(points: Point[], spacingM: number): Point[] {
  const densestFirst = findBandCenters(points, spacingM).sort(
    (first, second) => second[2] - first[2],
  );
  const spacedNodes = removeCloseNodes(densestFirst, MIN_SEPARATION_SPACINGS * spacingM);
  return removeSparseNodes(spacedNodes, spacingM)
    .slice(0, BARK_NODES.maxCount)
    .map((node) => [node[0], node[1]]);
}
