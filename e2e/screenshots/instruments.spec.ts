import { signIn } from '../steps/accounts';
import {
  getButton,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { openNewMeasurements } from '../steps/instruments';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const GUIDE_TITLES = {
  height: 'Tree height',
  crown: 'Crown',
  dbh: 'DBH',
  scan: 'Scanning a trunk',
  sections: 'Cross-sections',
  tomography: 'Decay',
  wind: 'Site and wind',
  reduction: 'Crown reduction',
  method: 'The safety factor',
};
const LONG_GUIDE_IDS = ['height', 'crown', 'method'];

test('instruments', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await pressDevControls(page, 'Bluetooth denied');
  await getButton(page, 'Connect').click();
  await expect(getButton(page, 'Open device settings')).toBeVisible();
  await captureScreen(page, 'instruments-denied');
  await pressDevControls(page, 'No Bluetooth');
  await captureScreen(page, 'instruments-unsupported');
  await pressDevControls(page, 'Bluetooth off');
  await captureScreen(page, 'instruments-bluetooth-off');

  await pressDevControls(page, 'Instrument off', 'Bluetooth off');
  await expect(getVisibleText(page, 'No instruments found')).toBeVisible();
  await captureScreen(page, 'instruments-none-found');

  await pressDevControls(page, 'Instrument off');
  await getButton(page, 'Search again').click();
  await expect(getButton(page, 'Connect TruPulse 360i')).toBeVisible();
  await captureScreen(page, 'instruments-searching');

  await pressDevControls(page, 'Instrument off');
  await getButton(page, 'Connect TruPulse 360i').click();
  await captureScreen(page, 'instruments-connection-failed');

  await pressDevControls(page, 'Instrument off');
  await getButton(page, 'Connect TruPulse 360i').click();
  await expect(getVisibleText(page, 'Take a test shot')).toBeVisible();
  await pressDevControls(page, 'Top');
  await captureScreen(page, 'instruments-test-shot');

  await pressDevControls(page, 'Instrument off');
  await captureScreen(page, 'instruments-connection-lost');

  await getButton(page, 'Forget TruPulse 360i').click();
  await captureScreen(page, 'instruments-forget');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Supported instruments').click();
  await expect(getVisibleText(page, 'Leica DISTO')).toBeInViewport();
  await captureScreen(page, 'instruments-supported');
  await getButton(page, 'Close').click();

  await getButton(page, /^Clinometer, camera sight/).click();
  await expect(getButton(page, 'Capture angle')).toBeEnabled();
  await captureScreen(page, 'clinometer-calibration');
  await navigateBack(page);

  await getButton(page, /^Clinometer, along the edge/).click();
  await getButton(page, 'Capture angle').click();
  await captureScreen(page, 'clinometer-calibration-edge');
  await pressDevControls(page, 'Base');
  await getButton(page, 'Capture angle').click();
  await captureScreen(page, 'clinometer-calibration-refused');
});

test('field guides', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Settings');
  await getButton(page, /^Field guides/).click();
  await captureScreen(page, 'guides');

  for (const [guideId, title] of Object.entries(GUIDE_TITLES)) {
    await getButton(page, new RegExp(`^${title},`)).click();
    await captureScreen(page, `guide-${guideId}`);
    if (LONG_GUIDE_IDS.includes(guideId)) {
      await getVisibleText(page, 'More guides').evaluate((text) => text.scrollIntoView(false));
      await captureScreen(page, `guide-${guideId}-end`);
    }
    await navigateBack(page);
  }
});
