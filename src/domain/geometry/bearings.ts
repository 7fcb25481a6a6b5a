export const FULL_TURN_DEG = 360;

/** Returns the equivalent bearing from 0 up to, but not including, 360. */
export function normaliseBearing(bearingDeg: number): number {
  return ((bearingDeg % FULL_TURN_DEG) + FULL_TURN_DEG) % FULL_TURN_DEG;
}
