import type { Polygon } from '@/domain/geometry/types';
import { CLUTTER, OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';

import { findRoundCenter } from './findRoundCenter';
import { findCloseEdgePairs, type EdgePair } from './tourEdges';

/** Replacing edges a–b and c–d with a–d and b–c closes two separate loops. */
interface Split extends EdgePair {
  savingM: number;
  /** The longer of a–b and c–d. */
  gapM: number;
  /** The shorter of the two. */
  clearanceM: number;
}

function measureSplit(tour: Polygon, { first, second }: EdgePair): Split {
  const a = tour[first];
  const b = tour[first + 1];
  const c = tour[second];
  const d = tour[(second + 1) % tour.length];
  const firstEdgeM = computePlanDistance(a, b);
  const secondEdgeM = computePlanDistance(c, d);
  const savingM = firstEdgeM + secondEdgeM - computePlanDistance(a, d) - computePlanDistance(b, c);
  return {
    first,
    second,
    savingM,
    gapM: Math.max(firstEdgeM, secondEdgeM),
    clearanceM: Math.min(firstEdgeM, secondEdgeM),
  };
}

function cutLoops(tour: Polygon, { first, second }: EdgePair): Polygon[] {
  return [
    tour.slice(first + 1, second + 1),
    [...tour.slice(0, first + 1), ...tour.slice(second + 1)],
  ];
}

/**
 * A part that lies roughly in line with a gap is sparse bark, or a buttress seen from one side.
 * It stays, unless it is a round stem itself.
 */
function separatesObjects(tour: Polygon, split: Split): boolean {
  if (split.savingM >= CLUTTER.minSavingPerGap * split.gapM) return true;
  return cutLoops(tour, split).every(
    (loop) => loop.length >= OUTLINE.minNodeCount && findRoundCenter(loop),
  );
}

/** Lists the two edges that meet at each node. Splitting there removes that node alone. */
function listAdjacentEdgePairs(tour: Polygon): EdgePair[] {
  return tour.map((_, index) =>
    index === 0 ? { first: 0, second: tour.length - 1 } : { first: index - 1, second: index },
  );
}

/**
 * Cuts a tour wherever it travels out and back between separate things: two stems, or a stem
 * and a twig. Parts nearer than `minClearanceM` stay joined.
 * Returns the loops that have enough nodes to be a stem.
 */
export function splitTour(tour: Polygon, spacingM: number, minClearanceM = 0): Polygon[] {
  if (tour.length < OUTLINE.minNodeCount) return [];
  const split = [...findCloseEdgePairs(tour), ...listAdjacentEdgePairs(tour)]
    .map((pair) => measureSplit(tour, pair))
    .filter(({ savingM }) => savingM >= CLUTTER.minSavingSpacings * spacingM)
    .filter(({ clearanceM }) => clearanceM >= minClearanceM)
    .sort((first, second) => second.savingM - first.savingM)
    .find((candidate) => separatesObjects(tour, candidate));
  return split
    ? cutLoops(tour, split).flatMap((loop) => splitTour(loop, spacingM, minClearanceM))
    : [tour];
}
