import { getCheckpointKeys, listCheckpointKeys } from '@/domain/capture/checkpointKeys';
import { DepthFusion } from '@/domain/capture/depthFusion';
import type { Sighting } from '@/domain/capture/findSighting';
import { convertRecordsToCloud } from '@/domain/capture/voxelGrid';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTask, type TaskOptions } from '@/domain/task';
import type { Session } from '@/services/session/session';

export interface CheckpointSummary {
  capturedAt: string;
  pointCount: number;
  durationS: number;
  sightings: Sighting[];
}

const GRID_NAMES = ['bark', 'surroundings'] as const;

/** The files that keep a draft's LiDAR scan on this device until the user accepts or discards it. */
export class LidarCheckpoint {
  /** Of the query that holds the summary. It is invalidated by each change. */
  readonly queryKey: string[];
  private readonly keys: ReturnType<typeof getCheckpointKeys>;

  constructor(
    private readonly session: Pick<Session, 'files' | 'queryClient'>,
    private readonly assessmentId: string,
  ) {
    this.queryKey = ['lidarCheckpoints', assessmentId];
    this.keys = getCheckpointKeys(assessmentId);
  }

  async readSummary(): Promise<CheckpointSummary | null> {
    const { files } = this.session;
    if (!(await files.hasLocalFile(this.keys.summary))) return null;
    return JSON.parse(await files.readText(this.keys.summary));
  }

  /** Without a world map, a new session has another origin and cannot add to the points. */
  hasWorldMap(): Promise<boolean> {
    return this.session.files.hasLocalFile(this.keys.worldMap);
  }

  readWorldMap(): Promise<Uint8Array> {
    return this.session.files.readBytes(this.keys.worldMap);
  }

  async readFusion(summary: CheckpointSummary, options: TaskOptions): Promise<DepthFusion> {
    const fusion = new DepthFusion(summary.sightings, summary.durationS);
    for (const gridName of GRID_NAMES) {
      await runTask(fusion[gridName].addRecords(await this.readRecords(gridName)), options);
    }
    return fusion;
  }

  async readCloud(options: TaskOptions): Promise<PointCloud> {
    const recordSets = await Promise.all(GRID_NAMES.map((gridName) => this.readRecords(gridName)));
    return runTask(convertRecordsToCloud(recordSets), options);
  }

  /** The summary is taken first and written last, so it never claims more than the points show. */
  async writeFusion(fusion: DepthFusion): Promise<void> {
    const { pointCount, durationS } = fusion;
    const summary: CheckpointSummary = {
      capturedAt: new Date().toISOString(),
      pointCount,
      durationS,
      sightings: [...fusion.sightings],
    };
    for (const gridName of GRID_NAMES) {
      const bytes = new Uint8Array(fusion[gridName].getRecords().slice().buffer);
      await this.session.files.writeFile(this.keys[gridName], bytes);
    }
    await this.session.files.writeFile(this.keys.summary, JSON.stringify(summary));
    await this.invalidateQuery();
  }

  async writeWorldMap(worldMap: Uint8Array): Promise<void> {
    await this.session.files.writeFile(this.keys.worldMap, worldMap);
    await this.invalidateQuery();
  }

  async deleteFiles(): Promise<void> {
    await this.session.files.deleteLocalFiles(listCheckpointKeys(this.assessmentId));
    await this.invalidateQuery();
  }

  private async readRecords(gridName: (typeof GRID_NAMES)[number]): Promise<Float32Array> {
    const bytes = await this.session.files.readBytes(this.keys[gridName]);
    return new Float32Array(new Uint8Array(bytes).buffer);
  }

  private invalidateQuery(): Promise<void> {
    return this.session.queryClient.invalidateQueries({ queryKey: this.queryKey });
  }
}
