import { sort } from 'd3-array';

import { createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import { computeMedian } from '@/domain/statistics';
import { normaliseVector, type Vector3 } from '@/domain/vector3';

import { STEM_AXIS } from './parameters';
import { computePlanDistance } from './planGrid';
import type { StemNode } from './types';

export const UP: Vector3 = [0, 0, 1];

/** Two centres cannot tell a lean from an error in one of them. */
const MIN_LEAN_NODE_COUNT = 3;

/** Theil–Sen line of one coordinate against height. Medians let it ignore a displaced centre. */
function fitCoordinate(
  centers: Vector3[],
  axis: 0 | 1,
  zM: number,
): { value: number; slope: number } {
  const slopes = centers.flatMap((first, index) =>
    centers.slice(index + 1).map((second) => (second[axis] - first[axis]) / (second[2] - first[2])),
  );
  const slope = centers.length < MIN_LEAN_NODE_COUNT ? 0 : (computeMedian(slopes) ?? 0);
  const value =
    computeMedian(centers.map((center) => center[axis] + slope * (zM - center[2]))) ?? 0;
  return { value, slope };
}

export function sortByHeightDistance(nodes: StemNode[], zM: number): StemNode[] {
  return sort(nodes, ({ centerM }) => Math.abs(centerM[2] - zM));
}

/** For a scan that is too sparse to trace, returns a node of no size at the origin. */
export function getNearestNode(nodes: StemNode[], zM: number): StemNode {
  return sortByHeightDistance(nodes, zM)[0] ?? { centerM: [0, 0, zM], radiusM: 0, outerRadiusM: 0 };
}

/** Returns the plane square to the stem where its axis is at `zM`. `nodes` must not be empty. */
export function getAxisFrame(nodes: StemNode[], zM: number): PlaneFrame {
  const nearestFirst = sortByHeightDistance(nodes, zM);
  const { radiusM, centerM } = nearestFirst[0];
  const windowM = Math.max(STEM_AXIS.minLeanWindowM, STEM_AXIS.leanWindowPerRadius * radiusM);
  const centers = nearestFirst
    .map((node) => node.centerM)
    .filter(([, , z], index) => index < MIN_LEAN_NODE_COUNT || Math.abs(z - centerM[2]) <= windowM);
  const x = fitCoordinate(centers, 0, zM);
  const y = fitCoordinate(centers, 1, zM);
  return createPlaneFrame([x.value, y.value, zM], normaliseVector([x.slope, y.slope, 1]));
}

/** Returns how far from the axis the bark can be, up to one step above or below `node`. */
export function getSearchRadius({ outerRadiusM }: StemNode): number {
  return outerRadiusM * (1 + STEM_AXIS.searchMarginPerRadius) + STEM_AXIS.searchMarginM;
}

/** Returns whether `node`, found in `frame`, has the position and size to continue `previous`. */
export function isSameStem(node: StemNode, previous: StemNode, frame: PlaneFrame): boolean {
  const radiusRatio = Math.max(node.radiusM / previous.radiusM, previous.radiusM / node.radiusM);
  return (
    radiusRatio < STEM_AXIS.maxRadiusRatio &&
    computePlanDistance(node.centerM, frame.origin) < previous.radiusM + STEM_AXIS.searchMarginM
  );
}
