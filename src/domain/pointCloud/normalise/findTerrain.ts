import { greatest, min, sum } from 'd3-array';

import { TERRAIN } from '@/domain/pointCloud/parameters';
import {
  findConnectedComponents,
  getNeighbourKeys,
  groupByCell,
} from '@/domain/pointCloud/planGrid';
import { computeMedian, computeQuantile } from '@/domain/statistics';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

/** A column of the scan that stands on the ground, or holds the foot of a cut-out tree. */
export interface TerrainCell {
  /** Right to a few decimetres, which is enough to look for trunks. */
  floorZM: number;
  positions: Vector3[];
}

function findLowZ(positions: Vector3[]): number {
  const levelsM = positions.map((position) => position[2]);
  return computeQuantile(levelsM, TERRAIN.lowOutlierFraction) ?? 0;
}

/**
 * Finds the continuous surface that holds the scan's lowest points, and any others at its level.
 * The underside of a crown is a surface too, but a step separates it from the ground.
 */
export function* findTerrain(positions: Vector3[]): Task<TerrainCell[]> {
  const lowZM = findLowZ(positions);
  yield 0;
  const cells = new Map<number, TerrainCell>();
  for (const [key, cellPositions] of groupByCell(positions, TERRAIN.cellSizeM)) {
    yield 0.5;
    cells.set(key, { floorZM: findLowZ(cellPositions), positions: cellPositions });
  }
  const getFloorZ = (key: number): number => cells.get(key)?.floorZM ?? NaN;
  const getPositions = (key: number): Vector3[] => cells.get(key)?.positions ?? [];
  const surfaces = findConnectedComponents(cells.keys(), (key) =>
    getNeighbourKeys(key).filter(
      (neighbourKey) => Math.abs(getFloorZ(neighbourKey) - getFloorZ(key)) <= TERRAIN.maxStepM,
    ),
  );
  yield 0.8;
  const countLowPoints = (key: number): number =>
    getPositions(key).filter((position) => position[2] <= lowZM).length;
  const getLowestZ = (keys: number[]): number => min(keys, getFloorZ) ?? 0;
  const groundZM = getLowestZ(greatest(surfaces, (keys) => sum(keys, countLowPoints)) ?? []);
  const groundKeys = new Set(
    surfaces
      .filter((keys) => Math.abs(getLowestZ(keys) - groundZM) <= TERRAIN.maxLevelDifferenceM)
      .flat(),
  );

  // The median also gives a floor to a cell that has outliers, or that a leaning stem overhangs.
  return [...cells.keys()].flatMap((key) => {
    const floorZM = computeMedian(
      getNeighbourKeys(key)
        .filter((other) => groundKeys.has(other))
        .map(getFloorZ),
    );
    return floorZM === undefined ? [] : { floorZM, positions: getPositions(key) };
  });
}
