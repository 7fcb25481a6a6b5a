import { polygonContains } from 'd3-polygon';

import { computeArea, computeCentroid } from '@/domain/geometry/polygon';
import { translatePolygon } from '@/domain/geometry/transforms';
import type { Point } from '@/domain/geometry/types';
import { createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { createStemNode, findStems } from './findStems';
import { findStemDirection, followRing } from './followRing';
import { checkStem } from './outline/checkStem';
import type { TracedStem } from './outline/traceStems';
import { BARK_NODES, SIBLINGS } from './parameters';
import { computePlanMean, createRadiusSearch, groupByCell } from './planGrid';
import { getSearchRadius } from './stemAxis';
import type { ExtractedStem, IndexedCloud } from './types';

/** Cuts `stem` again, square to its own axis, since an oblique cut would overstate it. */
function* recutStem(
  scan: IndexedCloud,
  stem: ExtractedStem,
  frame: PlaneFrame,
): Task<ExtractedStem | undefined> {
  const direction = yield* findStemDirection(scan, stem, frame);
  if (!direction) return undefined;
  const node = createStemNode(stem, frame);
  const squareFrame = createPlaneFrame(node.centerM, direction);
  const recut = yield* followRing(scan, node, squareFrame);
  if (!recut) return undefined;
  const { points } = cutSlice(scan, squareFrame, getSearchRadius(node));
  const outline = translatePolygon(recut.outline, computeCentroid(stem.outline));
  return { ...(yield* checkStem(recut, points)), outline };
}

/** Returns the points away from the main stem that are packed about as densely as its bark. */
function selectCandidatePoints(
  points: Point[],
  { outline, spacingM, barkDensityPerM }: TracedStem,
): Point[] {
  const cellSizeM = SIBLINGS.minClearanceSpacings * spacingM;
  const minPointCount = BARK_NODES.minRelativeDensity * barkDensityPerM * cellSizeM;
  const findNearbyVertices = createRadiusSearch(outline, cellSizeM);
  return [...groupByCell(points, cellSizeM).values()]
    .filter(
      (cell) =>
        cell.length >= minPointCount && findNearbyVertices(computePlanMean(cell)).length === 0,
    )
    .flat();
}

/** Finds the other stems among `points`, in the coordinates of `frame`. */
export function* findSiblingStems(
  scan: IndexedCloud,
  frame: PlaneFrame,
  points: Point[],
  mainStem: TracedStem,
): Task<ExtractedStem[]> {
  const minAreaM2 = SIBLINGS.minAreaRatio * computeArea(mainStem.outline);
  const candidates = (yield* findStems(selectCandidatePoints(points, mainStem))).filter(
    ({ outline }) =>
      computeArea(outline) >= minAreaM2 &&
      !polygonContains(mainStem.outline, computeCentroid(outline)),
  );
  const siblings: ExtractedStem[] = [];
  for (const candidate of candidates) {
    const sibling = yield* recutStem(scan, candidate, frame);
    if (sibling) siblings.push(sibling);
  }
  return siblings;
}
