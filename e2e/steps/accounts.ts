import { expect, type Page } from '@playwright/test';

import type { Credentials } from '@/domain/records';

import { answerDialog, getButton, getField, getVisibleText, openTab } from './controls';

async function enterCredentials(page: Page, { email, password }: Credentials) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function registerAccount(page: Page, credentials: Credentials) {
  await getButton(page, 'Create account').click();
  await enterCredentials(page, credentials);
  await getButton(page, 'Create account').click();
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await enterCredentials(page, credentials);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

export async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Delete my account and data').click();
  await expect(getVisibleText(page, 'What will be deleted')).toBeVisible();
  await getButton(page, 'Delete my account and data').click();
  await answerDialog(page, 'Delete everything');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}
