import { cross, min, range } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { scaleLinear } from 'd3-scale';

import { computeDistanceToEdge } from '@/domain/geometry/distances';
import { listEdges } from '@/domain/geometry/edges';
import {
  computeArea,
  computeBounds,
  computeCentroid,
  computeEquivalentRadius,
} from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';

const GRID_STEPS_PER_RADIUS = 20;

/**
 * Returns a tomography CSV for a stem with `outline` and central decay, whose radius is about
 * `decayExtent` of the stem's.
 */
export function generateTomogram(outline: Polygon, decayExtent: number): string {
  const radiusM = computeEquivalentRadius(computeArea(outline));
  const [centerX, centerY] = computeCentroid(outline);
  const edges = listEdges(outline);
  const getVelocityMs = scaleLinear(
    [0, decayExtent - 0.1, decayExtent + 0.05, 1],
    [420, 740, 1290, 1540],
  ).clamp(true);

  /** Runs from 0 at the centre to about 1 at the bark, partly following the flutes. */
  function getRelativeRadius([x, y]: Point): number {
    const depthM = min(edges, (edge) => computeDistanceToEdge([x, y], edge)) ?? 0;
    const distanceM = Math.hypot(x - centerX, y - centerY);
    const ovality = 1 - 0.06 * Math.sin(2 * Math.atan2(y - centerY, x - centerX));
    return (ovality * (distanceM / (distanceM + depthM) + distanceM / radiusM)) / 2;
  }

  const { minX, minY, maxX, maxY } = computeBounds(outline);
  const stepM = radiusM / GRID_STEPS_PER_RADIUS;
  const rows = cross(range(minX, maxX, stepM), range(minY, maxY, stepM))
    .filter((point) => polygonContains(outline, point))
    .map(([x, y]) => [
      x.toFixed(4),
      y.toFixed(4),
      getVelocityMs(getRelativeRadius([x, y])).toFixed(0),
    ]);
  return ['x_m,y_m,velocity_ms', ...rows.map((row) => row.join(','))].join('\n');
}
