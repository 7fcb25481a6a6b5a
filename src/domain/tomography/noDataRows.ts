import { polygonContains } from 'd3-polygon';

import { offsetRegion } from '@/domain/geometry/clipping';
import { computeCentroid } from '@/domain/geometry/polygon';
import { simplifyPolygon } from '@/domain/geometry/simplifyPolygon';
import type { Polygon } from '@/domain/geometry/types';
import type { Task } from '@/domain/task';

import { findPointHull } from './pointHull';
import { TomographyError } from './tomographyError';
import type { NoDataRow, VelocityPoint } from './types';

/** A slightly concave trunk has no-data cells up to this far inside the hull of its readings. */
const EDGE_TOLERANCE_M = 0.01;
const ROWS_PER_YIELD = 1000;

function isExtentSurrounded(extent: Polygon, noDataRows: NoDataRow[]): boolean {
  const noDataHull = findPointHull(noDataRows);
  return noDataHull !== null && polygonContains(noDataHull, computeCentroid(extent));
}

/**
 * Throws `TomographyError` unless `noDataRows` are the cells of a rectangular grid that lie outside
 * the trunk. Any other may be a cavity, which would count as sound wood if its rows were skipped.
 */
export function* checkNoDataRows(noDataRows: NoDataRow[], points: VelocityPoint[]): Task<void> {
  if (noDataRows.length === 0) return;
  const extent = findPointHull(points);
  if (!extent || !isExtentSurrounded(extent, noDataRows)) {
    throw new TomographyError({ code: 'missingReading', rowNumber: noDataRows[0].rowNumber });
  }

  const interior = offsetRegion([simplifyPolygon(extent, EDGE_TOLERANCE_M / 2)], -EDGE_TOLERANCE_M);
  for (const [index, { xM, yM, rowNumber }] of noDataRows.entries()) {
    if (interior.some((ring) => polygonContains(ring, [xM, yM]))) {
      throw new TomographyError({ code: 'missingReading', rowNumber });
    }
    if (index % ROWS_PER_YIELD === 0) yield index / noDataRows.length;
  }
}
