import { bisect, cumsum } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { BARK_NODES } from '@/domain/pointCloud/parameters';
import { computePlanMean, createRadiusSearch, groupByCell } from '@/domain/pointCloud/planGrid';

/** A position and the number of slice points within one spacing of it. */
type WeightedNode = [x: number, y: number, pointCount: number];

export interface BarkNodes {
  /** Nodes that have about as many points as typical bark, or that lie in a row. */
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

/** Returns whether `nodes` spread along one direction, by the eigenvalues of their covariance. */
function isRow(nodes: WeightedNode[]): boolean {
  if (nodes.length < BARK_NODES.minRowNodeCount) return false;
  const center = computePlanMean(nodes);
  const sums = { xx: 0, xy: 0, yy: 0 };
  for (const node of nodes) {
    const x = node[0] - center[0];
    const y = node[1] - center[1];
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
  }
  const anisotropy = Math.hypot(sums.xx - sums.yy, 2 * sums.xy) / (sums.xx + sums.yy);
  return anisotropy >= BARK_NODES.minRowAnisotropy;
}

/**
 * Reduces a slice, which must not be empty, to evenly spaced nodes along the middle of its noise
 * band. A hull round the points would follow the outside of the band and overstate the section.
 */
export function findBarkNodes(points: Point[], spacingM: number): BarkNodes {
  const centers = findBandCenters(points, spacingM).sort((first, second) => second[2] - first[2]);
  const densestFirst = removeCloseNodes(centers, MIN_SEPARATION_SPACINGS * spacingM);
  const typicalPointCount = findTypicalPointCount(densestFirst);
  const minPointCount = BARK_NODES.minRelativeDensity * typicalPointCount;
  const denseNodes = densestFirst.filter((node) => node[2] >= minPointCount);
  const findDenseNodes = createRadiusSearch(denseNodes, FRINGE_SPACINGS * spacingM);
  const sparseNodes = densestFirst
    .slice(denseNodes.length)
    .filter((node) => findDenseNodes(node).length === 0);
  const findNearbyNodes = createRadiusSearch(sparseNodes, BARK_NODES.rowRadiusSpacings * spacingM);
  const weakNodes = new Set(sparseNodes.filter((node) => !isRow(findNearbyNodes(node))));
  const convertToPoints = (nodes: WeightedNode[]): Point[] =>
    nodes.slice(0, BARK_NODES.maxCount).map((node) => [node[0], node[1]]);
  return {
    strongNodes: convertToPoints([
      ...denseNodes,
      ...sparseNodes.filter((node) => !weakNodes.has(node)),
    ]),
    weakNodes: convertToPoints([...weakNodes]),
    spacingM,
    barkDensityPerM: typicalPointCount / (2 * spacingM),
  };
}
