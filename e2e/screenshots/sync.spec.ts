import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import { getKeyPrefix } from '@/services/storage/database';
import { openLocalStore, type LocalStore } from '@/services/storage/localStore';
import { createTestAssessment, createTestTree } from '@/testing/records';
import { createTestEnvironment } from '@/testing/testSession';
import { FILES_CACHE_NAME } from '@dev/standIns/files/browserFiles';
import { createMemoryStorage } from '@dev/standIns/memoryStorage';

import { signIn } from '../steps/accounts';
import { getButton, getVisibleText, pressDevControls } from '../steps/controls';
import { getSyncPill, pushTreeFromOtherDevice } from '../steps/sync';
import { expect, test, type Account } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** Leaves on the phone what `edit` writes, as an earlier session of the account would have. */
async function seedPhone(
  page: Page,
  { user }: Account,
  edit: (store: LocalStore) => Promise<void>,
) {
  const entries = new Map<string, string>();
  const environment = createTestEnvironment({ storage: createMemoryStorage(entries) });
  await edit(await openLocalStore(environment, user));
  await page.evaluate((items) => Object.assign(localStorage, items), Object.fromEntries(entries));
}

function createLime({ user }: Account) {
  return createTestTree({ ownerId: user.id, tag: 'ABBEY-PARK-NORTH-0014' });
}

test('sync: offline, unreachable and synced', async ({ page, account }) => {
  const lime = createLime(account);
  await seedPhone(page, account, async (store) => {
    await store.saveTrees([lime]);
    await store.saveAssessment(createTestAssessment({ treeId: lime.id, ownerId: lime.ownerId }));
    await store.updateProfile({ defaultWindSpeed: 28 });
  });
  await page.route('**/sync/push', (route) => route.abort());
  await signIn(page, account);
  await getSyncPill(page, 'Not synced').click();
  await captureScreen(page, 'sync-unreachable');

  await pressDevControls(page, 'Airplane mode');
  await captureScreen(page, 'sync-offline');

  await page.unrouteAll();
  await pressDevControls(page, 'Airplane mode');
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await captureScreen(page, 'sync-synced');
});

test('sync: refused, rescued and conflicting work', async ({ page, account }) => {
  const lime = createLime(account);
  const oak = createTestTree({ ownerId: lime.ownerId, tag: 'T-002', speciesName: 'English oak' });
  const assessment = createTestAssessment({ treeId: oak.id, ownerId: oak.ownerId });
  await pushTreeFromOtherDevice(account, createLime(account));
  await seedPhone(page, account, async (store) => {
    await store.saveTrees([lime]);
    await store.database.rescued.write([{ id: assessment.id, assessment, tree: oak, scans: [] }]);
    await store.database.notices.write([
      { kind: 'keptAsCopy', recordId: lime.id, treeId: lime.id },
    ]);
  });
  await signIn(page, account);
  await expect(getSyncPill(page, '3 to check')).toBeVisible();
  await captureScreen(page, 'sync-pill');
  await getSyncPill(page, '3 to check').click();
  await captureScreen(page, 'sync-problems');

  await getButton(page, 'Rename').click();
  await getButton(page, 'Save tag').click();
  await captureScreen(page, 'sync-rename');
  await getButton(page, 'Close').click();

  await getButton(page, 'Dismiss').hover();
  await captureScreen(page, 'sync-problems-end');

  await getButton(page, 'Save').click();
  await getButton(page, 'Save tree').hover();
  await captureScreen(page, 'sync-save-rescued');
});

test('sync: damaged and invalid records', async ({ page, account }) => {
  const lime = createLime(account);
  await seedPhone(page, account, async (store) => {
    await store.saveTrees([lime]);
    await store.saveAssessment(createTestAssessment({ treeId: lime.id, state: 'final' }));
  });
  const damagedKey = getKeyPrefix(account.user.id, 'trees') + createTestTree().id;
  await page.evaluate((key) => localStorage.setItem(key, '{'), damagedKey);
  await signIn(page, account);
  await getSyncPill(page, '2 to check').click();
  await captureScreen(page, 'sync-damaged');

  await getButton(page, 'Discard').click();
  await captureScreen(page, 'sync-damaged-confirm');
});

test('sync: a large backlog', async ({ page, account }) => {
  const trees = range(1250).map((index) => createTestTree({ tag: `T-${index}` }));
  await seedPhone(page, account, (store) => store.saveTrees(trees));
  await page.route('**/sync/push', () => undefined);
  await signIn(page, account);
  await getSyncPill(page, 'Syncing').click();
  await getVisibleText(page, 'Your records').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-backlog');
});

test('sync: uploads', async ({ page, account }) => {
  const lime = createLime(account);
  const uploads = [
    { fileKey: 'scan.ply', treeId: lime.id, failedAttemptCount: 0 },
    { fileKey: 'tomogram.csv', treeId: lime.id, failedAttemptCount: 2 },
    { fileKey: 'crown.jpg', treeId: lime.id, failedAttemptCount: 0 },
    { fileKey: 'base.jpg', treeId: lime.id, failedAttemptCount: 6 },
  ];
  await seedPhone(page, account, async (store) => {
    await store.saveTrees([lime]);
    await store.database.uploads.write(uploads);
  });
  await page.evaluate(
    async ({ cacheName, paths }) => {
      const cache = await caches.open(cacheName);
      for (const path of paths) await cache.put(path, new Response(new Uint8Array(5_000_000)));
    },
    {
      cacheName: FILES_CACHE_NAME,
      paths: uploads.map(({ fileKey }) => `/${account.user.id}/${fileKey}`),
    },
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 250_000,
  });

  await signIn(page, account);
  await getSyncPill(page, '1 to check').click();
  await expect(getVisibleText(page, /^[2-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'sync-uploads');
});
