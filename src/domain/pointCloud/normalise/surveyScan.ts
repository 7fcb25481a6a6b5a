import { indexByHeight } from '@/domain/pointCloud/heightIndex';
import type { IndexedCloud, PointCloud } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';

import { findTerrain } from './findTerrain';
import { findTrunks, type Trunk } from './findTrunks';
import { orientCloud, type ScanOrientation } from './orientation';
import { sampleScan } from './sampleScan';

const SAMPLE_COUNT = 12_000;

/** A whole scan in metres and Z-up, before one of its trunks becomes the origin. */
export interface ScanSurvey extends IndexedCloud {
  /** At least one. The largest and best scanned comes first. */
  trunks: Trunk[];
}

/** Orients `cloud` and finds its trunks. Throws `ScanError` when it has too few points. */
export function* surveyScan(cloud: PointCloud, orientation: ScanOrientation): Task<ScanSurvey> {
  const orientedCloud = yield* scaleProgress(orientCloud(cloud, orientation), 0, 0.2);
  const scan = yield* scaleProgress(indexByHeight(orientedCloud), 0.2, 0.7);
  const positions = sampleScan(orientedCloud, SAMPLE_COUNT);
  yield 0.7;
  const terrain = yield* scaleProgress(findTerrain(positions), 0.7, 0.8);
  const trunks = yield* scaleProgress(findTrunks(scan, terrain), 0.8, 1);
  return { ...scan, trunks };
}
