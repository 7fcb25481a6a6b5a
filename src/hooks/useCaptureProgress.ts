import type { StepProgress } from '@/domain/assessment/wizardProgress';
import { JOB_STATUS_LABELS } from '@/domain/capture/jobStatus';

import { useJobScans } from './useJobScans';
import { useUnfinishedLidarScan } from './useLidarCheckpoint';

/** Returns the Geometry scan step's progress while a capture awaits acceptance, or else null. */
export function useCaptureProgress(): StepProgress | null {
  const lidarScan = useUnfinishedLidarScan();
  const jobScan = useJobScans().at(0);
  if (lidarScan) return { state: 'inProgress', summary: 'LiDAR · Unfinished' };
  if (!jobScan) return null;
  const subject = jobScan.scan.photoSet ? 'Photos' : 'LAZ file';
  return { state: 'inProgress', summary: `${subject} · ${JOB_STATUS_LABELS[jobScan.status]}` };
}
