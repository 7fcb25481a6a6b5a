import { convertToDegrees, convertToRadians } from '@/domain/numbers';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import type { PointCloud } from '@/domain/pointCloud/types';
import { computeDotProduct, getVectorLength, subtractVectors } from '@/domain/vector3';

import { getSensorPose, unprojectFrame, type DepthFrame } from './depthFrame';
import { findSighting, type Sighting } from './findSighting';
import { VoxelGrid } from './voxelGrid';

export type FrameOutcome = 'fused' | 'crown' | 'noTrunk' | 'tooFast' | 'tooFar' | 'full';

const BARK_VOXEL_SIZE_M = 0.015;
const SURROUNDINGS_VOXEL_SIZE_M = 0.06;
/** At 32 bytes a voxel, the two grids take 29 MB together. */
const MAX_BARK_VOXEL_COUNT = 750_000;
const MAX_SURROUNDINGS_VOXEL_COUNT = 150_000;
/** The fine grid takes what is this near the sighted bark, which includes the buttresses. */
const BARK_ZONE_RADIUS_M = 0.9;
/** From farther away, the samples are too far apart to follow a flute. */
const MAX_BARK_DISTANCE_M = 2.5;
const MAX_SPEED_M_PER_S = 0.8;
const MAX_TURN_RATE_DEG_PER_S = 60;
/** A longer interval between two frames was a pause. */
const MAX_FRAME_INTERVAL_S = 1;
const MIN_CROWN_AIM_SINE = Math.sin(convertToRadians(30));

function isMovingTooFast(previousFrame: DepthFrame, frame: DepthFrame): boolean {
  const [start, end] = [getSensorPose(previousFrame), getSensorPose(frame)];
  const intervalS = frame.timeS - previousFrame.timeS;
  const distanceM = getVectorLength(subtractVectors(end.positionM, start.positionM));
  const turnRad = Math.acos(Math.min(1, computeDotProduct(start.forward, end.forward)));
  return (
    distanceM > MAX_SPEED_M_PER_S * intervalS ||
    convertToDegrees(turnRad) > MAX_TURN_RATE_DEG_PER_S * intervalS
  );
}

/** Fuses the frames of one walk: finely on the trunk, coarsely on the ground and in the crown. */
export class DepthFusion {
  readonly bark = new VoxelGrid(BARK_VOXEL_SIZE_M, MAX_BARK_VOXEL_COUNT);
  readonly surroundings = new VoxelGrid(SURROUNDINGS_VOXEL_SIZE_M, MAX_SURROUNDINGS_VOXEL_COUNT);
  private previousFrame: DepthFrame | null = null;

  constructor(
    readonly sightings: Sighting[] = [],
    public durationS = 0,
  ) {}

  get pointCount(): number {
    return this.bark.voxelCount + this.surroundings.voxelCount;
  }

  fuseFrame(frame: DepthFrame): FrameOutcome {
    const previousFrame = this.previousFrame ?? frame;
    this.previousFrame = frame;
    const intervalS = frame.timeS - previousFrame.timeS;
    if (intervalS <= MAX_FRAME_INTERVAL_S) this.durationS += intervalS;
    if (this.bark.isFull) return 'full';
    if (intervalS > 0 && isMovingTooFast(previousFrame, frame)) return 'tooFast';

    const pose = getSensorPose(frame);
    const cloud = unprojectFrame(frame);
    const sighting = findSighting(cloud, pose, this.sightings);
    if (sighting && computePlanDistance(sighting.sensorM, sighting.barkM) <= MAX_BARK_DISTANCE_M) {
      this.sightings.push(sighting);
      this.addPoints(cloud, sighting);
      return 'fused';
    }
    if (this.sightings.length > 0 && pose.forward[2] >= MIN_CROWN_AIM_SINE) {
      this.addPoints(cloud, null);
      return 'crown';
    }
    return sighting ? 'tooFar' : 'noTrunk';
  }

  private addPoints({ positions }: PointCloud, sighting: Sighting | null): void {
    const [barkX, barkY] = sighting?.barkM ?? [Infinity, Infinity];
    for (let index = 0; index < positions.length; index += 3) {
      const x = positions[index];
      const y = positions[index + 1];
      const squaredDistance = (x - barkX) * (x - barkX) + (y - barkY) * (y - barkY);
      const isNearBark = squaredDistance <= BARK_ZONE_RADIUS_M * BARK_ZONE_RADIUS_M;
      const grid = isNearBark ? this.bark : this.surroundings;
      grid.addSample(x, y, positions[index + 2]);
    }
  }
}
