import { TaskCancelledError, type TaskOptions } from '@/domain/task';

const REPORT_INTERVAL_MS = 40;

/**
 * The counterpart of `runTask` for asynchronous work. Awaiting a promise or JSZip only runs
 * microtasks in React Native, so the returned function also lets input events through. It rejects
 * with `TaskCancelledError` once `signal` is aborted.
 */
export function createProgressReporter({
  signal,
  onProgress,
}: TaskOptions): (progress: number) => Promise<void> {
  let nextReportTimeMs = 0;
  return async (progress) => {
    if (Date.now() >= nextReportTimeMs) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextReportTimeMs = Date.now() + REPORT_INTERVAL_MS;
    }
    if (signal?.aborted) throw new TaskCancelledError();
  };
}
