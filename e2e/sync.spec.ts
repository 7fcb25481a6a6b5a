import { signIn } from './steps/accounts';
import { getVisibleText, navigateBack, pressDevControls } from './steps/controls';
import { addTree, getTreeCard } from './steps/trees';
import { expect, test } from './support/fixtures';

test('check 8: a tree added in airplane mode reaches a second device within 30 s of reconnecting', async ({
  page,
  secondPage,
  account,
}) => {
  await Promise.all([signIn(page, account), signIn(secondPage, account)]);
  await pressDevControls(page, 'Airplane mode');
  await addTree(page, { tag: 'T-001' });
  await navigateBack(page);
  await expect(getVisibleText(page, 'Offline. Work is saved on this phone.')).toBeVisible();
  await expect(getVisibleText(secondPage, 'No trees yet')).toBeVisible();

  await pressDevControls(page, 'Airplane mode');

  await expect(getTreeCard(secondPage, 'T-001')).toBeVisible({ timeout: 30_000 });
});
