import type { KeyValueStorage } from '@/services/storage/collection';

/** Returns the part of AsyncStorage that the app uses, on `entries`, for Jest and Node. */
export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
