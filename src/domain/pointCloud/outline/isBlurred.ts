import { min } from 'd3-array';

import { computeDistanceToEdge } from '@/domain/geometry/distances';
import { listEdges } from '@/domain/geometry/edges';
import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { SCATTER } from '@/domain/pointCloud/parameters';
import { createRadiusSearch } from '@/domain/pointCloud/planGrid';
import { sampleItems } from '@/domain/pointCloud/samplePositions';
import { computeQuantile } from '@/domain/statistics';

const SAMPLE_COUNT = 400;

type IndexedVertex = [x: number, y: number, index: number];

/** Returns whether noise or undergrowth scatters `points` too widely to fix where the bark is. */
export function isBlurred(outline: Polygon, points: Point[]): boolean {
  const edges = listEdges(outline);
  const vertices = outline.map(([x, y], index): IndexedVertex => [x, y, index]);
  const findNearbyVertices = createRadiusSearch(vertices, SCATTER.maxDistanceM);
  const scatterM = computeQuantile(
    sampleItems(points, SAMPLE_COUNT).map((point) =>
      min(findNearbyVertices(point), (vertex) => computeDistanceToEdge(point, edges[vertex[2]])),
    ),
    SCATTER.quantile,
  );
  return (scatterM ?? 0) > SCATTER.maxPerRadius * computeEquivalentRadius(computeArea(outline));
}
