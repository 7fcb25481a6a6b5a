import { useQuery } from '@tanstack/react-query';

import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';
import { getSyncActivity, type SyncActivity } from '@/services/sync/syncActivity';

import { useSession } from './useSession';

export function useSyncActivity(): SyncActivity {
  const { store, sync } = useSession();
  const getActivity = (): SyncActivity => getSyncActivity(store.database, sync.state.getState());
  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['sync', 'activity'],
    queryFn: getActivity,
    initialData: getActivity,
  }).data;
}
