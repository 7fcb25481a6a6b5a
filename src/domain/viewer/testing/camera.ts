import type { Orbit, Viewport } from '@/domain/viewer/projection';

/** The uncovered part runs from y = 100 to y = 600, so the target appears at (200, 350). */
export const TEST_VIEWPORT: Viewport = { width: 400, height: 800, topInset: 100, bottomInset: 200 };

/** Looks north, level, at the stem 1 m above the ground. */
export const TEST_ORBIT: Orbit = {
  target: [0, 0, 1],
  azimuthRad: 0,
  elevationRad: 0,
  distanceM: 5,
  leftShiftPx: 0,
};

export function matchCloseTo(values: number[], digitCount?: number) {
  return values.map((value) => expect.closeTo(value, digitCount));
}
