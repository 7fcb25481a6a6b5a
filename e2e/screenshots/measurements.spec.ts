import type { Page } from '@playwright/test';

import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';

import {
  answerDialog,
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { signInWithRecords } from '../steps/demo';
import {
  connectInstrument,
  openNewMeasurements,
  restartAtMeasurements,
} from '../steps/instruments';
import { enterMeasurements, getMeasurementField } from '../steps/measurements';
import { openTree } from '../steps/trees';
import { openStep, startAssessment } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('typed measurements', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await captureScreen(page, 'measurements-empty');

  await getMeasurementField(page, 'heightM').fill('65');
  await getButton(page, /^Use 19.8 m/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurements-implausible');

  await getButton(page, /^Use 19.8 m/).click();
  await getMeasurementField(page, 'crownBaseM').fill('25');
  await captureScreen(page, 'measurements-invalid');

  await getMeasurementField(page, 'dbhCm').fill('223');
  await getButton(page, /^Use 71 cm/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurements-girth-as-dbh');

  await getButton(page, 'Measure DBH').click();
  await getButton(page, 'Type reading').click();
  await getField(page, 'Girth').fill('223');
  await getButton(page, 'Add reading').click();
  await captureScreen(page, 'guided-dbh');
  await getButton(page, 'Use 71 cm').click();

  await getButton(page, 'Measure Crown width, widest').click();
  await captureScreen(page, 'guided-width-typed');
  await chooseOption(page, 'Compass');
  await getButton(page, 'Type it').click();
  await expect(getButton(page, 'Add reading')).toBeInViewport({ ratio: 1 });
  await getField(page, 'Slope distance').fill('31.2');
  await getButton(page, 'Add reading').click();
  await getButton(page, 'Add reading').click({ trial: true });
  await captureScreen(page, 'guided-typed-shot');
  await getButton(page, 'Close').click();
  await navigateBack(page);

  await getButton(page, /^Add a distance/).click();
  await getButton(page, 'Type reading').click();
  await getField(page, 'Distance').fill('12.5');
  await getButton(page, 'Add reading').click();
  await getButton(page, 'Use 12.5 m').click();
  await chooseOption(page, 'Girth');
  await getButton(page, /^Add a distance/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurements-girth-and-distances');

  await getButton(page, /^12.5 m/).click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'measurements-distance');
});

test('range finder', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await getMeasurementField(page, 'crownWidthXM').fill('13');
  await connectInstrument(page, 'TruPulse 360i');

  await getButton(page, 'Measure Total height').click();
  await pressDevControls(page, 'Base');
  await captureScreen(page, 'guided-height');
  await pressDevControls(page, 'Miss', 'Instrument off');
  await captureScreen(page, 'guided-connection-lost');
  await pressDevControls(page, 'Instrument off');
  await expect(getVisibleText(page, 'TruPulse 360i · Connected')).toBeVisible();
  await pressDevControls(page, 'South edge', 'Top');
  await captureScreen(page, 'guided-height-repeated');
  await chooseOption(page, 'Three-point');
  await pressDevControls(page, 'Trunk', 'Top', 'Base');
  await captureScreen(page, 'guided-top-below-base');
  await navigateBack(page);
  await captureScreen(page, 'guided-discard');
  await answerDialog(page, 'Discard');

  await getButton(page, /^Measure whole tree/).click();
  await pressDevControls(page, 'Base', 'Top', 'Crown base', 'West edge');
  await captureScreen(page, 'guided-whole-tree');
  await pressDevControls(page, 'East edge', 'South edge', 'North edge');
  await captureScreen(page, 'guided-whole-tree-done');
  await getButton(page, 'Use 4 values').click();
  await getButton(page, /^Use 16.5 m/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurements-disagreement');

  await getButton(page, /^Use 16.5 m/).click();
  await getMeasurementField(page, 'dbhCm').fill('71');
  await getButton(page, 'Change').evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'measurements');
  await getButton(page, /^Total height details/).click();
  await expect(getVisibleText(page, 'Raw readings')).toBeInViewport();
  await captureScreen(page, 'measurements-details');
});

test('a routine after a restart', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'TruPulse 360i');
  await getButton(page, /^Measure whole tree/).click();
  await pressDevControls(page, 'Base', 'Top', 'Crown base');
  await restartAtMeasurements(page);
  await captureScreen(page, 'measurements-unfinished');
  await getButton(page, /^Measure whole tree/).click();
  await captureScreen(page, 'measurements-start-again');

  await answerDialog(page, 'Resume');
  await expect(getVisibleText(page, 'TruPulse 360i · Connected')).toBeVisible();
  await pressDevControls(page, 'Close by', 'West edge', 'East edge');
  await getVisibleText(page, /^Step back/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guided-too-close');
});

