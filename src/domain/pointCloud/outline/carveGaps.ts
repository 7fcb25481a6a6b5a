import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { PLANKS } from '@/domain/pointCloud/parameters';
import {
  computeOuterRadius,
  computePlanDistance,
  computePlanMean,
} from '@/domain/pointCloud/planGrid';

/** Shares of the way from a gap to the core, the deepest first. */
const DEPTH_FRACTIONS = [1, 0.75, 0.5, 0.25];

/** Bends the edge from `start` to `end` toward `center`, as far as the bark beside it allows. */
function carveGap(
  ring: Polygon,
  [start, end]: Point[],
  center: Point,
  coreRadiusM: number,
): Polygon {
  const [x, y] = computePlanMean([start, end]);
  const coreFraction = 1 - coreRadiusM / computePlanDistance([x, y], center);
  if (coreFraction <= 0) return ring;
  const candidates = DEPTH_FRACTIONS.map((depthFraction) => {
    const fraction = depthFraction * coreFraction;
    const apex: Point = [x + fraction * (center[0] - x), y + fraction * (center[1] - y)];
    return ring.flatMap((vertex) => (vertex === start ? [start, apex] : [vertex]));
  });
  const areaM2 = computeArea(ring);
  return (
    candidates.find(
      (candidate) => computeArea(candidate) < areaM2 && !findSelfIntersection(candidate),
    ) ?? ring
  );
}

/**
 * Where the scanner saw only one face of each plank, a tour jumps from tip to tip and encloses the
 * air between them. This takes every such gap to be a flute.
 */
export function carveGaps(ring: Polygon): Polygon {
  const center = computePlanMean(ring);
  const coreRadiusM = PLANKS.coreRadiusFraction * computeOuterRadius(ring, center);
  const runsAcrossFlute = ([start, end]: Point[]): boolean => {
    const radialM = computePlanDistance(start, center) - computePlanDistance(end, center);
    return computePlanDistance(start, end) > Math.hypot(radialM, PLANKS.maxShadowM);
  };
  return ring
    .map((start, index) => [start, ring[(index + 1) % ring.length]])
    .filter(runsAcrossFlute)
    .reduce((carved, edge) => carveGap(carved, edge, center, coreRadiusM), ring);
}
