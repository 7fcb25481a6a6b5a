import { range } from 'd3-array';

import { clampNumber } from '@/domain/numbers';

import { type Edge, listEdges } from './edges';
import { computeBounds } from './polygon';
import type { Bounds, Point, Polygon } from './types';

const EDGES_PER_GROUP = 12;

export function computeDistanceToEdge(point: Point, { start, end }: Edge): number {
  const edgeX = end[0] - start[0];
  const edgeY = end[1] - start[1];
  const pointX = point[0] - start[0];
  const pointY = point[1] - start[1];
  const squaredLength = edgeX * edgeX + edgeY * edgeY;
  const projection = squaredLength === 0 ? 0 : (pointX * edgeX + pointY * edgeY) / squaredLength;
  const fraction = clampNumber(projection, 0, 1);
  return Math.hypot(pointX - fraction * edgeX, pointY - fraction * edgeY);
}

/** Splits the boundary into runs of consecutive edges, so that a search can skip a whole run. */
function groupEdges(polygon: Polygon): { bounds: Bounds; edges: Edge[] }[] {
  const allEdges = listEdges(polygon);
  return range(0, allEdges.length, EDGES_PER_GROUP).map((startIndex) => {
    const edges = allEdges.slice(startIndex, startIndex + EDGES_PER_GROUP);
    return { bounds: computeBounds([edges[0].start, ...edges.map(({ end }) => end)]), edges };
  });
}

function isNearBounds(x: number, y: number, bounds: Bounds, distance: number): boolean {
  const gapX = Math.max(bounds.minX - x, x - bounds.maxX, 0);
  if (gapX >= distance) return false;
  const gapY = Math.max(bounds.minY - y, y - bounds.maxY, 0);
  return gapX * gapX + gapY * gapY < distance * distance;
}

/** Returns the shortest distance from `points` to the boundary of `polygon`, up to `maxDistance`. */
function computeDistanceToBoundary(points: Point[], polygon: Polygon, maxDistance: number): number {
  const groups = groupEdges(polygon);
  let distance = maxDistance;
  points.forEach((point) => {
    const [x, y] = point;
    groups.forEach(({ bounds, edges }) => {
      if (!isNearBounds(x, y, bounds, distance)) return;
      edges.forEach((edge) => {
        if (!isNearBounds(x, y, edge, distance)) return;
        distance = Math.min(distance, computeDistanceToEdge(point, edge));
      });
    });
  });
  return distance;
}

/** Returns the shortest distance between the boundaries of two polygons that do not cross. */
export function computeBoundaryDistance(first: Polygon, second: Polygon): number {
  const distanceFromFirst = computeDistanceToBoundary(first, second, Infinity);
  return computeDistanceToBoundary(second, first, distanceFromFirst);
}
