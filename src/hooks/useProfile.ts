import { useSyncExternalStore } from 'react';

import type { User } from '@/domain/records';

import { useSession } from './useSession';

export function useProfile(): User {
  const { store } = useSession();
  return useSyncExternalStore(store.database.users.changes.subscribe, () => store.getProfile());
}
