import type { Point } from './geometry/types';
import { addScaledVector, computeCrossProduct, normaliseVector, type Vector3 } from './vector3';

/** A cross-section's plane in a Z-up scene. The three directions are orthonormal. */
export interface PlaneFrame {
  origin: Vector3;
  xAxis: Vector3;
  yAxis: Vector3;
  normal: Vector3;
}

const EAST: Vector3 = [1, 0, 0];

/** Returns the frame square to the unit vector `normal`, whose x axis is the projection of east. */
export function createPlaneFrame(origin: Vector3, normal: Vector3): PlaneFrame {
  const xAxis = normaliseVector(addScaledVector(EAST, normal, -normal[0]));
  return { origin, xAxis, yAxis: computeCrossProduct(normal, xAxis), normal };
}

export function convertToScenePosition(frame: PlaneFrame, [x, y]: Point): Vector3 {
  return addScaledVector(addScaledVector(frame.origin, frame.xAxis, x), frame.yAxis, y);
}
