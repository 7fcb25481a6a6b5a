import { area, difference, FillRule, intersect, type Paths64, union } from 'clipper2-ts';
import { sum } from 'd3-array';

import { offsetRing } from './offsetRing';
import { computeSignedArea, orientCounterClockwise } from './polygon';
import type { Point, Polygon, Region } from './types';

/** Clipper is robust because it works on integers. One unit is a micrometre. */
const UNITS_PER_METRE = 1e6;

/** A ring of an offset that is smaller than this, 0.1 mm², results from rounding. */
const MIN_PATH_AREA = 1e5;

/** Boundaries closer than this count as touching. */
export const TOUCH_TOLERANCE_M = 0.001;

type PathOperation = (subject: Paths64, clip: Paths64, fillRule: FillRule) => Paths64;

/** Runs `operation` near the origin, where products of integer coordinates stay exact. */
function runOperation(operation: PathOperation, subject: Region, clip: Region = []): Region {
  const firstVertex = subject.find((ring) => ring.length > 0)?.[0];
  if (!firstVertex) return [];
  const [originX, originY] = firstVertex.map(Math.round);
  const convertToPaths = (region: Region): Paths64 =>
    region.map((ring) =>
      ring.map((vertex) => ({
        x: Math.round((vertex[0] - originX) * UNITS_PER_METRE),
        y: Math.round((vertex[1] - originY) * UNITS_PER_METRE),
      })),
    );
  return operation(convertToPaths(subject), convertToPaths(clip), FillRule.NonZero).map((path) =>
    path.map(({ x, y }): Point => [originX + x / UNITS_PER_METRE, originY + y / UNITS_PER_METRE]),
  );
}

/** Returns the pieces that two polygons have in common. */
export function intersectPolygons(first: Polygon, second: Polygon): Region {
  return runOperation(intersect, [first], [second]);
}

/** Returns the area that `polygon` encloses, in which a self-crossing loop counts once. */
export function computeEnclosedArea(polygon: Polygon): number {
  return sum(runOperation(union, [polygon]), computeSignedArea);
}

/** Returns `region` without the area covered by any of `polygons`, which may wind either way. */
export function subtractPolygons(region: Region, polygons: Polygon[]): Region {
  return polygons.reduce<Region>(
    (remainder, polygon) => runOperation(difference, remainder, [polygon]),
    region,
  );
}

/** Moves the boundary of `region` outwards by `distanceM`, or inwards when it is negative. */
export function offsetRegion(region: Region, distanceM: number): Region {
  const rings = region.length === 1 ? region.map(orientCounterClockwise) : region;
  return runOperation(
    (paths) =>
      union(paths, FillRule.Positive).filter((path) => Math.abs(area(path)) > MIN_PATH_AREA),
    rings.map((ring) => offsetRing(ring, distanceM)),
  );
}

/** Removes the parts of `region` that are narrower than `TOUCH_TOLERANCE_M`. */
export function removeSlivers(region: Region): Region {
  return offsetRegion(offsetRegion(region, -TOUCH_TOLERANCE_M / 2), TOUCH_TOLERANCE_M / 2);
}

/** Returns whether `inner` lies inside `outer`. Their boundaries may touch. */
export function isPolygonInside(inner: Polygon, outer: Polygon): boolean {
  return removeSlivers(subtractPolygons([inner], [outer])).length === 0;
}
