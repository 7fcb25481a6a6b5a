import type { Page } from '@playwright/test';

import type { AuthSession, Tree } from '@/domain/records';
import { createUpsert, TestClient } from '@dev/backend/testClient';

import { getServices } from '../support/services';
import { getButton } from './controls';

export function getSyncPill(page: Page, label: string) {
  return getButton(page, `Sync status: ${label}`);
}

export async function pushTreeFromOtherDevice(account: AuthSession, tree: Tree) {
  await new TestClient(getServices().apiUrl, account).pushItems([createUpsert('trees', tree)]);
}
