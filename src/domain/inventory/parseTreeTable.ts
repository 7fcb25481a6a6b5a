import { greatest } from 'd3-array';

import { isBlankCell } from '@/domain/csv/cells';
import {
  type CsvLayout,
  type CsvRow,
  isBinaryText,
  listHeaderCandidates,
  normaliseCsvText,
  readCsvRows,
} from '@/domain/csv/readCsv';
import type { Task } from '@/domain/task';

import { parseCoordinate } from './coordinates';
import { matchColumns } from './importColumns';

export const MAX_IMPORT_ROW_COUNT = 50_000;
/** What a UTF-8 decoder makes of an accented letter in another encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export interface TreeTable {
  /** One name for each column. */
  headers: string[];
  /** The rows below the header, without the empty ones. */
  rows: CsvRow[];
  /** Whether any cell contains `REPLACEMENT_CHARACTER`. */
  hasEncodingErrors: boolean;
}

type TreeTableErrorCode = 'notUtf8' | 'noRows' | 'tooManyRows' | 'tooLarge' | 'strayQuote';

export class TreeTableError extends Error {
  constructor(
    readonly code: TreeTableErrorCode,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
  }
}

/** A cell that holds one of these was split at the wrong delimiter. */
const UNSPLIT_CELL_PATTERN = /[;\t|]/;

/** A latitude in degrees and minutes counts as numeric. */
function hasNumericCell(cells: readonly string[]): boolean {
  return cells.some((cell) => parseCoordinate(cell, 'lat') !== null);
}

/** Returns 0 for what may be a data row, whose cells can read "Park" or "No". */
function countRecognisedHeaders(cells: readonly string[]): number {
  const mapping = matchColumns(cells);
  const matchCount = Object.keys(mapping).length;
  const hasCoordinateHeaders = mapping.lat !== undefined && mapping.lon !== undefined;
  return matchCount > 1 && (hasCoordinateHeaders || !hasNumericCell(cells)) ? matchCount : 0;
}

function countSplitCells(cells: readonly string[]): number {
  return cells.filter((cell) => !isBlankCell(cell) && !UNSPLIT_CELL_PATTERN.test(cell)).length;
}

/** Finds the delimiter and header row that give the most recognised headers, then the most cells. */
function findLayout(text: string): CsvLayout & { headers: string[] } {
  const candidates = listHeaderCandidates(text).map((candidate) => ({
    ...candidate,
    matchCount: countRecognisedHeaders(candidate.cells),
    cellCount: countSplitCells(candidate.cells),
  }));
  const best = greatest(
    candidates,
    (first, second) => first.matchCount - second.matchCount || first.cellCount - second.cellCount,
  );
  if (!best) throw new TreeTableError('noRows', 'text is empty');

  const isHeader = best.matchCount > 0 || !hasNumericCell(best.cells);
  return {
    delimiter: best.delimiter,
    headers: best.cells.map((cell, index) =>
      isHeader && !isBlankCell(cell) ? cell.trim() : `Column ${index + 1}`,
    ),
    headerRowNumber: isHeader ? best.headerRowNumber : 0,
  };
}

/** Parses a spreadsheet's CSV text into headers and rows. Throws `TreeTableError`. */
export function* parseTreeTable(fileText: string): Task<TreeTable> {
  if (isBinaryText(fileText)) throw new TreeTableError('notUtf8', 'fileText contains U+0000');
  const text = normaliseCsvText(fileText);
  const layout = findLayout(text);
  const rows: CsvRow[] = [];
  yield* readCsvRows(text, layout, {
    onRow: (cells, rowNumber) => {
      if (!cells.every(isBlankCell)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROW_COUNT) {
        throw new TreeTableError('tooManyRows', `fileText has over ${MAX_IMPORT_ROW_COUNT} rows`);
      }
    },
    createQuoteError: (rowNumber) =>
      new TreeTableError('strayQuote', `row ${rowNumber} has an invalid quote`, rowNumber),
  });
  if (rows.length === 0) throw new TreeTableError('noRows', 'fileText has no data rows');
  return { headers: layout.headers, rows, hasEncodingErrors: text.includes(REPLACEMENT_CHARACTER) };
}
