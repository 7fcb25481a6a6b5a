import { intersectPolygons } from '@/domain/geometry/clipping';
import { computeArea, computeCentroid } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { PlaneFrame } from '@/domain/planeFrame';
import { runTaskSync } from '@/domain/task';

import { findStems } from './findStems';
import { measureDrift } from './measureDrift';
import type { TracedStem } from './outline/traceStems';
import { BARK_NODES, SIBLINGS } from './parameters';
import { createRadiusSearch } from './planGrid';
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

/** Finds the other stems among `points`, each as if cut square to its own axis. */
export function findSiblingStems(
  scan: IndexedCloud,
  frame: PlaneFrame,
  points: Point[],
  mainStem: TracedStem,
): ExtractedStem[] {
  const minAreaM2 = SIBLINGS.minAreaRatio * computeArea(mainStem.outline);
  const minDensityPerM = BARK_NODES.minRelativeDensity * mainStem.barkDensityPerM;
  const findNearbyPoints = createRadiusSearch(
    points,
    SIBLINGS.minClearanceSpacings * mainStem.spacingM,
  );
  const mainPoints = new Set(mainStem.outline.flatMap(findNearbyPoints));
  const otherPoints = points.filter((point) => !mainPoints.has(point));
  return runTaskSync(findStems(otherPoints))
    .filter(({ barkDensityPerM }) => barkDensityPerM >= minDensityPerM)
    .filter(({ outline }) => computeArea(outline) >= minAreaM2)
    .filter(({ outline }) => intersectPolygons(outline, mainStem.outline).length === 0)
    .flatMap((stem) => {
      const drift = measureDrift(scan, stem, frame);
      return drift ? { ...stem, outline: squareOutline(stem.outline, drift) } : [];
    });
}
