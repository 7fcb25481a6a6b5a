export const AIR_TEMPERATURE_C = 15;

const SEA_LEVEL_PRESSURE_HPA = 1013.25;
/** A weather cycle whose steepest change is about 2 hPa an hour. */
const WEATHER_AMPLITUDE_HPA = 2;
const WEATHER_TIME_SCALE_MS = 3_600_000;

/** Returns the pressure at `heightM` in the International Standard Atmosphere, with weather drift. */
export function computePressureHpa(heightM: number): number {
  const driftHpa = WEATHER_AMPLITUDE_HPA * Math.sin(Date.now() / WEATHER_TIME_SCALE_MS);
  return (SEA_LEVEL_PRESSURE_HPA + driftHpa) * (1 - 2.25577e-5 * heightM) ** 5.25588;
}
