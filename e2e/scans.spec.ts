import { createTrunkCloud, scaleCloud, SMALL_SCAN } from '@/domain/pointCloud/testing/clouds';
import { createUnlabelledPly } from '@/domain/pointCloud/testing/scanFiles';
import { createTestAssessment } from '@/testing/records';

import { signIn } from './steps/accounts';
import { getButton } from './steps/controls';
import { getFigure } from './steps/crossSections';
import { computeResult, openDraft } from './steps/result';
import { confirmScan, createScanFile, importScan, pickScanFile } from './steps/scans';
import { openTree } from './steps/trees';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

const ROUND_TRUNK = createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, SMALL_SCAN);

// The draft has the tree, wind and wood of acceptance check 4.
test.beforeEach(({ page, account }) =>
  openDraft(page, account, createTestAssessment({ crossSections: [] })),
);

test('a scan of a round trunk in unstated feet gives the safety factor of the formula', async ({
  page,
}) => {
  const cloudInFeet = scaleCloud(ROUND_TRUNK, 1 / 0.3048);
  await pickScanFile(page, createScanFile(createUnlabelledPly(cloudInFeet)));

  await getButton(page, /^Feet/).click();
  await confirmScan(page);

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
