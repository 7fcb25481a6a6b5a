import type { Page } from '@playwright/test';

import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import { createHollowField, sampleField } from '@/domain/tomography/testing/tomograms';

import { deleteAccount, registerAccount, signIn } from '../steps/accounts';
import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { getOption, importTomographyFile } from '../steps/crossSections';
import { shareFile } from '../steps/export';
import { connectInstrument } from '../steps/instruments';
import { computeResult, finaliseResult } from '../steps/result';
import { createScanFile, importScan } from '../steps/scans';
import { getSyncPill } from '../steps/sync';
import { addTree, getTreeCard } from '../steps/trees';
import { openStep, startAssessment } from '../steps/wizard';
import { createCredentials, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const TREES = [
  { tag: 'T-001', species: 'Small-leaved lime' },
  { tag: 'T-002', species: 'English oak' },
  { tag: 'T-003', species: 'Horse chestnut' },
  { tag: 'T-004', species: 'London plane' },
  { tag: 'T-005' },
];
const TRUNK_RADIUS_M = 0.34;
const SCAN_FILE = createScanFile(
  createTrunkCloud({ radiusM: TRUNK_RADIUS_M, taperPerM: 0 }, { barkPointCount: 40_000 }),
);

/** For each unit system, the units of the other one. */
const FOREIGN_UNIT_PATTERNS = {
  Metric: /\s(ft|in[²³]|mph|lbf|kip|psi)(?![a-z])/,
  Imperial: /\s([ckm]?m|kN|MPa|(centi)?metres?)(?![a-z])/,
};

type CaptureStage = (page: Page, stageName: string) => Promise<void>;

async function addTreesOffline(page: Page, captureStage: CaptureStage) {
  await pressDevControls(page, 'Airplane mode');
  for (const tree of TREES) {
    await addTree(page, tree);
    await navigateBack(page);
  }
  await captureStage(page, 'five-trees');
}

async function measureAndScan(page: Page, captureStage: CaptureStage) {
  await openStep(page, 'Measurements');
  await connectInstrument(page, 'TruPulse 360i');
  await getButton(page, /^Measure whole tree/).click();
  await pressDevControls(page, 'Base', 'Top', 'Crown base');
  await pressDevControls(page, 'West edge', 'East edge', 'South edge', 'North edge');
  await captureStage(page, 'readings');
  await getButton(page, 'Use 4 values').click();
  await captureStage(page, 'measured');

  await importScan(page, SCAN_FILE);
  await expect(page.getByRole('img', { name: /^Scanned outline at/ })).toHaveCount(3);
  await captureStage(page, 'scanned');
  await openStep(page, 'CrossSections');
  await captureStage(page, 'sections');
}

async function importCavity(page: Page, cavityRadiusM: number) {
  await openStep(page, 'Tomography');
  await importTomographyFile(
    page,
    sampleField(createHollowField(cavityRadiusM), { radiusM: TRUNK_RADIUS_M }),
  );
  await expect(page.getByRole('img', { name: /^Tomogram .* 1 decay area/ })).toBeVisible();
}

async function computeAndFinalise(page: Page, captureStage: CaptureStage) {
  await openStep(page, 'SiteAndWind');
  await captureStage(page, 'wind');
  await computeResult(page);
  await captureStage(page, 'result');
  await getButton(page, /^(About|Reaching) 1.5/).click();
  await captureStage(page, 'crown-reduction');
  await getButton(page, 'Add as recommendation').click();
  await finaliseResult(page);
  await captureStage(page, 'finalised');
}

async function reevaluateAndCompare(page: Page, captureStage: CaptureStage) {
  await getTreeCard(page, 'T-001').click();
  await expect(getButton(page, /^Assessment 1,/)).toBeVisible();
  await startAssessment(page);
  await captureStage(page, 're-evaluation');
  await importCavity(page, 0.68 * TRUNK_RADIUS_M);
  await computeResult(page);
  await captureStage(page, 'second-result');
  await finaliseResult(page);
  await getButton(page, 'Compare').click();
  await expect(getVisibleText(page, /drop comes from decay/)).toBeVisible();
  await captureStage(page, 'compare');
  await navigateBack(page);
  await navigateBack(page);
}

for (const [unitSystem, foreignUnitPattern] of Object.entries(FOREIGN_UNIT_PATTERNS)) {
  test(`a working day in ${unitSystem} units`, async ({ page, secondPage }) => {
    test.slow();
    const credentials = createCredentials();
    const captureStage: CaptureStage = async (stagePage, stageName) => {
      await captureScreen(stagePage, `day-${unitSystem.toLowerCase()}-${stageName}`);
      const foreignTexts = await getVisibleText(stagePage, foreignUnitPattern).allTextContents();
      expect.soft(foreignTexts, `units of ${stageName}`).toEqual([]);
    };

    await registerAccount(page, credentials);
    await openTab(page, 'Settings');
    await getOption(page, unitSystem).click();
    await captureStage(page, 'registered');
    await openTab(page, 'Trees');
    await addTreesOffline(page, captureStage);

    await getTreeCard(page, 'T-001').click();
    await startAssessment(page);
    await measureAndScan(page, captureStage);
    await importCavity(page, 0.5 * TRUNK_RADIUS_M);
    await captureStage(page, 'decay');
    await computeAndFinalise(page, captureStage);

    await navigateBack(page);
    await pressDevControls(page, 'Airplane mode');
    await expect(getSyncPill(page, 'Synced')).toBeVisible();
    await captureStage(page, 'reconnected');

    await signIn(secondPage, credentials);
    await reevaluateAndCompare(secondPage, captureStage);
    await openTab(secondPage, 'Export');
    await shareFile(getButton(secondPage, 'Export 5 trees'));
    await captureStage(secondPage, 'exported');

    await deleteAccount(page);
    await expect(page.getByRole('status')).toHaveText(/have been deleted/);
    const toastBox = await page.getByRole('status').boundingBox();
    const emailBox = await getField(page, 'E-mail').boundingBox();
    expect(toastBox!.y + toastBox!.height).toBeLessThan(emailBox!.y);
    await captureStage(page, 'account-deleted');
  });
}
