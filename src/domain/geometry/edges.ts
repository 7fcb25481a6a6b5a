import type { Bounds, Point, Polygon } from './types';

/** A polygon edge with its bounding box, which lets pairwise searches skip distant edges. */
export interface Edge extends Bounds {
  index: number;
  start: Point;
  end: Point;
}

/** Lists the edges of `polygon`. Edge i runs from vertex i to vertex i + 1. */
export function listEdges(polygon: Polygon): Edge[] {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return {
      index,
      start,
      end,
      minX: Math.min(start[0], end[0]),
      minY: Math.min(start[1], end[1]),
      maxX: Math.max(start[0], end[0]),
      maxY: Math.max(start[1], end[1]),
    };
  });
}
