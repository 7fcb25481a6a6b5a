import { polygonArea, polygonCentroid, polygonLength } from 'd3-polygon';

import { translatePolygon } from './transforms';
import type { Bounds, Point, Polygon } from './types';

/** Coordinates in metres that differ by less than this differ only by rounding. */
const COORDINATE_TOLERANCE = 1e-9;

/** Moves the first vertex to the origin: products of map coordinates lose all precision. */
function moveToOrigin(polygon: Polygon): Polygon {
  const [originX, originY] = polygon[0];
  return translatePolygon(polygon, [-originX, -originY]);
}

/** Returns the area, positive when `polygon` winds counter-clockwise. */
export function computeSignedArea(polygon: Polygon): number {
  // d3 assumes that y points down.
  return polygon.length < 3 ? 0 : -polygonArea(moveToOrigin(polygon));
}

export function computeArea(polygon: Polygon): number {
  return Math.abs(computeSignedArea(polygon));
}

export function orientCounterClockwise(polygon: Polygon): Polygon {
  return computeSignedArea(polygon) < 0 ? [...polygon].reverse() : polygon;
}

/** Returns the centroid of `polygon`, whose area must not be zero. */
export function computeCentroid(polygon: Polygon): Point {
  const [x, y] = polygonCentroid(moveToOrigin(polygon));
  const [originX, originY] = polygon[0];
  return [originX + x, originY + y];
}

export function computePerimeter(polygon: Polygon): number {
  return polygonLength(polygon);
}

/** Returns the radius of the circle whose area is `area`. */
export function computeEquivalentRadius(area: number): number {
  return Math.sqrt(area / Math.PI);
}

export function computeBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** Returns the longer side of `bounds`. */
export function computeSpan({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

/** Removes each vertex that equals the next one, including a repeated closing vertex. */
export function removeRepeatedVertices(polygon: Polygon): Polygon {
  return polygon.filter((vertex, index) => {
    const nextVertex = polygon[(index + 1) % polygon.length];
    const isRepeated =
      Math.abs(vertex[0] - nextVertex[0]) < COORDINATE_TOLERANCE &&
      Math.abs(vertex[1] - nextVertex[1]) < COORDINATE_TOLERANCE;
    return !isRepeated;
  });
}
