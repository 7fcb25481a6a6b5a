import { least, min } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { convertToScenePosition, type PlaneFrame } from '@/domain/planeFrame';
import { computeMedian } from '@/domain/statistics';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { getPlaneZ, type Plane } from './fitPlane';
import { fitTrimmedPlane } from './fitTrimmedPlane';
import { getPointIndicesBetween } from './heightIndex';
import { GROUND } from './parameters';
import { computePlanDistance, getSectorIndex, groupByCell } from './planGrid';
import { getPosition, sampleIndices } from './samplePositions';
import type { IndexedCloud, StemNode } from './types';

const SAMPLE_COUNT = 12_000;

/** Returns the share of the directions from `center` in which there is one of `positions`. */
function computeSurroundFraction(positions: Vector3[], center: Vector3): number {
  const sectors = positions.map((position) => getSectorIndex(position, center, GROUND.sectorCount));
  return new Set(sectors).size / GROUND.sectorCount;
}

/** `clearFloors` are those that cannot be the cut-off foot of a buttress. */
function findGroundPlane(
  floors: Vector3[],
  clearFloors: Set<Vector3>,
  centerM: Vector3,
  innerRadiusM: number,
): Plane | null {
  for (const ringWidthM of GROUND.ringWidthsM) {
    const ring = floors.filter((floor) => {
      const distanceM = computePlanDistance(floor, centerM);
      return distanceM >= innerRadiusM && distanceM <= innerRadiusM + ringWidthM;
    });
    const soil = fitTrimmedPlane(ring, GROUND.toleranceM);
    const evidence = soil?.inliers.filter((floor) => clearFloors.has(floor)) ?? [];
    if (soil && computeSurroundFraction(evidence, centerM) >= GROUND.minSurroundFraction) {
      return soil.plane;
    }
  }
  return null;
}

export interface Ground {
  /** Null when the scan shows no ground round the stem, as after cutting a tree out. */
  groundPlane: Plane | null;
  /** True when most of that ground lies under plants, so that the plane may be too high. */
  isGroundOvergrown: boolean;
  lowestZM: number;
}

/** Finds the ground below `seed`, a ring of the stem. */
export function* findGround(scan: IndexedCloud, seed: StemNode): Task<Ground> {
  const { centerM } = seed;
  const lowestFirst = getPointIndicesBetween(scan, centerM[2] - GROUND.searchDepthM, centerM[2]);
  const innerRadiusM = seed.outerRadiusM + GROUND.flareMarginM;
  const radiusM = innerRadiusM + Math.max(...GROUND.ringWidthsM);
  const positions = sampleIndices(lowestFirst.length, SAMPLE_COUNT)
    .map((index) => getPosition(scan.cloud, lowestFirst[index]))
    .filter((position) => computePlanDistance(position, centerM) <= radiusM);
  yield 0.5;
  const cells = [...groupByCell(positions, GROUND.cellSizeM).values()];
  const floors = cells.map((cell) => least(cell, (position) => position[2]) ?? cell[0]);
  yield 0.8;
  const isNearStem = (floor: Vector3): boolean =>
    computePlanDistance(floor, centerM) <= GROUND.footRadiusFactor * innerRadiusM;
  // Each cell is ordered from the lowest layer up, so its middle point has the median height.
  const middles = cells.map((cell) => cell[Math.floor(cell.length / 2)]);
  const clearFloors = floors.filter(
    (floor, index) => middles[index][2] - floor[2] <= GROUND.toleranceM || !isNearStem(floor),
  );
  const groundPlane = findGroundPlane(floors, new Set(clearFloors), centerM, innerRadiusM);
  const coverHeightM =
    groundPlane &&
    computeMedian(
      middles.filter(isNearStem).map((middle) => middle[2] - getPlaneZ(groundPlane, middle)),
    );
  return {
    groundPlane,
    isGroundOvergrown: (coverHeightM ?? 0) > GROUND.clearanceM,
    lowestZM: min(floors.filter(isNearStem), (floor) => floor[2]) ?? centerM[2],
  };
}

/** Returns whether a ring of `radiusM` in `frame` dips into the ground, as uphill of a low cut. */
export function isRingBuried(
  { groundPlane }: IndexedCloud,
  frame: PlaneFrame,
  radiusM: number,
): boolean {
  if (!groundPlane) return false;
  const getClearance = (point: Point): number => {
    const position = convertToScenePosition(frame, point);
    return position[2] - getPlaneZ(groundPlane, position);
  };
  const centerM = getClearance([0, 0]);
  const dipM = Math.hypot(
    getClearance([radiusM, 0]) - centerM,
    getClearance([0, radiusM]) - centerM,
  );
  return centerM - dipM < GROUND.clearanceM;
}
