import { sort } from 'd3-array';
import { polygonContains } from 'd3-polygon';

import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { OUTLINE, PLANKS } from '@/domain/pointCloud/parameters';
import type { Task } from '@/domain/task';

import { buildGreedyTour } from './buildGreedyTour';
import { carveGaps } from './carveGaps';
import { carvePockets } from './carvePockets';
import { fillGaps } from './fillGaps';
import type { BarkNodes } from './findBarkNodes';
import { findShortestTour, shortenTour } from './findShortestTour';
import { hasShadedPlanks, isFoliage } from './loopShape';
import { removeWalls } from './removeWalls';
import { splitTour } from './splitTour';

function findInnerNodes(ring: Polygon, nodes: Point[]): Point[] {
  const ringNodes = new Set(ring);
  return nodes.filter((node) => !ringNodes.has(node) && polygonContains(ring, node));
}

/** Joins the nodes into hollow loops, which may or may not be stems. The largest comes first. */
export function* traceLoops({ strongNodes, weakNodes, spacingM }: BarkNodes): Task<Polygon[]> {
  if (strongNodes.length < OUTLINE.minNodeCount) return [];
  const minGapM = OUTLINE.minGapSpacings * spacingM;
  const greedyTour = removeWalls(buildGreedyTour(strongNodes), spacingM, minGapM);
  if (greedyTour.length < OUTLINE.minNodeCount || isFoliage(greedyTour)) return [];

  const strongTour = yield* shortenTour(greedyTour);
  yield 0;
  const filledTour = fillGaps(strongTour, weakNodes, minGapM);
  const tour = filledTour.length > strongTour.length ? yield* shortenTour(filledTour) : strongTour;
  let rings = yield* splitTour(tour, spacingM);
  if (rings.some((ring) => hasShadedPlanks(ring, spacingM))) {
    yield 0;
    // Planks are as thin as twigs and shade each other, so every node near such a stem counts.
    const fullTour = yield* findShortestTour([...strongNodes, ...weakNodes]);
    const plankRings = yield* splitTour(fullTour, spacingM, PLANKS.maxShadowM);
    yield 0;
    rings = plankRings.map(carveGaps);
  }
  yield 0;
  const loops = rings
    .map((ring) => carvePockets(ring, findInnerNodes(ring, strongNodes), minGapM))
    .filter(
      (ring) =>
        findInnerNodes(ring, strongNodes).length <= OUTLINE.maxInnerNodeFraction * ring.length,
    );
  return sort(loops, (ring) => -computeArea(ring));
}
