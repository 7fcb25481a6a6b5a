import type { Point } from '@/domain/geometry/types';
import type { ExtractedStem } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { hasSpur } from './hasSpur';
import { isBlurred } from './isBlurred';
import { isJagged } from './loopShape';

/** Applies the review tests that the rings of the axis skip. `stem` was traced from `points`. */
export function* checkStem(stem: ExtractedStem, points: Point[]): Task<ExtractedStem> {
  yield 0;
  if (stem.needsReview || isBlurred(stem.outline, points)) return { ...stem, needsReview: true };
  yield 0;
  return { ...stem, needsReview: isJagged(stem.outline) || hasSpur(stem.outline) };
}
