import { type Edge, listEdges } from './edges';
import { subtractPoints } from './points';
import { removeRepeatedVertices } from './polygon';
import type { Point, Polygon } from './types';

/** Returns the point where two edges cross or touch, or null if they are disjoint or parallel. */
function findEdgeIntersection(first: Edge, second: Edge): Point | null {
  if (first.minY > second.maxY || second.minY > first.maxY) return null;
  const firstVector = subtractPoints(first.end, first.start);
  const secondVector = subtractPoints(second.end, second.start);
  const determinant = computeCrossProduct(firstVector, secondVector);
  if (determinant === 0) return null;

  const startOffset = subtractPoints(second.start, first.start);
  const firstFraction = computeCrossProduct(startOffset, secondVector) / determinant;
  const secondFraction = computeCrossProduct(startOffset, firstVector) / determinant;
  if (firstFraction < 0 || firstFraction > 1 || secondFraction < 0 || secondFraction > 1)
    return null;
  return [
    first.start[0] + firstFraction * firstVector[0],
    first.start[1] + firstFraction * firstVector[1],
  ];
}

function computeCrossProduct(first: Point, second: Point): number {
  return first[0] * second[1] - first[1] * second[0];
}

function areAdjacent(first: Edge, second: Edge, edgeCount: number): boolean {
  const indexDistance = Math.abs(first.index - second.index);
  return indexDistance === 1 || indexDistance === edgeCount - 1;
}

/** Returns a point where two non-adjacent edges of `polygon` cross or touch, or null. */
export function findSelfIntersection(polygon: Polygon): Point | null {
  const edges = listEdges(removeRepeatedVertices(polygon)).sort((a, b) => a.minX - b.minX);
  for (let firstIndex = 0; firstIndex < edges.length; firstIndex++) {
    const first = edges[firstIndex];
    for (let secondIndex = firstIndex + 1; secondIndex < edges.length; secondIndex++) {
      const second = edges[secondIndex];
      if (second.minX > first.maxX) break;
      if (areAdjacent(first, second, edges.length)) continue;
      const intersection = findEdgeIntersection(first, second);
      if (intersection) return intersection;
    }
  }
  return null;
}
