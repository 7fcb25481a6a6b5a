import type { Point } from '@/domain/geometry/types';
import { convertToRadians } from '@/domain/numbers';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  subtractVectors,
  type Vector3,
} from '@/domain/vector3';

/** A camera that looks at `target` in a Z-up scene. */
export interface Orbit {
  target: Vector3;
  /** The bearing that the camera faces, clockwise from the y axis. */
  azimuthRad: number;
  /** The camera's angle above the target. */
  elevationRad: number;
  distanceM: number;
  /** How far left of the viewport's centre the target appears, to make room for labels. */
  leftShiftPx: number;
}

/** The canvas, and the heights that the header and the panel cover, in layout pixels. */
export interface Viewport {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
}

interface CameraPose {
  position: Vector3;
  forward: Vector3;
  right: Vector3;
  up: Vector3;
}

/** Returns the viewport coordinates of `position`, or null when it is before the near plane. */
export type Projection = (position: Vector3) => Point | null;

export const VERTICAL_FIELD_OF_VIEW_DEG = 42;

/** The near plane's share of the orbit distance. It cuts away foliage in front of the trunk. */
export const NEAR_PLANE_FRACTION = 0.25;

export function getFocalLengthPx({ height }: Viewport): number {
  return height / 2 / Math.tan(convertToRadians(VERTICAL_FIELD_OF_VIEW_DEG / 2));
}

/** Returns the scale at the target's depth. */
export function getMetresPerPixel(orbit: Orbit, viewport: Viewport): number {
  return orbit.distanceM / getFocalLengthPx(viewport);
}

/** Returns the viewport coordinates of the target. */
export function getPrincipalPoint(orbit: Orbit, viewport: Viewport): Point {
  const { width, height, topInset, bottomInset } = viewport;
  return [width / 2 - orbit.leftShiftPx, (topInset + height - bottomInset) / 2];
}

export function getCameraPose({ target, azimuthRad, elevationRad, distanceM }: Orbit): CameraPose {
  const forward: Vector3 = [
    Math.sin(azimuthRad) * Math.cos(elevationRad),
    Math.cos(azimuthRad) * Math.cos(elevationRad),
    -Math.sin(elevationRad),
  ];
  const right: Vector3 = [Math.cos(azimuthRad), -Math.sin(azimuthRad), 0];
  return {
    position: addScaledVector(target, forward, -distanceM),
    forward,
    right,
    up: computeCrossProduct(right, forward),
  };
}

export function createProjection(orbit: Orbit, viewport: Viewport): Projection {
  const pose = getCameraPose(orbit);
  const focalLengthPx = getFocalLengthPx(viewport);
  const [centerX, centerY] = getPrincipalPoint(orbit, viewport);
  return (position) => {
    const offset = subtractVectors(position, pose.position);
    const depthM = computeDotProduct(offset, pose.forward);
    if (depthM < orbit.distanceM * NEAR_PLANE_FRACTION) return null;
    return [
      centerX + (focalLengthPx * computeDotProduct(offset, pose.right)) / depthM,
      centerY - (focalLengthPx * computeDotProduct(offset, pose.up)) / depthM,
    ];
  };
}
