import type { Locator, Page, Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { TEST_TIMESTAMP } from '@/testing/records';
import { buildDemoInventory, buildFeaturedTree } from '@dev/demo/buildDemoRecords';

import { signIn } from '../steps/accounts';
import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pickFile,
  pressDevControls,
} from '../steps/controls';
import { signInWithRecords } from '../steps/demo';
import { deleteAccountFromOtherDevice, injectRenderError, shareFile } from '../steps/export';
import { openTreeWithHistory } from '../steps/history';
import { openTree } from '../steps/trees';
import { openStep, startAssessment } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** Makes the share sheet's stand-in, a download from an object URL, throw. */
async function breakShareSheet(page: Page) {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('sharing is unavailable');
    };
  });
}

/** Shares a report with `shareButton` and prints it to `screenshots/<name>.pdf`. */
async function captureReport(shareButton: Locator, name: string) {
  const page = shareButton.page();
  const { bytes } = await shareFile(shareButton);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, name);
  const reportPage = await page.context().newPage();
  await reportPage.setContent(bytes.toString());
  await reportPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await reportPage.close();
}

test('export', async ({ page, account }) => {
  await signInWithRecords(page, account, buildDemoInventory(account.user.id, { hasScans: false }));
  await openTab(page, 'Export');
  await captureScreen(page, 'export');
  await getButton(page, /^Export \d+ trees/).click();
  await expect(page.getByRole('progressbar', { name: 'Packing your export' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await captureScreen(page, 'export-progress');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: 'Site', exact: true }).click();
  await captureScreen(page, 'export-site');
  await page.getByRole('radio', { name: 'Status' }).click();
  await page.getByRole('radio', { name: /^Critical trees/ }).click();
  await captureScreen(page, 'export-status');
  await page.getByRole('radio', { name: 'One tree' }).click();
  await getField(page, 'Search tags').fill('14');
  await page.getByRole('radio', { name: /^T-014/ }).click();
  await captureScreen(page, 'export-tree');
});

test('export from Tree Detail', async ({ page, account }) => {
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id, { hasScans: false }));
  await openTree(page, 'T-014');
  await pressDevControls(page, 'Storage full');
  await getButton(page, 'More').click();
  await getButton(page, 'Export this tree').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'export-failed');
  await pressDevControls(page, 'Storage full');
  const { bytes } = await shareFile(getButton(page, 'Try again'));
  await captureScreen(page, 'export-ready');
  await writeFile('screenshots/export.zip', bytes);
  await breakShareSheet(page);
  await getButton(page, 'Share ZIP').click();
  await captureScreen(page, 'export-share-failed');
});

test('export over the image limit', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment()]);
  // 3,001 whole assessments exceed localStorage's quota, and the screen only counts summaries.
  await page.evaluate(() => {
    const [key, json] = Object.entries(localStorage).find(([name]) =>
      name.includes(':summaries:'),
    )!;
    for (let index = 0; index < 3000; index += 1) {
      localStorage.setItem(key + index, JSON.stringify({ ...JSON.parse(json), id: `${index}` }));
    }
  });
  await page.reload();
  await openTab(page, 'Export');
  await expect(getVisibleText(page, 'Too many images')).toBeVisible();
  await captureScreen(page, 'export-image-limit');
});

test('export without trees', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Export');
  await expect(getVisibleText(page, 'Nothing to export yet')).toBeVisible();
  await captureScreen(page, 'export-empty');
});

test('reports', async ({ page, account }) => {
  await page.waitForLoadState('networkidle');
  const buffer = await page.getByAltText('A laser scan of a tree').screenshot({ type: 'jpeg' });
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id, { hasScans: false }));
  await openTree(page, 'T-014');
  await getButton(page, /^Assessment 4,/).click();
  await captureReport(getButton(page, 'Share as PDF'), 'report-final');
  await getButton(page, 'Close').click();
  await navigateBack(page);

  await startAssessment(page);
  await getButton(page, /^Health,/).click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await pickFile(getButton(page, 'Library'), { name: 'tree.jpg', mimeType: 'image/jpeg', buffer });
  await getField(page, 'Caption of photo 1').fill('Crown from the south');
  await navigateBack(page);
  await openStep(page, 'Result');
  await getButton(page, 'Compute').click();
  await captureReport(getButton(page, 'Share as PDF'), 'report-draft');
  await getButton(page, 'Close').click();

  await pressDevControls(page, 'Storage full');
  await getButton(page, 'Share as PDF').click();
  await expect(getButton(page, 'Try again')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, 'report-failed');
});

test('report without one of its photos', async ({ page, account }) => {
  const assessment = createTestFinalAssessment();
  assessment.health.photos = [
    {
      fileKey: `${randomUUID()}.jpg`,
      caption: 'Cavity on the north side',
      takenAt: TEST_TIMESTAMP,
    },
  ];
  const photoDownload = new Promise<Route>((resolve) => void page.route('**/files/*.jpg', resolve));
  await openTreeWithHistory(page, account, [assessment], {
    speciesName: 'Weeping purple-leaved European beech, grafted form',
    siteName: 'St Margaret’s churchyard, north-east corner by the lychgate',
  });
  await getButton(page, /^Assessment 1,/).click();
  await getButton(page, 'Share as PDF').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, 'report-progress');

  await page.route('**/files/*.jpg', (route) => route.abort());
  await (await photoDownload).abort();
  await expect(getVisibleText(page, '1 photo is left out')).toBeVisible();
  await captureReport(getButton(page, 'Share report'), 'report-missing-photo');
  await breakShareSheet(page);
  await getButton(page, 'Share report').click();
  await getButton(page, 'Share report').hover();
  await captureScreen(page, 'report-share-failed');
});

test('render error and deleted account', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [createTestComputedAssessment({ heightM: 23.5 })]);
  await startAssessment(page);
  await injectRenderError(page, 23.5);
  await getButton(page, /^Measurements,/).click();
  await expect(getButton(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'crash');

  await deleteAccountFromOtherDevice(page, account);
  await captureScreen(page, 'account-removed-export');
});
