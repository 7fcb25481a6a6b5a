import { waitForResetCode } from '@dev/backend/mail';

import { deleteAccount, registerAccount, signIn, signOut, submitSignIn } from './steps/accounts';
import { getButton, getField, getVisibleText, navigateBack, openTab } from './steps/controls';
import { addTree } from './steps/trees';
import { createCredentials, expect, test } from './support/fixtures';
import { getServices } from './support/services';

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

test('deleting the account wipes local storage', async ({ page, account }) => {
  await signIn(page, account);
  await addTree(page, { tag: 'T-001' });
  await navigateBack(page);

  await deleteAccount(page);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.user.id);
});

test('the deletion screen leads to the Export tab', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Settings');
  await getButton(page, 'Delete my account and data').click();

  await getButton(page, 'Export').click();

  await expect(getVisibleText(page, 'Nothing to export yet')).toBeVisible();
});

test('signing out revokes the session token', async ({ page, account, request }) => {
  const loginResponse = page.waitForResponse('**/auth/login');
  await signIn(page, account);
  const { token } = await (await loginResponse).json();
  const headers = { Authorization: `Bearer ${token}` };

  await signOut(page);

  await expect
    .poll(async () =>
      (await request.get(`${getServices().apiUrl}/sync/pull`, { headers })).status(),
    )
    .toBe(401);
});

test('an e-mailed code resets the password and signs in', async ({ page, account }) => {
  await getField(page, 'E-mail').fill(` ${account.email.toUpperCase()} `);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getField(page, 'Code').fill(await waitForResetCode(getServices().mailFile, account.email));
  await getField(page, 'New password').fill('fagus-sylvatica');
  await getButton(page, 'Set password and sign in').click();

  await expect(getVisibleText(page, 'No trees yet')).toBeVisible();
});
