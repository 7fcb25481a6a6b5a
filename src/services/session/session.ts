import type { QueryClient } from '@tanstack/react-query';

import type { AuthSession } from '@/domain/records';
import { ApiClient } from '@/services/api/apiClient';
import type { Environment } from '@/services/environment';
import { FileStore } from '@/services/files/fileStore';
import { startFileCleanup } from '@/services/files/unusedFiles';
import { openLocalStore, type LocalStore } from '@/services/storage/localStore';
import { SyncEngine } from '@/services/sync/syncEngine';

import { DraftStore } from './draftStore';
import {
  createQueryClient,
  invalidateQueriesOnChange,
  retryDownloadsAfterSync,
} from './queryClient';

/** Everything that belongs to the signed-in user. No part is shared with another user. */
export interface Session {
  userId: string;
  store: LocalStore;
  files: FileStore;
  api: ApiClient;
  sync: SyncEngine;
  draft: DraftStore;
  queryClient: QueryClient;
}

/** Opens the user's local data. It makes no request until `sync` is started. */
export async function openSession(
  environment: Environment,
  { token, user }: AuthSession,
): Promise<Session> {
  const store = await openLocalStore(environment, user);
  const { database } = store;
  const api = new ApiClient(environment, token);
  const files = new FileStore(environment.files, api, user.id);
  const sync = new SyncEngine(environment, { database, files, api }, token);
  const queryClient = createQueryClient();
  invalidateQueriesOnChange(queryClient, database, sync);
  retryDownloadsAfterSync(queryClient, sync);
  await startFileCleanup(database, files);
  return { userId: user.id, store, files, api, sync, draft: new DraftStore(store), queryClient };
}

/** Stops syncing and waits for the writes in progress. The store stays readable. */
export async function stopSession({ sync, store }: Session): Promise<void> {
  await sync.stop();
  await store.database.mutex.waitUntilIdle();
}
