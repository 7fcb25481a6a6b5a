import type { ParsedScan } from '@/domain/pointCloud/types';
import { scaleProgress, type Task } from '@/domain/task';

import { decodeAscii } from './ascii';
import { detectTextLayout } from './detectTextLayout';
import { checkFileSize } from './limits';
import { parseLas, readLasUnits } from './parseLas';
import { parsePly } from './parsePly';
import { applyStatedUnits } from './statedUnits';
import { readTextRecords } from './textRecords';

const SIGNATURE_SIZE_BYTES = 8;
const LAS_SIGNATURE = /^LASF/;
/** A text editor may have put a UTF-8 byte order mark first. */
const PLY_SIGNATURE = /^(\xef\xbb\xbf)?ply\s/i;

/** Reads a PLY, LAS or delimited text file, recognised by its content. Throws `ScanError`. */
export function* parseScanFile(bytes: Uint8Array): Task<ParsedScan> {
  checkFileSize(bytes.length);
  const signature = decodeAscii(bytes.subarray(0, SIGNATURE_SIZE_BYTES));
  if (PLY_SIGNATURE.test(signature)) return yield* parsePly(bytes);
  if (LAS_SIGNATURE.test(signature)) {
    const scan = yield* parseLas(bytes);
    return yield* scaleProgress(applyStatedUnits(scan, readLasUnits(bytes)), 1, 1);
  }
  const { units, ...layout } = detectTextLayout(bytes);
  const scan = yield* readTextRecords(bytes, layout);
  return yield* scaleProgress(applyStatedUnits(scan, units), 1, 1);
}
