import { greatest, mode, range, sum } from 'd3-array';

import { ScanError } from '@/domain/pointCloud/scanError';

import { decodeAscii } from './ascii';
import { createRowReader, hasNextRow, readRow } from './rowReader';
import { parseUnitName, type StatedUnits } from './statedUnits';
import { findNamedColumns, type TextLayout } from './textRecords';

/** In order of preference, where two read equally many numbers. */
const DELIMITERS = [';', '\t', '|', ' ', ','];
const SAMPLE_SIZE_BYTES = 8192;
const POSITION_NAMES = [
  /^(x|e|east|easting)$/,
  /^(y|n|north|northing)$/,
  /^(z|h|height|elev|elevation|alt|altitude)$/,
];
const COLOR_NAMES = [/^(r|red)$/, /^(g|green)$/, /^(b|blue)$/];
/** Matches `Z (ft)`, `z_ft` and `Elevation [US survey feet]`. */
const COLUMN_WITH_UNIT = /([a-z]+)(?: *[([](.*?)[)\]]|_([a-z]+))/g;

interface SampleRow {
  lineIndex: number;
  text: string;
  values: number[];
  numericColumns: number[];
}

interface TextSample {
  delimiter: string;
  rows: SampleRow[];
  /** The rows with the most common count of numbers, which is at least three. */
  pointRows: SampleRow[];
}

function readSample(bytes: Uint8Array, delimiter: string): TextSample {
  const reader = createRowReader(bytes.subarray(0, SAMPLE_SIZE_BYTES), delimiter);
  const rows: SampleRow[] = [];
  while (hasNextRow(reader)) {
    const startOffset = reader.byteOffset;
    const values = Array.from(reader.values.subarray(0, readRow(reader)));
    rows.push({
      lineIndex: rows.length,
      text: decodeAscii(bytes.subarray(startOffset, reader.byteOffset)),
      values,
      numericColumns: range(values.length).filter((column) => !Number.isNaN(values[column])),
    });
  }
  const completeRows = bytes.length > SAMPLE_SIZE_BYTES ? rows.slice(0, -1) : rows;
  const numericRows = completeRows.filter((row) => row.numericColumns.length >= 3);
  const columnCount = mode(numericRows, (row) => row.numericColumns.length);
  const pointRows = numericRows.filter((row) => row.numericColumns.length === columnCount);
  return { delimiter, rows, pointRows };
}

/** Reads `row` as a header: "x" for `//X` or `"X (m)"`. */
function readColumnNames(row: SampleRow, delimiter: string): string[] {
  const header = row.text.toLowerCase().replace(/^[#/ ]+|\(.*?\)|\[.*?\]|_(m|cm|mm|ft)\b/g, '');
  const names = delimiter === ' ' ? header.trim().split(/\s+/) : header.split(delimiter);
  return names.map((name) => name.replace(/[^a-z]/g, ''));
}

function readHeaderUnits(header: string): StatedUnits {
  const columns = Array.from(header.toLowerCase().matchAll(COLUMN_WITH_UNIT));
  const [horizontal, , vertical] = POSITION_NAMES.map((pattern) => {
    const [, , bracketedUnit, suffixedUnit] = columns.find(([, name]) => pattern.test(name)) ?? [];
    return parseUnitName(bracketedUnit ?? suffixedUnit);
  });
  return { horizontal, vertical };
}

/** A line with one number is a point count. One with two is a damaged point, to be reported. */
function findFirstDataLine(rows: SampleRow[], headerIndex: number): number {
  return rows.findIndex((row) => row.lineIndex > headerIndex && row.numericColumns.length > 1);
}

function isRowNumberColumn(pointRows: SampleRow[], column: number): boolean {
  const values = pointRows.map((row) => row.values[column]);
  return values.every(
    (value, index) => Number.isInteger(value) && (index === 0 || value > values[index - 1]),
  );
}

function isColorColumn(pointRows: SampleRow[], column: number): boolean {
  const values = pointRows.map((row) => row.values[column]);
  const isByte = (value: number): boolean => Number.isInteger(value) && value >= 0 && value <= 255;
  return values.every(isByte) && values.some((value) => value > 1);
}

/** Finds the delimiter, the first point and the columns of an XYZ, TXT, CSV or ASC file. */
export function detectTextLayout(bytes: Uint8Array): TextLayout & { units: StatedUnits } {
  const samples = DELIMITERS.map((delimiter) => readSample(bytes, delimiter));
  const sample = greatest(samples, ({ pointRows }) =>
    sum(pointRows, (row) => row.numericColumns.length),
  );
  const isBinary = bytes.subarray(0, SAMPLE_SIZE_BYTES).includes(0);
  if (isBinary || !sample || sample.pointRows.length === 0) {
    throw new ScanError('unknownFormat', 'bytes are not PLY, LAS or rows of three or more numbers');
  }
  const { delimiter, rows, pointRows } = sample;
  const { numericColumns, values, lineIndex } = pointRows[0];
  const hasRowNumbers = numericColumns.length > 3 && isRowNumberColumn(pointRows, 0);
  const dataColumns = hasRowNumbers ? numericColumns.slice(1) : numericColumns;

  const headers = rows.slice(0, lineIndex).map((row) => readColumnNames(row, delimiter));
  const headerIndex = headers.findIndex(
    (header) => findNamedColumns(header, POSITION_NAMES).length > 0,
  );
  const names = headers[headerIndex] ?? [];
  // R's write.table gives its row numbers no name.
  if (hasRowNumbers && names.length === values.length - 1) names.unshift('');
  const namedPositions = findNamedColumns(names, POSITION_NAMES);
  const hasHeader = namedPositions.length > 0;
  const colorCandidates = hasHeader ? findNamedColumns(names, COLOR_NAMES) : dataColumns.slice(3);
  // An intensity column, where there is one, comes before the colour.
  const colorColumns = colorCandidates
    .filter((column) => isColorColumn(pointRows, column))
    .slice(-3);
  return {
    delimiter,
    leadingLineCount: hasHeader ? findFirstDataLine(rows, headerIndex) : lineIndex,
    pointCount: null,
    positionColumns: hasHeader ? namedPositions : dataColumns.slice(0, 3),
    colorColumns: colorColumns.length === 3 ? colorColumns : [],
    colorScale: 1,
    units: hasHeader ? readHeaderUnits(rows[headerIndex].text) : {},
  };
}
