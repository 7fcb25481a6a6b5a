import type { Page } from '@playwright/test';

import {
  createJobFields,
  createPhotoScan,
  createPhotoSet,
} from '@/domain/capture/testing/jobScans';
import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import { createTestAssessment } from '@/testing/records';
import { createUpsert, TestClient } from '@dev/backend/testClient';

import {
  CAPTURE_TIMEOUT,
  createLazFile,
  startLidarScan,
  submitGirth,
  takePhotos,
  waitForCompleteRing,
  waitForHalfRing,
} from '../steps/capture';
import {
  answerDialog,
  getButton,
  getVisibleText,
  navigateBack,
  pressDevControls,
} from '../steps/controls';
import { openTreeWithHistory } from '../steps/history';
import { pickScanFile } from '../steps/scans';
import { openStep, startAssessment } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getServices } from '../support/services';

const DRAFT = createTestAssessment({ crossSections: [] });
const LONG_FILE_NAME = 'abbey_park_north_avenue_lime_0147_registered_2027-01-09.laz';

const JOB_STATES = [
  { name: 'unfinished', text: 'Unfinished', fields: { photoSet: createPhotoSet(12, null) } },
  { name: 'upload-failed', text: 'Upload failed', fields: { uploadState: 'failed' } },
  { name: 'queued', text: 'Queued', fields: createJobFields('queued') },
  { name: 'building', text: 'Building', fields: createJobFields('building', { progress: 0.45 }) },
  {
    name: 'half-ring',
    text: 'Continue the photo set',
    fields: createJobFields('failed', { failureReason: 'incompleteRing' }),
  },
  {
    name: 'unrelated-photos',
    text: 'Take the photos again',
    fields: createJobFields('failed', { failureReason: 'photosDoNotMatch' }),
  },
  {
    name: 'wrong-scale',
    text: 'Correct the scale',
    fields: createJobFields('failed', { failureReason: 'implausibleScale' }),
  },
  { name: 'ready', text: 'Check the model', fields: createJobFields('ready', { progress: 1 }) },
];

async function captureWithText(page: Page, text: string, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible(CAPTURE_TIMEOUT);
  await captureScreen(page, `capture-${name}`);
}

test.beforeEach(async ({ page, account }) => {
  test.slow();
  await openTreeWithHistory(page, account, [DRAFT], { tag: 'T-20270109000000147' });
  await startAssessment(page);
});

test('LiDAR scan', async ({ page }) => {
  await openStep(page, 'GeometryScan');
  await captureWithText(page, 'Scan with LiDAR', 'methods');
  await pressDevControls(page, 'Stand still', 'Stop halfway');
  await getButton(page, /^Scan with LiDAR/).click();
  await captureWithText(page, 'Ready to scan', 'lidar-ready');

  await getButton(page, 'Start scan').click();
  await pressDevControls(page, 'Steady walk');
  await waitForHalfRing(page);
  await captureWithText(page, 'Keep walking right', 'lidar-scanning');
  await pressDevControls(page, 'Too far');
  await captureWithText(page, 'Move closer', 'lidar-too-far');
  await pressDevControls(page, 'Tracking lost');
  await captureWithText(page, 'Tracking lost', 'lidar-tracking-lost');
  await getButton(page, 'Finish scan').click();
  await captureWithText(page, 'The ring is not closed', 'lidar-refused');
  await answerDialog(page, 'Finish later');
  await captureWithText(page, 'LiDAR scan saved', 'lidar-saved');

  await pressDevControls(page, 'Tracking lost', 'Steady walk', 'Stop halfway');
  await getButton(page, 'Continue scan').click();
  await captureWithText(page, 'Paused', 'lidar-paused');
  await getButton(page, 'Resume').click();
  await waitForCompleteRing(page);
  await captureScreen(page, 'capture-lidar-complete');
  await navigateBack(page);
  await captureWithText(page, 'Check the scan', 'lidar-saved-closed');
  await getButton(page, 'Check the scan').click();
  await captureWithText(page, 'Use this scan', 'lidar-review');
});

