import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { buildScanModel } from './buildScanModel';
import { measureScan, type ScanFindings } from './measureScan';
import { DEFAULT_BASE_CHOICE, normaliseScan, type BaseChoice } from './normalise/normaliseScan';
import type { ScanSurvey } from './normalise/surveyScan';
import type { ScanModel } from './types';

/** A scan that is ready to be stored and applied to an assessment. */
export interface PreparedScan {
  model: ScanModel;
  findings: ScanFindings;
  /** The model's origin in the survey's coordinates. */
  baseM: Vector3;
}

/** Normalises one tree of a surveyed scan and measures it. */
export function* prepareScan(
  survey: ScanSurvey,
  choice: BaseChoice = DEFAULT_BASE_CHOICE,
): Task<PreparedScan> {
  const { cloud, baseM } = yield* scaleProgress(normaliseScan(survey, choice), 0, 0.55);
  const model = yield* scaleProgress(buildScanModel(cloud), 0.55, 0.8);
  const findings = yield* scaleProgress(measureScan(model), 0.8, 1);
  return { model, findings, baseM };
}
