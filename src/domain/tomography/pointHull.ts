import { polygonHull } from 'd3-polygon';

import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';

import type { FilePosition } from './types';

const STRIP_COUNT = 256;

/** Rounding gives collinear points a hull of about 1e-18 m². */
const MIN_HULL_AREA_M2 = 1e-10;

/** Returns, for each strip, the lowest value that both an earlier and a later strip reach. */
function findEnclosingMinima(stripMinima: number[]): number[] {
  return stripMinima.map((_, index) =>
    Math.max(Math.min(...stripMinima.slice(0, index)), Math.min(...stripMinima.slice(index + 1))),
  );
}

function findRangeY(points: FilePosition[]): { minY: number; maxY: number } {
  let minY = Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { yM } = points[index];
    if (yM < minY) minY = yM;
    if (yM > maxY) maxY = yM;
  }
  return { minY, maxY };
}

/** Sorts `points` into horizontal strips, and finds the lowest and highest x in each strip. */
function measureStrips(points: FilePosition[]): {
  stripIndices: Uint16Array;
  minXs: number[];
  maxXs: number[];
} {
  const { minY, maxY } = findRangeY(points);
  const stripsPerMetre = maxY > minY ? (STRIP_COUNT - 1) / (maxY - minY) : 0;
  const stripIndices = new Uint16Array(points.length);
  const minXs = new Array<number>(STRIP_COUNT).fill(Infinity);
  const maxXs = new Array<number>(STRIP_COUNT).fill(-Infinity);
  for (let index = 0; index < points.length; index++) {
    const { xM, yM } = points[index];
    const stripIndex = Math.floor((yM - minY) * stripsPerMetre);
    stripIndices[index] = stripIndex;
    if (xM < minXs[stripIndex]) minXs[stripIndex] = xM;
    if (xM > maxXs[stripIndex]) maxXs[stripIndex] = xM;
  }
  return { stripIndices, minXs, maxXs };
}

/**
 * Drops points that have another point in each of their four quadrants and so cannot be on the
 * hull. This takes linear time, and leaves the hull's sort a few percent of a large file.
 */
function dropInteriorPoints(points: FilePosition[]): Point[] {
  const { stripIndices, minXs, maxXs } = measureStrips(points);
  const negateValue = (value: number): number => -value;
  const interiorMinXs = findEnclosingMinima(minXs);
  const interiorMaxXs = findEnclosingMinima(maxXs.map(negateValue)).map(negateValue);

  const candidates: Point[] = [];
  for (let index = 0; index < points.length; index++) {
    const { xM } = points[index];
    const stripIndex = stripIndices[index];
    if (xM <= interiorMinXs[stripIndex] || xM >= interiorMaxXs[stripIndex]) {
      candidates.push([xM, points[index].yM]);
    }
  }
  return candidates;
}

/** Returns the convex hull of `points`, or null when they enclose no area. */
export function findPointHull(points: FilePosition[]): Polygon | null {
  const hull = polygonHull(dropInteriorPoints(points));
  return hull && computeArea(hull) > MIN_HULL_AREA_M2 ? hull : null;
}
