import { polygonHull } from 'd3-polygon';

import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';

import type { VelocityPoint } from './types';

const STRIP_COUNT = 256;

/** Rounding gives collinear points a hull of about 1e-18 m². */
const MIN_HULL_AREA_M2 = 1e-10;

/** Returns, for each strip, the lowest value that both an earlier and a later strip reach. */
function findEnclosingMinima(stripMinima: number[]): number[] {
  return stripMinima.map((_, index) =>
    Math.max(Math.min(...stripMinima.slice(0, index)), Math.min(...stripMinima.slice(index + 1))),
  );
}

/**
 * Drops points that have another point in each of their four quadrants and so cannot be on the
 * hull. This takes linear time, and leaves the hull's sort a few percent of a large file.
 */
function dropInteriorPoints(points: VelocityPoint[]): VelocityPoint[] {
  let minY = Infinity;
  let maxY = -Infinity;
  points.forEach(({ yM }) => {
    if (yM < minY) minY = yM;
    if (yM > maxY) maxY = yM;
  });
  const stripsPerMetre = maxY > minY ? (STRIP_COUNT - 1) / (maxY - minY) : 0;

  const minXs = new Array<number>(STRIP_COUNT).fill(Infinity);
  const maxXs = new Array<number>(STRIP_COUNT).fill(-Infinity);
  const stripIndices = new Uint16Array(points.length);
  points.forEach(({ xM, yM }, index) => {
    const stripIndex = Math.floor((yM - minY) * stripsPerMetre);
    stripIndices[index] = stripIndex;
    if (xM < minXs[stripIndex]) minXs[stripIndex] = xM;
    if (xM > maxXs[stripIndex]) maxXs[stripIndex] = xM;
  });

  const negate = (value: number): number => -value;
  const interiorMinXs = findEnclosingMinima(minXs);
  const interiorMaxXs = findEnclosingMinima(maxXs.map(negate)).map(negate);
  return points.filter(
    ({ xM }, index) =>
      xM <= interiorMinXs[stripIndices[index]] || xM >= interiorMaxXs[stripIndices[index]],
  );
}

/** Returns the convex hull of `points`, or null when they enclose no area. */
export function findPointHull(points: VelocityPoint[]): Polygon | null {
  const hull = polygonHull(dropInteriorPoints(points).map(({ xM, yM }): Point => [xM, yM]));
  return hull && computeArea(hull) > MIN_HULL_AREA_M2 ? hull : null;
}
