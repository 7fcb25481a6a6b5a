import { addPoints, scalePoint } from './points';
import { removeRepeatedVertices } from './polygon';
import type { Point, Polygon } from './types';

/**
 * A corner is squared off when the cosine of its turn is lower. An outset keeps corners down to
 * 11°. An inset squares off from 120°, because the mitre of a crevice would cut deep into the region.
 */
const MIN_MITRE_COSINES = { outset: -0.98, inset: 0.5 };

/** The unit vector along an edge, and the edge's length. */
interface Tangent {
  x: number;
  y: number;
  length: number;
}

function computeTangent(start: Point, end: Point): Tangent {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  return { x: (end[0] - start[0]) / length, y: (end[1] - start[1]) / length, length };
}

function offsetPoint(point: Point, tangent: Tangent, distance: number): Point {
  return [point[0] + tangent.y * distance, point[1] - tangent.x * distance];
}

/** Returns the points that join the offset edges on either side of `vertex`. */
function joinEdges(vertex: Point, incoming: Tangent, outgoing: Tangent, distance: number): Point[] {
  const sine = incoming.x * outgoing.y - incoming.y * outgoing.x;
  const cosine = incoming.x * outgoing.x + incoming.y * outgoing.y;
  // Positive where the offset edges cross each other, negative where they leave a gap.
  const overlap = -sine * distance;
  const canMitre =
    overlap > 0
      ? cosine > 0 && 2 * overlap < Math.min(incoming.length, outgoing.length)
      : cosine > MIN_MITRE_COSINES[distance > 0 ? 'outset' : 'inset'];
  if (canMitre) {
    const step = distance / (1 + cosine);
    return [offsetPoint(offsetPoint(vertex, incoming, step), outgoing, step)];
  }

  const start = offsetPoint(vertex, incoming, distance);
  const end = offsetPoint(vertex, outgoing, distance);
  if (overlap > 0) return [start, vertex, end];
  const extension = Math.abs(distance * Math.tan(Math.atan2(sine, cosine) / 4));
  return [
    addPoints(start, scalePoint([incoming.x, incoming.y], extension)),
    addPoints(end, scalePoint([outgoing.x, outgoing.y], -extension)),
  ];
}

/**
 * Moves each edge of `ring` to its right by `distance`. The result can contain loops: the offset
 * region is where its winding number is positive. Clipper's own offset adds a loop at every vertex
 * of an inset, and removing those takes several times as long.
 */
export function offsetRing(ring: Polygon, distance: number): Polygon {
  const vertices = removeRepeatedVertices(ring);
  const tangents = vertices.map((vertex, index) =>
    computeTangent(vertex, vertices[(index + 1) % vertices.length]),
  );
  return vertices.flatMap((vertex, index) => {
    const incoming = tangents[(index + vertices.length - 1) % vertices.length];
    return joinEdges(vertex, incoming, tangents[index], distance);
  });
}
