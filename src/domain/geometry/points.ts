import type { Point } from './types';

export function addPoints(first: Point, second: Point): Point {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractPoints(first: Point, second: Point): Point {
  return [first[0] - second[0], first[1] - second[1]];
}

export function scalePoint(point: Point, factor: number): Point {
  return [point[0] * factor, point[1] * factor];
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}
