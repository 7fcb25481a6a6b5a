import { AIR_DENSITY_KG_M3 } from './windLoad';

// EN 1991-1-4, terrain category II, with the recommended values of its national parameters.
const ROUGHNESS_LENGTH_M = 0.05;
const MIN_HEIGHT_M = 2;
const TERRAIN_FACTOR = 0.19;
const TURBULENCE_PEAK_FACTOR = 7;
const EUROCODE_AIR_DENSITY_KG_M3 = 1.25;

/**
 * Converts a wind map's 10-minute mean to the gust speed at `heightM`, both in m/s.
 * With the method's air density, that gust gives the standard's peak velocity pressure.
 */
export function convertMeanWindToGust(meanWindSpeed: number, heightM: number): number {
  const logHeight = Math.log(Math.max(heightM, MIN_HEIGHT_M) / ROUGHNESS_LENGTH_M);
  const meanSpeedAtHeight = TERRAIN_FACTOR * logHeight * meanWindSpeed;
  const meanPressurePa = 0.5 * EUROCODE_AIR_DENSITY_KG_M3 * meanSpeedAtHeight ** 2;
  const peakPressurePa = (1 + TURBULENCE_PEAK_FACTOR / logHeight) * meanPressurePa;
  return Math.sqrt((2 * peakPressurePa) / AIR_DENSITY_KG_M3);
}
