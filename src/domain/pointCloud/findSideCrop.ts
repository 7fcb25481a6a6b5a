import { max } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import { listEdges } from '@/domain/geometry/edges';
import type { Point } from '@/domain/geometry/types';
import { convertToRadians } from '@/domain/numbers';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { CROP_EDGE } from './parameters';
import { computePlanDistance } from './planGrid';
import { sampleItems } from './samplePositions';

const SAMPLE_COUNT = 3000;

/** A shallow crop takes only the rim off one side, and leaves the greatest width. */
type SideCrop = 'none' | 'shallow' | 'deep';

/** A straight side of a crown in plan view, which only cropping leaves. */
interface CropEdge {
  headingRad: number;
  /** Its distance from the stem, as a share of how far the crown reaches on the opposite side. */
  relativeReach: number;
}

/** Returns a function that gives a point's distances along a hull edge and into the hull. */
function createEdgeProjection(start: Point, end: Point): (point: Point) => Point {
  const lengthM = computePlanDistance(start, end);
  const directionX = (end[0] - start[0]) / lengthM;
  const directionY = (end[1] - start[1]) / lengthM;
  return (point) => {
    const x = point[0] - start[0];
    const y = point[1] - start[1];
    return [x * directionX + y * directionY, x * directionY - y * directionX];
  };
}

/** Returns the length of an edge that has points beside it. A whole crown touches only its ends. */
function measureLinedLength(projectedPoints: Point[], widthM: number): number {
  const stepM = CROP_EDGE.stepPerWidth * widthM;
  const stepIndices = projectedPoints
    .filter((point) => point[1] <= CROP_EDGE.tolerancePerWidth * widthM)
    .map((point) => Math.floor(point[0] / stepM));
  return new Set(stepIndices).size * stepM;
}

function* findCropEdges(positions: Vector3[], widthM: number, stemM: Vector3): Task<CropEdge[]> {
  const points = sampleItems(positions, SAMPLE_COUNT).map((position): Point => [
    position[0],
    position[1],
  ]);
  const minLengthM = CROP_EDGE.minLengthPerWidth * widthM;
  // The hull can divide one cropped side into several edges.
  const longEdges = listEdges(polygonHull(points) ?? []).filter(
    ({ start, end }) => computePlanDistance(start, end) >= minLengthM / 2,
  );
  const cropEdges: CropEdge[] = [];
  for (const { start, end } of longEdges) {
    yield 0;
    const projectPoint = createEdgeProjection(start, end);
    const projectedPoints = points.map(projectPoint);
    if (measureLinedLength(projectedPoints, widthM) < minLengthM) continue;
    const stemDepthM = projectPoint([stemM[0], stemM[1]])[1];
    const crownDepthM = max(projectedPoints, (point) => point[1]) ?? 0;
    cropEdges.push({
      headingRad: Math.atan2(end[1] - start[1], end[0] - start[0]),
      relativeReach: stemDepthM / (crownDepthM - stemDepthM),
    });
  }
  return cropEdges;
}

/** Finds whether upright planes cut the crown of `positions`, whose greatest width is `widthM`. */
export function* findSideCrop(
  positions: Vector3[],
  widthM: number,
  stemM: Vector3,
): Task<SideCrop> {
  const edges = yield* findCropEdges(positions, widthM, stemM);
  if (edges.length === 0) return 'none';
  const minAlignment = Math.cos(convertToRadians(CROP_EDGE.maxSameSideAngleDeg));
  const isOneSide = edges.every(
    ({ headingRad }) => Math.cos(headingRad - edges[0].headingRad) >= minAlignment,
  );
  const isShallow = edges.every(({ relativeReach }) => relativeReach >= CROP_EDGE.minShallowReach);
  return isOneSide && isShallow ? 'shallow' : 'deep';
}
