import { computeSpan } from '@/domain/geometry/polygon';
import type { Bounds } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';

import type { VelocityPoint } from './types';

const MIN_CELL_COUNT = 16;
const MAX_CELL_COUNT = 56;
/** Cells added on each side, so that a band covers the outermost points in full. */
const MARGIN_CELL_COUNT = 1;
const SMOOTHING_PASS_COUNT = 6;

/** A square grid of mean velocities, in rows from the lowest y. */
export interface VelocityGrid {
  /** The number of cells along each side. */
  size: number;
  cellSizeM: number;
  originXM: number;
  originYM: number;
  velocitiesMs: number[];
}

/** Returns NaN when no neighbour of the cell at `index` has a velocity. */
function averageNeighbours(velocitiesMs: number[], size: number, index: number): number {
  const column = index % size;
  const neighbours = [
    velocitiesMs[index - size],
    velocitiesMs[index + size],
    column > 0 ? velocitiesMs[index - 1] : NaN,
    column < size - 1 ? velocitiesMs[index + 1] : NaN,
  ].filter(Number.isFinite);
  return neighbours.reduce((sum, velocityMs) => sum + velocityMs, 0) / neighbours.length;
}

/** Interpolates each NaN cell of `velocitiesMs` from its neighbours, in place. */
function fillEmptyCells(velocitiesMs: number[], size: number): void {
  function interpolateCells(indices: number[]): void {
    const averages = indices.map((index) => averageNeighbours(velocitiesMs, size, index));
    indices.forEach((cellIndex, index) => (velocitiesMs[cellIndex] = averages[index]));
  }
  const isEmpty = (index: number): boolean => Number.isNaN(velocitiesMs[index]);

  const emptyIndices = [...velocitiesMs.keys()].filter(isEmpty);
  for (let pending = emptyIndices; pending.length > 0; pending = pending.filter(isEmpty)) {
    interpolateCells(pending);
  }
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) interpolateCells(emptyIndices);
}

/** Averages scattered or gridded `points`, which span `bounds`, into at most 58 × 58 cells. */
export function createVelocityGrid(points: VelocityPoint[], bounds: Bounds): VelocityGrid {
  const cellCount = clampNumber(
    Math.round(Math.sqrt(points.length)),
    MIN_CELL_COUNT,
    MAX_CELL_COUNT,
  );
  const cellSizeM = computeSpan(bounds) / cellCount;
  const size = cellCount + 2 * MARGIN_CELL_COUNT;
  const originXM = (bounds.minX + bounds.maxX - size * cellSizeM) / 2;
  const originYM = (bounds.minY + bounds.maxY - size * cellSizeM) / 2;

  const sums = new Float64Array(size * size);
  const counts = new Uint32Array(size * size);
  points.forEach(({ xM, yM, velocityMs }) => {
    const index =
      Math.floor((yM - originYM) / cellSizeM) * size + Math.floor((xM - originXM) / cellSizeM);
    sums[index] += velocityMs;
    counts[index] += 1;
  });

  const velocitiesMs = Array.from(sums, (sum, index) => sum / counts[index]);
  fillEmptyCells(velocitiesMs, size);
  return { size, cellSizeM, originXM, originYM, velocitiesMs };
}
