import type { Point } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import type { PlaneFrame } from '@/domain/planeFrame';

import { getPlaneZ } from './fitPlane';
import { getPointIndicesBetween } from './heightIndex';
import { GROUND, SLICE } from './parameters';
import { computePlanDistance } from './planGrid';
import { sampleItems } from './samplePositions';
import type { IndexedCloud } from './types';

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
  const { groundPlane } = scan;
  const { slopeX, slopeY } = groundPlane ?? { slopeX: 0, slopeY: 0 };
  const floorZM = groundPlane
    ? getPlaneZ(groundPlane, origin) - originZ + GROUND.clearanceM
    : -Infinity;
  const maxOffsetM = radiusM + halfThicknessM;
  const minOffsetM = -maxOffsetM;
  const candidateCount = pointIndices.length;
  const points: Point[] = [];
  for (let index = 0; index < candidateCount; index += 1) {
    const offset = pointIndices[index] * 3;
    const x = positions[offset] - originX;
    if (x > maxOffsetM || x < minOffsetM) continue;
    const y = positions[offset + 1] - originY;
    const z = positions[offset + 2] - originZ;
    const distanceM = x * normalX + y * normalY + z * normalZ;
    if (distanceM > halfThicknessM || distanceM < -halfThicknessM) continue;
    if (z < floorZM + x * slopeX + y * slopeY) continue;
    const planeX = x * xAxis[0] + y * xAxis[1] + z * xAxis[2];
    const planeY = x * yAxis[0] + y * yAxis[1] + z * yAxis[2];
    if (planeX * planeX + planeY * planeY <= radiusM * radiusM) points.push([planeX, planeY]);
  }
  return points;
}

/** Points in the coordinates of a plane. */
export interface Slice {
  /** Within the radius asked for. */
  points: Point[];
  /** In the margin beyond it. */
  marginPoints: Point[];
}

/** Cuts the thinnest slab that has enough points within `radiusM` of the frame's origin. */
export function cutSlice(
  scan: IndexedCloud,
  frame: PlaneFrame,
  radiusM: number,
  marginM = 0,
): Slice {
  let halfThicknessM = clampNumber(
    SLICE.halfThicknessPerRadius * radiusM,
    SLICE.minHalfThicknessM,
    SLICE.maxHalfThicknessM,
  );
  let points = projectSlab(scan, frame, radiusM, halfThicknessM);
  if (points.length < SLICE.targetPointCount) {
    const neededM = (halfThicknessM * SLICE.targetPointCount) / points.length;
    halfThicknessM = Math.min(neededM, SLICE.maxHalfThicknessM);
    points = projectSlab(scan, frame, radiusM, halfThicknessM);
  }
  const widePoints = marginM > 0 ? projectSlab(scan, frame, radiusM + marginM, halfThicknessM) : [];
  const marginPoints = widePoints.filter((point) => computePlanDistance(point, [0, 0]) > radiusM);
  return {
    points: sampleItems(points, SLICE.maxPointCount),
    marginPoints: sampleItems(marginPoints, SLICE.maxPointCount),
  };
}
