import { abbreviateCell } from '@/domain/csv/cells';
import { formatCount, formatNumber } from '@/domain/numbers';
import type { UnitFormatter } from '@/domain/units';

import { COLUMN_NAMES } from './csvHeader';
import { VELOCITY_RANGE_MS } from './csvRow';
import { BYTES_PER_MEGABYTE, MAX_TOMOGRAPHY_FILE_MEGABYTES } from './parseTomographyCsv';
import type { SizeMismatch } from './placement';
import type { TomographyProblem } from './tomographyError';

const HEADER_NAMES = Object.values(COLUMN_NAMES);

export function describeSizeMismatch(mismatch: SizeMismatch, units: UnitFormatter): string {
  const tomogramSize = units.formatQuantity('diameter', mismatch.tomogramDiameterCm);
  const outlineSize = units.formatQuantity('diameter', mismatch.outlineDiameterCm);
  return `The tomogram is ${tomogramSize} across and the outline is ${outlineSize}.`;
}

/** Returns the cause and its remedy, for display under "Tomography file not recognised". */
export function describeTomographyProblem(
  problem: TomographyProblem,
  units: UnitFormatter,
): string {
  switch (problem.code) {
    case 'fileTooLarge':
      return `The file is ${formatNumber(Math.ceil(problem.sizeBytes / BYTES_PER_MEGABYTE))} MB and the limit is ${MAX_TOMOGRAPHY_FILE_MEGABYTES} MB. Export it with a coarser grid.`;
    case 'emptyFile':
      return 'The file is empty. Export it again.';
    case 'notText':
      return 'The file is not plain text. Save it as “CSV UTF-8” and import that.';
    case 'missingColumns':
      return problem.columnNames.length === HEADER_NAMES.length
        ? `The file has no header row naming the columns ${HEADER_NAMES.join(', ')}.`
        : `The header has no ${problem.columnNames.join(' or ')} column. Positions must be in metres, and velocities in metres per second.`;
    case 'noRows':
      return 'The file has a header but no rows of readings.';
    case 'invalidQuotes':
      return `Row ${problem.rowNumber} has a stray quotation mark.`;
    case 'tooManyValues':
      return `Row ${problem.rowNumber} has more values than the header has columns. A file with decimal commas needs semicolons between its values.`;
    case 'invalidNumber':
      return problem.cell === ''
        ? `Row ${problem.rowNumber} has no value for ${problem.columnName}.`
        : `Row ${problem.rowNumber} has “${abbreviateCell(problem.cell)}” for ${problem.columnName}, which is not a plain number.`;
    case 'velocityOutOfRange':
      return `Row ${problem.rowNumber} has a velocity of “${abbreviateCell(problem.cell)}”. Velocities must be in metres per second, from ${VELOCITY_RANGE_MS.min} to ${formatNumber(VELOCITY_RANGE_MS.max)}.`;
    case 'missingReading':
      return `Row ${problem.rowNumber} has no velocity and may be inside the trunk. Give rows in a cavity a low velocity such as 300, and delete rows outside the bark.`;
    case 'noArea':
      return `The file’s ${formatCount(problem.pointCount, 'point')} cannot cover an area. It needs at least 3 that are not in one line.`;
    case 'sizeMismatch':
      return `${describeSizeMismatch(problem, units)} Check that it belongs to this section and that x_m and y_m are in metres.`;
  }
}
