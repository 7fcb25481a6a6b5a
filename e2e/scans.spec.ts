import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';

import { signIn } from './steps/accounts';
import { getButton, getField } from './steps/controls';
import { enterMeasurements } from './steps/measurements';
import { computeResult } from './steps/result';
import { createScanFile, importScan } from './steps/scans';
import { addTree, openTree } from './steps/trees';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await addTree(page, { tag: 'T-001' });
  await startAssessment(page);
  await importScan(page, createScanFile(createTrunkCloud({ radiusM: 0.3, taperPerM: 0 })));
});

test('an imported scan of a round trunk gives the safety factor of the formula', async ({
  page,
}) => {
  await enterMeasurements(page, { heightM: 20, crownBaseM: 6, crownWidthXM: 10 });
  await openStep(page, 'SiteAndWind');
  await getField(page, 'Wood strength').fill('40');

  // At 0.3 m: 40 MPa × 0.021206 m³ / (10,532 N × 12.7 m).
  expect(Math.abs((await computeResult(page)) / 6.34 - 1)).toBeLessThan(0.03);
});

test('an imported scan opens on a second device', async ({ secondPage, account }) => {
  await signIn(secondPage, account);
  await openTree(secondPage, 'T-001');
  await expect(getButton(secondPage, 'Continue assessment')).toBeVisible();
  await startAssessment(secondPage);
  await openStep(secondPage, 'GeometryScan');

  await expect(secondPage.getByRole('group', { name: 'DBH: 60 cm' })).toBeVisible();
});
