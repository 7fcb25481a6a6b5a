import { useQuery, type DefinedUseQueryResult } from '@tanstack/react-query';

import type { Scan } from '@/domain/records';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';
import { getUploadState } from '@/services/sync/uploader';

import { useSession } from './useSession';

/** `data` is null if `scanId` is undefined or the scan's record is not on this device. */
export function useScan(scanId: string | undefined): DefinedUseQueryResult<Scan | null> {
  const { store } = useSession();

  function getScan(): Scan | null {
    const scan = scanId ? store.getScan(scanId) : null;
    return scan && { ...scan, uploadState: getUploadState(store.database, scan) };
  }

  return useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['scans', scanId],
    queryFn: getScan,
    initialData: getScan,
  });
}
