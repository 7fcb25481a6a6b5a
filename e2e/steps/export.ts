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

/** Makes each render that formats a number throw, until the page is reloaded. */
export async function injectRenderError(page: Page, message: string) {
  await page.evaluate((errorMessage) => {
    Object.assign(Number.prototype, {
      toFixed() {
        throw new RangeError(errorMessage);
      },
    });
  }, message);
}
