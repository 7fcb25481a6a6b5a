import { extent } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import { computeArea } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';

import { samplePoints } from './samplePoints';
import type { FilePosition } from './types';

const STRIP_COUNT = 512;

/** A sample of this size encloses about 90% of a larger file. */
const SAMPLE_POINT_COUNT = 2000;

/** Rounding gives collinear points a hull of about 1e-18 m². */
const MIN_HULL_AREA_M2 = 1e-10;

/** Returns, for each index, the highest of the values before it. */
function listPrecedingMaxima(values: number[]): number[] {
  const maxima = [-Infinity];
  values.slice(0, -1).forEach((value, index) => maxima.push(Math.max(maxima[index], value)));
  return maxima;
}

/** Returns, for each strip, the highest value that both an earlier and a later strip reach. */
function listEnclosingMaxima(stripMaxima: number[]): number[] {
  const laterMaxima = listPrecedingMaxima(stripMaxima.toReversed()).reverse();
  return listPrecedingMaxima(stripMaxima).map((max, index) => Math.min(max, laterMaxima[index]));
}

/**
 * Drops the `points` that have one of `enclosingPoints` in each of their four quadrants, and so
 * cannot be on the hull. Horizontal strips make this linear, unlike the hull's own sort.
 */
function dropEnclosedPoints(
  points: FilePosition[],
  enclosingPoints: FilePosition[],
): FilePosition[] {
  const [minY = 0, maxY = 0] = extent(enclosingPoints, ({ yM }) => yM);
  const stripsPerMetre = maxY > minY ? (STRIP_COUNT - 1) / (maxY - minY) : 0;
  const maxEastM = new Array<number>(STRIP_COUNT).fill(-Infinity);
  const maxWestM = new Array<number>(STRIP_COUNT).fill(-Infinity);
  enclosingPoints.forEach(({ xM, yM }) => {
    const stripIndex = Math.floor((yM - minY) * stripsPerMetre);
    if (xM > maxEastM[stripIndex]) maxEastM[stripIndex] = xM;
    if (-xM > maxWestM[stripIndex]) maxWestM[stripIndex] = -xM;
  });

  const maxXs = listEnclosingMaxima(maxEastM);
  const minXs = listEnclosingMaxima(maxWestM).map((westM) => -westM);
  return points.filter(({ xM, yM }) => {
    const stripIndex = Math.floor((yM - minY) * stripsPerMetre);
    const isEnclosed = xM > minXs[stripIndex] && xM < maxXs[stripIndex];
    return !isEnclosed;
  });
}

/** Returns the convex hull of `points`, or null when they enclose no area. */
export function findPointHull(points: FilePosition[]): Polygon | null {
  const outerPoints = dropEnclosedPoints(points, samplePoints(points, SAMPLE_POINT_COUNT));
  const candidates = dropEnclosedPoints(outerPoints, outerPoints);
  const hull = polygonHull(candidates.map(({ xM, yM }) => [xM, yM]));
  return hull && computeArea(hull) > MIN_HULL_AREA_M2 ? hull : null;
}
