import type { Page } from '@playwright/test';

import { TestClient } from '@dev/backend/testClient';

import { signIn, submitSignIn } from '../steps/accounts';
import {
  answerDialog,
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { createCredentials, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getServices } from '../support/services';

const LONG_NAME = 'Dr Gwenllian Featherstonehaugh-Llewellyn';

function createLongEmail() {
  return `senior.arboricultural.officer.${createCredentials().email}`;
}

async function openSettingsWithLongName(page: Page) {
  await getButton(page, 'Create account').click();
  await getField(page, 'E-mail').fill(createLongEmail());
  await getField(page, 'Password').fill('quercus-robur');
  await getField(page, 'Name (optional)').fill(LONG_NAME);
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'No trees yet')).toBeVisible();
  await openTab(page, 'Settings');
}

test('sign in', async ({ page }) => {
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'sign-in');

  await submitSignIn(page, { email: 'robin@example.com', password: 'short' });
  await expect(getVisibleText(page, 'Use at least 8 characters')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  await pressDevControls(page, 'Airplane mode');
  await submitSignIn(page, { email: 'robin@example.com', password: 'long-enough' });
  await expect(getVisibleText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('register', async ({ page }) => {
  await getButton(page, 'Create account').click();
  await expect(getField(page, 'Name (optional)')).toBeVisible();
  await captureScreen(page, 'register');

  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'Enter a valid e-mail address')).toBeVisible();
  await captureScreen(page, 'register-invalid');
});

test('reset password', async ({ page }) => {
  await getField(page, 'E-mail').fill(createLongEmail());
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('settings', async ({ page }) => {
  await openSettingsWithLongName(page);
  await captureScreen(page, 'settings');

  await getButton(page, /^Default wind speed/).click();
  await getField(page, 'Wind speed').click();
  await getField(page, 'Wind speed').fill('75');
  await captureScreen(page, 'settings-wind-speed');
  await getButton(page, 'Close').click();

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'privacy');
  await getVisibleText(page, 'Delete everything').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-end');
  await navigateBack(page);

  await getVisibleText(page, /^Windfirm/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await getButton(page, /^Name/).click();
  await getField(page, 'Name').click();
  await captureScreen(page, 'settings-name');
  await getButton(page, 'Close').click();

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not-the-password');
  await getField(page, 'Current password').press('Enter');
  await expect(getField(page, 'New password')).toBeFocused();
  await getField(page, 'New password').fill('fagus-sylvatica');
  await getButton(page, 'Change password').click();
  await expect(getVisibleText(page, 'This is not your current password')).toBeVisible();
  await captureScreen(page, 'change-password');
});

test('delete account', async ({ page }) => {
  await openSettingsWithLongName(page);
  await pressDevControls(page, 'Airplane mode');
  await getButton(page, 'Delete my account and data').click();
  await captureScreen(page, 'delete-account');

  await getButton(page, 'Delete my account and data').click();
  await captureScreen(page, 'delete-account-confirm');

  await answerDialog(page, 'Delete everything');
  await expect(getVisibleText(page, "Can't connect")).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});

test('sign out and remove the data', async ({ page }) => {
  await openSettingsWithLongName(page);
  await pressDevControls(page, 'Airplane mode');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-unsynced');

  await answerDialog(page, 'Sign out');
  await expect(getButton(page, 'Data on this phone')).toBeVisible();
  await captureScreen(page, 'sign-in-with-stored-data');

  await getButton(page, 'Data on this phone').click();
  await captureScreen(page, 'stored-accounts');

  await getButton(page, 'Remove from this phone').click();
  await captureScreen(page, 'stored-accounts-confirm');

  await answerDialog(page, 'Remove for good');
  await expect(getVisibleText(page, 'Nothing is left')).toBeVisible();
  await captureScreen(page, 'stored-accounts-empty');
});

test('session ended', async ({ page, account }) => {
  await signIn(page, account);
  await expect(getVisibleText(page, 'No trees yet')).toBeVisible();
  await new TestClient(getServices().apiUrl, account).http.put('/me/password', {
    currentPassword: account.password,
    newPassword: 'fagus-sylvatica',
  });
  await expect(getButton(page, 'Data on this phone')).toBeVisible();
  await captureScreen(page, 'sign-in-session-ended');
});
