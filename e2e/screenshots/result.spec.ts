import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { createCircle } from '@/domain/geometry/shapes';
import { createFlutedOutline } from '@/domain/geometry/testing/shapes';
import { translatePolygon } from '@/domain/geometry/transforms';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { FIELD_NAMES } from '@/domain/measurements/fields';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import { GRADUAL_FIELD, sampleField } from '@/domain/tomography/testing/tomograms';
import { createTestAssessment, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';
import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';

import { getButton, getField, getVisibleText, navigateBack, openTab } from '../steps/controls';
import { importTomographyFile } from '../steps/crossSections';
import { signInWithRecords } from '../steps/demo';
import { openTreeWithHistory } from '../steps/history';
import { computeResult, openDraft } from '../steps/result';
import { openTree } from '../steps/trees';
import { openStep } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LIME_SIZE = {
  heightM: 24.6,
  crownBaseM: 5.2,
  crownWidthXM: 16.4,
  crownWidthYM: 14,
  dbhCm: 71,
};

function createDecayedSection(heightM: number, radiusM: number, decayRadiusM: number) {
  return createTestCrossSection({
    heightM,
    outline: createFlutedOutline(radiusM, 5, 0.06),
    outlineSource: 'drawn',
    decayPolygons: [translatePolygon(createFlutedOutline(decayRadiusM, 2, 0.08), [0.03, -0.02])],
    decayMeasuredAt: TEST_TIMESTAMP,
  });
}

function createLimeDraft() {
  const draft = createTestAssessment({
    woodStrengthMPa: 15,
    crossSections: [
      createDecayedSection(0.3, 0.4, 0.22),
      createDecayedSection(1, 0.36, 0.22),
      createDecayedSection(1.3, 0.35, 0.17),
    ],
  });
  return FIELD_NAMES.map((fieldName) =>
    createMeasurement(fieldName, {
      id: randomUUID(),
      value: LIME_SIZE[fieldName],
      source: fieldName === 'dbhCm' ? 'manual' : 'rangefinder',
      measuredAt: TEST_TIMESTAMP,
    }),
  ).reduce(recordMeasurement, draft);
}

/** Scrolls `text` to the middle of its scroll view and captures the screen. */
async function captureAt(page: Page, text: string, name: string) {
  await getVisibleText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('site and wind', async ({ page, account }) => {
  await openDraft(page, account, createLimeDraft());
  await openStep(page, 'SiteAndWind');
  await captureScreen(page, 'site-and-wind');
  await getButton(page, 'From a wind map').click();
  await expect(getButton(page, 'Use this gust')).toBeInViewport();
  await getField(page, 'Basic wind speed').fill('22');
  await getButton(page, 'Use this gust').hover();
  await captureScreen(page, 'site-and-wind-map');
  await getButton(page, 'Use this gust').click();
  await captureAt(page, 'Wood and crown', 'site-and-wind-override');
  await getButton(page, 'Reset the wood strength').click();
  await getField(page, 'Drag coefficient').fill('25');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'site-and-wind-error');
});

test('result and the screens behind it', async ({ page, account }) => {
  await openDraft(page, account, createLimeDraft());
  await openStep(page, 'Result');
  await captureScreen(page, 'result-ready');
  await getButton(page, 'Compute').click();
  await captureAt(page, 'Finalise', 'result');
  await getButton(page, /^About 1.5/).click();
  await captureAt(page, 'Add as recommendation', 'crown-reduction');
  await getButton(page, 'Add as recommendation').click();
  await getButton(page, /crown reduction recommended/).click();
  await captureAt(page, 'Crown area', 'crown-reduction-saved');
  await navigateBack(page);
  await captureAt(page, 'Hurricane force', 'result-wind');
  await captureAt(page, 'DBH', 'result-inputs');
  await captureAt(page, 'Scope', 'result-scope');
  await getButton(page, /Governing/).click();
  await captureAt(page, '1.3 m', 'section-detail');
  await getButton(page, 'Follow the calculation').click();
  await captureAt(page, 'Crown area', 'calculation');
});

test('result with missing inputs', async ({ page, account }) => {
  await openDraft(
    page,
    account,
    createTestAssessment({ crownBaseM: 25, crownWidthXM: null, crossSections: [] }),
  );
  await openStep(page, 'Result');
  await captureScreen(page, 'result-missing-inputs');
});

test('result that cannot be finalised yet', async ({ page, account }) => {
  await openDraft(page, account, createTestAssessment({ woodStrengthBasis: 'species' }));
  await openStep(page, 'Tomography');
  await importTomographyFile(page, sampleField(GRADUAL_FIELD));
  await expect(getButton(page, 'Choose')).toBeVisible();
  await computeResult(page);
  await expect(getButton(page, 'Finalise')).toBeDisabled();
  await captureScreen(page, 'result-outdated-strength');
  await getButton(page, 'Update the wood strength').click();
  await getButton(page, 'Compute').click();
  await expect(getButton(page, 'Finalise')).toBeDisabled();
  await captureScreen(page, 'result-pending-reference');
});

test('critical result with root decay', async ({ page, account }) => {
  const draft = createTestComputedAssessment({ ...createLimeDraft(), windSpeed: 38 });
  draft.health.defects = ['rootDecay'];
  await openDraft(page, account, draft);
  await openStep(page, 'Result');
  await getButton(page, /^Reaching 1.5/).click();
  await captureAt(page, 'After pruning', 'crown-reduction-excessive');
  await navigateBack(page);
  await getButton(page, 'Finalise').click();
  await getButton(page, /^Urgent/).hover();
  await captureScreen(page, 'result-priority');
  await getButton(page, /^Urgent/).click();
  await captureAt(page, 'Finalise this assessment?', 'result-finalise');
});

test('result of a section without sound wood', async ({ page, account }) => {
  const crossSections = [createTestCrossSection({ decayPolygons: [createCircle(0.3)] })];
  await openDraft(page, account, createTestComputedAssessment({ crossSections }));
  await openStep(page, 'Result');
  await captureAt(page, 'Wind', 'result-no-sound-wood');
});

test('result of a giant with a long tag and many sections', async ({ page, account }) => {
  const crossSections = [0.3, 1, 1.3, 2.25, 5, 10, 20].map((heightM) =>
    createDecayedSection(heightM, 4.5 - heightM / 12, 2),
  );
  const final = createTestFinalAssessment({
    heightM: 84,
    crownBaseM: 40,
    crownWidthXM: 33,
    dbhCm: 880,
    crossSections,
    assessorName: 'Alexandra Featherstonehaugh-Cholmondeley',
  });
  final.health.priority = 'urgent';
  await openTreeWithHistory(page, account, [final], { tag: 'T-20260312000128000457000931' });
  await getButton(page, /^Assessment 1,/).click();
  await expect(getVisibleText(page, '· Assessment 1')).toBeInViewport({ ratio: 1 });
  await captureAt(page, 'Final result', 'final-result-giant');
  await captureAt(page, '2.25 m', 'final-result-giant-sections');
  await captureAt(page, 'Hurricane force', 'final-result-giant-wind');
  await getButton(page, /Governing/).click();
  await captureAt(page, '0.3 m', 'section-detail-giant');
  await getButton(page, 'Follow the calculation').click();
  await captureAt(page, 'Breaking moment', 'calculation-giant');
});

test('final result of a solid tree', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment()]);
  await getButton(page, /^Assessment 1,/).click();
  await captureAt(page, 'Weakest at 1.0 m', 'final-result-solid');
  await captureAt(page, 'Hurricane force', 'final-result-wind');
  await getButton(page, /Governing/).click();
  await captureAt(page, 'Sound wood', 'section-detail-solid');
});

test('final result with an outdated wood strength', async ({ page, account }) => {
  const final = createTestFinalAssessment({ woodStrengthBasis: 'species' });
  await openTreeWithHistory(page, account, [final]);
  await getButton(page, /^Assessment 1,/).click();
  await captureAt(page, 'Final result', 'final-result-outdated-strength');
});

test('final result with tomograms, in imperial units', async ({ page, account }) => {
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id, { hasScans: false }));
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await openTab(page, 'Trees');
  await openTree(page, 'T-014');
  await getButton(page, /^Assessment 4,/).click();
  await captureAt(page, 'Weakest at 3.3 ft', 'final-result-imperial');
  await captureAt(page, 'Hurricane force', 'final-result-wind-imperial');
  await getButton(page, /Governing/).click();
  await expect(page.getByRole('img', { name: /^Velocity from/ })).toBeVisible();
  await captureAt(page, 'Sources', 'section-detail-tomogram');
  await getButton(page, 'Follow the calculation').click();
  await captureAt(page, 'Breaking moment', 'calculation-imperial');
});
