import { getPlaneZ } from '@/domain/pointCloud/fitPlane';
import { STEM_AXIS } from '@/domain/pointCloud/parameters';
import { getAxisFrame } from '@/domain/pointCloud/stemAxis';
import { traceStemToGround, type GroundedStem } from '@/domain/pointCloud/traceStemToGround';
import type { PointCloud } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import type { ScanSurvey } from './surveyScan';
import { thinCloud } from './thinCloud';

export interface BaseChoice {
  /** Into `ScanSurvey.trunks`. */
  trunkIndex: number;
  /** The user's correction to the ground level that was found. */
  groundOffsetM: number;
}

export const DEFAULT_BASE_CHOICE: BaseChoice = { trunkIndex: 0, groundOffsetM: 0 };

interface NormalisedScan {
  /** The cloud to store: thinned, with its origin at the trunk base. */
  cloud: PointCloud;
  /** The trunk base in the survey's coordinates. */
  baseM: Vector3;
}

/** Each round cuts the error to the product of the ground's slope and the stem's. */
const INTERSECTION_ROUND_COUNT = 4;

/** Returns the level at which the stem's axis meets the ground or, without ground, the lowest. */
function findGroundLevel({ stemAxis, groundPlane, lowestZM }: GroundedStem): number {
  let zM = lowestZM;
  for (let round = 0; groundPlane && round < INTERSECTION_ROUND_COUNT; round += 1) {
    zM = getPlaneZ(groundPlane, getAxisFrame(stemAxis, zM).origin);
  }
  return zM;
}

export function* normaliseScan(survey: ScanSurvey, choice: BaseChoice): Task<NormalisedScan> {
  const trunk = survey.trunks[choice.trunkIndex];
  const stem = yield* scaleProgress(
    traceStemToGround(survey, trunk, STEM_AXIS.quickStepFactor),
    0,
    0.3,
  );
  const baseM = getAxisFrame(stem.stemAxis, findGroundLevel(stem) + choice.groundOffsetM).origin;
  const cloud = yield* scaleProgress(thinCloud(survey.cloud, stem.stemAxis, baseM), 0.3, 1);
  return { cloud, baseM };
}
