import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getJobStatus, type JobStatus } from '@/domain/capture/jobStatus';
import { listScanSourceKeys } from '@/domain/fileKeys';
import type { Scan } from '@/domain/records';
import { listJobScans } from '@/services/capture/jobScans';
import { STORE_QUERY_OPTIONS } from '@/services/session/queryClient';

import { useDraft } from './useDraft';
import { useSession } from './useSession';
import { useSyncStatus } from './useSyncStatus';

export interface JobScan {
  scan: Scan;
  status: JobStatus;
}

/** Returns the photo sets and LAZ files of the draft's tree whose models have not been accepted. */
export function useJobScans(): JobScan[] {
  const { store } = useSession();
  const { treeId } = useDraft().assessment;
  const { isOnline, kind } = useSyncStatus();
  const listScans = (): Scan[] => listJobScans(store, treeId);
  const { data: scans } = useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['scans', 'jobs', treeId],
    queryFn: listScans,
    initialData: listScans,
  });
  const hasSignal = isOnline && kind !== 'failing';
  return scans.map((scan) => ({ scan, status: getJobStatus(scan, hasSignal) }));
}

/** Returns the fraction of the scan's files that has been uploaded. */
export function useScanUploadProgress(scan: Scan): number {
  const { store, sync } = useSession();
  const fileKeys = listScanSourceKeys(scan);
  return useStore(sync.uploader.activeUpload, (upload) => {
    if (scan.uploadState === 'local') return 0;
    const sentCount = fileKeys.filter((fileKey) => !store.database.uploads.has(fileKey)).length;
    const activeProgress = upload && fileKeys.includes(upload.fileKey) ? upload.progress : 0;
    return Math.min(1, (sentCount + activeProgress) / fileKeys.length);
  });
}
