const PASCALS_PER_MPA = 1e6;

/** The lower bound of Beaufort 12, in m/s. */
export const HURRICANE_WIND_SPEED = 32.7;

/** Returns the bending moment in N·m at which the farthest fibre yields. */
export function computeMomentCapacity(woodStrengthMPa: number, sectionModulusM3: number): number {
  return woodStrengthMPa * PASCALS_PER_MPA * sectionModulusM3;
}

export function computeSafetyFactor(
  woodStrengthMPa: number,
  sectionModulusM3: number,
  bendingMomentNm: number,
): number {
  return computeMomentCapacity(woodStrengthMPa, sectionModulusM3) / bendingMomentNm;
}

/** Returns the wind speed at which a `safetyFactor` found at `windSpeed` falls to 1. */
export function computeCriticalWindSpeed(safetyFactor: number, windSpeed: number): number {
  return windSpeed * Math.sqrt(safetyFactor);
}

export function computeSafetyFactorAtWind(criticalWindSpeed: number, windSpeed: number): number {
  return (criticalWindSpeed / windSpeed) ** 2;
}
