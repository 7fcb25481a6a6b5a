import { previewStoredScan, type ScanPreview } from '@/domain/scan/previews';
import { runTask } from '@/domain/task';
import { FileUnavailableError } from '@/services/files/fileStore';

import { useScanModel } from './useScanModel';
import { useTaskQuery } from './useTaskQuery';

const LOADING_PROGRESS_SHARE = 0.8;

interface ScanPreviewQuery {
  preview: ScanPreview | undefined;
  progress: number;
  /** `unavailable`: the file is neither on this device nor reachable. */
  failure: 'unavailable' | 'unreadable' | null;
  retry(): void;
}

/** Loads a stored scan, then measures and sketches it. */
export function useScanPreview(scanId: string): ScanPreviewQuery {
  const modelQuery = useScanModel(scanId);
  const model = modelQuery.data;
  const previewQuery = useTaskQuery({
    queryKey: ['scanPreviews', scanId],
    run: model && ((options) => runTask(previewStoredScan(model), options)),
  });
  const activeQuery = model ? previewQuery : modelQuery;
  const failure = activeQuery.error instanceof FileUnavailableError ? 'unavailable' : 'unreadable';
  return {
    preview: previewQuery.data,
    progress:
      modelQuery.progress * LOADING_PROGRESS_SHARE +
      previewQuery.progress * (1 - LOADING_PROGRESS_SHARE),
    failure: activeQuery.isError ? failure : null,
    retry: () => void activeQuery.refetch(),
  };
}
