import type { Assessment, Scan } from './records';

export const SCAN_FILE_EXTENSION = '.ply';

export function getScanFileKey(scanId: string): string {
  return scanId + SCAN_FILE_EXTENSION;
}

/** Returns the tomography files and photos of `assessment`. Its scans have their own records. */
export function listAssessmentFileKeys({ crossSections, health }: Assessment): string[] {
  return [
    ...crossSections.flatMap((section) => section.tomographyFileKey ?? []),
    ...health.photos.map((photo) => photo.fileKey),
  ];
}

/** Returns the files that a device uploads for `scan`: a server job's inputs, or else the cloud. */
export function listScanSourceKeys({ fileKey, sourceFileKey, photoSet }: Scan): string[] {
  if (photoSet) return photoSet.photos.map((photo) => photo.fileKey);
  return [sourceFileKey ?? fileKey];
}

export function listScanFileKeys(scan: Scan): string[] {
  return [...new Set([scan.fileKey, ...listScanSourceKeys(scan)])];
}
