import { FULL_TURN_DEG, normaliseBearing } from '@/domain/geometry/bearings';
import type { SectionResult } from '@/domain/records';

import { computeSafetyFactor } from './safetyFactor';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Up to this ratio of strongest to weakest, no direction is worth naming. */
const MAX_UNIFORM_RATIO = 1.005;

export interface DirectionalFactor {
  bearingDeg: number;
  /** The nearest of the 8 points. */
  compassPoint: string;
  safetyFactor: number;
}

/** Returns the safety factor of `section` in its 8 wind directions, starting with the weakest. */
export function listDirectionalFactors(
  section: SectionResult,
  woodStrengthMPa: number,
): DirectionalFactor[] {
  return section.directions.map(({ bearingDeg, sectionModulusM3 }) => {
    const pointIndex = Math.round((bearingDeg / FULL_TURN_DEG) * COMPASS_POINTS.length);
    return {
      bearingDeg,
      compassPoint: COMPASS_POINTS[pointIndex % COMPASS_POINTS.length],
      safetyFactor: computeSafetyFactor(woodStrengthMPa, sectionModulusM3, section.bendingMomentNm),
    };
  });
}

/** Returns the weakest direction and its opposite, or none if all are equally strong. */
export function findWeakestAxis(factors: DirectionalFactor[]): DirectionalFactor[] {
  const [weakest] = factors;
  const isUniform = factors.every(
    ({ safetyFactor }) => safetyFactor <= weakest.safetyFactor * MAX_UNIFORM_RATIO,
  );
  return isUniform ? [] : [weakest, factors[factors.length / 2]];
}

export function describeWeakestAxis(factors: DirectionalFactor[]): string {
  const names = findWeakestAxis(factors).map(
    ({ compassPoint, bearingDeg }) =>
      `${compassPoint} (${normaliseBearing(Math.round(bearingDeg))}°)`,
  );
  return names.length === 0
    ? 'Equally strong in every wind direction'
    : `Weakest in wind from ${names.join(' or ')}`;
}
