import { signIn, submitSignIn } from '../steps/accounts';
import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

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
});

test('reset password', async ({ page, account }) => {
  await getField(page, 'E-mail').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('settings', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await getButton(page, /^Default wind speed/).click();
  await getField(page, 'Wind speed').click();
  await getField(page, 'Wind speed').fill('75');
  await captureScreen(page, 'settings-wind-speed');
  await getButton(page, 'Close').click();

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'privacy');
  await navigateBack(page);

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not-the-password');
  await getField(page, 'New password').fill('fagus-sylvatica');
  await getButton(page, 'Change password').click();
  await expect(getVisibleText(page, 'This is not your current password')).toBeVisible();
  await captureScreen(page, 'change-password');
  await navigateBack(page);

  await getButton(page, 'Delete my account and data').click();
  await captureScreen(page, 'delete-account');
  await navigateBack(page);

  await pressDevControls(page, 'Airplane mode');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-unsynced');
});
