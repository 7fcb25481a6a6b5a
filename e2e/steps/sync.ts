import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Change } from '@/services/storage/types';

import type { Account } from '../support/fixtures';
import { getServices } from '../support/services';
import { getButton } from './controls';

export function getSyncPill(page: Page, label: string) {
  return getButton(page, `Sync status: ${label}`);
}

/** Pushes `changes` straight to the server, as another device of the account would. */
export async function pushFromOtherDevice(page: Page, account: Account, changes: Change[]) {
  await page.request.post(`${getServices().apiUrl}/sync/push`, {
    headers: { Authorization: `Bearer ${account.token}` },
    data: { items: changes.map((change) => ({ ...change, id: randomUUID() })) },
    failOnStatusCode: true,
  });
}
