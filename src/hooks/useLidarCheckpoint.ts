import { useQuery } from '@tanstack/react-query';

import { computeCoverage, type Coverage } from '@/domain/capture/coverage';
import { LidarCheckpoint, type CheckpointSummary } from '@/services/capture/lidarCheckpoint';

import { useDraft } from './useDraft';
import { useSession } from './useSession';

export interface UnfinishedLidarScan extends Pick<CheckpointSummary, 'capturedAt' | 'pointCount'> {
  coverage: Coverage;
  canContinue: boolean;
}

export function useLidarCheckpoint(): LidarCheckpoint {
  const session = useSession();
  const assessmentId = useDraft().assessment.id;
  return new LidarCheckpoint(session, assessmentId);
}

/** Returns the draft's LiDAR scan that has not been accepted yet, or null. */
export function useUnfinishedLidarScan(): UnfinishedLidarScan | null {
  const checkpoint = useLidarCheckpoint();

  async function readScan(): Promise<UnfinishedLidarScan | null> {
    const summary = await checkpoint.readSummary();
    if (!summary) return null;
    const { capturedAt, pointCount, sightings } = summary;
    const canContinue = await checkpoint.hasWorldMap();
    return { capturedAt, pointCount, canContinue, coverage: computeCoverage(sightings) };
  }

  return useQuery({ queryKey: checkpoint.queryKey, queryFn: readScan }).data ?? null;
}
