import { offsetRegion } from '@/domain/geometry/clipping';
import { computeDistanceToEdge } from '@/domain/geometry/distances';
import { listEdges } from '@/domain/geometry/edges';
import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { SPURS } from '@/domain/pointCloud/parameters';

/**
 * Returns whether `outline` has a narrow projection, which would set its farthest fibre. A scan
 * cannot tell a rib of wood from a stake, an ivy stem or a twig against the bark.
 */
export function hasSpur(outline: Polygon): boolean {
  const radiusM = computeEquivalentRadius(computeArea(outline));
  const halfWidthM = Math.min(SPURS.maxWidthM, SPURS.maxWidthPerRadius * radiusM) / 2;
  const coreEdges = offsetRegion([outline], -halfWidthM).flatMap(listEdges);
  const maxDistanceM = halfWidthM + SPURS.minLengthPerRadius * radiusM;
  return outline.some((vertex) =>
    coreEdges.every((edge) => computeDistanceToEdge(vertex, edge) > maxDistanceM),
  );
}
