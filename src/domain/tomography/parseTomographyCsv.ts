import Papa from 'papaparse';

import { runTaskSync, type Task } from '@/domain/task';

import { findCsvHeader } from './csvHeader';
import { parseCsvRow } from './csvRow';
import { TomographyError } from './tomographyError';
import type { VelocityPoint } from './types';

export const MAX_TOMOGRAPHY_FILE_MEGABYTES = 20;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
const CHUNK_LENGTH = 32_768;

export function assertTomographyFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TOMOGRAPHY_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new TomographyError({ code: 'fileTooLarge', sizeBytes });
  }
}

function findChunkEnd(text: string, offset: number): number {
  const lineEnd = text.indexOf('\n', offset + CHUNK_LENGTH);
  return lineEnd < 0 ? text.length : lineEnd;
}

/** `parseTomographyCsv` as a task, for files that would block the UI thread. */
export function* parseTomographyCsvInChunks(fileText: string): Task<VelocityPoint[]> {
  assertTomographyFileSize(fileText.length);
  if (fileText.trim() === '') throw new TomographyError({ code: 'emptyFile' });
  if (fileText.includes('\0')) throw new TomographyError({ code: 'notText' });

  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findCsvHeader(text);
  const points: VelocityPoint[] = [];
  let { rowNumber, bodyOffset: offset } = header;

  while (offset < text.length) {
    const chunkEnd = findChunkEnd(text, offset);
    const { data: rows, errors } = Papa.parse<string[]>(text.slice(offset, chunkEnd), {
      delimiter: header.delimiter,
      newline: '\n',
    });
    if (errors.length > 0) {
      const errorRowNumber = rowNumber + 1 + (errors[0].row ?? 0);
      throw new TomographyError({ code: 'invalidQuotes', rowNumber: errorRowNumber });
    }
    for (const cells of rows) {
      rowNumber += 1;
      const point = parseCsvRow(cells, header, rowNumber);
      if (point) points.push(point);
    }
    offset = chunkEnd + 1;
    yield chunkEnd / text.length;
  }

  if (points.length === 0) throw new TomographyError({ code: 'noRows' });
  return points;
}

/** Parses a CSV with the columns x_m, y_m and velocity_ms. Throws `TomographyError`. */
export function parseTomographyCsv(text: string): VelocityPoint[] {
  return runTaskSync(parseTomographyCsvInChunks(text));
}
