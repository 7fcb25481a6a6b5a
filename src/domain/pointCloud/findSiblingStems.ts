import { polygonContains } from 'd3-polygon';

import { computeArea, computeCentroid } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';

import { findStems } from './findStems';
import { measureDrift } from './measureDrift';
import type { TracedStem } from './outline/traceStems';
import { BARK_NODES, SIBLINGS } from './parameters';
import { computePlanMean, createRadiusSearch, groupByCell } from './planGrid';
import type { ExtractedStem, IndexedCloud } from './types';

/** An oblique cut stretches a stem along its drift by 1 / cos(tilt). This undoes the stretch. */
function squareOutline(outline: Polygon, [driftX, driftY]: Point): Polygon {
  const [centerX, centerY] = computeCentroid(outline);
  const secant = Math.hypot(1, driftX, driftY);
  return outline.map(([x, y]) => {
    const excess = ((x - centerX) * driftX + (y - centerY) * driftY) / (secant * (secant + 1));
    return [x - excess * driftX, y - excess * driftY];
  });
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

/** Finds the other stems among `points`, each as if cut square to its own axis. */
export function* findSiblingStems(
  scan: IndexedCloud,
  frame: PlaneFrame,
  points: Point[],
  mainStem: TracedStem,
): Task<ExtractedStem[]> {
  const minAreaM2 = SIBLINGS.minAreaRatio * computeArea(mainStem.outline);
  const siblings: ExtractedStem[] = [];
  for (const stem of yield* findStems(selectCandidatePoints(points, mainStem))) {
    const { outline } = stem;
    if (
      computeArea(outline) < minAreaM2 ||
      polygonContains(mainStem.outline, computeCentroid(outline))
    )
      continue;
    const drift = yield* measureDrift(scan, stem, frame);
    if (drift) siblings.push({ ...stem, outline: squareOutline(outline, drift) });
  }
  return siblings;
}
