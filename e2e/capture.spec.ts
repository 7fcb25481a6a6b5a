import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import { analyseSection } from '@/domain/statics/analyseSection';
import { createTestAssessment } from '@/testing/records';
import { getTrunkOutline } from '@dev/generators/trunkShape';
import { SCANNED_TRUNK } from '@dev/standIns/depthScanner/scannedTrunk';

import {
  CAPTURE_TIMEOUT,
  createLazFile,
  startLidarScan,
  waitForCompleteRing,
} from './steps/capture';
import { getButton, getVisibleText, pressDevControls } from './steps/controls';
import { computeResult, openDraft } from './steps/result';
import { confirmScan, pickScanFile } from './steps/scans';
import { openStep } from './steps/wizard';
import { expect, test } from './support/fixtures';

/** The load of acceptance check 4: 10,532 N at 13 m. */
const LOAD = {
  heightM: 20,
  crownBaseM: 6,
  crownWidthXM: 10,
  windSpeed: 25,
  exposure: 'open',
} as const;

test.beforeEach(async ({ page, account }) => {
  const draft = createTestAssessment({
    ...LOAD,
    woodStrengthMPa: 40,
    dbhCm: null,
    crossSections: [],
  });
  await openDraft(page, account, draft);
});

test('check 9: with the camera denied, the Geometry scan step offers manual measurement', async ({
  page,
}) => {
  await pressDevControls(page, 'Camera denied');

  await openStep(page, 'GeometryScan');

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, /^(Scan with LiDAR|Take a photo set)/)).toHaveCount(0);
  await expect(getButton(page, /^Import a scan file/)).toBeVisible();
  await getButton(page, /^Use manual measurements/).click();
  await expect(page.getByRole('heading', { name: 'Measurements' })).toBeVisible();
});

test('a LiDAR walk gives the safety factor of the exact outlines within 3%', async ({ page }) => {
  test.slow();
  const sectionFactors = [0.3, 1, 1.3].map((heightM) => {
    const outline = getTrunkOutline(SCANNED_TRUNK, heightM);
    const { sectionModulusM3 } = analyseSection({ outline, decayPolygons: [] });
    return (40e6 * sectionModulusM3) / (10_532 * (13 - heightM));
  });
  await openStep(page, 'GeometryScan');

  await startLidarScan(page);
  await waitForCompleteRing(page);
  await getButton(page, 'Finish scan').click();
  await confirmScan(page);

  const safetyFactor = await computeResult(page);
  expect(Math.abs(safetyFactor / Math.min(...sectionFactors) - 1)).toBeLessThan(0.03);
});

test('a LAZ file is converted by the server and opens in the import preview', async ({ page }) => {
  const sampling = { barkPointCount: 6000, groundPointCount: 1000 };
  await pickScanFile(
    page,
    createLazFile(createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, sampling)),
  );

  await getButton(page, 'Send it to the server').click();
  await getButton(page, 'Check the model').click(CAPTURE_TIMEOUT);
  await getButton(page, /^Metres/).click();
  await confirmScan(page);

  await expect(page.getByRole('group', { name: 'DBH: 60 cm' })).toBeVisible();
});
