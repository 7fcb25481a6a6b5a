import { type CsvLayout, listHeaderCandidates } from '@/domain/csv/readCsv';

import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';

export const COLUMN_NAMES = { xM: 'x_m', yM: 'y_m', velocityMs: 'velocity_ms' } as const;

export interface CsvHeader extends CsvLayout {
  columnCount: number;
  columnIndices: Record<keyof VelocityPoint, number>;
}

/** Maps "Velocity (m/s)" and "velocity_ms" to the same name. */
function normaliseColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndex(cells: string[], columnName: string): number {
  return cells.map(normaliseColumnName).indexOf(normaliseColumnName(columnName));
}

/** Finds the first row of `text` that names all three columns. Throws `TomographyError`. */
export function findCsvHeader(text: string): CsvHeader {
  const requiredNames: string[] = Object.values(COLUMN_NAMES);
  let fewestMissingNames = requiredNames;

  for (const { cells, ...layout } of listHeaderCandidates(text)) {
    const missingNames = requiredNames.filter((name) => findColumnIndex(cells, name) < 0);
    if (missingNames.length < fewestMissingNames.length) fewestMissingNames = missingNames;
    if (missingNames.length > 0) continue;

    const columnIndices = {
      xM: findColumnIndex(cells, COLUMN_NAMES.xM),
      yM: findColumnIndex(cells, COLUMN_NAMES.yM),
      velocityMs: findColumnIndex(cells, COLUMN_NAMES.velocityMs),
    };
    return { ...layout, columnCount: cells.length, columnIndices };
  }
  throw new TomographyError({ code: 'missingColumns', columnNames: fewestMissingNames });
}
