import { computeCentroid } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import type { PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';
import { addScaledVector } from '@/domain/vector3';

import { cutSlice } from './cutSlice';
import { createStemNode } from './findStems';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { STEM_SEARCH } from './parameters';
import { getSearchRadius, isSameStem } from './stemAxis';
import type { ExtractedStem, IndexedCloud } from './types';

/** Returns how far the ring moves per metre along the frame's normal, or null if it ends. */
export function* measureDrift(
  scan: IndexedCloud,
  stem: ExtractedStem,
  frame: PlaneFrame,
): Task<Point | null> {
  const node = createStemNode(stem, frame);
  const upperFrame = {
    ...frame,
    origin: addScaledVector(node.centerM, frame.normal, STEM_SEARCH.minLengthM),
  };
  const { points } = cutSlice(scan, upperFrame, getSearchRadius(node));
  const candidates = yield* traceStems(points, chooseNodeSpacing(node.outerRadiusM));
  const upperStem = candidates.find((candidate) =>
    isSameStem(createStemNode(candidate, upperFrame), node, upperFrame),
  );
  if (!upperStem) return null;
  const [x, y] = computeCentroid(upperStem.outline);
  return [x / STEM_SEARCH.minLengthM, y / STEM_SEARCH.minLengthM];
}
