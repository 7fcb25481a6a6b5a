import type { Page } from '@playwright/test';

import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';

import { getButton, getVisibleText, navigateBack, pressDevControls } from '../steps/controls';
import { createScannedDraftRecords, createTwinStemCloud } from '../steps/sectionDrafts';
import {
  dragPointer,
  getModel,
  getPlaneLabel,
  getPlaneY,
  openDraftViewer,
  openFeaturedTree,
  openViewer,
  openViewerFromWizard,
} from '../steps/viewer';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function selectView(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('a scanned tree', async ({ page, account }) => {
  await openFeaturedTree(page, account, buildFeaturedTree(account.user.id));
  await openViewer(page);
  await selectView(page, 'From above');
  await captureScreen(page, 'viewer-from-above');
  await selectView(page, 'Trunk');
  await captureScreen(page, 'viewer-trunk');
  await selectView(page, 'Whole tree');
  await captureScreen(page, 'viewer-whole-tree');
  await getButton(page, 'Colour by height').click();
  await captureScreen(page, 'viewer-height-colours');
});

test('slicing a draft', async ({ page, account }) => {
  await openDraftViewer(page, account);
  await getButton(page, 'Slice the trunk').click();
  await expect(getVisibleText(page, 'Slice at 1.7 m')).toBeVisible();
  await captureScreen(page, 'viewer-slice');
  await getButton(page, 'Add as section').click();
  await expect(getPlaneLabel(page, '1.7 m')).toBeChecked();
  await captureScreen(page, 'viewer-section-added');

  const [labelX, labelY] = [page.viewportSize()!.width - 60, await getPlaneY(page, '0.3 m')];
  await dragPointer(page, [labelX, labelY], [labelX, labelY + 120]);
  await expect(getVisibleText(page, 'Slice at 0.1 m')).toBeVisible();
  for (const heightText of ['0.2 m', '0.3 m']) {
    await getButton(page, 'Raise the slice').click();
    await expect(getVisibleText(page, `Slice at ${heightText}`)).toBeVisible();
  }
  await captureScreen(page, 'viewer-slice-refused');
});

test('a slice through two stems', async ({ page, account }) => {
  await openFeaturedTree(page, account, createScannedDraftRecords(createTwinStemCloud()));
  await openViewerFromWizard(page);
  await getButton(page, 'Slice the trunk').click();
  const secondStem = page.getByRole('radio', { name: 'Stem 2' });
  await secondStem.click();
  await expect(secondStem).toBeChecked();
  await captureScreen(page, 'viewer-pick-stem');
});

test('a scan that is too sparse for sections', async ({ page, account }) => {
  const cloud = createTrunkCloud({}, { barkPointCount: 50 });
  await openFeaturedTree(page, account, createScannedDraftRecords(cloud));
  await openViewerFromWizard(page);
  await expect(getVisibleText(page, 'No cross-sections yet')).toBeVisible();
  await selectView(page, 'Trunk');
  await captureScreen(page, 'viewer-no-sections');
  await getButton(page, 'Slice the trunk').click();
  await expect(getVisibleText(page, 'Too few points for an outline')).toBeVisible();
  await captureScreen(page, 'viewer-slice-sparse');
});

test('a scan that is not on the phone', async ({ page, account }) => {
  await openFeaturedTree(page, account, buildFeaturedTree(account.user.id));
  await page.route('**/scans/*/file', () => undefined);
  await getButton(page, 'Open the 3D view').click();
  await expect(getVisibleText(page, 'Downloading the scan')).toBeVisible();
  await captureScreen(page, 'viewer-downloading');
  await navigateBack(page);
  await captureScreen(page, 'viewer-thumbnail');

  await pressDevControls(page, 'Airplane mode');
  await getButton(page, 'Open the 3D view').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer-offline');
  await getButton(page, 'Show without the scan').click();
  await expect(getModel(page)).toBeVisible();
  await selectView(page, 'Whole tree');
  await captureScreen(page, 'viewer-measured-tree');
  await selectView(page, 'Trunk');
  await captureScreen(page, 'viewer-measured-trunk');
});

test('a truncated scan file, then no GL context', async ({ page, account }) => {
  await openFeaturedTree(page, account, buildFeaturedTree(account.user.id));
  await page.route('**/scans/*/file', (route) => route.fulfill({ body: 'ply\n' }));
  await getButton(page, 'Open the 3D view').click();
  await expect(getVisibleText(page, 'Can’t open this scan')).toBeVisible();
  await captureScreen(page, 'viewer-unreadable');

  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await getButton(page, 'Show without the scan').click();
  await expect(getVisibleText(page, 'Can’t draw the 3D view')).toBeVisible();
  await captureScreen(page, 'viewer-no-gl-context');
});

test('an empty draft', async ({ page, account }) => {
  const { trees } = buildFeaturedTree(account.user.id, { hasScans: false });
  await openFeaturedTree(page, account, { trees, assessments: [], scans: [], files: new Map() });
  await openViewerFromWizard(page);
  await expect(getVisibleText(page, 'Nothing to show yet')).toBeVisible();
  await captureScreen(page, 'viewer-empty');
});
