import type { Point } from '@/domain/geometry/types';
import type { ExtractedStem } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { hasSpur } from './hasSpur';
import { isBlurred } from './isBlurred';

/** Applies the review tests that are too slow for each ring of the axis. `points` gave `stem`. */
export function* checkStem(stem: ExtractedStem, points: Point[]): Task<ExtractedStem> {
  yield 0;
  if (stem.needsReview || isBlurred(stem.outline, points)) return { ...stem, needsReview: true };
  yield 0;
  return { ...stem, needsReview: hasSpur(stem.outline) };
}
