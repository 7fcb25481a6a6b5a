import { validate, z } from 'zod';

import { hasSurplusCells, isBlankCell } from '@/domain/csv/cells';

import { COLUMN_NAMES, type CsvHeader } from './csvHeader';
import { TomographyError } from './tomographyError';
import type { NoDataRow, VelocityPoint } from './types';

/** Values outside this range are in another unit, or are no-data markers. */
export const VELOCITY_RANGE_MS = { min: 10, max: 10_000 };

/** Compiling makes the check of a row five times faster in an interpreter. */
const velocityPointSchema = z.compile(
  z.object({
    xM: z.number(),
    yM: z.number(),
    velocityMs: z.number().min(VELOCITY_RANGE_MS.min).max(VELOCITY_RANGE_MS.max),
  }),
);

/** Matches the separator in "1,250", "1.250,5" or "1 250". No velocity is as low as 1.25 m/s. */
const THOUSANDS_PATTERN = /^\s*([1-9])[,.\s'’](?=\d{3}([.,]\d+)?\s*$)/;
const NO_DATA_PATTERN = /^(|-|nan|na|#?n\/a|null)$/i;

/** Returns NaN unless `cell` is a number whose decimal separator is a point or a comma. */
function parseNumberCell(cell = ''): number {
  if (isBlankCell(cell)) return NaN;
  return Number(cell.replace(',', '.').replace('−', '-'));
}

function parseVelocityCell(cell = ''): number {
  return parseNumberCell(cell.replace(THOUSANDS_PATTERN, '$1'));
}

/** Accepts an invalid `point` whose velocity cell is a no-data marker, and throws for any other. */
function parseNoDataRow(
  point: VelocityPoint,
  cells: string[],
  { columnIndices }: CsvHeader,
  rowNumber: number,
): NoDataRow {
  const getCell = (field: keyof VelocityPoint): string => cells[columnIndices[field]]?.trim() ?? '';
  function assertFinite(field: keyof VelocityPoint): void {
    if (Number.isFinite(point[field])) return;
    const columnName = COLUMN_NAMES[field];
    throw new TomographyError({
      code: 'invalidNumber',
      rowNumber,
      columnName,
      cell: getCell(field),
    });
  }

  assertFinite('xM');
  assertFinite('yM');
  const cell = getCell('velocityMs');
  const isTruncated = cells.length <= columnIndices.velocityMs;
  if (!isTruncated && (point.velocityMs <= 0 || NO_DATA_PATTERN.test(cell))) {
    return { xM: point.xM, yM: point.yM, velocityMs: null, rowNumber };
  }
  assertFinite('velocityMs');
  throw new TomographyError({ code: 'velocityOutOfRange', rowNumber, cell });
}

/** Returns null for a blank row. Throws `TomographyError` for a malformed one. */
export function parseCsvRow(
  cells: string[],
  header: CsvHeader,
  rowNumber: number,
): VelocityPoint | NoDataRow | null {
  const { columnCount, columnIndices } = header;
  if (hasSurplusCells(cells, columnCount)) {
    throw new TomographyError({ code: 'tooManyValues', rowNumber });
  }
  const xCell = cells[columnIndices.xM];
  const yCell = cells[columnIndices.yM];
  const velocityCell = cells[columnIndices.velocityMs];
  // Unary plus reads most cells, several times faster than the functions that read the rest.
  const plainVelocityMs = +velocityCell;
  const point = {
    xM: +xCell || parseNumberCell(xCell),
    yM: +yCell || parseNumberCell(yCell),
    velocityMs:
      plainVelocityMs >= VELOCITY_RANGE_MS.min ? plainVelocityMs : parseVelocityCell(velocityCell),
  };
  if (validate(velocityPointSchema, point)) return point;
  return cells.every(isBlankCell) ? null : parseNoDataRow(point, cells, header, rowNumber);
}
