import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import type { PointCloud } from '@/domain/pointCloud/types';
import { PYTHON_PATH } from '@dev/backend/startBackend';

import { getButton, getField, getVisibleText } from './controls';
import { createScanFile } from './scans';

/** The simulated walk and the server's jobs slow down with the machine. */
export const CAPTURE_TIMEOUT = { timeout: 90_000 };

const WRITE_LAZ_SCRIPT = `
import io, sys, laspy, numpy
las = laspy.create(point_format=0)
las.header.scales = [0.001] * 3
las.xyz = numpy.frombuffer(sys.stdin.buffer.read(), "<f4").reshape(-1, 3)
output = io.BytesIO()
las.write(output, do_compress=True)
sys.stdout.buffer.write(output.getvalue())
`;

/** Compresses `cloud` with the server's laspy. */
export function createLazFile({ positions }: PointCloud) {
  const bytes = execFileSync(PYTHON_PATH, ['-c', WRITE_LAZ_SCRIPT], { input: positions });
  return createScanFile(bytes, 'lime.laz');
}

export async function startLidarScan(page: Page) {
  await getButton(page, /^Scan with LiDAR/).click();
  await getButton(page, 'Start scan').click();
}

export async function waitForHalfRing(page: Page) {
  await expect(page.getByRole('img', { name: /^[4-7]\d% of the trunk/ })).toBeVisible(
    CAPTURE_TIMEOUT,
  );
}

export async function waitForCompleteRing(page: Page) {
  await expect(getVisibleText(page, 'The ring is complete')).toBeVisible(CAPTURE_TIMEOUT);
}

export async function takePhotos(page: Page, firstNumber: number, lastNumber: number) {
  for (let photoNumber = firstNumber; photoNumber <= lastNumber; photoNumber += 1) {
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, `Retake photo ${photoNumber}`)).toBeVisible();
  }
}

export async function submitGirth(page: Page, girthCm: number) {
  await getField(page, 'Girth').fill(String(girthCm));
  await getButton(page, 'Build the model').click();
}
