import { range } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import Delaunator from 'delaunator';

import { computeDistance } from '@/domain/geometry/points';
import { computeSpan } from '@/domain/geometry/polygon';
import type { Bounds, Point, Polygon } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import { computeQuantiles } from '@/domain/statistics';

import type { FilePosition } from './types';

/** Along each side. A gap under three cells wide can be missed. */
const CELL_COUNT = 40;

/**
 * A gap's circumradius exceeds this sum of multiples of all triangles' median and interquartile
 * range. The first allows a grid to lack single points; the second allows for random scatter.
 */
const GAP_RADIUS_FACTORS = { median: 1.9, interquartileRange: 2.5 };

/**
 * A large gap's own triangles inflate that sum, so the lower quartile caps it, within these
 * fractions of the file's width. The triangles of a 3 × 3 grid reach 0.354.
 */
const RADIUS_CAP_FRACTIONS = { min: 0.25, max: 0.36 };

interface Triangle {
  vertices: Point[];
  circumradiusM: number;
  /** True when the circumcentre lies outside the triangle. */
  isObtuse: boolean;
}

/** Replaces the points of each grid cell by their mean, which bounds the triangulation's size. */
function averageByCell(points: FilePosition[], bounds: Bounds): Point[] {
  const { minX, minY } = bounds;
  const cellSizeM = computeSpan(bounds) / (CELL_COUNT - 1);
  const cells = range(CELL_COUNT ** 2).map(() => ({ sumX: 0, sumY: 0, count: 0 }));
  points.forEach(({ xM, yM }) => {
    const row = Math.round((yM - minY) / cellSizeM);
    const cell = cells[row * CELL_COUNT + Math.round((xM - minX) / cellSizeM)];
    cell.sumX += xM;
    cell.sumY += yM;
    cell.count += 1;
  });
  return cells
    .filter(({ count }) => count > 0)
    .map(({ sumX, sumY, count }) => [sumX / count, sumY / count]);
}

function measureTriangle(first: Point, second: Point, third: Point): Triangle {
  const a = computeDistance(first, second);
  const b = computeDistance(second, third);
  const c = computeDistance(third, first);
  const quadrupleArea = Math.sqrt(Math.abs((a + b + c) * (b + c - a) * (a + c - b) * (a + b - c)));
  return {
    vertices: [first, second, third],
    circumradiusM: (a * b * c) / quadrupleArea,
    // The margin keeps rounding from making the right angles of a grid obtuse.
    isObtuse: 2 * Math.max(a, b, c) ** 2 > 1.001 * (a * a + b * b + c * c),
  };
}

function computeMinGapRadiusM(triangles: Triangle[], bounds: Bounds): number {
  const radiiM = triangles.map(({ circumradiusM }) => circumradiusM);
  const [lowerM, medianM, upperM] = computeQuantiles(radiiM, [0.25, 0.5, 0.75]);
  const { median, interquartileRange } = GAP_RADIUS_FACTORS;
  const { min, max } = RADIUS_CAP_FRACTIONS;
  const widthM = computeSpan(bounds);
  const capM = clampNumber(median * lowerM, min * widthM, max * widthM);
  return Math.min(median * medianM + interquartileRange * (upperM - lowerM), capM);
}

/**
 * Returns the hull of each area that `points` surround but do not sample, as when an export omits
 * the rows of a cavity. A gap is a connected set of oversized Delaunay triangles. Those that span
 * a flute are all obtuse, because it widens outwards, so a gap must have one that is not.
 */
export function findReadingGaps(points: FilePosition[], bounds: Bounds): Polygon[] {
  const positions = averageByCell(points, bounds);
  const { triangles: vertexIndices, halfedges } = Delaunator.from(positions);
  const getVertex = (edgeIndex: number): Point => positions[vertexIndices[edgeIndex]];
  const triangles = range(0, vertexIndices.length, 3).map((edgeIndex) =>
    measureTriangle(getVertex(edgeIndex), getVertex(edgeIndex + 1), getVertex(edgeIndex + 2)),
  );
  const minRadiusM = computeMinGapRadiusM(triangles, bounds);
  const unvisitedIndices = new Set(
    range(triangles.length).filter((index) => triangles[index].circumradiusM > minRadiusM),
  );

  function collectVertices(index: number): Point[] {
    if (!unvisitedIndices.delete(index)) return [];
    const oppositeEdgeIndices = [...halfedges.subarray(3 * index, 3 * index + 3)];
    const neighbourIndices = oppositeEdgeIndices.map((edgeIndex) => Math.floor(edgeIndex / 3));
    return [...triangles[index].vertices, ...neighbourIndices.flatMap(collectVertices)];
  }

  return [...unvisitedIndices]
    .filter((index) => !triangles[index].isObtuse)
    .map((index) => polygonHull(collectVertices(index)))
    .filter((hull) => hull !== null);
}
