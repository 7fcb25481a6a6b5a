import { z } from 'zod';

import { COLUMN_NAMES, type CsvHeader } from './csvHeader';
import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';

/** Values outside this range are no-data markers or in another unit, and would read as decay. */
export const VELOCITY_RANGE_MS = { min: 10, max: 10_000 };

/** Compiling makes the check of a row five times faster in an interpreter. */
const velocityPointSchema = z.compile(
  z.object({
    xM: z.number(),
    yM: z.number(),
    velocityMs: z.number(),
  }),
);

/** Matches the separator in "1,250", "1.250,5" or "1 250". No velocity is as low as 1.25 m/s. */
const THOUSANDS_PATTERN = /^\s*([1-9])[,.\s'](?=\d{3}([.,]\d+)?\s*$)/;

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Returns NaN unless `cell` is a number whose decimal separator is a point or a comma. */
function parseNumberCell(cell = ''): number {
  if (isBlank(cell)) return NaN;
  return Number(cell.replace(',', '.').replace('−', '-'));
}

function parseVelocityCell(cell = ''): number {
  const velocityMs = Number(cell);
  if (velocityMs >= VELOCITY_RANGE_MS.min) return velocityMs;
  return parseNumberCell(cell.replace(THOUSANDS_PATTERN, '$1'));
}

/** Returns the row's point, or null for a blank row. Throws `TomographyError` otherwise. */
export function parseCsvRow(
  cells: string[],
  { columnCount, columnIndices }: CsvHeader,
  rowNumber: number,
): VelocityPoint | null {
  if (cells.length > columnCount && !cells.slice(columnCount).every(isBlank)) {
    throw new TomographyError({ code: 'tooManyValues', rowNumber });
  }
  const xCell = cells[columnIndices.xM];
  const yCell = cells[columnIndices.yM];
  const velocityCell = cells[columnIndices.velocityMs];
  const { data: point, error } = velocityPointSchema.safeParse({
    xM: Number(xCell) || parseNumberCell(xCell),
    yM: Number(yCell) || parseNumberCell(yCell),
    velocityMs: parseVelocityCell(velocityCell),
  });

  if (error) {
    if (cells.every(isBlank)) return null;
    const field = error.issues[0].path[0] as keyof VelocityPoint;
    const cell = cells[columnIndices[field]]?.trim() ?? '';
    throw new TomographyError({
      code: 'invalidNumber',
      rowNumber,
      columnName: COLUMN_NAMES[field],
      cell,
    });
  }
  if (point.velocityMs < VELOCITY_RANGE_MS.min || point.velocityMs > VELOCITY_RANGE_MS.max) {
    throw new TomographyError({ code: 'velocityOutOfRange', rowNumber, cell: velocityCell.trim() });
  }
  return point;
}
