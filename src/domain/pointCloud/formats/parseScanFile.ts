import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { decodeAscii } from './ascii';
import { detectTextLayout } from './detectTextLayout';
import { checkFileSize } from './limits';
import { parseLas } from './parseLas';
import { parsePly } from './parsePly';
import { readTextRecords } from './textRecords';

const SIGNATURE_SIZE_BYTES = 8;
const LAS_SIGNATURE = /^LASF/;
/** A text editor may have put a UTF-8 byte order mark first. */
const PLY_SIGNATURE = /^(\xef\xbb\xbf)?ply\s/i;

/** Reads a PLY, LAS or delimited text file, recognised by its content. Throws `ScanError`. */
export function* parseScanFile(bytes: Uint8Array): Task<ParsedScan> {
  checkFileSize(bytes.length);
  const signature = decodeAscii(bytes.subarray(0, SIGNATURE_SIZE_BYTES));
  if (LAS_SIGNATURE.test(signature)) return yield* parseLas(bytes);
  if (PLY_SIGNATURE.test(signature)) return yield* parsePly(bytes);
  const { isInFeet, ...layout } = detectTextLayout(bytes);
  const scan = yield* readTextRecords(bytes, layout);
  return { ...scan, isInFeet };
}
