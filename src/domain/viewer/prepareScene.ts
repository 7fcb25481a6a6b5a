import { limitPointCount } from '@/domain/pointCloud/normalise/copyPoints';
import type { PointCloud, StemNode } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { estimateNormals } from './estimateNormals';

/** A scan, or a model built from measurements. Metres, Z-up, origin at the trunk base. */
export interface TreeModel {
  cloud: PointCloud;
  stemAxis: StemNode[];
}

export interface SceneBounds {
  min: Vector3;
  max: Vector3;
}

export interface ViewerScene extends TreeModel {
  /** The sign of each normal is arbitrary. */
  normals: Int8Array;
  bounds: SceneBounds;
}

/** The most points that are drawn: 9 MB of GPU buffers. */
const POINT_BUDGET = 500_000;

const BOUNDS_SAMPLE_COUNT = 20_000;

/** Returns the bounds of the origin and an even sample of `positions`. */
function estimateBounds(positions: Float32Array): SceneBounds {
  const bounds: SceneBounds = { min: [0, 0, 0], max: [0, 0, 0] };
  const stride = 3 * Math.ceil(positions.length / 3 / BOUNDS_SAMPLE_COUNT);
  for (let offset = 0; offset < positions.length; offset += stride) {
    for (let axis = 0; axis < 3; axis++) {
      bounds.min[axis] = Math.min(bounds.min[axis], positions[offset + axis]);
      bounds.max[axis] = Math.max(bounds.max[axis], positions[offset + axis]);
    }
  }
  return bounds;
}

/** Thins `model` to `pointBudget` and estimates the normals that shade its stem. */
export function* prepareScene(model: TreeModel, pointBudget = POINT_BUDGET): Task<ViewerScene> {
  const { stemAxis } = model;
  const cloud = yield* scaleProgress(limitPointCount(model.cloud, pointBudget), 0, 0.2);
  const normals = yield* scaleProgress(estimateNormals(cloud.positions, stemAxis), 0.2, 1);
  return { cloud, stemAxis, normals, bounds: estimateBounds(cloud.positions) };
}
