import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import {
  createGroveCloud,
  createTrunkCloud,
  cropCloud,
  mapPositions,
} from '@/domain/pointCloud/testing/clouds';
import { createUnlabelledPly } from '@/domain/pointCloud/testing/scanFiles';
import { runTaskSync } from '@/domain/task';
import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';

import { signIn } from '../steps/accounts';
import { getButton, getVisibleText, pickFile } from '../steps/controls';
import { signInWithRecords } from '../steps/demo';
import { createScanFile, pickScanFile } from '../steps/scans';
import { createScannedDraftRecords } from '../steps/sectionDrafts';
import { addTree, openTree } from '../steps/trees';
import { openStep, startAssessment } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const CROWN = { heightM: 22, crownBaseM: 6, crownWidthXM: 15, crownWidthYM: 13 };
const LONG_FILE_NAME = 'Riverside-Park_lime-avenue_T-001_2026-11-03_registered_cleaned.ply';

test.describe('a first assessment', () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account);
    await addTree(page, { tag: 'T-001' });
    await startAssessment(page);
  });

  test('importing a whole tree', async ({ page }) => {
    await openStep(page, 'GeometryScan');
    await captureScreen(page, 'scan-methods');

    const bytes = createUnlabelledPly(generateTree(createMatureTrunk(74), CROWN, 300_000));
    await pickScanFile(page, createScanFile(bytes, LONG_FILE_NAME));
    await expect(getButton(page, /^Metres/)).toBeVisible();
    await captureScreen(page, 'scan-import-unit');
    await getButton(page, /^Metres/).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'scan-import-progress');
    await expect(getButton(page, 'Use this scan')).toBeEnabled();
    await captureScreen(page, 'scan-import-side');
    await page.getByRole('radio', { name: 'From above' }).click();
    await captureScreen(page, 'scan-import-above');

    await getButton(page, 'Use this scan').click();
    await expect(getButton(page, /^Yes/)).toBeInViewport();
    await captureScreen(page, 'scan-import-crown');
    await getButton(page, /^Yes/).click();
    await expect(getButton(page, 'Replace or remove the scan')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Side view of the scan/ })).toBeVisible();
    await captureScreen(page, 'scan-attached');
    await getButton(page, 'Replace or remove the scan').click();
    await expect(getButton(page, /^Remove the scan/)).toBeInViewport();
    await captureScreen(page, 'scan-change');
    await getButton(page, /^Remove the scan/).click();
    await expect(getVisibleText(page, 'Remove this scan?')).toBeVisible();
    await captureScreen(page, 'scan-remove');
  });

  test('importing a veteran with a cropped crown', async ({ page }) => {
    const crown = { heightM: 38, crownBaseM: 7, crownWidthXM: 30, crownWidthYM: 26 };
    const cloud = generateTree(createMatureTrunk(186), crown, 100_000);
    await pickScanFile(page, createScanFile(cropCloud(cloud, ([x]) => x < 7)));
    await expect(getVisibleText(page, 'The scan cuts off part of the crown')).toBeVisible();
    await captureScreen(page, 'scan-import-cropped');
    await getButton(page, 'Raise the ground level').click();
    await expect(getButton(page, 'Use this scan')).toBeEnabled();
    await page
      .getByRole('img', { name: /^Scanned outline/ })
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'scan-import-corrections');

    await getButton(page, 'Use this scan').click();
    await expect(getButton(page, /^Yes/)).toBeInViewport();
    await captureScreen(page, 'scan-import-treetop');
  });

  test('importing difficult files', async ({ page }) => {
    const bytes = runTaskSync(writeStoredPly(createGroveCloud()));
    await pickScanFile(page, createScanFile(bytes.subarray(0, 50_000)));
    await expect(getVisibleText(page, 'This file is incomplete')).toBeVisible();
    await captureScreen(page, 'scan-import-error');

    await pickFile(getButton(page, 'Choose another file'), createScanFile(bytes));
    await page.getByRole('radio', { name: /^Trunk 2/ }).click();
    await expect(page.getByRole('group', { name: 'DBH: 50 cm' })).toBeVisible();
    await captureScreen(page, 'scan-import-trunks');
    await page.getByRole('radio', { name: 'From the side' }).click();
    await captureScreen(page, 'scan-import-trunk-alone');

    const flaredCloud = createTrunkCloud({ buttressFlare: 0.5 });
    const invertedCloud = mapPositions(flaredCloud, ([x, y, z]) => [x, -y, -z]);
    await pickFile(getButton(page, 'Choose another file'), createScanFile(invertedCloud));
    await getButton(page, 'Turn it over').scrollIntoViewIfNeeded();
    await captureScreen(page, 'scan-import-inverted');

    const sparseCloud = createTrunkCloud({}, { barkPointCount: 50 });
    await pickFile(getButton(page, 'Choose another file'), createScanFile(sparseCloud));
    await getVisibleText(page, 'No trunk outline was found').scrollIntoViewIfNeeded();
    await captureScreen(page, 'scan-import-sparse');
  });
});

const SCAN_FILE_ROUTE = '**/scans/*/file';

test('a carried-over scan that must be downloaded', async ({ page, account }) => {
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id));
  await openTree(page, 'T-014');
  await startAssessment(page);
  await page.route(SCAN_FILE_ROUTE, (route) => route.abort());
  await page.route(
    SCAN_FILE_ROUTE,
    async (route) => {
      await captureScreen(page, 'scan-downloading');
      await route.abort();
    },
    { times: 1 },
  );
  await openStep(page, 'GeometryScan');
  await expect(getVisibleText(page, 'Not downloaded yet')).toBeVisible();
  await captureScreen(page, 'scan-unavailable');

  await page.unroute(SCAN_FILE_ROUTE);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('img', { name: /^Side view of the scan/ })).toBeVisible();
  await captureScreen(page, 'scan-carried-over');
});

test('a stored scan whose file is truncated', async ({ page, account }) => {
  await page.route(SCAN_FILE_ROUTE, (route) => route.fulfill({ body: 'ply\n' }));
  await signInWithRecords(page, account, createScannedDraftRecords(createTrunkCloud()));
  await openTree(page, 'T-014');
  await startAssessment(page);
  await openStep(page, 'GeometryScan');
  await expect(getVisibleText(page, 'Can’t open this scan')).toBeVisible();
  await captureScreen(page, 'scan-unreadable');
});
