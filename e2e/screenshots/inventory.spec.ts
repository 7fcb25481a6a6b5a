import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import { buildDemoInventory } from '@dev/demo/buildDemoRecords';

import { signIn } from '../steps/accounts';
import {
  getButton,
  getField,
  getVisibleText,
  navigateBack,
  openTab,
  pressDevControls,
} from '../steps/controls';
import { signInWithRecords } from '../steps/demo';
import { chooseTreeList, fillTreeForm, getTreeCard } from '../steps/trees';
import { type Account, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const LONG_SPECIES = "Acer pseudoplatanus 'Brilliantissimum', multi-stemmed";

/** 1,200 trees with long names on 12 sites, in threes that share a position. */
const SURVEY_LINES = [
  'Tree No,Common name,Latitude,Longitude,Location',
  ...range(1200).map((index) => {
    const positionIndex = Math.floor(index / 3);
    return [
      `LCC/2027/${index + 1}`,
      `"${LONG_SPECIES}"`,
      52.64 + 0.01 * Math.sin(positionIndex) ** 3,
      -1.13 + 0.01 * Math.sin(positionIndex ** 2) ** 3,
      `Victoria Park War Memorial Avenue ${index % 12}`,
    ].join();
  }),
  'LCC/2027/1,English oak,52.64,-1.13,',
  'G7,English oak,305600,458600,',
];

async function signInWithInventory(page: Page, account: Account) {
  const records = buildDemoInventory(account.user.id, { hasScans: false });
  await signInWithRecords(page, account, records);
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
}

/** Advances the clock at each reading, so that a task runs only one step in each time slice. */
async function slowDownTasks(page: Page) {
  await page.evaluate(() => {
    let timeMs = Date.now();
    Date.now = () => (timeMs += 50);
  });
}

test('empty inventory', async ({ page, account }) => {
  await page.route('**/sync/pull*', async (route) => {
    await expect(getVisibleText(page, 'Fetching your trees…')).toBeVisible();
    await captureScreen(page, 'tree-list-loading');
    await page.route('**/sync/pull*', (laterRoute) => laterRoute.abort());
    await route.abort();
  });
  await signIn(page, account);
  await expect(getVisibleText(page, 'Can’t reach the server')).toBeVisible();
  await captureScreen(page, 'tree-list-error');

  await pressDevControls(page, 'Airplane mode');
  await captureScreen(page, 'tree-list-empty-offline');
  await openTab(page, 'Map');
  await captureScreen(page, 'map-empty-offline');
});

test('tree list and map', async ({ page, account }) => {
  await signInWithInventory(page, account);
  await captureScreen(page, 'tree-list');
  await openTab(page, 'Map');
  await captureScreen(page, 'map');
  await getButton(page, /^Group of \d\d trees/)
    .first()
    .click();
  await captureScreen(page, 'map-expanded');

  await openTab(page, 'Trees');
  await getButton(page, 'Sort and filter').click();
  await page.getByRole('radio', { name: 'Distance' }).click();
  await page.getByRole('radio', { name: 'Abbey Park' }).click();
  await captureScreen(page, 'tree-list-sheet');
  await getButton(page, /^Show \d+ trees$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'tree-list-filtered');

  await openTab(page, 'Map');
  await getButton(page, 'Show my location').click();
  await getButton(page, 'Show satellite view').click();
  await captureScreen(page, 'map-satellite-filtered');

  await openTab(page, 'Trees');
  await getField(page, 'Search tag or species').fill('baobab');
  await captureScreen(page, 'tree-list-no-match');
});

test('tree form', async ({ page, account }) => {
  await signInWithInventory(page, account);
  await fillTreeForm(page, { tag: 'T-014', species: 'lime' });
  await captureScreen(page, 'tree-form-species');
  await getButton(page, 'Small-leaved lime, Tilia cordata').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'tree-form-duplicate-tag');
  await getField(page, 'Notes').click();
  await captureScreen(page, 'tree-form-sites');
  await navigateBack(page);
  await captureScreen(page, 'tree-form-unsaved');
});

test('import of a large survey', async ({ page, account }) => {
  await signIn(page, account);
  await getButton(page, 'Import a tree list').click();
  await captureScreen(page, 'tree-import');
  await chooseTreeList(page, ['PK\0']);
  await expect(getVisibleText(page, 'Can’t import this file')).toBeVisible();
  await captureScreen(page, 'tree-import-unreadable');

  await chooseTreeList(page, ['Plaque,Species,Lat,Long', '0417,Common lime,52.6447,-1.1339']);
  await expect(getButton(page, 'Tag, No column')).toBeVisible();
  await captureScreen(page, 'tree-import-unmatched');
  await getButton(page, 'Tag, No column').click();
  await page.getByRole('radio', { name: /^Plaque/ }).hover();
  await captureScreen(page, 'tree-import-columns');
  await page.getByRole('radio', { name: /^Plaque/ }).click();

  await chooseTreeList(page, SURVEY_LINES);
  await expect(getButton(page, 'Import 1,200 trees')).toBeVisible();
  await captureScreen(page, 'tree-import-preview');
  await getButton(page, 'Import 1,200 trees').click();
  await expect(getTreeCard(page, 'LCC/2027/1')).toBeVisible();
  await captureScreen(page, 'tree-list-long-names');
  await openTab(page, 'Map');
  await captureScreen(page, 'map-clusters');
  await getButton(page, 'Filter').click();
  await getField(page, 'Search sites').hover();
  await captureScreen(page, 'map-filter-many-sites');
});

test('import in progress', async ({ page, account }) => {
  await signIn(page, account);
  await getButton(page, 'Import a tree list').click();
  await chooseTreeList(page, [
    'Tag,Lat,Lon',
    ...range(5000).map((index) => `T-${index + 1},52.6,-1.1`),
  ]);
  await slowDownTasks(page);
  await getButton(page, 'Import 5,000 trees').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
  await captureScreen(page, 'tree-import-saving');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Import 5,000 trees')).toBeVisible();
  await captureScreen(page, 'tree-import-cancelled');

  await page.evaluate(() => (File.prototype.text = () => new Promise(() => {})));
  await chooseTreeList(page, SURVEY_LINES);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'tree-import-reading');
});

test.describe('with location denied', () => {
  test.use({ devSettings: { locationProblem: 'denied' } });

  test('map and form', async ({ page, account }) => {
    await signIn(page, account);
    await getButton(page, 'Import a tree list').click();
    await chooseTreeList(page, SURVEY_LINES.slice(0, 4));
    await getButton(page, 'Import 3 trees').click();
    await openTab(page, 'Map');
    await expect(getVisibleText(page, 'Location access is denied')).toBeVisible();
    await captureScreen(page, 'map-location-denied');

    await getButton(page, /^Group of 3 trees/).click();
    await getButton(page, 'Close').hover();
    await captureScreen(page, 'map-shared-position');
    await getButton(page, 'Close').click();

    await getButton(page, 'Add tree').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Use my location').scrollIntoViewIfNeeded();
    await captureScreen(page, 'tree-form-location-denied');
  });
});

test.describe('without a maps key', () => {
  test.use({ devSettings: { isMapsKeyMissing: true } });

  test('map and form', async ({ page, account }) => {
    await signIn(page, account);
    await openTab(page, 'Map');
    await captureScreen(page, 'map-without-key');
    await getButton(page, 'Open the tree list').click();
    await fillTreeForm(page, { tag: 'T-001' });
    await captureScreen(page, 'tree-form-without-map');
  });
});
