import { QueryClient } from '@tanstack/react-query';

import { FileUnavailableError } from '@/services/files/fileStore';
import type { Database } from '@/services/storage/database';
import type { SyncEngine } from '@/services/sync/syncEngine';

/**
 * For queries that read the store, whose keys start with their subject. They are dropped when
 * unused, so a screen never mounts with data from before an edit.
 */
export const STORE_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** Queries and mutations run offline too: most read the store, and the rest report `cantConnect`. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A cached mutation would keep its variables, such as a password, in memory.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateQueriesOnChange(
  queryClient: QueryClient,
  { trees, assessments, scans, queue, uploads, rescued, notices, cursor }: Database,
  sync: SyncEngine,
): void {
  function createInvalidator(...subjects: string[]): () => void {
    return () => {
      for (const subject of subjects) void queryClient.invalidateQueries({ queryKey: [subject] });
    };
  }

  trees.changes.subscribe(createInvalidator('trees', 'sync'));
  assessments.summaries.changes.subscribe(createInvalidator('trees', 'assessments', 'sync'));
  assessments.writes.subscribe(createInvalidator('assessments'));
  scans.changes.subscribe(createInvalidator('scans', 'sync'));
  uploads.changes.subscribe(createInvalidator('scans', 'sync'));
  queue.changes.subscribe(createInvalidator('sync'));
  rescued.changes.subscribe(createInvalidator('sync'));
  notices.changes.subscribe(createInvalidator('sync'));
  cursor.changes.subscribe(createInvalidator('sync'));
  sync.state.subscribe(createInvalidator('sync'));
}

/** After a successful sync the server is reachable, and may have received the missing files. */
export function retryDownloadsAfterSync(queryClient: QueryClient, sync: SyncEngine): void {
  sync.state.subscribe((state, previousState) => {
    if (state.lastSyncedAt === previousState.lastSyncedAt) return;
    void queryClient.invalidateQueries({
      predicate: (query) => query.state.error instanceof FileUnavailableError,
    });
  });
}
