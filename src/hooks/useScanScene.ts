import { getScanFileKey } from '@/domain/fileKeys';
import type { ScanModel } from '@/domain/pointCloud/types';
import type { Scan } from '@/domain/records';
import { runTask } from '@/domain/task';
import { prepareScene, type ViewerScene } from '@/domain/viewer/prepareScene';
import { FileUnavailableError } from '@/services/files/fileStore';

import { useScan } from './useScan';
import { useScanModel } from './useScanModel';
import { useSession } from './useSession';
import { useTaskQuery } from './useTaskQuery';

export interface LoadedScan {
  record: Scan;
  model: ScanModel;
}

export type ScanProblem = 'unavailable' | 'unreadable';

type ScanSceneState =
  | { status: 'ready'; scene: ViewerScene; scan: LoadedScan }
  | { status: 'loading'; progress: number; isDownloading: boolean }
  | { status: 'blocked'; problem: ScanProblem; retry?: () => void };

const MODEL_PROGRESS_SHARE = 0.85;

/** Loads a scan and prepares it for display. The scene is released on unmount. */
export function useScanScene(scanId: string): ScanSceneState {
  const { files } = useSession();
  const { data: record } = useScan(scanId);
  const { data: wasFileLocal } = useTaskQuery({
    queryKey: ['localScanFiles', scanId],
    run: record ? () => files.hasLocalFile(getScanFileKey(scanId)) : undefined,
  });
  const modelQuery = useScanModel(record?.id);
  const model = modelQuery.data;
  const sceneQuery = useTaskQuery({
    queryKey: ['viewerScenes', scanId],
    run: model && ((options) => runTask(prepareScene(model), options)),
  });

  if (!record) return { status: 'blocked', problem: 'unavailable' };
  const failedQuery = [modelQuery, sceneQuery].find(({ isError }) => isError);
  if (failedQuery) {
    const problem =
      failedQuery.error instanceof FileUnavailableError ? 'unavailable' : 'unreadable';
    return { status: 'blocked', problem, retry: failedQuery.refetch };
  }
  if (model && sceneQuery.data) {
    return { status: 'ready', scene: sceneQuery.data, scan: { record, model } };
  }
  return {
    status: 'loading',
    progress:
      MODEL_PROGRESS_SHARE * modelQuery.progress + (1 - MODEL_PROGRESS_SHARE) * sceneQuery.progress,
    isDownloading: wasFileLocal === false && !model,
  };
}
