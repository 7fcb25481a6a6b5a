import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';
import { sampleTrunk } from '@dev/generators/sampleTrunk';
import { createTrunkShape } from '@dev/generators/trunkShape';

import { getButton, getField, getVisibleText } from '../steps/controls';
import { getOption, openSectionForm, tapCanvas } from '../steps/crossSections';
import {
  createDraftRecords,
  createScannedDraftRecords,
  createTwinStemCloud,
  openDraftRecords,
} from '../steps/sectionDrafts';
import { openStep } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('typed and drawn outlines', async ({ page, account }) => {
  await openDraftRecords(page, account, createDraftRecords([]));
  await openStep(page, 'CrossSections');
  await captureScreen(page, 'sections-empty');

  await openSectionForm(page);
  await getField(page, 'Height above ground').fill('9');
  await getField(page, 'Or girth').fill('190');
  await getButton(page, 'Add section').click();
  await captureScreen(page, 'sections-add-invalid');

  await getField(page, 'Height above ground').fill('1');
  await getOption(page, 'Ellipse').click();
  await getField(page, 'Narrowest diameter').fill('44');
  await getField(page, 'Bearing of the widest').fill('60');
  await captureScreen(page, 'sections-add-ellipse');

  await getButton(page, 'Add section').click();
  await getButton(page, /^Bark deducted/).click();
  await expect(getButton(page, 'Save')).toBeInViewport();
  await getField(page, 'Bark thickness').fill('2');
  await captureScreen(page, 'sections-bark');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'sections-ellipse');

  await openSectionForm(page);
  await getOption(page, 'Blank').click();
  await getButton(page, 'Add section').click();
  await tapCanvas(page, [
    [-100, -50],
    [100, -50],
  ]);
  await captureScreen(page, 'sections-blank');
  await tapCanvas(page, [
    [-100, 55],
    [100, 55],
  ]);
  await getButton(page, 'Finish drawing').click();
  await captureScreen(page, 'sections-self-intersection');
});

test('scanned outlines', async ({ page, account }) => {
  const cloud = sampleTrunk(createTrunkShape({ lobeDepth: 0.09, buttressFlare: 0.9 }));
  await openDraftRecords(page, account, createScannedDraftRecords(cloud));
  await openStep(page, 'CrossSections');
  await expect(getButton(page, 'Add height')).toBeInViewport({ ratio: 1 });

  await openSectionForm(page);
  await getField(page, 'Height above ground').fill('5.9');
  await expect(getVisibleText(page, 'The scan is too sparse at this height')).toBeVisible();
  await captureScreen(page, 'sections-too-sparse');
  await getField(page, 'Height above ground').fill('0.65');
  await expect(getButton(page, 'Add section')).toBeEnabled();
  await captureScreen(page, 'sections-add-scanned');
  await getButton(page, 'Close').click();

  await getOption(page, '1.0 m').click();
  // Touch targets overlap; the editor selects the handle nearest to the touch.
  await getOption(page, /^Point 4,/).click({ force: true });
  await captureScreen(page, 'sections-scanned');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'sections-zoomed');
});

test('a partly scanned stem beside another', async ({ page, account }) => {
  await openDraftRecords(page, account, createScannedDraftRecords(createTwinStemCloud()));
  await openStep(page, 'CrossSections');
  await getOption(page, '1.3 m').click();

  await getButton(page, 'Pick stem').click();
  await getOption(page, /^Stem 2/).click();
  await captureScreen(page, 'sections-pick-stem');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'sections-partly-scanned');
});

test('carried-over values', async ({ page, account }) => {
  const section = createTestCrossSection({
    isOutlineCarriedOver: true,
    isDecayCarriedOver: true,
    decayMeasuredAt: TEST_TIMESTAMP,
    decayPolygons: [createTestCircle(0.14, [0.06, 0.04])],
  });
  await openDraftRecords(page, account, createDraftRecords([section]));
  await openStep(page, 'CrossSections');
  await captureScreen(page, 'sections-carried-over');

  await getButton(page, 'Shape').click();
  await getField(page, 'Diameter').fill('63');
  await getButton(page, 'Replace outline').click();
  await captureScreen(page, 'sections-outline-replaced');
  await getButton(page, 'Review decay').click();
  await captureScreen(page, 'tomography-carried-over');
});
