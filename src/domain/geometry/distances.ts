import { clampNumber } from '@/domain/numbers';

import { type Edge, listEdges } from './edges';
import type { Point, Polygon } from './types';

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

/** Returns the shortest distance from any of `points` to the boundary of `polygon`. */
function computeDistanceToBoundary(points: Point[], polygon: Polygon): number {
  const edges = listEdges(polygon);
  let distance = Infinity;
  for (const point of points) {
    const [x, y] = point;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      if (edge.minX - x > distance || x - edge.maxX > distance) continue;
      if (edge.minY - y > distance || y - edge.maxY > distance) continue;
      distance = Math.min(distance, computeDistanceToEdge(point, edge));
    }
  }
  return distance;
}

/** Returns the shortest distance between the boundaries of two polygons that do not cross. */
export function computeBoundaryDistance(first: Polygon, second: Polygon): number {
  return Math.min(
    computeDistanceToBoundary(first, second),
    computeDistanceToBoundary(second, first),
  );
}
