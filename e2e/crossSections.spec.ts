import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import { scalePoint } from '@/domain/geometry/points';
import { getBearingVector } from '@/domain/geometry/transforms';
import { createHollowField, sampleField } from '@/domain/tomography/testing/tomograms';
import { createTestCrossSection } from '@/testing/records';

import { getButton, navigateBack } from './steps/controls';
import {
  getCanvas,
  getFigure,
  getOption,
  importTomographyFile,
  moveHandle,
} from './steps/crossSections';
import { computeResult } from './steps/result';
import { createDraftRecords, openDraftRecords } from './steps/sectionDrafts';
import { openStep } from './steps/wizard';
import { expect, test } from './support/fixtures';

/** π × 0.3² and π × 0.3³ / 4. */
const CIRCLE_AREA = 'Area: 0.283 m²';
const CIRCLE_MODULUS = 'Section modulus: 0.0212 m³';

/** Moves fingers through `frames`, each of which lists their offsets from the canvas's centre. */
async function touchCanvas(page: Page, frames: number[][][]) {
  const { x, y, width, height } = (await getCanvas(page).boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  for (const [index, offsets] of frames.entries()) {
    const touchPoints = offsets.map(([offsetX, offsetY], id) => ({
      id,
      x: x + width / 2 + offsetX,
      y: y + height / 2 + offsetY,
    }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ page, account }) =>
  openDraftRecords(page, account, createDraftRecords([createTestCrossSection()])),
);

test('check 5: importing a tomography file draws the decay and lowers the safety factor', async ({
  page,
}) => {
  const solidSafetyFactor = await computeResult(page);
  await navigateBack(page);
  await openStep(page, 'Tomography');

  await importTomographyFile(page, sampleField(createHollowField(0.18), { stepM: 0.005 }));

  await expect(
    page.getByRole('img', { name: 'Tomogram at 1.0 m with 1 decay area' }),
  ).toBeVisible();
  expect((await computeResult(page)) / solidSafetyFactor).toBeCloseTo(1 - (0.18 / 0.3) ** 4, 2);
});

test('dragging a vertex updates the figures before release, and Undo restores them', async ({
  page,
}) => {
  await openStep(page, 'CrossSections');

  await moveHandle(page, 1, [-90, 0]);
  await expect(getFigure(page, /^Area: 0\.2[67]\d m²/)).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Undo').click();

  await expect(getFigure(page, CIRCLE_AREA)).toBeVisible();
  await expect(getFigure(page, CIRCLE_MODULUS)).toBeVisible();
});

test('pinching in shrinks the drawing', async ({ page }) => {
  await openStep(page, 'CrossSections');
  const getHandleRadius = async () => {
    const { x, width } = (await getOption(page, /^Point 1,/).boundingBox())!;
    return x + width / 2 - page.viewportSize()!.width / 2;
  };
  const fittedRadius = await getHandleRadius();

  await touchCanvas(
    page,
    range(100, 49, -2).map((offset) => [
      [-offset, 0],
      [offset, 0],
    ]),
  );

  await expect.poll(getHandleRadius).toBeLessThan(0.8 * fittedRadius);
});

test('tracing round the edge draws a closed decay area', async ({ page }) => {
  await openStep(page, 'Tomography');
  await getButton(page, 'Draw decay').click();
  await expect(getButton(page, 'Finish drawing')).toBeVisible();

  await touchCanvas(
    page,
    range(0, 400, 10).map((bearingDeg) => [scalePoint(getBearingVector(bearingDeg), 75)]),
  );

  // The trunk's radius is 149 points on screen, so the traced circle covers a quarter of it.
  await expect(getFigure(page, /^Decayed area: 2[3-5]%/)).toBeVisible();
  await expect(getButton(page, 'Finish drawing')).toBeHidden();
});
