import type { ScanModel } from '@/domain/pointCloud/types';
import { loadScanModel } from '@/services/scans/loadScanModel';

import { useSession } from './useSession';
import { useTaskQuery, type TaskQueryResult } from './useTaskQuery';

/** A model takes megabytes, so it is kept only long enough to move between wizard steps. */
const CACHE_TIME_MS = 60_000;

/**
 * Loads a stored scan. Idle while `scanId` is undefined. The error is a `FileUnavailableError`
 * when the file is neither on this device nor reachable.
 */
export function useScanModel(scanId: string | undefined): TaskQueryResult<ScanModel> {
  const { files } = useSession();
  return useTaskQuery({
    queryKey: ['scanModels', scanId],
    run: scanId ? (options) => loadScanModel(files, scanId, options) : undefined,
    cacheTimeMs: CACHE_TIME_MS,
  });
}
