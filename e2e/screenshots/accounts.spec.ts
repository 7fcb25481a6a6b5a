import { signIn, submitSignIn } from '../steps/accounts';
import { getButton, getField, getVisibleText, openTab, pressDevControls } from '../steps/controls';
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
});
