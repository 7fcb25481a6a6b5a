import { polygonContains } from 'd3-polygon';

import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import {
  createHollowField,
  createTestTomographyFile,
  GRADUAL_FIELD,
  omitCavity,
  sampleField,
} from '@/domain/tomography/testing/tomograms';
import { createTestCircle, createTestCrossSection } from '@/testing/records';
import { createTrunkShape, getTrunkOutline } from '@dev/generators/trunkShape';

import { getButton, getField, getVisibleText } from '../steps/controls';
import { getCanvas, getOption, importTomographyFile, tapCanvas } from '../steps/crossSections';
import { createDraftRecords, openDraftRecords } from '../steps/sectionDrafts';
import { dragPointer } from '../steps/viewer';
import { openStep } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const TRUNK = createTrunkShape({ radiusM: 0.285, lobeDepth: 0.07 });
const SECTIONS = [1, 1.3].map((heightM) =>
  createTestCrossSection({ heightM, outline: getTrunkOutline(TRUNK, heightM, 128) }),
);

/** An oval cavity north-east of the centre, with a soft edge. */
function getCavityVelocityMs(xM: number, yM: number) {
  const distanceM = Math.hypot(xM - 0.02, 1.15 * (yM - 0.02) - 0.25 * xM);
  return 400 + 600 * distanceM + 1000 / (1 + Math.exp((0.155 - distanceM) / 0.022));
}

const CAVITY_POINTS = sampleField(getCavityVelocityMs, { radiusM: 0.36 }).filter(({ xM, yM }) =>
  polygonContains(SECTIONS[0].outline, [xM, yM]),
);

test('without a section', async ({ page, account }) => {
  await openDraftRecords(page, account, createDraftRecords([]));
  await openStep(page, 'Tomography');
  await captureScreen(page, 'tomography-no-section');
});

test('a tomogram whose file has not arrived', async ({ page, account }) => {
  const section = createSectionWithTomogram(createTestTomographyFile(getCavityVelocityMs));
  await openDraftRecords(page, account, createDraftRecords([section]));
  await openStep(page, 'Tomography');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'tomography-file-unavailable');
});

test('decay at the edge of a tomogram, on a circle that differs from the DBH', async ({
  page,
  account,
}) => {
  const section = createTestCrossSection({ heightM: 1.3, outline: createTestCircle(0.32) });
  await openDraftRecords(page, account, createDraftRecords([section]));
  await openStep(page, 'CrossSections');
  await expect(getButton(page, 'Use DBH')).toBeVisible();
  await captureScreen(page, 'cross-sections-circle-and-dbh');

  await getButton(page, 'Next: Tomography').click();
  await importTomographyFile(
    page,
    sampleField(createHollowField(0.16, [0.16, 0]), { radiusM: 0.29 }),
  );
  await getButton(page, 'Draw the opening').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tomography-possible-opening');
});

