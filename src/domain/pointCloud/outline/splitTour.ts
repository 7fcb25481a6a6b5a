import { CLUTTER, OUTLINE } from '@/domain/pointCloud/parameters';

import type { DistanceMatrix, Tour } from './findShortestTour';

/**
 * Finds the two edges a–b and c–d whose replacement by a–d and b–c, which closes two separate
 * loops, saves the most length. Returns the tour indices of b and d, or null if none saves enough.
 */
function findBestSplit(
  tour: Tour,
  distances: DistanceMatrix,
  spacingM: number,
): [start: number, end: number] | null {
  const nodeCount = tour.length;
  let bestSavingM = CLUTTER.minDetourSpacings * spacingM;
  let bestSplit: [number, number] | null = null;
  for (let start = 1; start < nodeCount; start += 1) {
    const fromA = distances[tour[start - 1]];
    const fromB = distances[tour[start]];
    const firstEdgeM = fromA[tour[start]];
    for (let end = start + 1; end <= nodeCount; end += 1) {
      const c = tour[end - 1];
      const d = tour[end % nodeCount];
      const savingM = firstEdgeM + distances[c][d] - fromA[d] - fromB[c];
      if (savingM <= bestSavingM) continue;

      // A few nodes roughly in line with a gap are sparse bark, not clutter.
      const innerCount = end - start;
      const isFragment = Math.min(innerCount, nodeCount - innerCount) < OUTLINE.minNodeCount;
      const gapM = innerCount < nodeCount / 2 ? fromA[d] : fromB[c];
      if (isFragment && savingM < CLUTTER.minDetourFraction * gapM) continue;
      bestSavingM = savingM;
      bestSplit = [start, end];
    }
  }
  return bestSplit;
}

/**
 * Cuts a tour wherever it travels out and back between separate things: two stems, or a stem
 * and a twig. Returns the loops that have enough nodes to be a stem.
 */
export function splitTour(tour: Tour, distances: DistanceMatrix, spacingM: number): Tour[] {
  if (tour.length < OUTLINE.minNodeCount) return [];
  const split = findBestSplit(tour, distances, spacingM);
  if (!split) return [tour];
  const [start, end] = split;
  const loops = [tour.slice(start, end), [...tour.slice(0, start), ...tour.slice(end)]];
  return loops.flatMap((loop) => splitTour(loop, distances, spacingM));
}
