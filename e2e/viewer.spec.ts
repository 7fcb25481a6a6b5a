import type { Page } from '@playwright/test';

import { createTrunkCloud, SMALL_SCAN } from '@/domain/pointCloud/testing/clouds';

import { getButton, getVisibleText, navigateBack } from './steps/controls';
import { createScannedDraftRecords } from './steps/sectionDrafts';
import {
  dragPointer,
  getPlaneLabel,
  getPlaneY,
  openFeaturedTree,
  openViewerFromWizard,
  getModel,
  pinchFingers,
} from './steps/viewer';
import { openStep } from './steps/wizard';
import { expect, test } from './support/fixtures';

const TRUNK_X = 140;
/** The browser renders in software, at a cost for each point. */
const TRUNK_CLOUD = createTrunkCloud({}, SMALL_SCAN);

/** Counts calls to a WebGL method from now on. Returns a function that reads the count. */
async function countGlCalls(
  page: Page,
  methodName: 'drawArrays' | 'createBuffer' | 'deleteBuffer',
) {
  const counter = await page.evaluateHandle((name) => {
    const state = { callCount: 0 };
    const { prototype } = WebGL2RenderingContext;
    const countingMethod = new Proxy(prototype[name], {
      apply(method, context, args) {
        state.callCount += 1;
        return Reflect.apply(method, context, args);
      },
    });
    Object.assign(prototype, { [name]: countingMethod });
    return state;
  }, methodName);
  return () => counter.evaluate(({ callCount }) => callCount);
}

function waitForFrames(page: Page) {
  return page.evaluate(async () => {
    for (let index = 0; index < 10; index++) await new Promise(requestAnimationFrame);
  });
}

async function openViewer(page: Page) {
  await openViewerFromWizard(page);
  await expect(getModel(page)).toBeVisible();
}

test.beforeEach(({ page, account }) =>
  openFeaturedTree(page, account, createScannedDraftRecords(TRUNK_CLOUD)),
);

test('the scene responds to touch', async ({ page }) => {
  await openViewer(page);

  await test.step('a tap on a plane selects its section', async () => {
    await page.mouse.click(TRUNK_X, await getPlaneY(page, '0.3 m'));
    await expect(getVisibleText(page, 'Section at 0.3 m')).toBeVisible();
  });

  await test.step('a pinch outward magnifies the trunk', async () => {
    const getPlaneSpacing = async () =>
      (await getPlaneY(page, '1.0 m')) - (await getPlaneY(page, '1.3 m'));
    const initialSpacing = await getPlaneSpacing();
    await pinchFingers(page, [TRUNK_X, 200], 30, 100);
    await expect.poll(getPlaneSpacing).toBeGreaterThan(1.5 * initialSpacing);
  });
});

test('the viewer uses the GPU only while it has something to draw', async ({ page }) => {
  const getDrawCount = await countGlCalls(page, 'drawArrays');
  const getCreatedCount = await countGlCalls(page, 'createBuffer');
  const getDeletedCount = await countGlCalls(page, 'deleteBuffer');
  await openViewer(page);

  await test.step('it draws nothing while idle', async () => {
    await expect.poll(getDrawCount).toBeGreaterThan(0);
    await waitForFrames(page);
    const drawCount = await getDrawCount();
    await waitForFrames(page);
    expect(await getDrawCount()).toBe(drawCount);
  });

  await test.step('closing it deletes its buffers', async () => {
    expect(await getCreatedCount()).toBeGreaterThan(0);
    await navigateBack(page);
    await expect.poll(getDeletedCount).toBe(await getCreatedCount());
  });
});

test('a plane dragged up a scanned trunk is added to the draft', async ({ page }) => {
  await openViewer(page);
  const startY = await getPlaneY(page, '1.3 m');
  await dragPointer(page, [TRUNK_X, startY], [TRUNK_X, startY - 100]);
  const title = await getVisibleText(page, /^Slice at 1\.[6-9]\sm$/).innerText();
  const heightText = title.replace('Slice at ', '');
  await getButton(page, 'Add as section').click();
  await expect(getPlaneLabel(page, heightText)).toBeChecked();

  await navigateBack(page);
  await openStep(page, 'CrossSections');
  await expect(page.getByRole('radio', { name: heightText })).toBeVisible();
});
