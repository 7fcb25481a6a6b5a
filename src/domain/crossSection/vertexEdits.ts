import { maxIndex, median, range } from 'd3-array';

import { MIN_VERTEX_COUNT } from '@/domain/assessment/findSectionViolations';
import { listEdges } from '@/domain/geometry/edges';
import {
  addPoints,
  computeDistance,
  interpolatePoints,
  scalePoint,
} from '@/domain/geometry/points';
import type { Point, Polygon } from '@/domain/geometry/types';

/** Every vertex of a polygon this small is a handle, at any zoom. */
const MAX_SPARSE_VERTEX_COUNT = 32;
const MIN_HANDLE_COUNT = 6;

/** Half of what a record can hold, which leaves room for the vertices that trimming adds. */
export const MAX_EDITED_VERTEX_COUNT = 512;

/** A polygon with the vertices that can be grabbed. The others follow their neighbouring handles. */
export interface EditablePolygon {
  polygon: Polygon;
  /** In ascending order. */
  handleIndices: number[];
}

function listEdgeLengths(polygon: Polygon): number[] {
  return listEdges(polygon).map(({ start, end }) => computeDistance(start, end));
}

/** Selects vertices about `spacingM` apart, both ends of each longer edge and `requiredIndex`. */
export function selectHandleIndices(
  polygon: Polygon,
  spacingM: number,
  requiredIndex: number | null,
): number[] {
  const vertexCount = polygon.length;
  if (vertexCount <= MAX_SPARSE_VERTEX_COUNT) return range(vertexCount);

  const edgeLengthsM = listEdgeLengths(polygon);
  const typicalPerimeterM = vertexCount * (median(edgeLengthsM) ?? 0);
  const handleCount = Math.min(
    vertexCount,
    Math.max(MIN_HANDLE_COUNT, Math.floor(typicalPerimeterM / spacingM)),
  );
  const evenIndices = new Set(
    range(handleCount).map((index) => Math.floor((index * vertexCount) / handleCount)),
  );
  const isLongEdge = (index: number): boolean =>
    edgeLengthsM[(index + vertexCount) % vertexCount] >= spacingM;
  return range(vertexCount).filter(
    (index) =>
      evenIndices.has(index) ||
      index === requiredIndex ||
      isLongEdge(index - 1) ||
      isLongEdge(index),
  );
}

/** Lists the vertices from `handleIndex` up to, but not including, the next handle in `direction`. */
function listFollowerIndices(
  { polygon, handleIndices }: EditablePolygon,
  handleIndex: number,
  direction: 1 | -1,
): number[] {
  const getNextIndex = (index: number): number =>
    (index + direction + polygon.length) % polygon.length;
  const indices = [handleIndex];
  for (
    let index = getNextIndex(handleIndex);
    !handleIndices.includes(index);
    index = getNextIndex(index)
  ) {
    indices.push(index);
  }
  return indices;
}

/** Moves a handle by `offsetM`. The movement fades to zero at the handle on each side. */
export function moveHandle(
  editable: EditablePolygon,
  handleIndex: number,
  offsetM: Point,
): Polygon {
  const movedPolygon = [...editable.polygon];
  for (const direction of [1, -1] as const) {
    const followerIndices = listFollowerIndices(editable, handleIndex, direction);
    followerIndices.forEach((vertexIndex, stepCount) => {
      const weight = (1 + Math.cos((Math.PI * stepCount) / followerIndices.length)) / 2;
      movedPolygon[vertexIndex] = addPoints(
        editable.polygon[vertexIndex],
        scalePoint(offsetM, weight),
      );
    });
  }
  return movedPolygon;
}

/** Removes a handle, so that one straight edge joins the handles on either side. */
export function removeHandle(editable: EditablePolygon, handleIndex: number): Polygon {
  const removedIndices = new Set([
    ...listFollowerIndices(editable, handleIndex, 1),
    ...listFollowerIndices(editable, handleIndex, -1),
  ]);
  return editable.polygon.filter((_, index) => !removedIndices.has(index));
}

/** Inserts a vertex halfway from `handleIndex` to the next handle, or else on the longest edge. */
export function insertVertex(
  editable: EditablePolygon,
  handleIndex: number | null,
): { polygon: Polygon; insertedIndex: number } {
  const { polygon } = editable;
  const edgeIndices =
    handleIndex === null
      ? [maxIndex(listEdgeLengths(polygon))]
      : listFollowerIndices(editable, handleIndex, 1);
  const { index, start, end } = listEdges(polygon)[edgeIndices[Math.floor(edgeIndices.length / 2)]];
  const insertedIndex = index + 1;
  return {
    polygon: [
      ...polygon.slice(0, insertedIndex),
      interpolatePoints(start, end, 0.5),
      ...polygon.slice(insertedIndex),
    ],
    insertedIndex,
  };
}

/** Appends `position` unless it is within `spacingM` of the last vertex. Near the first, it closes. */
export function extendSketch(
  vertices: Polygon,
  position: Point,
  spacingM: number,
): { vertices: Polygon; isClosed: boolean } {
  const isNear = (index: number): boolean => computeDistance(vertices[index], position) < spacingM;
  if (vertices.length >= MIN_VERTEX_COUNT && isNear(0)) return { vertices, isClosed: true };
  if (vertices.length > 0 && isNear(vertices.length - 1)) return { vertices, isClosed: false };
  return {
    vertices: [...vertices, position],
    isClosed: vertices.length + 1 >= MAX_EDITED_VERTEX_COUNT,
  };
}
