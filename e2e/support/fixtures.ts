import { randomUUID } from 'node:crypto';

import { test as base, expect, type Page } from '@playwright/test';

import type { AuthSession, Credentials } from '@/domain/records';
import { forbidTypedArraysFromIterators } from '@/testing/hermesLimits';
import { DEV_SETTINGS_KEY, type DevSettings } from '@dev/devSettings';

import { getServices } from './services';

export { expect };

/** Faults that a browser only logs, but that crash a phone. */
const NATIVE_CRASH_PATTERN = /attribute .*(NaN|Infinity)|Unexpected text node/;

export type Account = Credentials & AuthSession;

interface Fixtures {
  /** The simulated phone's initial conditions. Set them with `test.use`. */
  devSettings: Partial<DevSettings>;
  /** The phone's text size setting. */
  textSizePercent: number;
  /** A new account on the server. No device is signed in to it yet. */
  account: Account;
  /** Another device, with its own storage. */
  secondPage: Page;
}

export function createCredentials(): Credentials {
  return { email: `robin-${randomUUID().slice(0, 8)}@example.com`, password: 'quercus-robur' };
}

/** Opens the app in `page`, runs the test, and fails it on any uncaught exception. */
async function runDevice(
  page: Page,
  devSettings: Partial<DevSettings>,
  runTest: (page: Page) => Promise<void>,
) {
  const { appUrl, apiUrl } = getServices();
  const fatalErrors: unknown[] = [];
  page.on('pageerror', (error) => fatalErrors.push(error));
  page.on('console', (message) => {
    if (NATIVE_CRASH_PATTERN.test(message.text())) fatalErrors.push(message.text());
  });
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [DEV_SETTINGS_KEY, JSON.stringify({ state: { apiUrl, ...devSettings }, version: 0 })],
  );
  await page.addInitScript(forbidTypedArraysFromIterators);
  await emulateSafeArea(page);
  await page.goto(appUrl);
  await runTest(page);
  expect(fatalErrors).toEqual([]);
}

/** Gives a tall viewport a notch and a home indicator, and a short one a status bar. */
async function emulateSafeArea(page: Page) {
  const hasNotch = (page.viewportSize()?.height ?? 0) > 800;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 24 },
  });
}

/** Scales text but not icons or drawings. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
async function emulateTextSize(page: Page, textSizePercent: number) {
  const css = `
    body { text-size-adjust: ${textSizePercent}% }
    svg, [style*="material-community"] { text-size-adjust: 100% }`;
  await page.addInitScript((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets.push(styleSheet);
  }, css);
}

export const test = base.extend<Fixtures>({
  devSettings: [{}, { option: true }],

  textSizePercent: [100, { option: true }],

  page: async ({ page, devSettings, textSizePercent }, runTest) => {
    await emulateTextSize(page, textSizePercent);
    await runDevice(page, devSettings, runTest);
  },

  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runDevice(page, {}, runTest);
    await page.close();
  },

  account: async ({ request }, runTest) => {
    const credentials = createCredentials();
    const response = await request.post(`${getServices().apiUrl}/auth/register`, {
      data: { ...credentials, displayName: 'Robin Ash' },
      failOnStatusCode: true,
    });
    await runTest({ ...credentials, ...(await response.json()) });
  },
});
