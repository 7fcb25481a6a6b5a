import { buildScanModel } from '@/domain/pointCloud/buildScanModel';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import type { ScanModel } from '@/domain/pointCloud/types';
import { runTask, scaleProgress, type Task, type TaskOptions } from '@/domain/task';
import { getScanFileKey } from '@/domain/fileKeys';
import type { FileStore } from '@/services/files/fileStore';

const DOWNLOAD_PROGRESS_SHARE = 0.6;

function* readScanModel(bytes: Uint8Array): Task<ScanModel> {
  const { cloud } = yield* scaleProgress(parseScanFile(bytes), DOWNLOAD_PROGRESS_SHARE, 0.7);
  return yield* scaleProgress(buildScanModel(cloud), 0.7, 1);
}

/** Reads a stored scan, downloading it if necessary. */
export async function loadScanModel(
  files: FileStore,
  scanId: string,
  options: TaskOptions,
): Promise<ScanModel> {
  const bytes = await files.readBytes(getScanFileKey(scanId), {
    signal: options.signal,
    onProgress: (progress) => options.onProgress?.(progress * DOWNLOAD_PROGRESS_SHARE),
  });
  return runTask(readScanModel(bytes), options);
}
