import { extent, least, max } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { computePlanDistance, computePlanMean, groupByCell } from '@/domain/pointCloud/planGrid';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import type { PointCloud } from '@/domain/pointCloud/types';
import { computeMedian } from '@/domain/statistics';
import type { Vector3 } from '@/domain/vector3';

import type { SensorPose } from './depthFrame';

/** What one frame shows of the trunk. Positions are in plan view. */
export interface Sighting {
  sensorM: Point;
  /** The bark that faces the sensor. */
  barkM: Point;
  topZM: number;
  /** Null unless the frame shows the ground at the foot of that bark. */
  groundZM: number | null;
}

const SAMPLE_COUNT = 800;
const CELL_SIZE_M = 0.2;
/** Across one cell, a 40° slope rises less than this and a stem that leans 25° rises more. */
const MIN_UPRIGHT_RISE_M = 0.4;
/** An object to one side must be this much nearer, per metre of offset, to count as the trunk. */
const OFF_AXIS_PENALTY = 2;
/** Bark farther than this from all earlier bark belongs to another tree. */
const MAX_BARK_GAP_M = 1;
const STEM_RADIUS_M = 0.6;
const FOOT = { minDistanceM: 0.3, maxDistanceM: 1, maxDepthBehindBarkM: 0.3, minSampleCount: 5 };

function getZ(position: Vector3): number {
  return position[2];
}

function isCellUpright(cell: Vector3[]): boolean {
  const [lowestZM = 0, highestZM = 0] = extent(cell, getZ);
  return highestZM - lowestZM >= MIN_UPRIGHT_RISE_M;
}

/** Returns a cost that is least for what is near and in the middle of the picture. */
function computeAimCost(point: Point, { positionM, forward }: SensorPose): number {
  const headingRad = Math.atan2(forward[1], forward[0]);
  const offAxisM =
    (point[1] - positionM[1]) * Math.cos(headingRad) -
    (point[0] - positionM[0]) * Math.sin(headingRad);
  return computePlanDistance(point, positionM) + OFF_AXIS_PENALTY * Math.abs(offAxisM);
}

/** Ground behind the trunk does not count, since it can be in view while the foot is not. */
function findGroundZ(levelPositions: Vector3[], barkM: Point, sensorM: Vector3): number | null {
  const maxSensorDistanceM = computePlanDistance(barkM, sensorM) + FOOT.maxDepthBehindBarkM;
  const footPositions = levelPositions.filter((position) => {
    const barkDistanceM = computePlanDistance(position, barkM);
    return (
      getZ(position) < getZ(sensorM) &&
      barkDistanceM >= FOOT.minDistanceM &&
      barkDistanceM <= FOOT.maxDistanceM &&
      computePlanDistance(position, sensorM) <= maxSensorDistanceM
    );
  });
  if (footPositions.length < FOOT.minSampleCount) return null;
  return computeMedian(footPositions.map(getZ)) ?? null;
}

/** Finds the trunk in one frame's `cloud`. The first sighting decides which trunk that is. */
export function findSighting(
  cloud: PointCloud,
  pose: SensorPose,
  earlierSightings: Sighting[],
): Sighting | null {
  const isOnSameTrunk = (point: Point): boolean =>
    earlierSightings.length === 0 ||
    earlierSightings.some((earlier) => computePlanDistance(earlier.barkM, point) <= MAX_BARK_GAP_M);

  const positions = samplePositions(cloud, SAMPLE_COUNT);
  const cells = [...groupByCell(positions, CELL_SIZE_M).values()];
  const barkCandidates = cells.filter(isCellUpright).map(computePlanMean).filter(isOnSameTrunk);
  const barkM = least(barkCandidates, (point) => computeAimCost(point, pose));
  if (!barkM) return null;

  const stemPositions = positions.filter(
    (position) => computePlanDistance(position, barkM) <= STEM_RADIUS_M,
  );
  const levelPositions = cells.filter((cell) => !isCellUpright(cell)).flat();
  return {
    sensorM: [pose.positionM[0], pose.positionM[1]],
    barkM,
    topZM: max(stemPositions, getZ) ?? 0,
    groundZM: findGroundZ(levelPositions, barkM, pose.positionM),
  };
}
