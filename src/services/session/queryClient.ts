import { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/services/storage/database';

/**
 * For queries that read the store, whose keys start with the table's name. They are dropped when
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

export function invalidateQueriesOnChange(queryClient: QueryClient, database: Database): void {
  const createInvalidator = (table: string) => (): void =>
    void queryClient.invalidateQueries({ queryKey: [table] });

  database.trees.changes.subscribe(createInvalidator('trees'));
  database.assessments.summaries.changes.subscribe(createInvalidator('trees'));
  database.assessments.summaries.changes.subscribe(createInvalidator('assessments'));
  database.assessments.writes.subscribe(createInvalidator('assessments'));
  database.scans.changes.subscribe(createInvalidator('scans'));
  database.uploads.changes.subscribe(createInvalidator('scans'));
}
