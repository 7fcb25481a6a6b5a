import { sort } from 'd3-array';
import { polygonContains } from 'd3-polygon';

import { computeArea } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { OUTLINE } from '@/domain/pointCloud/parameters';

import { carvePockets } from './carvePockets';
import { fillGaps } from './fillGaps';
import type { BarkNodes } from './findBarkNodes';
import { findShortestTour, shortenTour } from './findShortestTour';
import { splitTour } from './splitTour';

function findInnerNodes(ring: Polygon, nodes: Point[]): Point[] {
  const ringNodes = new Set(ring);
  return nodes.filter((node) => !ringNodes.has(node) && polygonContains(ring, node));
}

/** Joins the nodes into hollow loops, which may or may not be stems. The largest comes first. */
export function traceLoops({ strongNodes, weakNodes, spacingM }: BarkNodes): Polygon[] {
  if (strongNodes.length < OUTLINE.minNodeCount) return [];
  const minGapM = OUTLINE.minGapSpacings * spacingM;
  const strongTour = findShortestTour(strongNodes);
  const filledTour = fillGaps(strongTour, weakNodes, minGapM);
  const tour = filledTour.length > strongTour.length ? shortenTour(filledTour) : strongTour;
  const loops = splitTour(tour, spacingM)
    .map((ring) => carvePockets(ring, findInnerNodes(ring, strongNodes), minGapM))
    .filter(
      (ring) =>
        findInnerNodes(ring, strongNodes).length <= OUTLINE.maxInnerNodeFraction * ring.length,
    );
  return sort(loops, (ring) => -computeArea(ring));
}
