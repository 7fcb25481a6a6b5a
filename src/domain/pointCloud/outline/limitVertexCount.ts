import { minIndex } from 'd3-array';

import { computeArea } from '@/domain/geometry/polygon';
import { OUTLINE } from '@/domain/pointCloud/parameters';

import type { RingVertex } from './completeGaps';

/** Returns the area that removing a vertex changes. The ends of a gap are removed last. */
function computeRemovalCost(ring: RingVertex[], index: number): number {
  const previous = ring[(index + ring.length - 1) % ring.length];
  const next = ring[(index + 1) % ring.length];
  if (previous.isInferred !== ring[index].isInferred) return Number.MAX_VALUE;
  return computeArea([previous.point, ring[index].point, next.point]);
}

/** Visvalingam's simplification: removes the flattest vertices until few enough remain. */
export function limitVertexCount(fullRing: RingVertex[]): RingVertex[] {
  if (fullRing.length <= OUTLINE.maxVertexCount) return fullRing;
  const ring = [...fullRing];
  const costs = ring.map((_, index) => computeRemovalCost(ring, index));
  while (ring.length > OUTLINE.maxVertexCount) {
    const index = minIndex(costs);
    ring.splice(index, 1);
    costs.splice(index, 1);
    for (const neighbour of [(index + ring.length - 1) % ring.length, index % ring.length]) {
      costs[neighbour] = computeRemovalCost(ring, neighbour);
    }
  }
  return ring;
}
