import { expect, type Page } from '@playwright/test';

import { pushDemoRecords } from '@dev/demo/pushDemoRecords';
import type { DemoRecords } from '@dev/demo/types';

import type { Account } from '../support/fixtures';
import { getServices } from '../support/services';
import { signIn } from './accounts';

/** Pushes `records` to `account`, signs in and waits until the first tree is listed. */
export async function signInWithRecords(page: Page, account: Account, records: DemoRecords) {
  await pushDemoRecords(getServices().apiUrl, account.token, records);
  await signIn(page, account);
  await expect(page.getByRole('button', { name: /^T-\d+,/ }).first()).toBeVisible();
}
