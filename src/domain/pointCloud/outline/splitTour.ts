import { greatest } from 'd3-array';

import type { Polygon } from '@/domain/geometry/types';
import { CLUTTER, OUTLINE } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import type { Task } from '@/domain/task';

import { findRoundCenter } from './findRoundCenter';
import { findCloseEdgePairs, type EdgePair } from './tourEdges';

/** Replacing edges a–b and c–d with a–d and b–c closes two separate loops. */
interface Split extends EdgePair {
  savingM: number;
  /** The shorter of a–b and c–d: how close the two parts come. */
  clearanceM: number;
  /** The longer of a–d and b–c: how wide the connection between them is. */
  neckM: number;
  /** The shorter of the two. */
  spanM: number;
}

function measureSplit(tour: Polygon, { first, second }: EdgePair): Split {
  const a = tour[first];
  const b = tour[first + 1];
  const c = tour[second];
  const d = tour[(second + 1) % tour.length];
  const abM = computePlanDistance(a, b);
  const cdM = computePlanDistance(c, d);
  const adM = computePlanDistance(a, d);
  const bcM = computePlanDistance(b, c);
  return {
    first,
    second,
    savingM: abM + cdM - adM - bcM,
    clearanceM: Math.min(abM, cdM),
    neckM: Math.max(adM, bcM),
    spanM: Math.min(adM, bcM),
  };
}

function cutLoops(tour: Polygon, { first, second }: EdgePair): Polygon[] {
  return [
    tour.slice(first + 1, second + 1),
    [...tour.slice(0, first + 1), ...tour.slice(second + 1)],
  ];
}

function separatesObjects(tour: Polygon, split: Split, spacingM: number): boolean {
  const innerCount = split.second - split.first;
  const areBothRings = Math.min(innerCount, tour.length - innerCount) >= OUTLINE.minNodeCount;
  if (areBothRings && split.neckM < CLUTTER.minNeckSpacings * spacingM) return true;

  // A few nodes between two gaps are dropped, not closed into a loop, which saves their span twice.
  const isIsland = !areBothRings && split.clearanceM > OUTLINE.minGapSpacings * spacingM;
  const savingM = isIsland ? split.savingM + 2 * split.spanM : split.savingM;
  if (savingM < CLUTTER.minSavingSpacings * spacingM) return false;

  // A part roughly in line with a gap is sparse bark, unless both parts are arcs of round stems.
  const isInLineWithGap = savingM <= CLUTTER.maxDetourPerGap * split.neckM;
  return !isInLineWithGap || (areBothRings && cutLoops(tour, split).every(findRoundCenter));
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
export function* splitTour(tour: Polygon, spacingM: number, minClearanceM = 0): Task<Polygon[]> {
  if (tour.length < OUTLINE.minNodeCount) return [];
  yield 0;
  const splits = [...findCloseEdgePairs(tour), ...listAdjacentEdgePairs(tour)]
    .map((pair) => measureSplit(tour, pair))
    .filter(
      (candidate) =>
        candidate.clearanceM >= minClearanceM && separatesObjects(tour, candidate, spacingM),
    );
  const split = greatest(splits, ({ savingM }) => savingM);
  if (!split) return [tour];
  const loops: Polygon[] = [];
  for (const loop of cutLoops(tour, split)) {
    loops.push(...(yield* splitTour(loop, spacingM, minClearanceM)));
  }
  return loops;
}
