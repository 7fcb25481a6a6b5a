import {
  createGroveCloud,
  createTrunkCloud,
  mapPositions,
} from '@/domain/pointCloud/testing/clouds';
import { scaleVector } from '@/domain/vector3';

import { signIn } from './steps/accounts';
import { getButton, getField, navigateBack } from './steps/controls';
import { getFigure } from './steps/crossSections';
import { enterMeasurements } from './steps/measurements';
import { computeResult } from './steps/result';
import { confirmScan, createScanFile, importScan, pickScanFile } from './steps/scans';
import { addTree, openTree } from './steps/trees';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

const ROUND_TRUNK = createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, { barkPointCount: 40_000 });

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await addTree(page, { tag: 'T-001' });
  await startAssessment(page);
});

test('an imported scan of a round trunk gives the safety factor of the formula', async ({
  page,
}) => {
  await importScan(page, createScanFile(ROUND_TRUNK));
  await enterMeasurements(page, { heightM: 20, crownBaseM: 6, crownWidthXM: 10 });
  await openStep(page, 'SiteAndWind');
  await getField(page, 'Wood strength').fill('40');

  // At 0.3 m: 40 MPa × 0.021206 m³ / (10,532 N × 12.7 m).
  expect(Math.abs((await computeResult(page)) / 6.34 - 1)).toBeLessThan(0.03);
});

test('an imported scan opens on a second device', async ({ page, secondPage, account }) => {
  const upload = page.waitForResponse(/\/scans\/.+\/file/);
  await importScan(page, createScanFile(ROUND_TRUNK));
  await upload;

  await signIn(secondPage, account);
  await openTree(secondPage, 'T-001');
  await expect(getButton(secondPage, 'Continue assessment')).toBeVisible();
  await startAssessment(secondPage);
  await openStep(secondPage, 'GeometryScan');

  await expect(getFigure(secondPage, 'DBH: 60 cm')).toBeVisible();
});

test('the trunk that the user taps is the one that is stored', async ({ page }) => {
  await pickScanFile(page, createScanFile(createGroveCloud()));

  await page.getByRole('radio', { name: /^Trunk 2/ }).click();
  await confirmScan(page);

  await expect(getFigure(page, 'DBH: 50 cm')).toBeVisible();
});

test('the preview follows a correction of the unit', async ({ page }) => {
  const cloudInFeet = mapPositions(ROUND_TRUNK, (position) => scaleVector(position, 1 / 0.3048));
  await pickScanFile(page, createScanFile(cloudInFeet));

  await page.getByRole('radio', { name: 'ft' }).click();

  await expect(getFigure(page, 'DBH: 60 cm')).toBeVisible();
});

test('leaving the preview attaches no scan', async ({ page }) => {
  await pickScanFile(page, createScanFile(ROUND_TRUNK));
  await expect(getButton(page, 'Use this scan')).toBeEnabled();

  await navigateBack(page);

  await expect(getButton(page, /^Use manual measurements/)).toBeVisible();
});
