import { expect, type Page } from '@playwright/test';

import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTaskSync } from '@/domain/task';

import { getButton, pickFile } from './controls';
import { openStep } from './wizard';

type ScanFile = Parameters<typeof pickFile>[1];

export function createScanFile(content: PointCloud | Uint8Array, name = 'lime-scan.ply') {
  const bytes = content instanceof Uint8Array ? content : runTaskSync(writeStoredPly(content));
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** Opens the Geometry scan step of a draft without a scan, and picks `file`. */
export async function pickScanFile(page: Page, file: ScanFile) {
  await openStep(page, 'GeometryScan');
  await pickFile(getButton(page, /^Import a scan file/), file);
}

/** Accepts the preview, which returns to the Geometry scan step. */
export async function confirmScan(page: Page) {
  await getButton(page, 'Use this scan').click();
  await expect(getButton(page, 'Replace or remove the scan')).toBeVisible();
}

export async function importScan(page: Page, file: ScanFile) {
  await pickScanFile(page, file);
  await confirmScan(page);
}
