import { computeArea, computeCentroid, computeEquivalentRadius } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { convertToScenePosition, type PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';

import { chooseNodeSpacing, traceStems, type TracedStem } from './outline/traceStems';
import { STEM_SEARCH } from './parameters';
import { clusterPositions, computeOuterRadius, computePlanMean } from './planGrid';
import type { ExtractedStem, StemNode } from './types';

export function createStemNode({ outline }: ExtractedStem, frame: PlaneFrame): StemNode {
  const centroid = computeCentroid(outline);
  return {
    centerM: convertToScenePosition(frame, centroid),
    radiusM: computeEquivalentRadius(computeArea(outline)),
    outerRadiusM: computeOuterRadius(outline, centroid),
  };
}

/** Traces each separate object in a slice, without knowing where a stem stands or how wide. */
export function* findStems(points: Point[]): Task<TracedStem[]> {
  const clusters = clusterPositions(points, STEM_SEARCH.clusterCellSizeM);
  const stems: TracedStem[] = [];
  for (const cluster of clusters.slice(0, STEM_SEARCH.maxClusterCount)) {
    const outerRadiusM = computeOuterRadius(cluster, computePlanMean(cluster));
    stems.push(...(yield* traceStems(cluster, chooseNodeSpacing(outerRadiusM))));
  }
  return stems;
}
