import { minIndex, range } from 'd3-array';

import { normaliseBearing } from '@/domain/geometry/bearings';
import { createSupportFunction } from '@/domain/geometry/supportFunction';
import { getBearingVector, translatePolygon } from '@/domain/geometry/transforms';
import type { Region } from '@/domain/geometry/types';
import type { DirectionalModulus } from '@/domain/records';

import { computeSectionProperties } from './sectionProperties';

const DIRECTION_STEP_DEG = 45;
const SEARCH_STEP_DEG = 2;
const REFINEMENT_STEP_DEG = 0.25;

/** Returns the section modulus in m³ for wind from `bearingDeg`. */
type ModulusFunction = (bearingDeg: number) => number;

/** Returns W = I / c of `region`: I about its centroid, c to its farthest fibre on either side. */
export function createModulusFunction(region: Region): ModulusFunction {
  if (region.length === 0) return () => 0;
  const { centroid, ixx, iyy, ixy } = computeSectionProperties(region);
  const computeExtent = createSupportFunction(
    translatePolygon(region.flat(), [-centroid[0], -centroid[1]]),
  );

  return (bearingDeg) => {
    const [windX, windY] = getBearingVector(bearingDeg);
    const secondMoment = iyy * windX * windX + 2 * ixy * windX * windY + ixx * windY * windY;
    return secondMoment / Math.max(computeExtent(bearingDeg), computeExtent(bearingDeg + 180));
  };
}

function findWeakestBearing(computeModulus: ModulusFunction): number {
  const selectWeakest = (bearingsDeg: number[]): number =>
    bearingsDeg[minIndex(bearingsDeg, computeModulus)];
  // Opposite bearings have the same modulus, so half a turn covers them all.
  const coarseDeg = selectWeakest(range(0, 180, SEARCH_STEP_DEG));
  return selectWeakest(
    range(coarseDeg - SEARCH_STEP_DEG, coarseDeg + SEARCH_STEP_DEG, REFINEMENT_STEP_DEG),
  );
}

/** Returns the modulus of `region` in 8 wind directions 45° apart, starting with the weakest. */
export function computeDirectionalModuli(region: Region): DirectionalModulus[] {
  const computeModulus = createModulusFunction(region);
  const weakestBearingDeg = findWeakestBearing(computeModulus);
  return range(0, 360, DIRECTION_STEP_DEG).map((offsetDeg) => {
    const bearingDeg = normaliseBearing(weakestBearingDeg + offsetDeg);
    return { bearingDeg, sectionModulusM3: computeModulus(bearingDeg) };
  });
}
