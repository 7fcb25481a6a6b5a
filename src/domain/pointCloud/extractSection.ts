import { greatest, sort } from 'd3-array';

import { computeArea, computeCentroid } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import { runTaskSync } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { createStemNode, findStems } from './findStems';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { BARK_NODES, STEM_SEARCH } from './parameters';
import { computeOuterRadius, computePlanDistance } from './planGrid';
import { sampleItems } from './samplePositions';
import { getAxisFrame, getSearchRadius, isSameStem, sortByHeightDistance, UP } from './stemAxis';
import type { ExtractedSection, ExtractedStem, ScanModel } from './types';

const MAX_DISPLAYED_POINT_COUNT = 1500;

type SliceContent = Pick<ExtractedSection, 'slicePoints' | 'stems'>;

function markForReview(stem: ExtractedStem): ExtractedStem {
  return { ...stem, needsReview: true };
}

/** Without a traced stem to compare with, any ring near the axis is only a suggestion. */
function traceUnknownStems(model: ScanModel, frame: PlaneFrame, radiusM: number): SliceContent {
  const slicePoints = cutSlice(model, frame, radiusM + STEM_SEARCH.siblingDistanceM);
  const stems = runTaskSync(findStems(slicePoints)).map(markForReview);
  return { slicePoints, stems: sort(stems, ({ outline }) => -computeArea(outline)) };
}

function traceSlice(model: ScanModel, frame: PlaneFrame): SliceContent {
  const adjacentNodes = sortByHeightDistance(model.stemAxis, frame.origin[2]).slice(0, 2);
  if (adjacentNodes.length === 0) return traceUnknownStems(model, frame, 0);
  const [nearestNode] = adjacentNodes;
  const radiusM = Math.max(...adjacentNodes.map(getSearchRadius));
  const points = cutSlice(model, frame, radiusM);
  const mainStem = greatest(
    traceStems(points, chooseNodeSpacing(nearestNode.outerRadiusM)).filter((stem) =>
      isSameStem(createStemNode(stem, frame), nearestNode, frame),
    ),
    ({ outline }) => computeArea(outline),
  );
  if (!mainStem) return traceUnknownStems(model, frame, radiusM);

  const center = computeCentroid(mainStem.outline);
  const barkRadiusM = computeOuterRadius(mainStem.outline, center) + BARK_NODES.minSpacingM;
  const isOnMainStem = (point: Point): boolean => computePlanDistance(point, center) <= barkRadiusM;
  const otherPoints = cutSlice(model, frame, radiusM + STEM_SEARCH.siblingDistanceM).filter(
    (point) => !isOnMainStem(point),
  );
  const otherStems = runTaskSync(findStems(otherPoints)).filter(
    (stem) =>
      stem.coverage >= STEM_SEARCH.minSiblingCoverageRatio * mainStem.coverage &&
      computeArea(stem.outline) >= STEM_SEARCH.minSiblingAreaRatio * computeArea(mainStem.outline),
  );
  return {
    slicePoints: [...points.filter(isOnMainStem), ...otherPoints],
    stems: [mainStem, ...otherStems],
  };
}

/** Cuts the scan square to the stem, where its axis is `heightM` above the base. */
export function extractSection(model: ScanModel, heightM: number): ExtractedSection {
  const frame =
    model.stemAxis.length > 0
      ? getAxisFrame(model.stemAxis, heightM)
      : createPlaneFrame([0, 0, heightM], UP);
  const { slicePoints, stems } = traceSlice(model, frame);
  return {
    heightM,
    originM: frame.origin,
    normal: frame.normal,
    leanDeg: convertToDegrees(Math.acos(frame.normal[2])),
    slicePoints: sampleItems(slicePoints, MAX_DISPLAYED_POINT_COUNT),
    stems,
  };
}
