import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { checkFileSize } from '@/domain/pointCloud/formats/limits';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import { guessOrientation } from '@/domain/pointCloud/normalise/guessOrientation';
import type { ScanOrientation } from '@/domain/pointCloud/normalise/orientation';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTask, type Task, type TaskOptions } from '@/domain/task';

interface ScanDocument {
  /** In the file's own unit and axes. */
  cloud: PointCloud;
  guessedOrientation: ScanOrientation;
}

function* parseScanDocument(bytes: Uint8Array): Task<ScanDocument> {
  const { cloud } = yield* parseScanFile(bytes);
  return { cloud, guessedOrientation: guessOrientation(cloud) };
}

/** Rejects with a `ScanError`, before reading anything if the file is too large. */
export async function readScanDocument(
  document: PickedDocument,
  options: TaskOptions,
): Promise<ScanDocument> {
  checkFileSize(document.sizeBytes);
  return runTask(parseScanDocument(await document.readBytes()), options);
}
