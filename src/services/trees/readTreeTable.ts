import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { decodeUtf8 } from '@/domain/csv/decodeUtf8';
import {
  MAX_IMPORT_ROW_COUNT,
  parseTreeTable,
  type TreeTable,
  TreeTableError,
} from '@/domain/inventory/parseTreeTable';
import { formatNumber } from '@/domain/numbers';
import { runTask, type TaskOptions } from '@/domain/task';

/** The name in Excel's Save As dialog. Its space and hyphen are non-breaking. */
export const CSV_FORMAT_NAME = '“CSV\u00a0UTF\u20118”';

const MAX_FILE_SIZE_MB = 50;
const SAVE_ADVICE = `Save it from your spreadsheet as ${CSV_FORMAT_NAME} and choose it again.`;

export async function readTreeTable(
  document: PickedDocument,
  { signal, onProgress }: TaskOptions,
): Promise<TreeTable> {
  if (document.sizeBytes > MAX_FILE_SIZE_MB * 1e6) {
    throw new TreeTableError('tooLarge', `sizeBytes ${document.sizeBytes} exceeds the limit`);
  }
  const text = await runTask(decodeUtf8(await document.readBytes()), { signal });
  return runTask(parseTreeTable(text), { signal, onProgress });
}

/** Words a failure of `readTreeTable` for the user. */
export function describeTreeTableError(error: Error): string {
  if (!(error instanceof TreeTableError)) return `It could not be read as text. ${SAVE_ADVICE}`;
  switch (error.code) {
    case 'notUtf8':
      return `It is a workbook or another kind of file. ${SAVE_ADVICE}`;
    case 'noRows':
      return 'It has no rows of trees.';
    case 'tooManyRows':
      return `It has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files.`;
    case 'tooLarge':
      return `It is larger than ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`;
    case 'strayQuote':
      return `Row ${error.rowNumber} has a quotation mark out of place. Correct it and choose the file again.`;
  }
}
