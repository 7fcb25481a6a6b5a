import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

/**
 * Returns at most `maxCount` of `points`: one from each run of consecutive points. The choice is
 * pseudorandom, because a fixed stride would skip whole columns of a gridded file.
 */
export function samplePoints<Point>(points: Point[], maxCount: number): Point[] {
  if (points.length <= maxCount) return points;
  const random = randomLcg(1);
  const runLength = points.length / maxCount;
  return range(maxCount).map((index) => points[Math.floor((index + random()) * runLength)]);
}
