import { polygonContains } from 'd3-polygon';
import Delaunator from 'delaunator';

import { listEdges, type Edge } from '@/domain/geometry/edges';
import {
  addPoints,
  computeDistance,
  interpolatePoints,
  scalePoint,
} from '@/domain/geometry/points';
import { createCircle } from '@/domain/geometry/shapes';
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
import type { SectionPlane } from './sectionPlanes';

type Segment = Pick<Edge, 'start' | 'end'>;

/** Each mesh is a list of triangles, nine scene coordinates to a triangle. */
type PlaneMeshes = Record<
  'disc' | 'rim' | 'outline' | 'outlineCasing' | 'decayFill' | 'decayEdge',
  Float32Array
>;

const DASH_PERIOD_M = 0.06;
const FILL_VERTEX_COUNT = 160;
/** Wider strokes would cover the buttresses of a very large tree. */
const MAX_STROKE_SCALE_M = 1.6;
/** As fractions of the disc's radius. */
const STROKE_WIDTHS = { rim: 0.009, outline: 0.028, outlineCasing: 0.058, decayEdge: 0.014 };

function splitIntoDashes({ start, end }: Segment): Segment[] {
  const dashCount = Math.ceil(computeDistance(start, end) / DASH_PERIOD_M);
  return Array.from({ length: dashCount }, (_, index) => ({
    start: interpolatePoints(start, end, (index + 0.25) / dashCount),
    end: interpolatePoints(start, end, (index + 0.75) / dashCount),
  }));
}

/** Returns the outline's edges. Those that complete a gap in the scan are dashed. */
function listOutlineSegments({ outline, extraction }: CrossSection): Segment[] {
  const inferredEdgeIndices = new Set(extraction?.inferredEdgeIndices);
  return listEdges(outline).flatMap((edge) =>
    inferredEdgeIndices.has(edge.index) ? splitIntoDashes(edge) : [edge],
  );
}

function listStripCorners(start: Vector3, end: Vector3, side: Vector3, widthM: number): Vector3[] {
  const startLeft = addScaledVector(start, side, widthM / 2);
  const startRight = addScaledVector(start, side, -widthM / 2);
  const endLeft = addScaledVector(end, side, widthM / 2);
  const endRight = addScaledVector(end, side, -widthM / 2);
  return [startLeft, startRight, endRight, startLeft, endRight, endLeft];
}

/**
 * Draws each segment as two crossed strips, which show from every angle. GL lines are one physical
 * pixel wide on many phones.
 */
function createStrokeMesh(segments: Segment[], frame: PlaneFrame, widthM: number): Float32Array {
  const corners = segments
    .filter(({ start, end }) => computeDistance(start, end) > 0)
    .flatMap((segment) => {
      const start = convertToScenePosition(frame, segment.start);
      const end = convertToScenePosition(frame, segment.end);
      const direction = normaliseVector(subtractVectors(end, start));
      const sides = [frame.normal, computeCrossProduct(frame.normal, direction)];
      return sides.flatMap((side) => listStripCorners(start, end, side, widthM));
    });
  return new Float32Array(corners.flat());
}

/** Returns the corners of triangles that cover `polygon`, which may be concave. */
function triangulatePolygon(polygon: Polygon): Point[] {
  if (polygon.length < 3) return [];
  // With closely spaced vertices, the polygon's edges are edges of the Delaunay triangulation.
  const vertices = resamplePolygon(polygon, FILL_VERTEX_COUNT);
  const { triangles } = Delaunator.from(vertices);
  const innerCorners: Point[] = [];
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const corners = Array.from(triangles.subarray(offset, offset + 3), (index) => vertices[index]);
    const centroid = scalePoint(corners.reduce(addPoints), 1 / 3);
    if (polygonContains(polygon, centroid)) innerCorners.push(...corners);
  }
  return innerCorners;
}

function createFlatMesh(corners: Point[], frame: PlaneFrame): Float32Array {
  return new Float32Array(corners.flatMap((corner) => convertToScenePosition(frame, corner)));
}

export function createPlaneMeshes({ section, frame, center, radiusM }: SectionPlane): PlaneMeshes {
  const rimEdges = listEdges(createCircle(radiusM, center));
  const discCorners = rimEdges.flatMap(({ start, end }) => [center, start, end]);
  const outlineSegments = listOutlineSegments(section);
  const strokeScaleM = Math.min(radiusM, MAX_STROKE_SCALE_M);
  const decayEdges = section.decayPolygons.flatMap(listEdges);
  return {
    disc: createFlatMesh(discCorners, frame),
    rim: createStrokeMesh(rimEdges, frame, strokeScaleM * STROKE_WIDTHS.rim),
    outline: createStrokeMesh(outlineSegments, frame, strokeScaleM * STROKE_WIDTHS.outline),
    outlineCasing: createStrokeMesh(
      outlineSegments,
      frame,
      strokeScaleM * STROKE_WIDTHS.outlineCasing,
    ),
    decayFill: createFlatMesh(section.decayPolygons.flatMap(triangulatePolygon), frame),
    decayEdge: createStrokeMesh(decayEdges, frame, strokeScaleM * STROKE_WIDTHS.decayEdge),
  };
}
