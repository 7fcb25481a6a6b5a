import { group, range } from 'd3-array';

import type { Bounds, Point } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';

export const PATH_UNITS_PER_METRE = 500;

const SHADE_COUNT = 4;

export interface Dot {
  /** In metres, with y up. */
  point: Point;
  isBark: boolean;
  /** From 0 to 1. */
  brightness: number;
}

/** Thousands of dots as a few SVG paths, which draw far faster than as many elements. */
export interface Sketch {
  /** The area to show, in metres. */
  bounds: Bounds;
  /** From back to front. Path coordinates are `PATH_UNITS_PER_METRE`, with y down. */
  layers: { path: string; isBark: boolean; brightness: number }[];
}

export interface SketchProjection {
  pointsPerMetre: number;
  /** Maps sketch metres to view coordinates. */
  project(point: Point): Point;
}

function formatDot({ point }: Dot): string {
  return `M${Math.round(point[0] * PATH_UNITS_PER_METRE)} ${Math.round(-point[1] * PATH_UNITS_PER_METRE)}h1`;
}

export function createSketch(dots: Dot[], bounds: Bounds): Sketch {
  const dotsByShade = group(dots, ({ brightness }) =>
    clampNumber(Math.floor(brightness * SHADE_COUNT), 0, SHADE_COUNT - 1),
  );
  const layers = range(SHADE_COUNT).flatMap((shade) =>
    [false, true].map((isBark) => ({
      path: (dotsByShade.get(shade) ?? [])
        .filter((dot) => dot.isBark === isBark)
        .map(formatDot)
        .join(''),
      isBark,
      brightness: (shade + 1) / SHADE_COUNT,
    })),
  );
  return { bounds, layers: layers.filter(({ path }) => path !== '') };
}

/** Centres `bounds` in a view of `width` by `height`, as large as `padding` allows. */
export function fitSketch(
  { minX, minY, maxX, maxY }: Bounds,
  { width, height }: { width: number; height: number },
  padding: number,
): SketchProjection {
  const pointsPerMetre = Math.min(
    (width - 2 * padding) / (maxX - minX),
    (height - 2 * padding) / (maxY - minY),
  );
  return {
    pointsPerMetre,
    project: ([x, y]) => [
      width / 2 + (x - (minX + maxX) / 2) * pointsPerMetre,
      height / 2 - (y - (minY + maxY) / 2) * pointsPerMetre,
    ],
  };
}
