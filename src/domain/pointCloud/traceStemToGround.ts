import { scaleProgress, type Task } from '@/domain/task';

import { findGround, isRingBuried, type Ground } from './findGround';
import { findStemFoot } from './findStemFoot';
import { getAxisFrame } from './stemAxis';
import { traceStemAxis } from './traceStemAxis';
import type { IndexedCloud, StemNode } from './types';

export interface GroundedStem extends Ground {
  stemAxis: StemNode[];
  /** The median level at which the stem's scan ends below. Null where it shows enough ground. */
  footLevelM: number | null;
}

/** Traces the stem of `seed`. Its ground plane is that of the soil, or else of the stem's foot. */
export function* traceStemToGround(
  scan: IndexedCloud,
  seed: StemNode,
  stepFactor = 1,
): Task<GroundedStem> {
  const { groundPlane, ...ground } = yield* scaleProgress(findGround(scan, seed), 0, 0.15);
  const stemAxis = yield* scaleProgress(
    traceStemAxis({ ...scan, groundPlane }, seed, stepFactor),
    0.15,
    0.95,
  );
  if (groundPlane) return { ...ground, stemAxis, groundPlane, footLevelM: null };

  yield 0.95;
  const foot = findStemFoot(scan, stemAxis, seed);
  yield 1;
  // Without a ground plane, the trace also followed the partial rings on the downhill side.
  const groundedScan = { ...scan, groundPlane: foot.plane };
  const isBuried = ({ centerM, outerRadiusM }: StemNode): boolean =>
    isRingBuried(groundedScan, getAxisFrame(stemAxis, centerM[2]), outerRadiusM);
  return {
    ...ground,
    stemAxis: stemAxis.filter((node) => node === seed || !isBuried(node)),
    groundPlane: foot.plane,
    footLevelM: foot.levelM,
  };
}
