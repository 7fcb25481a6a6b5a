import { TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { DEMO_LOGIN, seedDemoAccount } from '@dev/demo/seedDemoAccount';

import { signIn } from './steps/accounts';
import { expect, test } from './support/fixtures';
import { getServices } from './support/services';

// Both tests use the one demo account.
test.describe.configure({ mode: 'serial' });
test.beforeAll(() => seedDemoAccount(getServices().apiUrl));

test('the demo account has a tree in every status', async ({ page }) => {
  await signIn(page, DEMO_LOGIN);
  for (const label of Object.values(TREE_STATUS_LABELS)) {
    await page.getByRole('radio', { name: label }).click();
    await expect(
      page.getByRole('button', { name: new RegExp(`^T-.*${label}`) }).first(),
    ).toBeVisible();
  }
});

test('seeding the demo account again adds no tree', async ({ page }) => {
  await seedDemoAccount(getServices().apiUrl);
  await signIn(page, DEMO_LOGIN);
  await expect(page.getByText('40 trees · 4 sites')).toBeVisible();
});
