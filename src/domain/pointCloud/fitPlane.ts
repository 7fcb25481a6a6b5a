import { mean } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import type { Vector3 } from '@/domain/vector3';

import { computePlanMean } from './planGrid';

/** z as a linear function of x and y. */
export interface Plane {
  center: Vector3;
  slopeX: number;
  slopeY: number;
}

export function getPlaneZ({ center, slopeX, slopeY }: Plane, position: Point | Vector3): number {
  return center[2] + slopeX * (position[0] - center[0]) + slopeY * (position[1] - center[1]);
}

/** Returns the least-squares plane, or null when `positions` lie on one line in plan view. */
export function fitPlane(positions: Vector3[]): Plane | null {
  const center: Vector3 = [...computePlanMean(positions), mean(positions, ([, , z]) => z) ?? 0];
  const sums = { xx: 0, xy: 0, yy: 0, xz: 0, yz: 0 };
  for (const position of positions) {
    const x = position[0] - center[0];
    const y = position[1] - center[1];
    const z = position[2] - center[2];
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
    sums.xz += x * z;
    sums.yz += y * z;
  }
  const determinant = sums.xx * sums.yy - sums.xy * sums.xy;
  if (determinant <= 1e-9 * sums.xx * sums.yy) return null;
  return {
    center,
    slopeX: (sums.xz * sums.yy - sums.yz * sums.xy) / determinant,
    slopeY: (sums.yz * sums.xx - sums.xz * sums.xy) / determinant,
  };
}
