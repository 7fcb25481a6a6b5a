import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { least } from 'd3-array';

import { checkFileSize } from '@/domain/pointCloud/formats/limits';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import {
  findOrientationCandidates,
  type OrientationCandidate,
} from '@/domain/pointCloud/normalise/findOrientationCandidates';
import {
  METRES_PER_SCAN_UNIT,
  type ScanOrientation,
  type ScanUnit,
} from '@/domain/pointCloud/normalise/orientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import { runTaskSync } from '@/domain/task';

const MAX_USUAL_HEIGHT_M = 60;
const TYPICAL_DIAMETER_CM = 40;

export interface MeasuredScanFile extends ScanFindings, ScanOrientation {
  pointCount: number;
  /** Along the file's up axis. */
  groundLevelM: number;
  /** True where the app would ask for the unit. */
  isUnitAssumed: boolean;
}

/** npm runs scripts in the package root, and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Answers the app's question: metres for a usual height, or else the most typical trunk. */
function selectLikeliest(candidates: OrientationCandidate[]): OrientationCandidate {
  const inMetres = candidates.find(({ orientation }) => orientation.unit === 'm');
  if (inMetres && inMetres.heightM <= MAX_USUAL_HEIGHT_M) return inMetres;
  const computeDeviation = ({ diameterCm }: OrientationCandidate): number | null =>
    diameterCm && Math.abs(Math.log(diameterCm / TYPICAL_DIAMETER_CM));
  return least(candidates, computeDeviation) ?? candidates[0];
}

/** Runs the app's import and extraction on a file, accepting the preview as it is. */
export function measureScanFile(path: string, unit?: ScanUnit): MeasuredScanFile {
  checkFileSize(statSync(path).size);
  const { cloud, offset, statedUnit } = runTaskSync(parseScanFile(readFileSync(path)));
  const candidates = runTaskSync(findOrientationCandidates(cloud, unit ?? statedUnit));
  const { orientation } = selectLikeliest(candidates);
  const survey = runTaskSync(surveyScan(cloud, orientation));
  const { findings, baseM } = runTaskSync(prepareScan(survey));
  const upOffset = orientation.upAxis === 'y' ? offset[1] : offset[2];
  return {
    ...findings,
    ...orientation,
    isUnitAssumed: candidates.length > 1,
    pointCount: cloud.positions.length / 3,
    groundLevelM: baseM[2] + upOffset * METRES_PER_SCAN_UNIT[orientation.unit],
  };
}
