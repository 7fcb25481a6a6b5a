import { expect, type Page } from '@playwright/test';

import type { Credentials } from '@/domain/records';
import type { DeviceName } from '@dev/standIns/field/simulatedDevices';

import { signIn } from './accounts';
import { getButton, getVisibleText, navigateBack, pressDevControls } from './controls';
import { addTree, openTree } from './trees';
import { openStep, startAssessment } from './wizard';

const TREE_TAG = 'T-014';

/** Signs in, adds a tree and opens the Measurements step of its first assessment. */
export async function openNewMeasurements(page: Page, credentials: Credentials) {
  await signIn(page, credentials);
  await addTree(page, { tag: TREE_TAG });
  await startAssessment(page);
  await openStep(page, 'Measurements');
}

/** Kills the app, and returns to the step that `openNewMeasurements` opened. */
export async function restartAtMeasurements(page: Page) {
  await page.reload();
  await openTree(page, TREE_TAG);
  await startAssessment(page);
  await openStep(page, 'Measurements');
}

/** Brings a simulated instrument into range and connects it, from the Measurements step. */
export async function connectInstrument(page: Page, deviceName: DeviceName) {
  await pressDevControls(page, deviceName);
  await getButton(page, /^(Connect|Change)$/).click();
  await getButton(page, `Connect ${deviceName}`).click();
  await expect(getVisibleText(page, 'Connected')).toBeVisible();
  await navigateBack(page);
}
