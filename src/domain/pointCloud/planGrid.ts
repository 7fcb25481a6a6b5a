import { max } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import type { Vector3 } from '@/domain/vector3';

/** A position whose x and y are used. */
type PlanPosition = Point | Vector3;

/** Keeps the keys of the cells near the origin within the engine's small integers. */
const KEYS_PER_COLUMN = 2 ** 14;
const NEIGHBOUR_KEY_OFFSETS = [-1, 0, 1].flatMap((column) =>
  [-1, 0, 1].map((row) => column * KEYS_PER_COLUMN + row),
);

export function computePlanDistance(first: PlanPosition, second: PlanPosition): number {
  const deltaX = first[0] - second[0];
  const deltaY = first[1] - second[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function computePlanMean(positions: PlanPosition[]): Point {
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < positions.length; index += 1) {
    sumX += positions[index][0];
    sumY += positions[index][1];
  }
  return [sumX / positions.length, sumY / positions.length];
}

export function computeOuterRadius(positions: PlanPosition[], center: PlanPosition): number {
  return max(positions, (position) => computePlanDistance(position, center)) ?? 0;
}

/** Returns in which of `sectorCount` equal sectors round `center` a position lies. */
export function getSectorIndex(
  position: PlanPosition,
  center: PlanPosition,
  sectorCount: number,
): number {
  const angleRad = Math.atan2(position[1] - center[1], position[0] - center[0]);
  return Math.floor((angleRad / (2 * Math.PI)) * sectorCount);
}

function getCellKey(position: PlanPosition, cellSize: number): number {
  return Math.floor(position[0] / cellSize) * KEYS_PER_COLUMN + Math.floor(position[1] / cellSize);
}

/** Returns the keys of a cell and the eight cells round it. */
export function getNeighbourKeys(key: number): number[] {
  return NEIGHBOUR_KEY_OFFSETS.map((offset) => key + offset);
}

/** Groups positions by their square cell in plan view. */
export function groupByCell<Position extends PlanPosition>(
  positions: Position[],
  cellSize: number,
): Map<number, Position[]> {
  const cells = new Map<number, Position[]>();
  for (let index = 0; index < positions.length; index += 1) {
    const key = getCellKey(positions[index], cellSize);
    const cell = cells.get(key);
    if (cell) cell.push(positions[index]);
    else cells.set(key, [positions[index]]);
  }
  return cells;
}

/** Returns a function that finds those of `points` within `radius` of a centre. */
export function createRadiusSearch<Position extends PlanPosition>(
  points: Position[],
  radius: number,
): (center: PlanPosition) => Position[] {
  const cells = groupByCell(points, radius);
  const radiusSquared = radius * radius;
  return (center) => {
    const centerX = center[0];
    const centerY = center[1];
    const centerKey = getCellKey(center, radius);
    const matches: Position[] = [];
    for (let neighbour = 0; neighbour < NEIGHBOUR_KEY_OFFSETS.length; neighbour += 1) {
      const cell = cells.get(centerKey + NEIGHBOUR_KEY_OFFSETS[neighbour]);
      for (let index = 0; cell && index < cell.length; index += 1) {
        const point = cell[index];
        const deltaX = point[0] - centerX;
        const deltaY = point[1] - centerY;
        if (deltaX * deltaX + deltaY * deltaY <= radiusSquared) matches.push(point);
      }
    }
    return matches;
  };
}

/** Returns the groups of `keys` that are connected through `getLinkedKeys`. */
export function findConnectedComponents(
  keys: Iterable<number>,
  getLinkedKeys: (key: number) => number[],
): number[][] {
  const unvisitedKeys = new Set(keys);
  const components: number[][] = [];
  for (const startKey of unvisitedKeys) {
    unvisitedKeys.delete(startKey);
    const component = [startKey];
    for (let index = 0; index < component.length; index += 1) {
      component.push(...getLinkedKeys(component[index]).filter((key) => unvisitedKeys.delete(key)));
    }
    components.push(component);
  }
  return components;
}

/** Groups positions that lie in touching cells. The largest cluster comes first. */
export function clusterPositions<Position extends PlanPosition>(
  positions: Position[],
  cellSize: number,
): Position[][] {
  const cells = groupByCell(positions, cellSize);
  return findConnectedComponents(cells.keys(), getNeighbourKeys)
    .map((keys) => keys.flatMap((key) => cells.get(key) ?? []))
    .sort((first, second) => second.length - first.length);
}
