import { range } from 'd3-array';

import { getBearingVector } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';

export function createRectangle(minX: number, minY: number, maxX: number, maxY: number): Polygon {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

/** Parses vertices in the format of SVG's `points` attribute, such as "0,0 1,0 0,1". */
export function parsePolygon(points: string): Polygon {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',').map(Number);
    return [x, y];
  });
}

/** Returns one vertex per degree of bearing, both ends included. */
export function createArc(radius: number, startDeg: number, endDeg: number): Polygon {
  return range(startDeg, endDeg + 1).map((bearingDeg) => {
    const [x, y] = getBearingVector(bearingDeg);
    return [radius * x, radius * y];
  });
}

/** Returns a 128-vertex outline whose radius varies by `fluteDepth`, as a share of `radius`. */
export function createFlutedOutline(
  radius: number,
  fluteCount: number,
  fluteDepth: number,
): Polygon {
  return range(0, 2 * Math.PI, Math.PI / 64).map((angleRad) => {
    const distance = radius * (1 + fluteDepth * Math.cos(fluteCount * angleRad));
    return [distance * Math.cos(angleRad), distance * Math.sin(angleRad)];
  });
}
