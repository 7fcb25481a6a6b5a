import { bisectCenter, cumsum, maxIndex, pairs, range } from 'd3-array';

import { MIN_VERTEX_COUNT } from '@/domain/assessment/findSectionViolations';
import { listEdges } from '@/domain/geometry/edges';
import {
  addPoints,
  computeDistance,
  interpolatePoints,
  scalePoint,
} from '@/domain/geometry/points';
import type { Point, Polygon } from '@/domain/geometry/types';

const MIN_HANDLE_COUNT = 8;
/** An edge this long, as a fraction of the handle spacing, has a handle at both ends. */
const LONG_EDGE_FRACTION = 0.6;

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

/** Selects `requiredIndex`, both ends of each long edge, and between them vertices `spacingM` apart. */
export function selectHandleIndices(
  polygon: Polygon,
  spacingM: number,
  requiredIndex: number | null,
): number[] {
  const edgeLengthsM = listEdgeLengths(polygon);
  const distancesM = cumsum([0, ...edgeLengthsM]);
  const stepM = Math.min(spacingM, distancesM[polygon.length] / MIN_HANDLE_COUNT);
  const isLongEdge = (index: number): boolean =>
    (edgeLengthsM.at(index) ?? 0) >= LONG_EDGE_FRACTION * stepM;
  const fixedIndices = range(polygon.length).filter(
    (index) => index === 0 || index === requiredIndex || isLongEdge(index - 1) || isLongEdge(index),
  );

  return pairs([...fixedIndices, polygon.length]).flatMap(([startIndex, endIndex]) => {
    const lengthM = distancesM[endIndex] - distancesM[startIndex];
    const stepCount = Math.round(lengthM / stepM);
    const innerIndices = range(1, stepCount).map((step) =>
      bisectCenter(distancesM, distancesM[startIndex] + (lengthM * step) / stepCount),
    );
    return [...new Set([startIndex, ...innerIndices])].filter((index) => index < endIndex);
  });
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
