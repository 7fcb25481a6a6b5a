import { convertToRadians } from '@/domain/numbers';

import type { Point, Polygon } from './types';

export function translatePolygon(polygon: Polygon, [offsetX, offsetY]: Point): Polygon {
  return polygon.map((vertex) => [vertex[0] + offsetX, vertex[1] + offsetY]);
}

/** Rotates `polygon` counter-clockwise by `angleDeg` about `center`. */
export function rotatePolygon(polygon: Polygon, angleDeg: number, center: Point = [0, 0]): Polygon {
  const [centerX, centerY] = center;
  const cos = Math.cos(convertToRadians(angleDeg));
  const sin = Math.sin(convertToRadians(angleDeg));
  return polygon.map(([x, y]) => [
    centerX + (x - centerX) * cos - (y - centerY) * sin,
    centerY + (x - centerX) * sin + (y - centerY) * cos,
  ]);
}

/** Returns the unit vector `bearingDeg` clockwise from north, where x is east and y is north. */
export function getBearingVector(bearingDeg: number): Point {
  const bearingRad = convertToRadians(bearingDeg);
  return [Math.sin(bearingRad), Math.cos(bearingRad)];
}
