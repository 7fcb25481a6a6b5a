import Papa from 'papaparse';

export interface CsvColumn<Row> {
  header: string;
  getValue(row: Row): string | number | null;
}

/** Without it, Excel reads a UTF-8 file in the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/**
 * Text that a spreadsheet would run as a formula, and so gets a leading apostrophe. Text that
 * already has such an apostrophe gets another, which makes the escape reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatLines(records: (string | number | null)[][]): string {
  if (records.length === 0) return '';
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns lines that can be appended to the text of `formatCsv`. */
export function formatCsvRows<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): string {
  return formatLines(rows.map((row) => columns.map((column) => column.getValue(row))));
}

/** Returns a CSV file's text that spreadsheets open with accents intact and no formula. */
export function formatCsv<Row>(columns: readonly CsvColumn<Row>[], rows: readonly Row[]): string {
  const headers = columns.map((column) => column.header);
  return BYTE_ORDER_MARK + formatLines([headers]) + formatCsvRows(columns, rows);
}

/** Reverses the formula escape of `formatCsv`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
