import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { CLUTTER } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

import { computeEdgeLengths } from './tourEdges';

function isWall(run: Point[], minGapM: number): boolean {
  const start = run[0];
  const end = run[run.length - 1];
  const lengthM = computePlanDistance(start, end);
  const isOnLine = (node: Point): boolean =>
    (2 * computeArea([start, end, node])) / lengthM <= CLUTTER.wallToleranceM;
  return (
    lengthM >= CLUTTER.minWallLengthM &&
    run.every(isOnLine) &&
    computeEdgeLengths(run)
      .slice(0, -1)
      .every((edgeM) => edgeM <= minGapM)
  );
}

/** Removes the long straight runs of `tour`, which are walls and fences beside the tree. */
export function removeWalls(tour: Polygon, spacingM: number, minGapM: number): Polygon {
  const runNodeCount = Math.ceil(CLUTTER.minWallLengthM / spacingM) + 1;
  const wallNodes = new Set<Point>();
  for (let index = 0; index + runNodeCount <= tour.length; index += 1) {
    const run = tour.slice(index, index + runNodeCount);
    if (isWall(run, minGapM)) run.forEach((node) => wallNodes.add(node));
  }
  return tour.filter((node) => !wallNodes.has(node));
}
