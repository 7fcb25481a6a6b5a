import { minIndex } from 'd3-array';

import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import { isPolygonInside, TOUCH_TOLERANCE_M } from '@/domain/geometry/clipping';
import { computeBoundaryDistance, computeDistanceToEdge } from '@/domain/geometry/distances';
import { type Edge, listEdges } from '@/domain/geometry/edges';
import {
  addPoints,
  computeDistance,
  interpolatePoints,
  scalePoint,
  subtractPoints,
} from '@/domain/geometry/points';
import { orientCounterClockwise, removeRepeatedVertices } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { CM_PER_METRE } from '@/domain/units';

import { getDrawnDecay, getImportedDecay, trimPolygon } from './decayEdits';

/** How far beyond the bark an opening is extended before it is trimmed. */
const OVERSHOOT_M = 0.05;

/** How far along each edge a lone vertex is cut back, so that its opening has a width. */
const SLIT_CHAMFER_M = 0.005;

interface Surface {
  /** Counter-clockwise. */
  edges: Edge[];
  /** Decay closer than this to `edges` has no wood outside it. */
  openingDepthM: number;
}

function createSurface({ outline, barkThicknessCm }: CrossSection): Surface {
  return {
    edges: listEdges(orientCounterClockwise(removeRepeatedVertices(outline))),
    openingDepthM: barkThicknessCm / CM_PER_METRE + TOUCH_TOLERANCE_M,
  };
}

function findNearestEdge(vertex: Point, { edges }: Surface): { edge: Edge; distanceM: number } {
  const distancesM = edges.map((edge) => computeDistanceToEdge(vertex, edge));
  const index = minIndex(distancesM);
  return { edge: edges[index], distanceM: distancesM[index] };
}

function computeOutwardNormal({ start, end }: Edge): Point {
  return scalePoint([end[1] - start[1], start[0] - end[0]], 1 / computeDistance(start, end));
}

/** Moves `vertex` out through `surface` if it was on `previousSurface` and is no longer on one. */
function extendVertex(vertex: Point, previousSurface: Surface, surface: Surface | null): Point {
  const { edge, distanceM } = findNearestEdge(vertex, previousSurface);
  if (distanceM >= previousSurface.openingDepthM) return vertex;
  const depthM = surface ? findNearestEdge(vertex, surface).distanceM : distanceM;
  if (surface && depthM < surface.openingDepthM) return vertex;
  return addPoints(vertex, scalePoint(computeOutwardNormal(edge), depthM + OVERSHOOT_M));
}

/** Returns the corners of a slit from `vertex`, which lies between `neighbours`, to `tip`. */
function createSlit(vertex: Point, neighbours: Point[], tip: Point): Point[] {
  const [start, end] = neighbours.map((neighbour) => {
    const fraction = Math.min(0.5, SLIT_CHAMFER_M / computeDistance(vertex, neighbour));
    return interpolatePoints(vertex, neighbour, fraction);
  });
  const offset = subtractPoints(tip, vertex);
  return [start, addPoints(start, offset), addPoints(end, offset), end];
}

/** The vertex at each end of an opening also stays, so that the cavity's sides do not move. */
function extendOpenings(
  polygon: Polygon,
  previousSurface: Surface,
  surface: Surface | null,
): Polygon {
  const extendedVertices = polygon.map((vertex) => extendVertex(vertex, previousSurface, surface));
  const isMoved = (index: number): boolean => extendedVertices[index] !== polygon[index];
  return polygon.flatMap((vertex, index) => {
    if (!isMoved(index)) return [vertex];
    const previousIndex = (index + polygon.length - 1) % polygon.length;
    const nextIndex = (index + 1) % polygon.length;
    if (!isMoved(previousIndex) && !isMoved(nextIndex)) {
      const neighbours = [polygon[previousIndex], polygon[nextIndex]];
      return createSlit(vertex, neighbours, extendedVertices[index]);
    }
    const leadingVertices = isMoved(previousIndex) ? [] : [vertex];
    const trailingVertices = isMoved(nextIndex) ? [] : [vertex];
    return [...leadingVertices, extendedVertices[index], ...trailingVertices];
  });
}

/**
 * Extends each drawn cavity that was open in `previous` to the outline of `section`. A slightly
 * larger outline would otherwise close it with a ring of wood that nobody measured. A cavity that
 * does not fit the new outline is left untrimmed, so that it blocks Compute.
 */
export function keepCavitiesOpen(section: CrossSection, previous: CrossSection): CrossSection {
  if (findOutlineViolation(previous.outline)) return section;
  const { outline } = section;
  const previousSurface = createSurface(previous);
  const surface = findOutlineViolation(outline) ? null : createSurface(section);

  const drawnDecay = getDrawnDecay(section).flatMap((polygon) => {
    const wasOpen =
      computeBoundaryDistance(polygon, previous.outline) < previousSurface.openingDepthM &&
      isPolygonInside(polygon, previous.outline);
    if (!wasOpen) return [polygon];
    const extended = extendOpenings(polygon, previousSurface, surface);
    return surface && isPolygonInside(polygon, outline)
      ? trimPolygon(extended, outline)
      : [extended];
  });
  return { ...section, decayPolygons: [...getImportedDecay(section), ...drawnDecay] };
}
