import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkFileSize } from '@/domain/pointCloud/formats/limits';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import {
  METRES_PER_SCAN_UNIT,
  type ScanOrientation,
} from '@/domain/pointCloud/normalise/orientation';
import { guessOrientation } from '@/domain/pointCloud/normalise/guessOrientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import { runTaskSync } from '@/domain/task';

export interface MeasuredScanFile extends ScanFindings, ScanOrientation {
  pointCount: number;
  /** Along the file's up axis. */
  groundLevelM: number;
}

/** npm runs scripts in the package root, and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Runs the app's import and extraction on a file, accepting the preview as it is. */
export function measureScanFile(path: string): MeasuredScanFile {
  checkFileSize(statSync(path).size);
  const { cloud, offset, isInFeet } = runTaskSync(parseScanFile(readFileSync(path)));
  const orientation = guessOrientation(cloud, isInFeet);
  const survey = runTaskSync(surveyScan(cloud, orientation));
  const { findings, baseM } = runTaskSync(prepareScan(survey));
  const upOffset = orientation.upAxis === 'y' ? offset[1] : offset[2];
  return {
    ...findings,
    ...orientation,
    pointCount: cloud.positions.length / 3,
    groundLevelM: baseM[2] + upOffset * METRES_PER_SCAN_UNIT[orientation.unit],
  };
}
