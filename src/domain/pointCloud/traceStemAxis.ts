import { greatest, sort } from 'd3-array';

import { scaleProgress, type Task } from '@/domain/task';

import { cutSlice } from './cutSlice';
import { isRingBuried } from './findGround';
import { createStemNode } from './findStems';
import { chooseNodeSpacing, traceStems } from './outline/traceStems';
import { STEM_AXIS } from './parameters';
import { sampleItems } from './samplePositions';
import { getAxisFrame, getSearchRadius, isSameStem } from './stemAxis';
import type { IndexedCloud, StemNode } from './types';

/** The node count of a tall tree. It only scales the progress. */
const TYPICAL_NODE_COUNT = 30;

function* findNextNode(
  scan: IndexedCloud,
  nodes: StemNode[],
  previous: StemNode,
  zM: number,
): Task<StemNode | undefined> {
  const frame = getAxisFrame(nodes, zM);
  if (isRingBuried(scan, frame, previous.outerRadiusM)) return undefined;
  const points = sampleItems(
    cutSlice(scan, frame, getSearchRadius(previous)).points,
    STEM_AXIS.maxPointCount,
  );
  const spacingM = chooseNodeSpacing(previous.outerRadiusM * STEM_AXIS.spacingFactor);
  const continuations = (yield* traceStems(points, spacingM))
    .map((stem) => createStemNode(stem, frame))
    .filter((node) => isSameStem(node, previous, frame));
  return greatest(continuations, ({ radiusM }) => radiusM);
}

/** Follows the stem up and down from `seed`, ring by ring. Returns its nodes from the base up. */
export function* traceStemAxis(
  scan: IndexedCloud,
  seed: StemNode,
  stepFactor: number,
): Task<StemNode[]> {
  const nodes = [seed];
  for (const direction of [1, -1]) {
    let previous = seed;
    let distanceM = 0;
    let missedStepCount = 0;
    while (missedStepCount * stepFactor <= STEM_AXIS.maxMissedStepCount) {
      distanceM += stepFactor * Math.max(STEM_AXIS.minStepM, STEM_AXIS.stepPerHeight * distanceM);
      const zM = seed.centerM[2] + direction * distanceM;
      const progress = Math.min(nodes.length / TYPICAL_NODE_COUNT, 1);
      const node = yield* scaleProgress(
        findNextNode(scan, nodes, previous, zM),
        progress,
        progress,
      );
      if (node) nodes.push(node);
      previous = node ?? previous;
      missedStepCount = node ? 0 : missedStepCount + 1;
    }
  }
  return sort(nodes, ({ centerM }) => centerM[2]);
}
