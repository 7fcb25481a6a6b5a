import { range } from 'd3-array';
import { contours } from 'd3-contour';

import { computeArea, computeBounds } from '@/domain/geometry/polygon';
import { simplifyPolygon } from '@/domain/geometry/simplifyPolygon';
import type { Point, Polygon } from '@/domain/geometry/types';

import type { TomographyFile } from './readTomographyFile';
import { createVelocityGrid, type VelocityGrid } from './velocityGrid';

const BAND_COUNT = 32;
const SIMPLIFY_TOLERANCE_CELLS = 0.04;
/** Bounds the drawing of a noisy file, whose bands break up into hundreds of specks. */
const MAX_RING_COUNT_PER_BAND = 16;

/** The area slower than one contour level. Rings are filled by the even-odd rule. */
interface VelocityBand {
  /** The velocity halfway between this level and the next slower one. */
  velocityMs: number;
  rings: Polygon[];
}

function convertRings(cellRings: Polygon[], grid: VelocityGrid): Polygon[] {
  const convertToMetres = ([column, row]: Point): Point => [
    grid.originXM + column * grid.cellSizeM,
    grid.originYM + row * grid.cellSizeM,
  ];
  return cellRings
    .map((ring) => ({ ring, area: computeArea(ring) }))
    .sort((first, second) => second.area - first.area)
    .slice(0, MAX_RING_COUNT_PER_BAND)
    .map(({ ring }) => simplifyPolygon(ring, SIMPLIFY_TOLERANCE_CELLS).map(convertToMetres));
}

/** Returns bands in the file's coordinates, in painting order. The first covers the whole grid. */
export function computeVelocityBands({
  sample,
  extent,
}: Pick<TomographyFile, 'sample' | 'extent'>): VelocityBand[] {
  const grid = createVelocityGrid(sample, computeBounds(extent));
  const maxMs = Math.max(...grid.velocitiesMs);
  const stepMs = (maxMs - Math.min(...grid.velocitiesMs)) / BAND_COUNT;
  // d3-contour outlines the values at or above a level.
  const deficitsMs = grid.velocitiesMs.map((velocityMs) => maxMs - velocityMs);
  const generator = contours().size([grid.size, grid.size]);

  return range(stepMs > 0 ? BAND_COUNT : 1).map((index) => {
    const cellRings = generator.contour(deficitsMs, index * stepMs).coordinates.flat();
    return {
      velocityMs: maxMs - (index + 0.5) * stepMs,
      rings: convertRings(cellRings as Polygon[], grid),
    };
  });
}
