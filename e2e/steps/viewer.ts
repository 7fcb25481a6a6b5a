import { expect, type Page } from '@playwright/test';

import { buildFeaturedTree } from '@dev/demo/buildDemoRecords';
import type { DemoRecords } from '@dev/demo/types';

import type { Account } from '../support/fixtures';
import { getButton } from './controls';
import { signInWithRecords } from './demo';
import { getTreeCard } from './trees';
import { startAssessment } from './wizard';

export function getModel(page: Page) {
  return page.getByRole('img', { name: /^3D model/ });
}

export function getPlaneLabel(page: Page, heightText: string) {
  return page.getByRole('radio', { name: `Section at ${heightText}` });
}

export async function getPlaneY(page: Page, heightText: string) {
  const { y, height } = (await getPlaneLabel(page, heightText).boundingBox())!;
  return y + height / 2;
}

export async function openFeaturedTree(page: Page, account: Account, records: DemoRecords) {
  await signInWithRecords(page, account, records);
  await getTreeCard(page, 'T-014').click();
}

export async function openViewer(page: Page) {
  await getButton(page, 'Open the 3D view').click();
  await expect(getModel(page)).toBeVisible();
}

export async function openViewerFromWizard(page: Page) {
  await startAssessment(page);
  await getButton(page, 'More').click();
  await getButton(page, '3D view').click();
}

/** Opens the viewer from the wizard, on a re-evaluation of the scanned lime. */
export async function openDraftViewer(page: Page, account: Account) {
  await openFeaturedTree(page, account, buildFeaturedTree(account.user.id));
  await openViewerFromWizard(page);
  await expect(getModel(page)).toBeVisible();
}

export async function dragPointer(page: Page, [startX, startY]: number[], [endX, endY]: number[]) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 12 });
  await page.mouse.up();
}

/** Moves two fingers, level with `center`, from `startOffset` to `endOffset` on each side of it. */
export async function pinchFingers(
  page: Page,
  [centerX, y]: number[],
  startOffset: number,
  endOffset: number,
) {
  const devTools = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const offset = startOffset + ((endOffset - startOffset) * step) / stepCount;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [centerX - offset, centerX + offset].map((x, id) => ({ x, y, id })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