test('LiDAR storage failures', async ({ page }) => {
  await openStep(page, 'GeometryScan');
  await pressDevControls(page, 'Stop halfway');
  await startLidarScan(page);
  await waitForHalfRing(page);
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('no space left'));
  });
  await captureWithText(page, 'The points are not saved', 'lidar-not-saved');

  await navigateBack(page);
  await captureWithText(page, 'Discard your changes?', 'lidar-leave-unsaved');
  await answerDialog(page, 'Discard');
  await getButton(page, 'Discard').click();
  await captureWithText(page, 'Discard this scan?', 'lidar-discard');
  await answerDialog(page, 'Cancel');
  await page.evaluate(() => {
    Cache.prototype.match = () => Promise.reject(new Error('cannot read'));
  });
  await getButton(page, 'Continue scan').click();
  await captureWithText(page, 'Can’t open the saved scan', 'lidar-unreadable');
});

test('scanner failure', async ({ page }) => {
  await openStep(page, 'GeometryScan');
  await pressDevControls(page, 'Scanner failure');
  await getButton(page, /^Scan with LiDAR/).click();
  await captureWithText(page, 'Device settings', 'lidar-stopped');
});

test('photo set', async ({ page }) => {
  await pressDevControls(page, 'Airplane mode');
  await openStep(page, 'GeometryScan');
  await getButton(page, /^Take a photo set/).click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'capture-photo-first');
  await takePhotos(page, 1, 14);
  await pressDevControls(page, 'Shaky hand');
  await captureWithText(page, 'Hold still', 'photo-shaking');
  await pressDevControls(page, 'Shaky hand');
  await getButton(page, 'Finish set').click();
  await captureWithText(page, 'The ring is not closed', 'photo-refused');
  await answerDialog(page, 'Keep going');
  await captureScreen(page, 'capture-photo-ring');
  await getButton(page, 'Retake photo 12').click();
  await captureWithText(page, 'Keep it', 'photo-retake');
  await getButton(page, 'Retake').click();
  await takePhotos(page, 15, 30);
  await captureWithText(page, 'Back where you started?', 'photo-enough');

  await getButton(page, 'Finish set').click();
  await page.getByRole('radio', { name: 'Range finder' }).click();
  await getButton(page, 'Build the model').click();
  await captureWithText(page, 'No instrument', 'photo-scale-distance');
  await page.getByRole('radio', { name: 'Taped girth' }).click();
  await captureWithText(page, 'Girth', 'photo-scale-girth');
  await submitGirth(page, 223);
  await captureWithText(page, 'Waiting for signal', 'job-waiting');

  let uploadCount = 0;
  await page.route('**/files/*', (route) => (uploadCount++ < 12 ? route.continue() : undefined));
  await pressDevControls(page, 'Airplane mode');
  await captureWithText(page, 'Upload 40%', 'job-uploading');
  await navigateBack(page);
  await captureWithText(page, 'Photos · Uploading', 'job-overview');
});

test('job states', async ({ page, account }) => {
  const client = new TestClient(getServices().apiUrl, account);
  const scan = createPhotoScan(DRAFT.id);
  await openStep(page, 'GeometryScan');

  for (const { name, text, fields } of JOB_STATES) {
    await page.route('**/sync/pull*', async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      for (const { table, record } of json.changes) {
        if (table === 'scans') Object.assign(record, fields);
      }
      await route.fulfill({ response, json });
    });
    await client.pushItems([
      createUpsert('scans', { ...scan, updatedAt: new Date().toISOString() }),
    ]);
    await captureWithText(page, text, `job-${name}`);
  }
  await getButton(page, 'Check the model').click();
  await captureWithText(page, 'Can’t download the model', 'job-not-downloaded');

  await getButton(page, 'Go back').click();
  await page.route('**/scans/*/file', (route) => route.fulfill({ body: 'ply\n' }));
  await getButton(page, 'Check the model').click();
  await captureWithText(page, 'Can’t open this scan', 'job-unreadable');
});

test('LAZ file', async ({ page }) => {
  await pickScanFile(page, { ...createLazFile(createTrunkCloud()), name: LONG_FILE_NAME });
  await captureWithText(page, 'Send it to the server', 'laz');
  await getButton(page, 'Send it to the server').click();
  await captureWithText(page, 'Check the model', 'laz-ready');
});

test('camera denied', async ({ page }) => {
  await openStep(page, 'GeometryScan');
  await pressDevControls(page, 'Camera denied');
  await getButton(page, /^Take a photo set/).click();
  await captureWithText(page, 'Measure or import', 'denied-on-request');
  await getButton(page, 'Measure or import').click();
  await captureWithText(page, 'Allow the camera to scan', 'denied');
});
