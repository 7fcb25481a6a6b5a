import { deleteAccount, registerAccount, signIn, submitSignIn } from './steps/accounts';
import { getVisibleText } from './steps/controls';
import { createCredentials, expect, test } from './support/fixtures';

test('check 1: a new account shows "No trees yet"', async ({ page }) => {
  await registerAccount(page, createCredentials());

  await expect(getVisibleText(page, 'No trees yet')).toBeVisible();
});

test('check 12: sign-in fails after the account is deleted', async ({ page, account }) => {
  await signIn(page, account);
  await deleteAccount(page);

  await submitSignIn(page, account);

  await expect(getVisibleText(page, 'Wrong e-mail or password')).toBeVisible();
});
