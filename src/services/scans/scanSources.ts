import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { checkFileSize } from '@/domain/pointCloud/formats/limits';
import { readLasUnits } from '@/domain/pointCloud/formats/parseLas';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import { applyStatedUnits } from '@/domain/pointCloud/formats/statedUnits';
import type { ParsedScan } from '@/domain/pointCloud/types';
import type { Scan } from '@/domain/records';
import { runTask, type TaskOptions } from '@/domain/task';
import type { LidarCheckpoint } from '@/services/capture/lidarCheckpoint';
import { createId } from '@/services/ids';
import type { Session } from '@/services/session/session';

/** A point cloud that the user checks before it becomes the draft's scan. */
export interface ScanSource extends Pick<Scan, 'method' | 'sourceFileName' | 'capturedAt'> {
  /** New for each source, since a corrected file has the same name. */
  id: string;
  /** Returns the points in the source's own unit and axes. */
  readCloud(options: TaskOptions): Promise<Omit<ParsedScan, 'offset'>>;
  /** Deletes the app's own copy of the source, once the accepted scan is stored. */
  deleteInputs?(): Promise<void>;
}

const MAX_FILE_NAME_LENGTH = 200;

export function getSourceFileName(document: PickedDocument): string {
  return document.name.slice(-MAX_FILE_NAME_LENGTH);
}

/** `readCloud` rejects with a `ScanError`, before reading anything if the file is too large. */
export function createDocumentSource(document: PickedDocument): ScanSource {
  return {
    id: createId(),
    method: 'import',
    sourceFileName: getSourceFileName(document),
    capturedAt: new Date().toISOString(),
    async readCloud(options) {
      checkFileSize(document.sizeBytes);
      return runTask(parseScanFile(await document.readBytes()), options);
    },
  };
}

/** `readCloud` downloads the model that the server built from `scan`. */
export function createJobSource({ store, files }: Session, scan: Scan): ScanSource {
  const { method, sourceFileName, sourceFileKey, capturedAt } = scan;
  return {
    id: createId(),
    method,
    sourceFileName,
    capturedAt,
    async readCloud(options) {
      const bytes = await files.readBytes(scan.fileKey, options);
      const model = await runTask(parseScanFile(bytes), options);
      if (!sourceFileKey) return model;
      // The conversion keeps the LAZ file's unit, but not the header that declares it.
      const units = readLasUnits(await files.readBytes(sourceFileKey, options));
      return runTask(applyStatedUnits(model, units), options);
    },
    deleteInputs: () => store.deleteScan(scan.id),
  };
}

export function createLidarSource(checkpoint: LidarCheckpoint, capturedAt: string): ScanSource {
  return {
    id: createId(),
    method: 'lidar',
    sourceFileName: null,
    capturedAt,
    readCloud: async (options) => ({ cloud: await checkpoint.readCloud(options) }),
    deleteInputs: () => checkpoint.deleteFiles(),
  };
}
