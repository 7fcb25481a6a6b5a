import Papa from 'papaparse';

import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';

export const COLUMN_NAMES = { xM: 'x_m', yM: 'y_m', velocityMs: 'velocity_ms' } as const;

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 100;
const MAX_HEADER_LENGTH = 4096;

export interface CsvHeader {
  delimiter: string;
  columnCount: number;
  columnIndices: Record<keyof VelocityPoint, number>;
  /** Counted from 1, as in a spreadsheet. */
  rowNumber: number;
  /** The index in the text of the first character after the header's line. */
  bodyOffset: number;
}

/** Maps "Velocity (m/s)" and "velocity_ms" to the same name. */
function normaliseColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndex(cells: string[], columnName: string): number {
  return cells.map(normaliseColumnName).indexOf(normaliseColumnName(columnName));
}

/** Finds the first line of `text` that names all three columns. Lines end with "\n". */
export function findCsvHeader(text: string): CsvHeader {
  const requiredNames: string[] = Object.values(COLUMN_NAMES);
  let fewestMissingNames = requiredNames;
  let bodyOffset = 0;

  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_ROW_NUMBER).entries()) {
    bodyOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), {
        delimiter,
      }).data;
      const missingNames = requiredNames.filter((name) => findColumnIndex(cells, name) < 0);
      if (missingNames.length < fewestMissingNames.length) fewestMissingNames = missingNames;
      if (missingNames.length > 0) continue;

      const columnIndices = {
        xM: findColumnIndex(cells, COLUMN_NAMES.xM),
        yM: findColumnIndex(cells, COLUMN_NAMES.yM),
        velocityMs: findColumnIndex(cells, COLUMN_NAMES.velocityMs),
      };
      return {
        delimiter,
        columnCount: cells.length,
        columnIndices,
        rowNumber: lineIndex + 1,
        bodyOffset,
      };
    }
  }
  throw new TomographyError({ code: 'missingColumns', columnNames: fewestMissingNames });
}
