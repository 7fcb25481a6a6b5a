import type { Point, Polygon } from './types';

/** An inscribed polygon with this many vertices has 99.9% of the true section modulus. */
const ELLIPSE_VERTEX_COUNT = 128;

export function createEllipse(radiusX: number, radiusY: number, center: Point = [0, 0]): Polygon {
  const [centerX, centerY] = center;
  return Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / ELLIPSE_VERTEX_COUNT;
    return [centerX + radiusX * Math.cos(angleRad), centerY + radiusY * Math.sin(angleRad)];
  });
}

export function createCircle(radius: number, center?: Point): Polygon {
  return createEllipse(radius, radius, center);
}
