import {
  CONFIDENCE,
  LIDAR_RANGE_M,
  type DepthFrame,
  type SensorPose,
} from '@/domain/capture/depthFrame';
import { convertToRadians } from '@/domain/numbers';
import { UP } from '@/domain/pointCloud/stemAxis';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  normaliseVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/vector3';
import { createRandomSource } from '@/domain/viewer/randomSource';

import {
  getAxisPosition,
  getDistanceToBark,
  getGroundHeight,
  getTrunkOutline,
  type TrunkShape,
} from './trunkShape';

/** Where a person stands, holding a phone in portrait and aiming it at the stem axis. */
export interface Viewpoint {
  timeS: number;
  /** Anticlockwise from the x axis, so it grows as the person walks to the right. */
  angleDeg: number;
  barkDistanceM?: number;
  aimHeightM?: number;
}

/** Every second pixel of ARKit's 256 × 192 depth image, as the native module sends it. */
const SUBSAMPLED_WIDTH_PX = 128;
const ASPECT_RATIO = 4 / 3;
const FOCAL_LENGTH_PER_WIDTH = 0.78;
const PHONE_HEIGHT_M = 1.4;
const NOISE_PER_DEPTH = 0.004;
/** A depth step of more than this many pixel widths is a silhouette or a grazing view. */
const MAX_CONFIDENT_DEPTH_SLOPE = 4;
/** The radial distance overstates the distance to a buttress, so a ray advances by part of it. */
const STEP_FRACTION = 0.7;
const MIN_STEP_M = 0.03;

function createPose(shape: TrunkShape, viewpoint: Viewpoint): SensorPose {
  const { angleDeg, barkDistanceM = 1.6, aimHeightM = 0.8 } = viewpoint;
  const x = (shape.radiusM + barkDistanceM) * Math.cos(convertToRadians(angleDeg));
  const y = (shape.radiusM + barkDistanceM) * Math.sin(convertToRadians(angleDeg));
  const positionM: Vector3 = [x, y, getGroundHeight(shape, x, y) + PHONE_HEIGHT_M];
  const forward = normaliseVector(subtractVectors(getAxisPosition(shape, aimHeightM), positionM));
  // In portrait, the top of the sensor's image is to the person's right.
  const up = normaliseVector(computeCrossProduct(forward, UP));
  return { positionM, forward, up, right: computeCrossProduct(forward, up) };
}

function createCameraTransform({ positionM, right, up, forward }: SensorPose): number[] {
  const createColumn = ([x, y, z]: Vector3, w: number): number[] => [x, z, -y, w];
  return [
    ...createColumn(right, 0),
    ...createColumn(up, 0),
    ...createColumn(scaleVector(forward, -1), 0),
    ...createColumn(positionM, 1),
  ];
}

function intersectGround(shape: TrunkShape, origin: Vector3, direction: Vector3): number {
  const clearanceM = origin[2] - getGroundHeight(shape, origin[0], origin[1]);
  const descent = getGroundHeight(shape, direction[0], direction[1]) - direction[2];
  return descent > 0 ? clearanceM / descent : Infinity;
}

/** Returns a distance from the stem axis that no bark exceeds, even downhill of the base. */
function computeBoundingRadiusM(shape: TrunkShape): number {
  return MIN_STEP_M + Math.max(...getTrunkOutline(shape, -1).map(([x, y]) => Math.hypot(x, y)));
}

/** Returns the multiples of `direction` within `radiusM` of the stem axis, or null for a miss. */
function intersectCylinder(
  { baseFrame }: TrunkShape,
  radiusM: number,
  origin: Vector3,
  direction: Vector3,
): { entryM: number; exitM: number } | null {
  const offset = computeCrossProduct(origin, baseFrame.normal);
  const step = computeCrossProduct(direction, baseFrame.normal);
  const squaredStep = computeDotProduct(step, step);
  const nearestM = -computeDotProduct(offset, step) / squaredStep;
  const discriminant =
    nearestM ** 2 - (computeDotProduct(offset, offset) - radiusM ** 2) / squaredStep;
  if (discriminant < 0) return null;
  return { entryM: nearestM - Math.sqrt(discriminant), exitM: nearestM + Math.sqrt(discriminant) };
}

/** Returns the multiple of `direction` at which the ray meets bark or ground, or Infinity. */
function castRay(
  shape: TrunkShape,
  boundingRadiusM: number,
  origin: Vector3,
  direction: Vector3,
): number {
  const groundDepthM = intersectGround(shape, origin, direction);
  const span = intersectCylinder(shape, boundingRadiusM, origin, direction);
  if (!span || span.entryM > groundDepthM) return groundDepthM;
  let depthM = Math.max(0, span.entryM);
  let gapM = getDistanceToBark(shape, addScaledVector(origin, direction, depthM));
  while (depthM < Math.min(groundDepthM, span.exitM, LIDAR_RANGE_M)) {
    const stepM = Math.max(gapM * STEP_FRACTION, MIN_STEP_M);
    const nextGapM = getDistanceToBark(shape, addScaledVector(origin, direction, depthM + stepM));
    if (nextGapM < 0) return Math.min(groundDepthM, depthM + (stepM * gapM) / (gapM - nextGapM));
    depthM += stepM;
    gapM = nextGapM;
  }
  return groundDepthM;
}

/** Ray-casts the noisy depth image of a trunk and its ground. Equal arguments give equal frames. */
export function renderDepthFrame(
  shape: TrunkShape,
  viewpoint: Viewpoint,
  widthPx = SUBSAMPLED_WIDTH_PX,
): DepthFrame {
  const heightPx = widthPx / ASPECT_RATIO;
  const focalLengthPx = widthPx * FOCAL_LENGTH_PER_WIDTH;
  const [cx, cy] = [(widthPx - 1) / 2, (heightPx - 1) / 2];
  const pose = createPose(shape, viewpoint);
  const boundingRadiusM = computeBoundingRadiusM(shape);
  const random = createRandomSource(shape.seed + Math.round(viewpoint.timeS * 1000));

  const exactDepthsM = new Float32Array(widthPx * heightPx).map((_, pixelIndex) => {
    const rightSlope = ((pixelIndex % widthPx) - cx) / focalLengthPx;
    const upSlope = (cy - Math.floor(pixelIndex / widthPx)) / focalLengthPx;
    const rowDirection = addScaledVector(pose.forward, pose.up, upSlope);
    const direction = addScaledVector(rowDirection, pose.right, rightSlope);
    return castRay(shape, boundingRadiusM, pose.positionM, direction);
  });
  const confidences = Uint8Array.from(exactDepthsM, (depthM, pixelIndex) => {
    const depthStepM = Math.abs((exactDepthsM[pixelIndex + widthPx] ?? depthM) - depthM);
    const isSmooth = depthStepM < (MAX_CONFIDENT_DEPTH_SLOPE * depthM) / focalLengthPx;
    return isSmooth ? CONFIDENCE.high : CONFIDENCE.low;
  });
  return {
    timeS: viewpoint.timeS,
    widthPx,
    heightPx,
    depthsM: exactDepthsM.map((depthM) => depthM * (1 + random.sampleOffset(NOISE_PER_DEPTH)[0])),
    confidences,
    intrinsics: { fx: focalLengthPx, fy: focalLengthPx, cx, cy },
    cameraTransform: createCameraTransform(pose),
  };
}
