import { TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { TestClient } from '@dev/backend/testClient';
import { DEMO_LOGIN, seedDemoAccount } from '@dev/demo/seedDemoAccount';

import { signIn } from './steps/accounts';
import { expect, test } from './support/fixtures';
import { getServices } from './support/services';

// Both tests use the one demo account.
test.describe.configure({ mode: 'serial' });
test.beforeAll(() => seedDemoAccount(getServices().apiUrl));

test('the demo account has a tree in every status', async ({ page }) => {
  await signIn(page, DEMO_LOGIN);
  await expect(page.getByText('40 trees · 4 sites')).toBeVisible();
  for (const label of Object.values(TREE_STATUS_LABELS)) {
    await page.getByRole('radio', { name: label }).click();
    await expect(
      page.getByRole('button', { name: new RegExp(`^T-.*${label}`) }).first(),
    ).toBeVisible();
  }
});

test('seeding the demo account again adds no tree', async ({ request }) => {
  const { apiUrl } = getServices();
  await seedDemoAccount(apiUrl);

  const response = await request.post(`${apiUrl}/auth/login`, { data: DEMO_LOGIN });
  const { changes } = await new TestClient(apiUrl, await response.json()).pullChanges();
  expect(changes.filter((change) => change.table === 'trees')).toHaveLength(40);
});
