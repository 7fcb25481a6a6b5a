import type { User } from '@/domain/records';

import { Collection, type KeyValueStorage } from './collection';
import { CURSOR_ID, getKeyPrefix, ROOT_KEY_PREFIX } from './database';

/** The remembered instrument, the clinometer's zero and the species table belong to no user. */
const DEVICE_KEY_PREFIX = 'device/';
const USER_KEY_PATTERN = new RegExp(`^${ROOT_KEY_PREFIX}([0-9a-f-]{36}):`);

/** An account that has data on this device. */
export interface StoredAccount {
  userId: string;
  /** Null if the profile was never pulled. */
  email: string | null;
  treeCount: number;
  /** The records and files that exist only on this device. */
  unsyncedCount: number;
}

function parseUserId(storageKey: string): string | undefined {
  return USER_KEY_PATTERN.exec(storageKey)?.[1];
}

async function readStoredAccount(
  storage: KeyValueStorage,
  storageKeys: readonly string[],
  userId: string,
): Promise<StoredAccount> {
  function countValues(collectionName: string): number {
    const keyPrefix = getKeyPrefix(userId, collectionName);
    return storageKeys.filter((key) => key.startsWith(keyPrefix)).length;
  }

  const users = new Collection<User>(storage, getKeyPrefix(userId, 'users'), (user) => user.id);
  const [profile] = await users.read([userId]);
  return {
    userId,
    email: profile?.email ?? null,
    treeCount: countValues('trees'),
    unsyncedCount: countValues('queue') + countValues('uploads') + countValues('rescued'),
  };
}

/** Counts keys, so that no record but the profile is read. */
export async function listStoredAccounts(storage: KeyValueStorage): Promise<StoredAccount[]> {
  const storageKeys = await storage.getAllKeys();
  const userIds = new Set(storageKeys.flatMap((key) => parseUserId(key) ?? []));
  return Promise.all([...userIds].map((userId) => readStoredAccount(storage, storageKeys, userId)));
}

export async function deleteAccountKeys(storage: KeyValueStorage, userId: string): Promise<void> {
  // Without its cursor, an account whose removal was interrupted pulls every record again.
  await storage.multiRemove([getKeyPrefix(userId, 'cursor') + CURSOR_ID]);
  const storageKeys = await storage.getAllKeys();
  const userKeys = storageKeys.filter((key) => parseUserId(key) === userId);
  if (userKeys.length > 0) await storage.multiRemove(userKeys);
}

/** Removes the device's settings, unless a user still has data on this device. */
export async function deleteUnusedDeviceKeys(storage: KeyValueStorage): Promise<void> {
  const storageKeys = await storage.getAllKeys();
  const hasUserData = storageKeys.some((key) => USER_KEY_PATTERN.test(key));
  const deviceKeys = storageKeys.filter((key) => key.startsWith(DEVICE_KEY_PREFIX));
  if (!hasUserData && deviceKeys.length > 0) await storage.multiRemove(deviceKeys);
}
