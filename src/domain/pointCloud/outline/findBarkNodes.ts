import { bisect, cumsum } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { BARK_NODES } from '@/domain/pointCloud/parameters';
import { computePlanMean, createRadiusSearch, groupByCell } from '@/domain/pointCloud/planGrid';

/** A position and the number of slice points within one spacing of it. */
type WeightedNode = [x: number, y: number, pointCount: number];

export interface BarkNodes {
  /** Nodes that have about as many points as typical bark. */
  strongNodes: Point[];
  /** Leaves and stray returns, or bark that the scanner hardly saw. */
  weakNodes: Point[];
  spacingM: number;
  /** Slice points per metre of typical bark. */
  barkDensityPerM: number;
}

/** Nodes start one spacing apart on average, so those much closer describe the same bark. */
const MIN_SEPARATION_SPACINGS = 0.75;

/** A sparse node this near a dense one is the fringe of its noise band. */
const FRINGE_SPACINGS = 1.5;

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
  const coveredNodes = new Set<WeightedNode>();
  return nodes.filter((node) => {
    if (coveredNodes.has(node)) return false;
    findNearbyNodes(node).forEach((other) => coveredNodes.add(other));
    return true;
  });
}

/** Returns the point count of the node that the median point belongs to. */
function findTypicalPointCount(densestFirst: WeightedNode[]): number {
  const runningCounts = cumsum(densestFirst, (node) => node[2]);
  return densestFirst[bisect(runningCounts, runningCounts[runningCounts.length - 1] / 2)][2];
}

/**
 * Reduces a slice, which must not be empty, to evenly spaced nodes along the middle of its noise
 * band. A hull round the points would follow the outside of the band and overstate the section.
 */
export function findBarkNodes(
  points: Point[],
  spacingM: number,
  minRelativeDensity: number,
): BarkNodes {
  const centers = findBandCenters(points, spacingM).sort((first, second) => second[2] - first[2]);
  const densestFirst = removeCloseNodes(centers, MIN_SEPARATION_SPACINGS * spacingM);
  const typicalPointCount = findTypicalPointCount(densestFirst);
  const minPointCount = minRelativeDensity * typicalPointCount;
  const strongCount = densestFirst.filter((node) => node[2] >= minPointCount).length;
  const nodes = densestFirst.map((node): Point => [node[0], node[1]]);
  const strongNodes = nodes.slice(0, Math.min(strongCount, BARK_NODES.maxCount));
  const findStrongNodes = createRadiusSearch(strongNodes, FRINGE_SPACINGS * spacingM);
  const weakNodes = nodes
    .slice(strongCount, strongCount + BARK_NODES.maxCount)
    .filter((node) => findStrongNodes(node).length === 0);
  return { strongNodes, weakNodes, spacingM, barkDensityPerM: typicalPointCount / (2 * spacingM) };
}
