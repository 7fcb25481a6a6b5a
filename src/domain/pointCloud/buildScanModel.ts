import { sort } from 'd3-array';

import { createPlaneFrame } from '@/domain/planeFrame';
import { scaleProgress, type Task } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { createStemNode, findStems } from './findStems';
import { indexByHeight } from './heightIndex';
import { findStemDirection } from './followRing';
import { isStemWideningUpward } from './isStemWideningUpward';
import { STEM_AXIS, STEM_FOOT, STEM_SEARCH } from './parameters';
import { computePlanDistance } from './planGrid';
import { UP } from './stemAxis';
import { traceStemToGround } from './traceStemToGround';
import type { ExtractedStem, IndexedCloud, PointCloud, ScanModel, StemNode } from './types';

function computeBarkDistance({ centerM, radiusM }: StemNode): number {
  return computePlanDistance(centerM, [0, 0]) - radiusM;
}

/** Finds a ring of the stem that stands on the origin. */
function* findSeedNode(scan: IndexedCloud): Task<StemNode | null> {
  for (const heightM of STEM_AXIS.seedHeightsM) {
    const frame = createPlaneFrame([0, 0, heightM], UP);
    const stems = yield* findStems(cutSlice(scan, frame, STEM_SEARCH.maxBaseRadiusM).points);
    const computeDistance = (stem: ExtractedStem): number =>
      computeBarkDistance(createStemNode(stem, frame));
    for (const stem of sort(stems, computeDistance)) {
      if (computeDistance(stem) > heightM * STEM_AXIS.maxLeanSlope) break;
      if (yield* findStemDirection(scan, stem, frame)) return createStemNode(stem, frame);
    }
  }
  return null;
}

/** Prepares a stored cloud (metres, Z-up, origin at the trunk base) for `extractSection`. */
export function* buildScanModel(cloud: PointCloud): Task<ScanModel> {
  const scan = yield* scaleProgress(indexByHeight(cloud), 0, 0.3);
  const seed = yield* scaleProgress(findSeedNode(scan), 0.3, 0.4);
  if (!seed) return { ...scan, stemAxis: [] };
  const { groundPlane, stemAxis, footLevelM, isGroundOvergrown } = yield* scaleProgress(
    traceStemToGround(scan, seed),
    0.4,
    1,
  );
  const isGroundMissing = footLevelM !== null;
  const isBaseUncertain = isGroundMissing && footLevelM > STEM_FOOT.maxHeightM;
  const mayBeInverted = isGroundMissing && isStemWideningUpward(scan, stemAxis);
  return { ...scan, groundPlane, stemAxis, isBaseUncertain, isGroundOvergrown, mayBeInverted };
}