test('doubtful readings', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'TruPulse 360i');
  await getButton(page, 'Measure Crown base').click();
  await getButton(page, 'Type it').click();
  await expect(getButton(page, 'Add reading')).toBeInViewport({ ratio: 1 });
  await getField(page, 'Slope distance').fill('30.1');
  await getField(page, 'Angle').fill('5.5');
  await getButton(page, 'Add reading').click();
  await pressDevControls(page, 'Crown base');
  await getVisibleText(page, /needs a minus/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guided-base-above-eye');
  await getButton(page, 'Redo Trunk base').click();
  await pressDevControls(page, 'Base', 'Top');
  await getVisibleText(page, /are far apart$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guided-scattered-readings');
  await getButton(page, /^Use /).click();
  await expect(getButton(page, 'Use it')).toBeVisible();
  await captureScreen(page, 'guided-scattered-question');
});

test('distance-only laser', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'Bosch GLM');
  await getButton(page, 'Measure Crown width, widest').click();
  await expect(getVisibleText(page, 'Steady')).toBeVisible();
  await captureScreen(page, 'guided-width-in-line');
  await chooseOption(page, 'Below');
  await captureScreen(page, 'guided-width-below');
  await pressDevControls(page, 'Shaky hand');
  await expect(getVisibleText(page, 'Hold still')).toBeVisible();
  await pressDevControls(page, 'West edge');
  await captureScreen(page, 'guided-phone-moving');
});

test('a laser in feet, on a phone without sensors', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await pressDevControls(page, 'No sensors', 'Display in feet');
  await connectInstrument(page, 'Leica DISTO');
  await getButton(page, 'Change').click();
  await captureScreen(page, 'instruments-no-sensors');
  await navigateBack(page);
  await getButton(page, /^Add a distance/).click();
  await pressDevControls(page, 'Trunk');
  await captureScreen(page, 'guided-unconfirmed-unit');
});

test('phone sensors', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await getButton(page, 'Measure Total height').click();
  await chooseOption(page, 'Barometer');
  await getButton(page, 'Read pressure').click();
  await expect(getVisibleText(page, 'Hold still')).toBeInViewport();
  await captureScreen(page, 'barometer-sampling');
  await expect(getVisibleText(page, 'Go up to the highest twig')).toBeVisible();
  await captureScreen(page, 'guided-barometer');
  await pressDevControls(page, 'Barometer denied');
  await getButton(page, 'Read pressure').click();
  await expect(getButton(page, 'Try again')).toBeInViewport();
  await captureScreen(page, 'barometer-denied');
  await getButton(page, 'Close').click();

  await getButton(page, /^Measure with/).click();
  await expect(getButton(page, 'Connect an instrument')).toBeInViewport();
  await captureScreen(page, 'guided-equipment');
  await chooseOption(page, /^Phone/);

  await chooseOption(page, 'Three-point');
  await getButton(page, /^Highest twig/).click();
  await pressDevControls(page, 'Top');
  await getButton(page, 'Take angle').click();
  await expect(getButton(page, 'Capture angle')).toBeEnabled();
  await captureScreen(page, 'clinometer');
  await navigateBack(page);

  await pressDevControls(page, 'Camera denied', 'Shaky hand');
  await getButton(page, 'Take angle').click();
  await expect(getVisibleText(page, /^\d+\.\d°$/)).toBeVisible();
  await captureScreen(page, 'clinometer-camera-denied');
});

test('a silent altimeter', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'Bluetooth altimeter');
  await getButton(page, 'Measure Total height').click();
  await pressDevControls(page, 'Instrument off');
  await getButton(page, 'Read pressure').click();
  await getButton(page, 'Try again').click({ trial: true });
  await captureScreen(page, 'barometer-silent');
});

test('re-evaluation in imperial units', async ({ page, account }) => {
  await signInWithRecords(page, account, buildFeaturedTree(account.user.id, { hasScans: false }));
  await openTab(page, 'Settings');
  await chooseOption(page, 'Imperial');
  await openTab(page, 'Trees');
  await openTree(page, 'T-014');
  await startAssessment(page);
  await openStep(page, 'Measurements');
  await captureScreen(page, 'measurements-carried-over');

  await getButton(page, /^Total height details/).click();
  await expect(getVisibleText(page, 'Source')).toBeInViewport();
  await captureScreen(page, 'measurements-carried-over-details');
  await getButton(page, 'Close').click();

  await enterMeasurements(page, { heightM: 379.25, crownWidthXM: 112.5, dbhCm: 325.5 });
  await getMeasurementField(page, 'heightM').evaluate((field) => field.scrollIntoView());
  await captureScreen(page, 'measurements-large-values');
  await getButton(page, /^Total height details/).click();
  await expect(getButton(page, 'Measure')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'measurements-other-values');
});
