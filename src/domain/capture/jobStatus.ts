import type { Scan, ScanJob } from '@/domain/records';

export type JobStatus =
  | 'unfinished'
  | 'waitingForSignal'
  | 'uploading'
  | 'uploadFailed'
  | Exclude<ScanJob['state'], 'waitingForFiles'>;

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  unfinished: 'Unfinished',
  waitingForSignal: 'Waiting for signal',
  uploading: 'Uploading',
  uploadFailed: 'Upload failed',
  queued: 'Queued',
  building: 'Building',
  ready: 'Ready',
  failed: 'Failed',
};

/**
 * Returns whether `scan` is a photo set or a LAZ file. Such a scan is never in an assessment's
 * `scanIds`: its model is stored as another scan once the user accepts it.
 */
export function isJobScan({ photoSet, sourceFileKey }: Scan): boolean {
  return photoSet !== null || sourceFileKey !== null;
}

export function getJobStatus({ photoSet, job, uploadState }: Scan, hasSignal: boolean): JobStatus {
  if (photoSet && !photoSet.scale) return 'unfinished';
  if (job?.state === 'ready' || job?.state === 'failed') return job.state;
  if (!hasSignal) return 'waitingForSignal';
  if (job?.state === 'queued' || job?.state === 'building') return job.state;
  return uploadState === 'failed' ? 'uploadFailed' : 'uploading';
}
