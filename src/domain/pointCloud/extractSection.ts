import { sort } from 'd3-array';

import { computeCentroid } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import { runTaskSync } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { findSiblingStems } from './findSiblingStems';
import { createStemNode, findStems } from './findStems';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { SIBLINGS } from './parameters';
import { computePlanDistance } from './planGrid';
import { sampleItems } from './samplePositions';
import { getAxisFrame, getSearchRadius, isSameStem, sortByHeightDistance, UP } from './stemAxis';
import type { ExtractedSection, ExtractedStem, ScanModel } from './types';

const MAX_DISPLAYED_POINT_COUNT = 1500;

type SliceContent = Pick<ExtractedSection, 'slicePoints' | 'stems'>;

/** Without a traced stem to compare with, any ring near the axis is only a suggestion. */
function suggestStems(slicePoints: Point[]): ExtractedStem[] {
  const stems = runTaskSync(findStems(slicePoints)).map((stem) => ({ ...stem, needsReview: true }));
  return sort(stems, ({ outline }) => computePlanDistance(computeCentroid(outline), [0, 0]));
}

function traceSlice(model: ScanModel, frame: PlaneFrame): SliceContent {
  const adjacentNodes = sortByHeightDistance(model.stemAxis, frame.origin[2]).slice(0, 2);
  const nearestNode = adjacentNodes.at(0);
  const radiusM = Math.max(0, ...adjacentNodes.map(getSearchRadius));
  const { points, marginPoints } = cutSlice(model, frame, radiusM, SIBLINGS.maxDistanceM);
  const slicePoints = [...points, ...marginPoints];
  const mainStem =
    nearestNode &&
    traceStems(points, chooseNodeSpacing(nearestNode.outerRadiusM)).find((stem) =>
      isSameStem(createStemNode(stem, frame), nearestNode, frame),
    );
  if (!mainStem) return { slicePoints, stems: suggestStems(slicePoints) };
  return {
    slicePoints,
    stems: [mainStem, ...findSiblingStems(model, frame, slicePoints, mainStem)],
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
