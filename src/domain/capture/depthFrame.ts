import type { PointCloud } from '@/domain/pointCloud/types';
import { scaleVector, type Vector3 } from '@/domain/vector3';

export type TrackingState = 'initialising' | 'normal' | 'excessiveMotion' | 'lost' | 'failed';

/** The raw values of ARKit's ARConfidenceLevel. */
export const CONFIDENCE = { low: 0, medium: 1, high: 2 };

export const LIDAR_RANGE_M = 5;

/** Confidence falls with range, so the crown would be lost without the medium level. */
const MIN_MEDIUM_CONFIDENCE_DEPTH_M = 3;

/** One depth image as ARKit reports it: row by row, in the sensor's landscape orientation. */
export interface DepthFrame {
  timeS: number;
  widthPx: number;
  heightPx: number;
  /** Measured along the optical axis. */
  depthsM: Float32Array;
  confidences: Uint8Array;
  /** Focal lengths and principal point, in pixels of this image. */
  intrinsics: { fx: number; fy: number; cx: number; cy: number };
  /**
   * A column-major 4 × 4 matrix from camera axes (x right, y up, z backward) to world axes
   * (x east, y up, z south).
   */
  cameraTransform: number[];
}

/** The sensor's position and image axes in scan axes: x east, y north, z up. */
export interface SensorPose {
  positionM: Vector3;
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

export function getSensorPose({ cameraTransform }: DepthFrame): SensorPose {
  function getColumn(columnIndex: number): Vector3 {
    const [east, up, south] = cameraTransform.slice(columnIndex * 4);
    return [east, -south, up];
  }
  return {
    right: getColumn(0),
    up: getColumn(1),
    forward: scaleVector(getColumn(2), -1),
    positionM: getColumn(3),
  };
}

function isSampleReliable(depthM: number, confidence: number): boolean {
  const isFar = depthM >= MIN_MEDIUM_CONFIDENCE_DEPTH_M;
  const minConfidence = isFar ? CONFIDENCE.medium : CONFIDENCE.high;
  return depthM > 0 && depthM <= LIDAR_RANGE_M && confidence >= minConfidence;
}

/** Returns the reliable samples of `frame` as points in scan axes. */
export function unprojectFrame(frame: DepthFrame): PointCloud {
  const { widthPx, heightPx, depthsM, confidences } = frame;
  const { fx, fy, cx, cy } = frame.intrinsics;
  const { positionM, right, up, forward } = getSensorPose(frame);
  const positions = new Float32Array(depthsM.length * 3);
  let valueCount = 0;
  for (let row = 0; row < heightPx; row += 1) {
    const upSlope = (cy - row) / fy;
    for (let column = 0; column < widthPx; column += 1) {
      const pixelIndex = row * widthPx + column;
      const depthM = depthsM[pixelIndex];
      if (!isSampleReliable(depthM, confidences[pixelIndex])) continue;
      const rightSlope = (column - cx) / fx;
      for (let axis = 0; axis < 3; axis += 1) {
        const direction = forward[axis] + rightSlope * right[axis] + upSlope * up[axis];
        positions[valueCount++] = positionM[axis] + depthM * direction;
      }
    }
  }
  return { positions: positions.subarray(0, valueCount), colors: null };
}
