import { ScanError } from '@/domain/pointCloud/scanError';

export const MAX_FILE_SIZE_MB = 150;
export const MAX_POINT_COUNT = 5_000_000;

const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new ScanError(
    'fileTooLarge',
    `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, got ${sizeBytes}`,
  );
}

export function checkPointCount(pointCount: number): void {
  if (pointCount <= MAX_POINT_COUNT) return;
  throw new ScanError(
    'tooManyPoints',
    `pointCount must be at most ${MAX_POINT_COUNT}, got ${pointCount}`,
  );
}
