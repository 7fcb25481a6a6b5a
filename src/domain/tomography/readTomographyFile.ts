import { computeBounds } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { scaleProgress, type Task } from '@/domain/task';

import { readVelocityPoints } from './parseTomographyCsv';
import { findPointHull } from './pointHull';
import { findReadingGaps } from './readingGaps';
import { computeVelocityStatistics, type VelocityStatistics } from './referenceVelocity';
import { samplePoints } from './samplePoints';
import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';

/** Gives each cell of the heat map several points. The decay itself comes from every point. */
const SAMPLE_POINT_COUNT = 12_000;

/** What a tomography file holds, apart from any section. */
export interface TomographyFile {
  points: VelocityPoint[];
  /** An even selection of `points`, for the heat map. */
  sample: VelocityPoint[];
  /** The convex hull of `points`. */
  extent: Polygon;
  /** Areas that `points` surround but do not sample. */
  gaps: Polygon[];
  statistics: VelocityStatistics;
}

/** Throws `TomographyError` when `text` is malformed. */
export function* readTomographyFile(text: string): Task<TomographyFile> {
  const points = yield* scaleProgress(readVelocityPoints(text), 0, 0.85);
  const extent = findPointHull(points);
  if (!extent) throw new TomographyError({ code: 'noArea', pointCount: points.length });
  yield 0.9;
  const statistics = computeVelocityStatistics(points);
  yield 0.95;
  const sample = samplePoints(points, SAMPLE_POINT_COUNT);
  const gaps = findReadingGaps(sample, computeBounds(extent));
  return { points, sample, extent, gaps, statistics };
}
