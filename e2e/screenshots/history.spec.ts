import type { Page } from '@playwright/test';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createFlutedOutline } from '@/domain/geometry/testing/shapes';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';
import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';

import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  pickFile,
  pressDevControls,
} from '../steps/controls';
import { signInWithRecords } from '../steps/demo';
import { openTreeWithHistory } from '../steps/history';
import { openTree } from '../steps/trees';
import { startAssessment } from '../steps/wizard';
import { expect, test, type Account } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function openFeaturedTree(page: Page, account: Account) {
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id, { hasScans: false }));
  await openTree(page, 'T-014');
  await expect(getButton(page, /^Chart point/)).toHaveCount(4);
}

test('tree detail and compare', async ({ page, account }) => {
  await openFeaturedTree(page, account);
  await captureScreen(page, 'tree-detail');
  await page.getByRole('radio', { name: 'DBH' }).click();
  await captureScreen(page, 'tree-detail-dbh');
  await getButton(page, /^Assessment 2,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tree-detail-assessments');
  await getVisibleText(page, 'Position').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tree-detail-facts');

  await getButton(page, 'Compare').click();
  await captureScreen(page, 'compare');
  await page.getByLabel(/^Crown area/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-metrics');
  await page.getByRole('radio', { name: 'Overlay' }).click();
  await captureScreen(page, 'compare-overlay');
  await getButton(page, /^Assessment 3,/).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, 'compare-choose');
});

test('compare with changed methods', async ({ page, account }) => {
  const drawnSection = createTestCrossSection({
    outline: createFlutedOutline(0.31, 5, 0.06),
    outlineSource: 'drawn',
    decayPolygons: [createTestCircle(0.2)],
    decayMeasuredAt: TEST_TIMESTAMP,
    barkThicknessCm: 2,
  });
  await openTreeWithHistory(page, account, [
    createTestFinalAssessment({ finalisedAt: '2021-05-04T12:00:00.000Z' }),
    createTestFinalAssessment({ sequence: 2, crossSections: [drawnSection] }),
  ]);
  await getButton(page, 'Compare').click();
  await getVisibleText(page, /The bark deducted/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-changed-methods');
});

test('carried-over values and a corrected species', async ({ page, account }) => {
  const measuredAt = '2021-05-04T12:00:00.000Z';
  const section = createTestCrossSection({
    outlineMeasuredAt: measuredAt,
    decayPolygons: [createTestCircle(0.25)],
    decayMeasuredAt: measuredAt,
  });
  const carriedSection = { ...section, isOutlineCarriedOver: true, isDecayCarriedOver: true };
  const oakStrength = { woodStrengthMPa: 22.6, woodStrengthBasis: 'species' } as const;
  await openTreeWithHistory(page, account, [
    createTestFinalAssessment({
      ...oakStrength,
      crossSections: [section],
      finalisedAt: measuredAt,
    }),
    createTestFinalAssessment({ ...oakStrength, crossSections: [carriedSection], sequence: 2 }),
  ]);
  await captureScreen(page, 'tree-detail-outdated');
  await getButton(page, 'Compare').click();
  await getVisibleText(page, /^Decay at/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-carried-over');
});

test('wizard overview and health', async ({ page, account }) => {
  await page.waitForLoadState('networkidle');
  const buffer = await page.getByAltText('A laser scan of a tree').screenshot({ type: 'jpeg' });
  await openFeaturedTree(page, account);
  await startAssessment(page);
  await captureScreen(page, 'wizard-carried-over');

  await getButton(page, /^Health,/).click();
  await captureScreen(page, 'health-carried-over');
  await page.getByRole('radio', { name: 'None' }).click();
  await page.getByRole('checkbox', { name: 'Root decay' }).click();
  await pickFile(getButton(page, 'Library'), { name: 'tree.jpg', mimeType: 'image/jpeg', buffer });
  await getField(page, 'Caption of photo 1').fill('Crown from the south');
  await pressDevControls(page, 'Camera denied');
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'health-photos');
  await page.getByRole('radio', { name: '2 years' }).click();
  await captureScreen(page, 'health-follow-up');
});

test('a tree without assessments', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [], {
    speciesName: 'Weeping purple-leaved European beech, grafted form',
    siteName: 'St Margaret’s churchyard, north-east corner by the lychgate',
  });
  await expect(getVisibleText(page, 'No result yet')).toBeVisible();
  await captureScreen(page, 'tree-detail-empty');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'tree-form-edit');
  await navigateBack(page);
  await getButton(page, 'More').click();
  await getButton(page, 'Delete tree').hover();
  await captureScreen(page, 'tree-detail-menu');
  await getButton(page, 'Delete tree').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await captureScreen(page, 'tree-detail-delete');
  await getButton(page, 'Cancel').click();
  await startAssessment(page);
  await captureScreen(page, 'wizard-new');
});

test('a tree with thirty assessments', async ({ page, account }) => {
  const finals = Array.from({ length: 30 }, (_, index) =>
    createTestFinalAssessment({
      sequence: index + 1,
      safetyFactor: 3.2 - index * 0.08 + 0.12 * Math.sin(index),
      finalisedAt: `${1997 + index}-06-01T12:00:00.000Z`,
    }),
  );
  finals[29].health.priority = 'urgent';
  await openTreeWithHistory(page, account, finals);
  await captureScreen(page, 'tree-detail-thirty');
});

test('a tree with two assessments on one day', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [
    createTestFinalAssessment({ safetyFactor: 126.4, windSpeed: 10 }),
    createTestFinalAssessment({
      safetyFactor: 118.2,
      windSpeed: 10,
      finalisedAt: '2026-03-12T10:40:00.000Z',
    }),
  ]);
  await captureScreen(page, 'tree-detail-same-day');
  await page.getByRole('radio', { name: 'Decay' }).click();
  await captureScreen(page, 'tree-detail-not-measured');
});
