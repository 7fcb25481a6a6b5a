import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, type Account } from '../support/fixtures';
import { getServices } from '../support/services';

import { getVisibleText } from './controls';

/** Presses `button` and returns the file that then reaches the share sheet. */
export async function shareFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function deleteAccountFromOtherDevice(page: Page, { token }: Account) {
  await page.request.delete(`${getServices().apiUrl}/me`, {
    headers: { Authorization: `Bearer ${token}` },
    failOnStatusCode: true,
  });
  await page.reload();
  await expect(getVisibleText(page, 'This account no longer exists')).toBeVisible();
}

/** Makes a render that formats `value` throw, until the page is reloaded. */
export async function injectRenderError(page: Page, value: number) {
  await page.evaluate((failingValue) => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(decimalCount?: number) {
        if (Number(this) === failingValue) throw new RangeError(`cannot format ${failingValue}`);
        return toFixed.call(this, decimalCount);
      },
    });
  }, value);
}
