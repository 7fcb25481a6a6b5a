import { traceStemAxis } from '@/domain/pointCloud/traceStemAxis';
import type { PointCloud } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { getAxisFrame } from '@/domain/pointCloud/stemAxis';

import { findTrunkBase } from './findTrunkBase';
import type { ScanSurvey } from './surveyScan';
import { thinCloud } from './thinCloud';

export interface BaseChoice {
  /** Into `ScanSurvey.trunks`. */
  trunkIndex: number;
  /** The user's correction to the ground level that was found. */
  groundOffsetM: number;
}

export const DEFAULT_BASE_CHOICE: BaseChoice = { trunkIndex: 0, groundOffsetM: 0 };

export interface NormalisedScan {
  /** The cloud to store: thinned, with its origin at the trunk base. */
  cloud: PointCloud;
  /** The trunk base in the survey's coordinates. */
  baseM: Vector3;
}

export function* normaliseScan(survey: ScanSurvey, choice: BaseChoice): Task<NormalisedScan> {
  const trunk = survey.trunks[choice.trunkIndex];
  const stemAxis = trunk.hasRing
    ? yield* scaleProgress(traceStemAxis(survey, trunk), 0, 0.25)
    : [trunk];
  const [, , groundZM] = yield* scaleProgress(findTrunkBase(survey, stemAxis), 0.25, 0.3);
  const baseM = getAxisFrame(stemAxis, groundZM + choice.groundOffsetM).origin;
  const cloud = yield* scaleProgress(thinCloud(survey.cloud, stemAxis, baseM), 0.3, 1);
  return { cloud, baseM };
}
