import { sort } from 'd3-array';

import { computeCentroid } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import { runTaskSync, type Task } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { isRingBuried } from './findGround';
import { findSiblingStems } from './findSiblingStems';
import { createStemNode, findStems } from './findStems';
import { checkStem } from './outline/checkStem';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { GROUND, SIBLINGS } from './parameters';
import { sampleItems } from './samplePositions';
import { getAxisFrame, getSearchRadius, isSameStem, sortByHeightDistance, UP } from './stemAxis';
import type { ExtractedSection, ExtractedStem, ScanModel } from './types';

const MAX_DISPLAYED_POINT_COUNT = 1500;

type SliceContent = Pick<ExtractedSection, 'slicePoints' | 'stems'>;

function markForReview(stem: ExtractedStem): ExtractedStem {
  return { ...stem, needsReview: true };
}

/** Without a traced stem to compare with, any ring near the axis is only a suggestion. */
function* suggestStems(slicePoints: Point[]): Task<SliceContent> {
  const stems = (yield* findStems(slicePoints)).map(markForReview);
  const getOffsetM = ({ outline }: ExtractedStem): number =>
    Math.hypot(...computeCentroid(outline));
  return { slicePoints, stems: sort(stems, getOffsetM) };
}

function* traceSlice(model: ScanModel, frame: PlaneFrame): Task<SliceContent> {
  const adjacentNodes = sortByHeightDistance(model.stemAxis, frame.origin[2]).slice(0, 2);
  const nearestNode = adjacentNodes.at(0);
  const radiusM = Math.max(0, ...adjacentNodes.map(getSearchRadius));
  const { points, marginPoints } = cutSlice(model, frame, radiusM, SIBLINGS.maxDistanceM);
  const slicePoints = points.concat(marginPoints);
  if (!nearestNode) return yield* suggestStems(slicePoints);

  const candidates = yield* traceStems(points, chooseNodeSpacing(nearestNode.outerRadiusM));
  const mainStem = candidates.find((stem) =>
    isSameStem(createStemNode(stem, frame), nearestNode, frame),
  );
  if (!mainStem) return yield* suggestStems(slicePoints);

  const checkedStem = yield* checkStem(mainStem, points);
  const isPartlyBuried = mainStem.coverage < 1 && isRingBuried(model, frame, radiusM);
  yield 0;
  const siblings = yield* findSiblingStems(model, frame, slicePoints, mainStem);
  const isHeightUncertain =
    model.isBaseUncertain ||
    model.mayBeInverted ||
    (model.isGroundOvergrown && frame.origin[2] < GROUND.flareHeightM);
  const stems = [isPartlyBuried ? markForReview(checkedStem) : checkedStem, ...siblings];
  return { slicePoints, stems: isHeightUncertain ? stems.map(markForReview) : stems };
}

/** Cuts the scan square to the stem, where its axis is `heightM` above the base. */
export function* cutSection(model: ScanModel, heightM: number): Task<ExtractedSection> {
  const frame =
    model.stemAxis.length > 0
      ? getAxisFrame(model.stemAxis, heightM)
      : createPlaneFrame([0, 0, heightM], UP);
  const { slicePoints, stems } = yield* traceSlice(model, frame);
  return {
    heightM,
    originM: frame.origin,
    normal: frame.normal,
    leanDeg: convertToDegrees(Math.acos(frame.normal[2])),
    slicePoints: sampleItems(slicePoints, MAX_DISPLAYED_POINT_COUNT),
    stems,
  };
}

/** Runs `cutSection` without yielding. On a buttressed stem that is too long for the UI thread. */
export function extractSection(model: ScanModel, heightM: number): ExtractedSection {
  return runTaskSync(cutSection(model, heightM));
}
