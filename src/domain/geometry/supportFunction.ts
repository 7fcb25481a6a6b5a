import { bisectLeft } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import { convertToDegrees } from '@/domain/numbers';

import { normaliseBearing } from './bearings';
import { removeRepeatedVertices } from './polygon';
import { getBearingVector } from './transforms';
import type { Point } from './types';

/** Returns a function that gives how far `points` extend from the origin towards a bearing. */
export function createSupportFunction(points: Point[]): (bearingDeg: number) => number {
  // d3 assumes that y points down, so this hull winds clockwise.
  const hull = removeRepeatedVertices(polygonHull(points) ?? points);
  const edges = hull
    .map((start, index) => {
      const end = hull[(index + 1) % hull.length];
      const normalRad = Math.atan2(start[1] - end[1], end[0] - start[0]);
      return { start, normalDeg: normaliseBearing(convertToDegrees(normalRad)) };
    })
    .sort((first, second) => first.normalDeg - second.normalDeg);
  const normalsDeg = edges.map(({ normalDeg }) => normalDeg);

  return (bearingDeg) => {
    // A vertex is the farthest for every bearing between the outward normals of its two edges.
    const { start } = edges[bisectLeft(normalsDeg, normaliseBearing(bearingDeg)) % edges.length];
    const direction = getBearingVector(bearingDeg);
    return start[0] * direction[0] + start[1] * direction[1];
  };
}
