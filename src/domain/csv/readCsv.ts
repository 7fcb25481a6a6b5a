import Papa, { type ParseResult } from 'papaparse';

import type { Task } from '@/domain/task';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 100;
const HEADER_SEARCH_LENGTH = 32_768;
const UNQUOTED_BATCH_LENGTH = 32_768;
const QUOTED_BATCH_ROW_COUNT = 1000;

export interface CsvRow {
  /** The number that a spreadsheet shows beside this row. */
  rowNumber: number;
  cells: string[];
}

export interface CsvLayout {
  delimiter: string;
  /** 0 when the file has no header row. */
  headerRowNumber: number;
}

interface CsvRowHandlers {
  onRow: (cells: string[], rowNumber: number) => void;
  /** Returns the error that is thrown for an unclosed or misplaced quote. */
  createQuoteError: (rowNumber: number) => Error;
}

/** Workbooks and UTF-16 text both contain zero bytes. */
export function isBinaryText(fileText: string): boolean {
  return fileText.includes('\0');
}

/** Removes byte-order marks and ends lines with "\n", as the functions below require. */
export function normaliseCsvText(fileText: string): string {
  // On Hermes, a regular expression takes several times as long.
  return fileText.replaceAll('\ufeff', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/**
 * Lists the first rows of `text` once for each delimiter. Papa Parse's own choice of delimiter is
 * misled by title rows and decimal commas.
 */
export function listHeaderCandidates(text: string): (CsvLayout & { cells: string[] })[] {
  return DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((cells, index) => ({ delimiter, headerRowNumber: index + 1, cells })),
  );
}

/**
 * Parses some rows of `text` from `offset`, which take up `length` characters. Hermes copies a
 * sliced string, so the rest of `text` is sliced only for a batch with quotes.
 */
function parseBatch(
  text: string,
  offset: number,
  delimiter: string,
): ParseResult<string[]> & { length: number } {
  const options = { delimiter, newline: '\n' } as const;
  const lineEndIndex = text.indexOf('\n', offset + UNQUOTED_BATCH_LENGTH);
  const lines = text.slice(offset, lineEndIndex < 0 ? text.length : lineEndIndex);
  if (!lines.includes('"')) return { ...Papa.parse(lines, options), length: lines.length + 1 };

  // A quoted cell can contain line breaks, so only the parser can find the end of a row.
  const batch = Papa.parse<string[]>(text.slice(offset), {
    ...options,
    preview: QUOTED_BATCH_ROW_COUNT,
  });
  return { ...batch, length: batch.meta.cursor };
}

/** Calls `onRow` for each row of `text` below the header, including blank rows. */
export function* readCsvRows(
  text: string,
  { delimiter, headerRowNumber }: CsvLayout,
  { onRow, createQuoteError }: CsvRowHandlers,
): Task<void> {
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    const { data: rows, errors, length } = parseBatch(text, offset, delimiter);
    if (errors.length > 0) throw createQuoteError(rowNumber + (errors[0].row ?? 0) + 1);
    rows.forEach((cells) => {
      rowNumber += 1;
      if (rowNumber > headerRowNumber) onRow(cells, rowNumber);
    });
    offset = Math.min(offset + length, text.length);
    yield offset / text.length;
  }
}
