import { least, median, min } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { convertToScenePosition, type PlaneFrame } from '@/domain/planeFrame';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { fitPlane, getPlaneZ, type Plane } from './fitPlane';
import { getPointIndicesBetween } from './heightIndex';
import { GROUND } from './parameters';
import { computePlanDistance, groupByCell } from './planGrid';
import { getPosition, sampleIndices } from './samplePositions';
import type { IndexedCloud, StemNode } from './types';

const SAMPLE_COUNT = 12_000;
const SECTOR_COUNT = 24;
const TRIMMING_ROUND_COUNT = 6;
/** Residuals up to this multiple of their median are kept for the next fit. */
const TRIMMING_FACTOR = 1.5;

/** Fits a plane to the soil, dropping the cells of shrubs, roots and reflections round by round. */
function fitSoil(floors: Vector3[]): { plane: Plane; inliers: Vector3[] } | null {
  let plane = fitPlane(floors);
  for (let round = 0; plane && round < TRIMMING_ROUND_COUNT; round += 1) {
    const residualsM = computeResiduals(plane, floors);
    const limitM = Math.max(GROUND.toleranceM, TRIMMING_FACTOR * (median(residualsM) ?? 0));
    plane = fitPlane(floors.filter((_, index) => residualsM[index] <= limitM));
  }
  if (!plane) return null;
  const residualsM = computeResiduals(plane, floors);
  return { plane, inliers: floors.filter((_, index) => residualsM[index] <= GROUND.toleranceM) };
}

function computeResiduals(plane: Plane, positions: Vector3[]): number[] {
  return positions.map((position) => Math.abs(position[2] - getPlaneZ(plane, position)));
}

/** Returns the share of the directions from `center` in which there is one of `positions`. */
function computeSurroundFraction(positions: Vector3[], center: Vector3): number {
  const sectors = positions.map(([x, y]) =>
    Math.floor((Math.atan2(y - center[1], x - center[0]) / (2 * Math.PI)) * SECTOR_COUNT),
  );
  return new Set(sectors).size / SECTOR_COUNT;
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
    const soil = fitSoil(ring);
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
  const clearFloors = floors.filter((floor, index) => {
    const medianZM = cells[index][Math.floor(cells[index].length / 2)][2];
    return medianZM - floor[2] <= GROUND.toleranceM || !isNearStem(floor);
  });
  return {
    groundPlane: findGroundPlane(floors, new Set(clearFloors), centerM, innerRadiusM),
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
