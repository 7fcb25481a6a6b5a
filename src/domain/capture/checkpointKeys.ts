type CheckpointPart = 'summary' | 'bark' | 'surroundings' | 'worldMap';

/** Returns the keys of the files of a draft's unfinished LiDAR scan. They are never uploaded. */
export function getCheckpointKeys(assessmentId: string): Record<CheckpointPart, string> {
  return {
    summary: `${assessmentId}.lidar-summary`,
    bark: `${assessmentId}.lidar-bark`,
    surroundings: `${assessmentId}.lidar-surroundings`,
    worldMap: `${assessmentId}.lidar-world-map`,
  };
}

export function listCheckpointKeys(assessmentId: string): string[] {
  return Object.values(getCheckpointKeys(assessmentId));
}

/** Returns the key of the file with an unfinished photo set's scale. It is never uploaded. */
export function getPendingScaleKey(scanId: string): string {
  return `${scanId}.photo-scale`;
}
