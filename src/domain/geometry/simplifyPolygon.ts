import simplify from 'simplify-js';

import type { Polygon } from './types';

/** Removes vertices by Douglas–Peucker, moving the boundary by at most `tolerance`. */
export function simplifyPolygon(polygon: Polygon, tolerance: number): Polygon {
  const vertices = polygon.map(([x, y]) => ({ x, y }));
  const keptVertices = simplify(vertices, tolerance, true);
  return keptVertices.length < 3 ? polygon : keptVertices.map(({ x, y }) => [x, y]);
}
