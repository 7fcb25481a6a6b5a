import { greatest } from 'd3-array';
import Papa from 'papaparse';

import { parseDecimal } from '@/domain/numbers';
import type { Task } from '@/domain/task';

import { matchColumns } from './importColumns';

export const MAX_IMPORT_ROW_COUNT = 50_000;

export interface TableRow {
  /** The number that a spreadsheet shows beside this row. */
  rowNumber: number;
  cells: string[];
}

export interface TreeTable {
  /** One name for each column. */
  headers: string[];
  /** The rows below the header, without the empty ones. */
  rows: TableRow[];
}

export type TreeTableErrorCode = 'notUtf8' | 'noRows' | 'tooManyRows' | 'tooLarge' | 'strayQuote';

export class TreeTableError extends Error {
  constructor(
    readonly code: TreeTableErrorCode,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
  }
}

interface TableLayout {
  delimiter: string;
  headers: string[];
  /** 0 when the file has no header row. */
  headerRowNumber: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
/** A cell that holds one of these was split at the wrong delimiter. */
const UNSPLIT_CELL_PATTERN = /[;\t|]/;
const HEADER_SEARCH_ROW_COUNT = 30;
const BATCH_ROW_COUNT = 1000;
const MAX_ABBREVIATED_LENGTH = 24;

/** Shortens `cell` for quoting in a message. */
export function abbreviateCell(cell: string): string {
  return cell.length > MAX_ABBREVIATED_LENGTH ? `${cell.slice(0, MAX_ABBREVIATED_LENGTH)}…` : cell;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** A single match counts as none, because a data cell can read "Park" or "No". */
function countRecognisedHeaders(cells: readonly string[]): number {
  const matchCount = Object.keys(matchColumns(cells)).length;
  return matchCount > 1 ? matchCount : 0;
}

/**
 * Finds the delimiter and header row that give the most recognised headers, then the most cells.
 * Papa Parse's own guess is misled by title rows and decimal commas.
 */
function findLayout(text: string): TableLayout {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT, fastMode: false };
    return Papa.parse<string[]>(text, { ...options, newline: '\n' }).data.map((cells, index) => ({
      delimiter,
      cells,
      rowNumber: index + 1,
      matchCount: countRecognisedHeaders(cells),
      cellCount: cells.filter((cell) => isFilled(cell) && !UNSPLIT_CELL_PATTERN.test(cell)).length,
    }));
  });
  const best = greatest(
    candidates,
    (first, second) => first.matchCount - second.matchCount || first.cellCount - second.cellCount,
  );
  if (!best) throw new TreeTableError('noRows', 'text is empty');

  const isHeader = best.matchCount > 0 || best.cells.every((cell) => parseDecimal(cell) === null);
  return {
    delimiter: best.delimiter,
    headers: best.cells.map((cell, index) =>
      isHeader && isFilled(cell) ? cell.trim() : `Column ${index + 1}`,
    ),
    headerRowNumber: isHeader ? best.rowNumber : 0,
  };
}

function* parseRows(text: string, { delimiter, headerRowNumber }: TableLayout): Task<TableRow[]> {
  // Fast mode would split all of the remaining text for each batch.
  const options = { delimiter, preview: BATCH_ROW_COUNT, fastMode: false };
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    const batch = Papa.parse<string[]>(text.slice(offset), { ...options, newline: '\n' });
    if (batch.errors.length > 0) {
      const { row = 0, message } = batch.errors[0];
      throw new TreeTableError('strayQuote', message, rowNumber + row + 1);
    }
    for (const cells of batch.data) {
      rowNumber += 1;
      if (rowNumber > headerRowNumber && cells.some(isFilled)) rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      throw new TreeTableError('tooManyRows', `text has over ${MAX_IMPORT_ROW_COUNT} rows`);
    }
    offset += batch.meta.cursor;
    yield offset / text.length;
  }
  return rows;
}

/** Parses a spreadsheet's CSV text into headers and rows. Throws `TreeTableError`. */
export function* parseTreeTable(fileText: string): Task<TreeTable> {
  // Workbooks and UTF-16 text both contain zero bytes.
  if (fileText.includes('\0')) throw new TreeTableError('notUtf8', 'fileText contains U+0000');
  const text = fileText.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const rows = yield* parseRows(text, layout);
  if (rows.length === 0) throw new TreeTableError('noRows', 'fileText has no data rows');
  return { headers: layout.headers, rows };
}
