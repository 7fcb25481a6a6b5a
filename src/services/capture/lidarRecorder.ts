import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  DepthScannerAdapter,
  DepthSession,
} from '@/adapters/depthScanner/depthScannerAdapter';
import { computeCoverage, findBaseZ, findTrunkCenter } from '@/domain/capture/coverage';
import type { DepthFrame } from '@/domain/capture/depthFrame';
import { DepthFusion } from '@/domain/capture/depthFusion';
import type { LidarStatus } from '@/domain/capture/lidarGuidance';
import type { Point } from '@/domain/geometry/types';
import type { TaskOptions } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { Mutex } from '@/services/mutex';

import type { LidarCheckpoint } from './lidarCheckpoint';

interface FusionProgress extends Pick<LidarStatus, 'coverage'> {
  barkVoxelCount: number;
  surroundingsVoxelCount: number;
  durationS: number;
  trunkBaseM: Vector3;
  /** Where the trunk was last seen from. */
  sensorM: Point;
}

export interface RecorderState extends LidarStatus, FusionProgress {
  hasSaveFailed: boolean;
}

/** Process termination loses at most this much of a walk. */
const CHECKPOINT_INTERVAL_S = 5;

function getProgress({ bark, surroundings, sightings, durationS }: DepthFusion): FusionProgress {
  return {
    coverage: computeCoverage(sightings),
    barkVoxelCount: bark.voxelCount,
    surroundingsVoxelCount: surroundings.voxelCount,
    durationS,
    trunkBaseM: [...findTrunkCenter(sightings), findBaseZ(sightings) ?? 0],
    sensorM: sightings.at(-1)?.sensorM ?? [0, 0],
  };
}

/** Feeds a depth session's frames to a fusion, and keeps that saved. */
export class LidarRecorder {
  readonly state: StoreApi<RecorderState>;
  private readonly mutex = new Mutex();
  private depthSession: DepthSession | null = null;
  private hasUnsavedFrames = false;
  private lastCheckpointTimeS = -Infinity;

  constructor(
    private readonly checkpoint: LidarCheckpoint,
    readonly fusion: DepthFusion,
    private worldMap: Uint8Array | null,
  ) {
    this.state = createStore<RecorderState>(() => ({
      ...getProgress(fusion),
      phase: worldMap ? 'paused' : 'ready',
      trackingState: 'initialising',
      frameOutcome: 'fused',
      hasSaveFailed: false,
    }));
  }

  /** Starts tracking. Returns a function that saves the points and stops it. */
  connectScanner(scanner: DepthScannerAdapter): () => void {
    const depthSession = scanner.startSession({
      worldMap: this.worldMap,
      onFrame: (frame) => this.handleFrame(frame),
      onTrackingChange: (trackingState) => this.state.setState({ trackingState }),
    });
    this.depthSession = depthSession;
    return () => {
      void this.pauseScan();
      depthSession.stop();
    };
  }

  resumeScan(): void {
    this.state.setState({ phase: 'scanning' });
  }

  /** Tracking continues, so that the origin holds. Resolves with whether every point is saved. */
  pauseScan(): Promise<boolean> {
    if (this.state.getState().phase === 'scanning') this.state.setState({ phase: 'paused' });
    return this.saveCheckpoint();
  }

  private handleFrame(frame: DepthFrame): void {
    if (this.state.getState().phase !== 'scanning') return;
    const frameOutcome = this.fusion.fuseFrame(frame);
    this.state.setState({ ...getProgress(this.fusion), frameOutcome });
    if (this.fusion.pointCount === 0) return;

    this.hasUnsavedFrames = true;
    if (frame.timeS - this.lastCheckpointTimeS < CHECKPOINT_INTERVAL_S) return;
    this.lastCheckpointTimeS = frame.timeS;
    void this.saveCheckpoint();
  }

  private saveCheckpoint(): Promise<boolean> {
    // The points do not wait for the map, which ARKit may not deliver while the app is suspending.
    if (this.hasUnsavedFrames) this.saveWorldMap().catch(() => this.reportSaveFailure());
    return this.mutex.runExclusive(async () => {
      if (!this.hasUnsavedFrames) return true;
      this.hasUnsavedFrames = false;
      try {
        await this.checkpoint.writeFusion(this.fusion);
      } catch {
        this.reportSaveFailure();
        return false;
      }
      this.state.setState({ hasSaveFailed: false });
      return true;
    });
  }

  /** A map that is exported while tracking is lost can have a different origin. */
  private async saveWorldMap(): Promise<void> {
    if (this.state.getState().trackingState !== 'normal') return;
    const worldMap = await this.depthSession?.exportWorldMap();
    if (!worldMap) return;
    this.worldMap = worldMap;
    await this.mutex.runExclusive(() => this.checkpoint.writeWorldMap(worldMap));
  }

  private reportSaveFailure(): void {
    this.hasUnsavedFrames = true;
    this.state.setState({ hasSaveFailed: true });
  }
}

/** Continues the scan in `checkpoint` if that is possible, and otherwise starts a new one. */
export async function openLidarRecorder(
  checkpoint: LidarCheckpoint,
  options: TaskOptions = {},
): Promise<LidarRecorder> {
  const summary = await checkpoint.readSummary();
  if (summary && (await checkpoint.hasWorldMap())) {
    const fusion = await checkpoint.readFusion(summary, options);
    return new LidarRecorder(checkpoint, fusion, await checkpoint.readWorldMap());
  }
  await checkpoint.deleteFiles();
  return new LidarRecorder(checkpoint, new DepthFusion(), null);
}