test.describe('with sections', () => {
  test.beforeEach(async ({ page, account }) => {
    await openDraftRecords(page, account, createDraftRecords(SECTIONS));
    await openStep(page, 'Tomography');
  });

  test('importing and aligning', async ({ page }) => {
    await captureScreen(page, 'tomography-assumed-solid');
    await importTomographyFile(page, 'x_m,y_m,velocity_ms\n0,0,1200\n0.1,0,n/a');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'tomography-not-recognised');

    await importTomographyFile(page, CAVITY_POINTS);
    await expect(getButton(page, 'Align')).toBeVisible();
    await captureScreen(page, 'tomography-heat-map');

    await getButton(page, 'Align').click();
    await getField(page, 'Bearing of the top of the file').fill('40');
    await captureScreen(page, 'tomography-align');
    await getButton(page, 'Done').click();
    await getButton(page, 'Remove file').click();
    await captureScreen(page, 'tomography-remove-file');
  });

  test('a file that is slow to read', async ({ page }) => {
    await page.evaluate(() => {
      File.prototype.arrayBuffer = () => new Promise<never>(() => {});
    });
    await importTomographyFile(page, CAVITY_POINTS);
    await page.getByRole('progressbar', { name: /^Reading/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-importing');
  });

  test('a tomogram dragged over the outline', async ({ page }) => {
    await importTomographyFile(page, CAVITY_POINTS);
    await getButton(page, 'Align').click();
    await expect(getButton(page, 'Done')).toBeVisible();
    const { x, y, width, height } = (await getCanvas(page).boundingBox())!;
    const [centerX, centerY] = [x + width / 2, y + height / 2];
    await dragPointer(page, [centerX, centerY], [centerX + height / 4, centerY]);
    await getButton(page, 'Done').click();
    await getButton(page, 'Adjust the tomogram').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-overhang');
  });

  test('a gap in the readings of a file with a long name', async ({ page }) => {
    const points = omitCavity(
      sampleField((xM, yM) => 1350 + 500 * Math.hypot(xM, yM)),
      0.06,
      [0.1, 0.05],
    );
    await importTomographyFile(
      page,
      points,
      'Abbey Park north avenue T-014 100cm ArborSonic export (2).csv',
    );
    await expect(getVisibleText(page, 'No readings')).toBeVisible();
    await captureScreen(page, 'tomography-reading-gap');
    await getButton(page, 'Choose').click();
    await getButton(page, /^It is sound wood/).hover();
    await captureScreen(page, 'tomography-choose-gap');
    await getButton(page, /^It is sound wood/).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen(page, 'tomography-gap-as-sound');
    await getButton(page, 'Change what is in the gap').click();
    await getButton(page, /^It is a cavity/).click();
    await getButton(page, 'Align').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-gap-as-decay');
  });

  test('reference velocities', async ({ page }) => {
    await importTomographyFile(page, sampleField(GRADUAL_FIELD));
    await getButton(page, 'Choose').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-gradual');
    await getButton(page, 'Choose').click();
    await getOption(page, /^95th percentile/).click();
    await captureScreen(page, 'tomography-choose-reference');
    await getButton(page, 'Use this velocity').click();

    await importTomographyFile(page, sampleField(createHollowField(0.24)));
    await getVisibleText(page, 'Most of this section is decayed').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-mostly-decayed');

    await importTomographyFile(
      page,
      sampleField((xM) => 600 + 400 * xM, { radiusM: 0.18 }),
    );
    await getButton(page, 'Type it').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tomography-slow-and-small');
    await getButton(page, 'Type it').click();
    await getOption(page, /^Typed/).click();
    await getField(page, 'Velocity in sound wood').fill('1400');
    await captureScreen(page, 'tomography-typed-reference');
  });

  test('drawing an open cavity', async ({ page }) => {
    await getButton(page, 'Draw decay').click();
    await captureScreen(page, 'decay-editor-new');
    await tapCanvas(page, [
      [-40, -10],
      [-10, -50],
      [50, -45],
      [155, -25],
      [155, 25],
      [60, 35],
      [-10, 40],
    ]);
    await getButton(page, 'Finish drawing').click();
    await captureScreen(page, 'decay-editor-outside');
    await getButton(page, 'Trim to outline').click();
    await captureScreen(page, 'decay-editor-open-cavity');

    await getButton(page, 'Delete area').click();
    await tapCanvas(page, [
      [-40, -30],
      [40, -30],
      [-40, 45],
      [40, 45],
    ]);
    await getButton(page, 'Finish drawing').click();
    await captureScreen(page, 'decay-editor-self-intersection');
  });

  test('wall thicknesses', async ({ page }) => {
    await getButton(page, /^Type wall thicknesses/).click();
    for (const [index, thicknessCm] of ['6', '11', '15', '40'].entries()) {
      await getField(page, `Sound wall ${index + 1}`).fill(thicknessCm);
    }
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await captureScreen(page, 'wall-thickness-invalid');
    await getField(page, 'Sound wall 4').fill('9');
    await captureScreen(page, 'wall-thickness');
    await getButton(page, 'Add decay area').click();
    await captureScreen(page, 'tomography-drawn');
  });
});
