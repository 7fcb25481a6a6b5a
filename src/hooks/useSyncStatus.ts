import { useQuery } from '@tanstack/react-query';

import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';
import { getSyncStatus, type SyncStatus } from '@/services/sync/syncStatus';

import { useSession } from './useSession';

export function useSyncStatus(): SyncStatus {
  const { store, sync } = useSession();
  const getStatus = (): SyncStatus => getSyncStatus(store.database, sync.state.getState());
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['sync', 'status'],
    queryFn: getStatus,
    initialData: getStatus,
  }).data;
}
