import { isBinaryText, normaliseCsvText, readCsvRows } from '@/domain/csv/readCsv';
import { runTaskSync, scaleProgress, type Task } from '@/domain/task';

import { findCsvHeader } from './csvHeader';
import { parseCsvRow } from './csvRow';
import { checkNoDataRows } from './noDataRows';
import { TomographyError } from './tomographyError';
import type { NoDataRow, VelocityPoint } from './types';

export const MAX_TOMOGRAPHY_FILE_MEGABYTES = 20;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertTomographyFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TOMOGRAPHY_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new TomographyError({ code: 'fileTooLarge', sizeBytes });
  }
}

/** `parseTomographyCsv` as a task, for files that would block the UI thread. */
export function* readVelocityPoints(fileText: string): Task<VelocityPoint[]> {
  assertTomographyFileSize(fileText.length);
  if (fileText.trim() === '') throw new TomographyError({ code: 'emptyFile' });
  if (isBinaryText(fileText)) throw new TomographyError({ code: 'notText' });

  const text = normaliseCsvText(fileText);
  const header = findCsvHeader(text);
  const points: VelocityPoint[] = [];
  const noDataRows: NoDataRow[] = [];
  const rowsTask = readCsvRows(text, header, {
    onRow: (cells, rowNumber) => {
      const row = parseCsvRow(cells, header, rowNumber);
      if (row === null) return;
      if (row.velocityMs === null) noDataRows.push(row);
      else points.push(row);
    },
    createQuoteError: (rowNumber) => new TomographyError({ code: 'invalidQuotes', rowNumber }),
  });
  yield* scaleProgress(rowsTask, 0, 0.9);
  yield* scaleProgress(checkNoDataRows(noDataRows, points), 0.9, 1);

  if (points.length === 0) throw new TomographyError({ code: 'noRows' });
  return points;
}

/** Parses a CSV with the columns x_m, y_m and velocity_ms. Throws `TomographyError`. */
export function parseTomographyCsv(text: string): VelocityPoint[] {
  return runTaskSync(readVelocityPoints(text));
}
