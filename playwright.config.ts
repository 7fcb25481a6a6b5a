import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/chromium';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 1024, height: 768 };

const SCREENSHOT_VARIANTS = {
  '390': { viewport: LARGE_PHONE },
  '360': { viewport: SMALL_PHONE },
  tablet: { viewport: TABLET },
  // Chromium scales text only when it emulates a phone.
  'large-text': { viewport: SMALL_PHONE, isMobile: true, textSizePercent: 130 },
};

export default defineConfig<{ textSizePercent: number }>({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    viewport: LARGE_PHONE,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      metadata: { outputDirectory: `screenshots/${variant}` },
      use,
    })),
  ],
});
