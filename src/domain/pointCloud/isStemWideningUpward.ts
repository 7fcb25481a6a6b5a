import { computeMedian } from '@/domain/statistics';

import { getPointIndicesBetween } from './heightIndex';
import { ORIENTATION } from './parameters';
import { getPosition } from './samplePositions';
import type { IndexedCloud, StemNode } from './types';

/** Leaves stray points out of the scan's height. */
const HEIGHT_QUANTILE = 0.99;

/** Returns whether the scan is mostly a stem that widens upward, as an upside-down trunk does. */
export function isStemWideningUpward(scan: IndexedCloud, stemAxis: StemNode[]): boolean {
  const lowestFirst = getPointIndicesBetween(scan, -Infinity, Infinity);
  const topIndex = lowestFirst[Math.floor(HEIGHT_QUANTILE * lowestFirst.length)];
  const scanHeightM = getPosition(scan.cloud, topIndex)[2];
  const stemHeightM = stemAxis[stemAxis.length - 1].centerM[2];
  if (stemHeightM < ORIENTATION.minCrownlessStemFraction * scanHeightM) return false;

  const radiiM = stemAxis.map(({ radiusM }) => radiusM);
  const thirdCount = Math.ceil(radiiM.length / 3);
  const lowerRadiusM = computeMedian(radiiM.slice(0, thirdCount)) ?? 0;
  const upperRadiusM = computeMedian(radiiM.slice(-thirdCount)) ?? 0;
  return upperRadiusM > ORIENTATION.minInvertedRadiusRatio * lowerRadiusM;
}
