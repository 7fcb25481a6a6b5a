import { range } from 'd3-array';

/** Scattered points leave single cells empty, so a gap cell needs empty cells this far around it. */
const GAP_RADIUS_CELLS = 2;
/** Of all cells. It is reached by a central hole of a quarter to a half of the diameter. */
const MIN_GAP_CELL_FRACTION = 0.01;

/**
 * Returns whether readings enclose a large area that has none, as when an export omits the rows of
 * a cavity. `pointCounts` holds the cells of a square grid with `size` cells along each side.
 */
export function hasEnclosedGap(pointCounts: Uint32Array, size: number): boolean {
  const isOccupied = (row: number, column: number): boolean => pointCounts[row * size + column] > 0;
  const offsets = range(-GAP_RADIUS_CELLS, GAP_RADIUS_CELLS + 1);

  function isInGap(row: number, column: number): boolean {
    return offsets.every((rowOffset) =>
      offsets.every((columnOffset) => !isOccupied(row + rowOffset, column + columnOffset)),
    );
  }

  function isEnclosed(row: number, column: number): boolean {
    const listSides = (index: number): number[][] => [range(index), range(index + 1, size)];
    return (
      listSides(row).every((rows) => rows.some((other) => isOccupied(other, column))) &&
      listSides(column).every((columns) => columns.some((other) => isOccupied(row, other)))
    );
  }

  const innerIndices = range(GAP_RADIUS_CELLS, size - GAP_RADIUS_CELLS);
  const gapCells = innerIndices.flatMap((row) =>
    innerIndices.filter((column) => isInGap(row, column) && isEnclosed(row, column)),
  );
  return gapCells.length > MIN_GAP_CELL_FRACTION * size ** 2;
}
