import type { PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';
import { addScaledVector, normaliseVector, subtractVectors, type Vector3 } from '@/domain/vector3';

import { cutSlice } from './cutSlice';
import { createStemNode } from './findStems';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { STEM_SEARCH } from './parameters';
import { getSearchRadius, isSameStem } from './stemAxis';
import type { ExtractedStem, IndexedCloud, StemNode } from './types';

/** Traces the stem of `node` again, in another plane whose origin lies on that stem. */
export function* followRing(
  scan: IndexedCloud,
  node: StemNode,
  frame: PlaneFrame,
): Task<ExtractedStem | undefined> {
  const { points } = cutSlice(scan, frame, getSearchRadius(node));
  const candidates = yield* traceStems(points, chooseNodeSpacing(node.outerRadiusM));
  return candidates.find((stem) => isSameStem(createStemNode(stem, frame), node, frame));
}

/** Returns the direction in which the ring continues upward, or null if it is not part of a stem. */
export function* findStemDirection(
  scan: IndexedCloud,
  stem: ExtractedStem,
  frame: PlaneFrame,
): Task<Vector3 | null> {
  const node = createStemNode(stem, frame);
  const origin = addScaledVector(node.centerM, frame.normal, STEM_SEARCH.minLengthM);
  const upperFrame = { ...frame, origin };
  const upperStem = yield* followRing(scan, node, upperFrame);
  if (!upperStem) return null;
  return normaliseVector(
    subtractVectors(createStemNode(upperStem, upperFrame).centerM, node.centerM),
  );
}
