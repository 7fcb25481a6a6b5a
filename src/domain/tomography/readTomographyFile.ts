import { computeBounds } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { scaleProgress, type Task } from '@/domain/task';

import { readVelocityPoints } from './parseTomographyCsv';
import { findPointHull } from './pointHull';
import { computeVelocityStatistics, type VelocityStatistics } from './referenceVelocity';
import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';
import { createVelocityGrid, type VelocityGrid } from './velocityGrid';

/** What a tomography file holds, apart from any section. */
export interface TomographyFile {
  points: VelocityPoint[];
  /** The convex hull of `points`. */
  extent: Polygon;
  statistics: VelocityStatistics;
  grid: VelocityGrid;
}

/** Throws `TomographyError` when `text` is malformed. */
export function* readTomographyFile(text: string): Task<TomographyFile> {
  const points = yield* scaleProgress(readVelocityPoints(text), 0, 0.85);
  const extent = findPointHull(points);
  if (!extent) throw new TomographyError({ code: 'noArea', pointCount: points.length });
  yield 0.9;
  const statistics = computeVelocityStatistics(points);
  yield 0.95;
  return { points, extent, statistics, grid: createVelocityGrid(points, computeBounds(extent)) };
}
