import type { Point } from '@/domain/geometry/types';
import { clampNumber, convertToRadians } from '@/domain/numbers';
import { addScaledVector, interpolateVectors } from '@/domain/vector3';

import { getCameraPose, getMetresPerPixel, type Orbit, type Viewport } from './projection';

const RADIANS_PER_PIXEL = convertToRadians(0.45);
const MIN_ELEVATION_RAD = convertToRadians(-15);
const MAX_ELEVATION_RAD = convertToRadians(90);
const MIN_DISTANCE_M = 0.5;
const MAX_DISTANCE_M = 600;
const INERTIA_TIME_CONSTANT_MS = 260;

/** After this long, under 1% of a fling's speed is left. */
export const INERTIA_DURATION_MS = 5 * INERTIA_TIME_CONSTANT_MS;

/** Turns the scene with a drag of `deltaX` and `deltaY` pixels. */
export function rotateOrbit(orbit: Orbit, [deltaX, deltaY]: Point): Orbit {
  const elevationRad = orbit.elevationRad + deltaY * RADIANS_PER_PIXEL;
  return {
    ...orbit,
    azimuthRad: orbit.azimuthRad + deltaX * RADIANS_PER_PIXEL,
    elevationRad: clampNumber(elevationRad, MIN_ELEVATION_RAD, MAX_ELEVATION_RAD),
  };
}

/** Moves the scene, at the target's depth, by `deltaX` and `deltaY` pixels. */
export function panOrbit(orbit: Orbit, [deltaX, deltaY]: Point, viewport: Viewport): Orbit {
  const { right, up } = getCameraPose(orbit);
  const metresPerPixel = getMetresPerPixel(orbit, viewport);
  const shiftedTarget = addScaledVector(orbit.target, right, -deltaX * metresPerPixel);
  return { ...orbit, target: addScaledVector(shiftedTarget, up, deltaY * metresPerPixel) };
}

/** Magnifies the scene by `scale`. */
export function zoomOrbit(orbit: Orbit, scale: number): Orbit {
  const distanceM = clampNumber(orbit.distanceM / scale, MIN_DISTANCE_M, MAX_DISTANCE_M);
  return { ...orbit, distanceM };
}

/** Returns the orbit at `fraction` of the way from `start` to `end`, by the shorter rotation. */
export function interpolateOrbits(start: Orbit, end: Orbit, fraction: number): Orbit {
  const azimuthChangeRad = end.azimuthRad - start.azimuthRad;
  const shortestChangeRad = Math.atan2(Math.sin(azimuthChangeRad), Math.cos(azimuthChangeRad));
  return {
    target: interpolateVectors(start.target, end.target, fraction),
    azimuthRad: start.azimuthRad + shortestChangeRad * fraction,
    elevationRad: start.elevationRad + (end.elevationRad - start.elevationRad) * fraction,
    distanceM: start.distanceM + (end.distanceM - start.distanceM) * fraction,
    leftShiftPx: start.leftShiftPx + (end.leftShiftPx - start.leftShiftPx) * fraction,
  };
}

/** Returns the pixels travelled `elapsedMs` after a release at a velocity in pixels per second. */
export function getInertiaTranslation([velocityX, velocityY]: Point, elapsedMs: number): Point {
  const decayedFraction = 1 - Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS);
  const equivalentDurationS = (INERTIA_TIME_CONSTANT_MS / 1000) * decayedFraction;
  return [velocityX * equivalentDurationS, velocityY * equivalentDurationS];
}
