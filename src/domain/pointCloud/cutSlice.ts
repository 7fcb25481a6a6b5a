import type { Point } from '@/domain/geometry/types';
import type { PlaneFrame } from '@/domain/planeFrame';

import { getPointIndicesBetween } from './heightIndex';
import { SLICE } from './parameters';
import { sampleItems } from './samplePositions';
import type { IndexedCloud } from './types';

const THICKENING_FACTOR = 1.7;

function projectSlab(
  scan: IndexedCloud,
  { origin, xAxis, yAxis, normal }: PlaneFrame,
  radiusM: number,
  halfThicknessM: number,
): Point[] {
  const { positions } = scan.cloud;
  const [originX, originY, originZ] = origin;
  const [normalX, normalY, normalZ] = normal;
  const halfHeightM = halfThicknessM + radiusM * Math.hypot(normalX, normalY);
  const pointIndices = getPointIndicesBetween(scan, originZ - halfHeightM, originZ + halfHeightM);
  const candidateCount = pointIndices.length;
  const points: Point[] = [];
  for (let index = 0; index < candidateCount; index += 1) {
    const offset = pointIndices[index] * 3;
    const x = positions[offset] - originX;
    const y = positions[offset + 1] - originY;
    const z = positions[offset + 2] - originZ;
    const distanceM = x * normalX + y * normalY + z * normalZ;
    if (distanceM > halfThicknessM || distanceM < -halfThicknessM) continue;
    const planeX = x * xAxis[0] + y * xAxis[1] + z * xAxis[2];
    const planeY = x * yAxis[0] + y * yAxis[1] + z * yAxis[2];
    if (planeX * planeX + planeY * planeY <= radiusM * radiusM) points.push([planeX, planeY]);
  }
  return points;
}

/**
 * Returns the points within `radiusM` of the frame's origin, in its coordinates, from the
 * thinnest slab that holds enough of them.
 */
export function cutSlice(scan: IndexedCloud, frame: PlaneFrame, radiusM: number): Point[] {
  let halfThicknessM = SLICE.minHalfThicknessM;
  let points = projectSlab(scan, frame, radiusM, halfThicknessM);
  while (points.length < SLICE.targetPointCount && halfThicknessM < SLICE.maxHalfThicknessM) {
    halfThicknessM = Math.min(halfThicknessM * THICKENING_FACTOR, SLICE.maxHalfThicknessM);
    points = projectSlab(scan, frame, radiusM, halfThicknessM);
  }
  return sampleItems(points, SLICE.maxPointCount);
}
