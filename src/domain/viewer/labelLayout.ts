import { greatest, mean, sort } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';

import type { ProjectedPlane } from './planePicking';
import type { Viewport } from './projection';
import type { SectionPlane } from './sectionPlanes';

export interface PlaneLabel {
  plane: SectionPlane;
  /** The right-most point of the disc, where the leader line starts. */
  anchor: Point;
  centerY: number;
}

/** Spreads the ascending `positions` to at least `spacing` apart, between `min` and `max`. */
function spreadPositions(positions: number[], spacing: number, min: number, max: number): number[] {
  const getStart = (cluster: number[]): number => {
    const extent = (cluster.length - 1) * spacing;
    return clampNumber((mean(cluster) ?? min) - extent / 2, min, max - extent);
  };
  const clusters: number[][] = [];
  for (const position of positions) {
    let cluster = [position];
    while (clusters.length > 0) {
      const previous = clusters[clusters.length - 1];
      if (getStart(previous) + previous.length * spacing <= getStart(cluster)) break;
      cluster = [...previous, ...cluster];
      clusters.pop();
    }
    clusters.push(cluster);
  }
  return clusters.flatMap((cluster) =>
    cluster.map((_, index) => getStart(cluster) + index * spacing),
  );
}

/**
 * Returns a label, from the top down, for each plane in the uncovered part of `viewport`. When
 * they do not all fit, those with the lowest safety factors stay.
 */
export function layOutLabels(
  projectedPlanes: ProjectedPlane[],
  viewport: Viewport,
  labelHeight: number,
): PlaneLabel[] {
  const top = viewport.topInset;
  const bottom = viewport.height - viewport.bottomInset;
  const visiblePlanes = projectedPlanes.filter(
    ({ center: [x, y] }) => x >= 0 && x <= viewport.width && y >= top && y <= bottom,
  );
  const capacity = Math.floor((bottom - top) / labelHeight);
  const weakestPlanes = sort(visiblePlanes, ({ plane }) => plane.section.safetyFactor ?? 0).slice(
    0,
    capacity,
  );
  const labelledPlanes = sort(weakestPlanes, ({ plane }) => -plane.section.heightM);
  const centerYs = spreadPositions(
    labelledPlanes.map(({ center }) => center[1]),
    labelHeight,
    top + labelHeight / 2,
    bottom - labelHeight / 2,
  );
  return labelledPlanes.map(({ plane, center, rim }, index) => ({
    plane,
    anchor: greatest(rim, ([x]) => x) ?? center,
    centerY: centerYs[index],
  }));
}
