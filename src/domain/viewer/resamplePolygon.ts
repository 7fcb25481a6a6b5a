import { cumsum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { listEdges } from '@/domain/geometry/edges';
import { computeDistance } from '@/domain/geometry/points';
import type { Polygon } from '@/domain/geometry/types';

/** Returns `vertexCount` points at equal distances along `polygon`, from its first vertex. */
export function resamplePolygon(polygon: Polygon, vertexCount: number): Polygon {
  const distances = [
    0,
    ...cumsum(listEdges(polygon), ({ start, end }) => computeDistance(start, end)),
  ];
  const closedPolygon = [...polygon, polygon[0]];
  const getX = scaleLinear(
    distances,
    closedPolygon.map(([x]) => x),
  );
  const getY = scaleLinear(
    distances,
    closedPolygon.map(([, y]) => y),
  );
  const spacing = distances[polygon.length] / vertexCount;
  return Array.from({ length: vertexCount }, (_, index) => [
    getX(index * spacing),
    getY(index * spacing),
  ]);
}
