import { ScanError } from '@/domain/pointCloud/scanError';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { chooseCoordinateOffset } from './coordinateOffset';
import { checkPointCount } from './limits';
import { createRowReader, hasNextRow, readRow, type RowReader } from './rowReader';

/** Parsing this many rows takes a few milliseconds in an interpreter. */
const ROWS_PER_BLOCK = 1024;
const READING_PROGRESS_SHARE = 0.95;

export interface PointColumns {
  /** x, y and z. */
  positionColumns: number[];
  /** Red, green and blue, or empty. */
  colorColumns: number[];
  /** Converts a colour value to the range 0 to 255. */
  colorScale: number;
}

/** A table with one line per point, as ASCII PLY and XYZ files hold. */
export interface TextLayout extends PointColumns {
  delimiter: string;
  leadingLineCount: number;
  /** Null when the points run to the end of the file. */
  pointCount: number | null;
}

interface PointBlock {
  positions: Float64Array;
  colors: Uint8Array;
  /** The rows that are not blank, including points without a return. */
  recordCount: number;
}

/** Returns the index of the name that matches each pattern, or nothing unless all match. */
export function findNamedColumns(names: string[], patterns: RegExp[]): number[] {
  const columns = patterns.map((pattern) => names.findIndex((name) => pattern.test(name)));
  return columns.includes(-1) ? [] : columns;
}

function createRowError(reader: RowReader): ScanError {
  const message = `line ${reader.lineNumber} does not have numeric x, y and z fields`;
  if (!hasNextRow(reader)) return new ScanError('truncated', message);
  return new ScanError('invalidRow', message, reader.lineNumber);
}

/** Reads up to `rowCount` rows, skipping those with no coordinate: blanks, comments and NaN. */
function readBlock(reader: RowReader, columns: PointColumns, rowCount: number): PointBlock {
  const { positionColumns, colorColumns, colorScale } = columns;
  const { values } = reader;
  const channelCount = colorColumns.length;
  const positions = new Float64Array(rowCount * 3);
  const colors = new Uint8Array(rowCount * channelCount);
  let index = 0;
  let recordCount = 0;
  for (let row = 0; row < rowCount && hasNextRow(reader); row += 1) {
    const fieldCount = readRow(reader);
    if (fieldCount > 0) recordCount += 1;
    let coordinateCount = 0;
    for (let axis = 0; axis < 3; axis += 1) {
      const column = positionColumns[axis];
      positions[index + axis] = values[column];
      if (column < fieldCount && !Number.isNaN(values[column])) coordinateCount += 1;
    }
    if (coordinateCount === 0) continue;
    if (coordinateCount < 3) throw createRowError(reader);
    for (let channel = 0; channel < channelCount; channel += 1) {
      colors[index + channel] = values[colorColumns[channel]] * colorScale;
    }
    index += 3;
  }
  return {
    positions: positions.subarray(0, index),
    colors: colors.subarray(0, index),
    recordCount,
  };
}

function* joinBlocks(
  blocks: PointBlock[],
  pointCount: number,
  hasColor: boolean,
): Task<ParsedScan> {
  const offset = chooseCoordinateOffset(
    [0, 1, 2].map((axis) => blocks.map((block) => block.positions[axis])),
  );
  const positions = new Float32Array(pointCount * 3);
  const colors = hasColor ? new Uint8Array(pointCount * 3) : null;
  let start = 0;
  for (const block of blocks) {
    const valueCount = block.positions.length;
    for (let index = 0; index < valueCount; index += 1) {
      positions[start + index] = block.positions[index] - offset[index % 3];
    }
    colors?.set(block.colors, start);
    start += valueCount;
    yield READING_PROGRESS_SHARE;
  }
  return { cloud: { positions, colors }, offset };
}

export function* readTextRecords(bytes: Uint8Array, layout: TextLayout): Task<ParsedScan> {
  const reader = createRowReader(bytes, layout.delimiter);
  while (reader.lineNumber < layout.leadingLineCount && hasNextRow(reader)) {
    readRow(reader);
    if (reader.lineNumber % ROWS_PER_BLOCK === 0) yield 0;
  }

  const maxRecordCount = layout.pointCount ?? Infinity;
  const blocks: PointBlock[] = [];
  let recordCount = 0;
  let pointCount = 0;
  while (recordCount < maxRecordCount && hasNextRow(reader)) {
    const block = readBlock(reader, layout, Math.min(ROWS_PER_BLOCK, maxRecordCount - recordCount));
    if (block.positions.length > 0) blocks.push(block);
    recordCount += block.recordCount;
    pointCount += block.positions.length / 3;
    checkPointCount(pointCount);
    yield (READING_PROGRESS_SHARE * reader.byteOffset) / bytes.length;
  }
  if (recordCount < (layout.pointCount ?? 0)) {
    throw new ScanError('truncated', `expected ${layout.pointCount} points, got ${recordCount}`);
  }
  return yield* joinBlocks(blocks, pointCount, layout.colorColumns.length > 0);
}
