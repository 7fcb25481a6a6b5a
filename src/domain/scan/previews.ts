import { measureScan, type ScanFindings } from '@/domain/pointCloud/measureScan';
import { limitPointCount } from '@/domain/pointCloud/normalise/copyPoints';
import { findOrientationCandidates } from '@/domain/pointCloud/normalise/findOrientationCandidates';
import type { BaseChoice } from '@/domain/pointCloud/normalise/normaliseScan';
import {
  orientCloud,
  type ScanOrientation,
  type ScanUnit,
} from '@/domain/pointCloud/normalise/orientation';
import { surveyScan, type ScanSurvey } from '@/domain/pointCloud/normalise/surveyScan';
import type { OrientationCandidate } from '@/domain/pointCloud/normalise/tryUpAxis';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import type { PointCloud, ScanModel } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';

import { roundFindings } from './roundFindings';
import type { Sketch } from './sketch';
import { sketchFromAbove, sketchFromSide, sketchSilhouette, type SideSketches } from './sketchScan';

const SILHOUETTE_POINT_COUNT = 2000;

export interface CandidatePreview extends OrientationCandidate {
  sketch: Sketch;
}

export interface SurveyPreview extends ScanSurvey {
  planSketch: Sketch;
}

/** One tree of a scan, with what the screens show of it. */
export interface ScanPreview {
  model: ScanModel;
  findings: ScanFindings;
  sketches: SideSketches;
}

export function* previewCandidates(
  cloud: PointCloud,
  statedUnit?: ScanUnit,
): Task<CandidatePreview[]> {
  const candidates = yield* findOrientationCandidates(cloud, statedUnit);
  const sample = yield* limitPointCount(cloud, SILHOUETTE_POINT_COUNT);
  const previews: CandidatePreview[] = [];
  for (const candidate of candidates) {
    const sketch = sketchSilhouette(yield* orientCloud(sample, candidate.orientation));
    previews.push({ ...candidate, sketch });
  }
  return previews;
}

export function* previewSurvey(
  cloud: PointCloud,
  orientation: ScanOrientation,
): Task<SurveyPreview> {
  const survey = yield* scaleProgress(surveyScan(cloud, orientation), 0, 0.95);
  yield 0.95;
  return { ...survey, planSketch: yield* scaleProgress(sketchFromAbove(survey), 0.95, 1) };
}

export function* previewScan(survey: ScanSurvey, choice: BaseChoice): Task<ScanPreview> {
  const { model, findings } = yield* scaleProgress(prepareScan(survey, choice), 0, 0.95);
  const sketches = yield* scaleProgress(sketchFromSide(model), 0.95, 1);
  return { model, sketches, findings: roundFindings(findings) };
}

export function* previewStoredScan(model: ScanModel): Task<ScanPreview> {
  const findings = yield* scaleProgress(measureScan(model), 0, 0.8);
  const sketches = yield* scaleProgress(sketchFromSide(model), 0.8, 1);
  return { model, sketches, findings: roundFindings(findings) };
}
