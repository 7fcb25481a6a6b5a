import type { Locator, Page } from '@playwright/test';

import type { PullReply } from '@/domain/records';

import { signIn } from './steps/accounts';
import {
  answerDialog,
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
} from './steps/controls';
import { addTree, chooseTreeList, fillTreeForm, getTreeCard, getTreePin } from './steps/trees';
import { type Account, expect, test } from './support/fixtures';
import { getServices } from './support/services';

/** Returns the tags of the account's trees on the server. */
async function fetchServerTags(page: Page, { token }: Account) {
  const response = await page.request.get(`${getServices().apiUrl}/sync/pull`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const { changes }: PullReply = await response.json();
  return changes
    .flatMap((change) => (change.table === 'trees' && change.record ? change.record.tag : []))
    .sort();
}

async function dragBy(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const [startX, startY] = [x + width / 3, y + height / 3];
  await mouse.move(startX, startY);
  await mouse.down();
  await mouse.move(startX + deltaX, startY + deltaY, { steps: 5 });
  await mouse.up();
}

async function readCoordinate(page: Page, label: string) {
  return Number(await getField(page, label).inputValue());
}

test.beforeEach(({ page, account }) => signIn(page, account));

test('check 2: an added tree is listed as unassessed and has a map pin', async ({ page }) => {
  await addTree(page, { tag: 'T-001' });
  await navigateBack(page);
  await expect(getTreeCard(page, 'T-001')).toContainText('Unassessed');

  await openTab(page, 'Map');
  await expect(getButton(page, 'Pin T-001, Unassessed')).toBeInViewport();
});

test('check 3: a duplicate tag shows an error and saves nothing', async ({ page, account }) => {
  await addTree(page, { tag: 'T-001' });
  await navigateBack(page);

  await fillTreeForm(page, { tag: 'T-001' });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'You already have a tree with this tag')).toBeVisible();

  await navigateBack(page);
  await answerDialog(page, 'Discard');
  await expect(getTreeCard(page, 'T-001')).toHaveCount(1);
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  expect(await fetchServerTags(page, account)).toEqual(['T-001']);
});

test('check 11: a deleted tree leaves the list, the map and the server', async ({
  page,
  account,
}) => {
  await addTree(page, { tag: 'T-001' });
  await navigateBack(page);
  await expect.poll(() => fetchServerTags(page, account)).toEqual(['T-001']);
  await openTab(page, 'Map');
  await getTreePin(page, 'T-001').click();

  await getButton(page, 'More').click();
  await getButton(page, /^Delete tree/).click();
  await answerDialog(page, 'Delete');

  await expect(getButton(page, 'Show my location')).toBeVisible();
  await expect(getTreePin(page, 'T-001')).toHaveCount(0);
  await openTab(page, 'Trees');
  await expect(getVisibleText(page, 'No trees yet')).toBeVisible();
  await expect.poll(() => fetchServerTags(page, account)).toEqual([]);
});

test("a spreadsheet's CSV reaches the list and the server", async ({ page, account }) => {
  await getButton(page, 'Import a tree list').click();
  await chooseTreeList(page, [
    '\ufeffTree No;Common name;Latitude;Longitude',
    'A1;Érable;52,6447;-1,1339',
    'A2;English oak;52,6451;-1,1346',
    'A3;English oak;;-1,1346',
  ]);
  await getButton(page, 'Import 2 trees').click();

  await expect(getTreeCard(page, 'A1')).toContainText('A1 · Érable');
  await expect.poll(() => fetchServerTags(page, account)).toEqual(['A1', 'A2']);
});

test('dragging the pin up moves the tree north', async ({ page }) => {
  await fillTreeForm(page, { tag: 'T-001' });
  await dragBy(page.getByRole('img', { name: 'Tree position' }), 0, -30);
  await expect.poll(() => readCoordinate(page, 'Latitude')).toBeGreaterThan(52.6448);
});

test('a long press on the panned map starts a tree at that position', async ({ page }) => {
  await openTab(page, 'Map');
  await getButton(page, 'Show my location').click();
  const map = page.getByRole('img', { name: 'Street map' });

  // The map is 0.002° wide, so this puts its centre about 0.001° west of the device's -1.1339.
  await dragBy(map, 195, 0);
  await map.hover();
  await page.mouse.down();

  expect(await readCoordinate(page, 'Longitude')).toBeCloseTo(-1.1349, 3);
});
