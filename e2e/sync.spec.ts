import type { Page } from '@playwright/test';

import { createTestTree } from '@/testing/records';

import { signIn } from './steps/accounts';
import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  pressDevControls,
} from './steps/controls';
import { getSyncPill, pushTreeFromOtherDevice } from './steps/sync';
import { addTree, getTreeCard } from './steps/trees';
import { expect, test } from './support/fixtures';
import { getServices } from './support/services';

async function addTreeInAirplaneMode(page: Page, tag: string) {
  await pressDevControls(page, 'Airplane mode');
  await addTree(page, { tag });
  await navigateBack(page);
  await expect(getVisibleText(page, /^You're offline/)).toBeVisible();
}

test.beforeEach(({ page, account }) => signIn(page, account));

test('check 8: a tree added in airplane mode reaches a second device within 30 s of reconnecting', async ({
  page,
  secondPage,
  account,
}) => {
  await signIn(secondPage, account);
  await addTreeInAirplaneMode(page, 'T-001');
  await expect(getVisibleText(secondPage, 'No trees yet')).toBeVisible();

  await pressDevControls(page, 'Airplane mode');

  await expect(getTreeCard(secondPage, 'T-001')).toBeVisible({ timeout: 30_000 });
});

test('a tag that another device took first syncs once renamed', async ({ page, account }) => {
  await addTreeInAirplaneMode(page, 'T-001');
  const otherTree = createTestTree({ ownerId: account.user.id, tag: 'T-001' });
  await pushTreeFromOtherDevice(account, otherTree);
  await pressDevControls(page, 'Airplane mode');

  await getSyncPill(page, '1 to check').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Tag').fill('T-002');
  await getButton(page, 'Save tag').click();

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

test('a 401 returns to Sign in and keeps unsynced work', async ({ page, account }) => {
  await addTreeInAirplaneMode(page, 'T-001');
  const newPassword = 'fagus-sylvatica';
  await page.request.put(`${getServices().apiUrl}/me/password`, {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { currentPassword: account.password, newPassword },
    failOnStatusCode: true,
  });

  await pressDevControls(page, 'Airplane mode');
  await signIn(page, { ...account, password: newPassword });

  await expect(getTreeCard(page, 'T-001')).toBeVisible();
  await expect(getSyncPill(page, 'Synced')).toBeVisible();
});
