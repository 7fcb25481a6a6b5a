import { polygonContains } from 'd3-polygon';
import Delaunator from 'delaunator';

import { listEdges, type Edge } from '@/domain/geometry/edges';
import type { Point, Polygon } from '@/domain/geometry/types';
import { convertToScenePosition, type PlaneFrame } from '@/domain/planeFrame';
import type { CrossSection } from '@/domain/records';
import {
  addScaledVector,
  computeCrossProduct,
  normaliseVector,
  subtractVectors,
  type Vector3,
} from '@/domain/vector3';

import { resamplePolygon } from './resamplePolygon';

type Segment = Pick<Edge, 'start' | 'end'>;

const DASH_PERIOD_M = 0.06;
const FILL_VERTEX_COUNT = 160;

function getSegmentLength({ start, end }: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function splitIntoDashes(segment: Segment): Segment[] {
  const { start, end } = segment;
  const dashCount = Math.ceil(getSegmentLength(segment) / DASH_PERIOD_M);
  const getPoint = (dashPosition: number): Point => [
    start[0] + ((end[0] - start[0]) * dashPosition) / dashCount,
    start[1] + ((end[1] - start[1]) * dashPosition) / dashCount,
  ];
  return Array.from({ length: dashCount }, (_, index) => ({
    start: getPoint(index + 0.25),
    end: getPoint(index + 0.75),
  }));
}

/** Returns the outline's edges. Those that complete a gap in the scan are dashed. */
export function listOutlineSegments({ outline, extraction }: CrossSection): Segment[] {
  const inferredEdgeIndices = new Set(extraction?.inferredEdgeIndices);
  return listEdges(outline).flatMap((edge) =>
    inferredEdgeIndices.has(edge.index) ? splitIntoDashes(edge) : [edge],
  );
}

function createStrip(start: Vector3, end: Vector3, side: Vector3, widthM: number): number[] {
  const startLeft = addScaledVector(start, side, widthM / 2);
  const startRight = addScaledVector(start, side, -widthM / 2);
  const endLeft = addScaledVector(end, side, widthM / 2);
  const endRight = addScaledVector(end, side, -widthM / 2);
  return [startLeft, startRight, endRight, startLeft, endRight, endLeft].flat();
}

/**
 * Returns triangles that draw each segment as two crossed strips, which show from every angle.
 * GL lines are one physical pixel wide on many phones.
 */
export function createStrokeMesh(
  segments: Segment[],
  frame: PlaneFrame,
  widthM: number,
): Float32Array {
  const coordinates = segments
    .filter((segment) => getSegmentLength(segment) > 0)
    .flatMap((segment) => {
      const start = convertToScenePosition(frame, segment.start);
      const end = convertToScenePosition(frame, segment.end);
      const inPlaneSide = normaliseVector(
        computeCrossProduct(frame.normal, subtractVectors(end, start)),
      );
      return [inPlaneSide, frame.normal].flatMap((side) => createStrip(start, end, side, widthM));
    });
  return new Float32Array(coordinates);
}

/** Returns triangles that cover `polygon`, which may be concave. */
export function createFillMesh(polygon: Polygon, frame: PlaneFrame): Float32Array {
  // With closely spaced vertices, the polygon's edges are edges of the Delaunay triangulation.
  const vertices = resamplePolygon(polygon, FILL_VERTEX_COUNT);
  const { triangles } = Delaunator.from(vertices);
  const coordinates: number[] = [];
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const corners = Array.from(triangles.subarray(offset, offset + 3), (index) => vertices[index]);
    const [first, second, third] = corners;
    const centroid: Point = [
      (first[0] + second[0] + third[0]) / 3,
      (first[1] + second[1] + third[1]) / 3,
    ];
    if (polygonContains(vertices, centroid)) {
      coordinates.push(...corners.flatMap((corner) => convertToScenePosition(frame, corner)));
    }
  }
  return new Float32Array(coordinates);
}

/** Returns a fan of triangles that covers the convex `polygon`. */
export function createFanMesh(polygon: Polygon, frame: PlaneFrame): Float32Array {
  const corners = listEdges(polygon).flatMap(({ start, end }) => [polygon[0], start, end]);
  return new Float32Array(corners.flatMap((corner) => convertToScenePosition(frame, corner)));
}
