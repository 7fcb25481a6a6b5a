import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { least } from 'd3-array';

import { checkFileSize } from '@/domain/pointCloud/formats/limits';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import { findOrientationCandidates } from '@/domain/pointCloud/normalise/findOrientationCandidates';
import {
  METRES_PER_SCAN_UNIT,
  UP_AXES,
  type ScanOrientation,
  type ScanUnit,
} from '@/domain/pointCloud/normalise/orientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import type { OrientationCandidate } from '@/domain/pointCloud/normalise/tryUpAxis';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import { runTaskSync } from '@/domain/task';

const MAX_USUAL_HEIGHT_M = 60;
const TYPICAL_HEIGHT_M = 15;
const TYPICAL_DIAMETER_CM = 40;

export interface MeasuredScanFile extends ScanFindings, ScanOrientation {
  pointCount: number;
  /** Along the file's up axis. */
  groundLevelM: number;
  /** True where the app would ask for the unit. */
  isUnitAssumed: boolean;
  /** True where the app would ask whether the scan is upside down. */
  mayBeInverted?: boolean;
}

/** npm runs scripts in the package root, and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function computeSizeDeviation({ heightM, diameterCm }: OrientationCandidate): number {
  const sizeRatio = diameterCm ? diameterCm / TYPICAL_DIAMETER_CM : heightM / TYPICAL_HEIGHT_M;
  return Math.abs(Math.log(sizeRatio));
}

/** Answers the app's question. Of the units that give a usual height: metres, or the most typical. */
export function selectLikeliest(candidates: OrientationCandidate[]): OrientationCandidate {
  const usualCandidates = candidates.filter(({ heightM }) => heightM <= MAX_USUAL_HEIGHT_M);
  const inMetres = usualCandidates.find(({ orientation }) => orientation.unit === 'm');
  return inMetres ?? least(usualCandidates, computeSizeDeviation) ?? candidates[0];
}

/** Runs the app's import and extraction on a file, accepting the preview as it is. */
export function measureScanFile(path: string, unit?: ScanUnit): MeasuredScanFile {
  checkFileSize(statSync(path).size);
  const { cloud, offset, statedUnit } = runTaskSync(parseScanFile(readFileSync(path)));
  const candidates = runTaskSync(findOrientationCandidates(cloud, unit ?? statedUnit));
  const { orientation } = selectLikeliest(candidates);
  const survey = runTaskSync(surveyScan(cloud, orientation));
  const { model, findings, baseM } = runTaskSync(prepareScan(survey));
  const upOffset = offset[UP_AXES.indexOf(orientation.upAxis)];
  return {
    ...findings,
    ...orientation,
    isUnitAssumed: candidates.length > 1,
    mayBeInverted: model.mayBeInverted,
    pointCount: cloud.positions.length / 3,
    groundLevelM: baseM[2] + upOffset * METRES_PER_SCAN_UNIT[orientation.unit],
  };
}
