import { greatest, group, max, maxIndex, range, transpose } from 'd3-array';

import { getBearingVector } from '@/domain/geometry/transforms';
import type { Point } from '@/domain/geometry/types';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { CROWN } from './parameters';
import { computePlanDistance, computePlanMean } from './planGrid';

interface CrownWidths {
  greatestM: number;
  /** At right angles to the greatest. */
  acrossM: number;
  /** Whether the scan was cut to a cylinder that is narrower than the crown. */
  isCropped: boolean;
}

const DIRECTION_COUNT = 48;
const DIRECTIONS = range(DIRECTION_COUNT).map((index) =>
  getBearingVector((360 * index) / DIRECTION_COUNT),
);
const BAND_COUNT = 6;
const SECTOR_RAD = (2 * Math.PI) / DIRECTION_COUNT;

/** Returns how far `positions` reach in each of `DIRECTIONS`. */
function measureEdges(positions: Vector3[], center: Point): number[] {
  const sectors = group(positions, (position) =>
    Math.round(Math.atan2(position[1] - center[1], position[0] - center[0]) / SECTOR_RAD),
  );
  const outermost = Array.from(
    sectors.values(),
    (sector) => greatest(sector, (position) => computePlanDistance(position, center)) ?? sector[0],
  );
  return DIRECTIONS.map(
    ([east, north]) => max(outermost, (position) => position[0] * east + position[1] * north) ?? 0,
  );
}

/** Measures the crown whose points are `positions` and whose depth is `depthM`. */
export function* measureCrownWidths(positions: Vector3[], depthM: number): Task<CrownWidths> {
  const center = computePlanMean(positions);
  const bands = group(positions, (position) => Math.floor((BAND_COUNT * position[2]) / depthM));
  const edgesByBand: number[][] = [];
  for (const band of bands.values()) {
    yield edgesByBand.length / bands.size;
    edgesByBand.push(measureEdges(band, center));
  }
  const edgesByDirection = transpose<number>(edgesByBand);
  const edgesM = edgesByDirection.map((bandEdgesM) => Math.max(...bandEdgesM));
  const widthsM = edgesM.map(
    (edgeM, index) => edgeM + edgesM[(index + DIRECTION_COUNT / 2) % DIRECTION_COUNT],
  );
  const widestIndex = maxIndex(widthsM);
  const toleranceM = CROWN.croppedEdgeTolerance * widthsM[widestIndex];
  const croppedDirections = edgesByDirection.filter((bandEdgesM, index) => {
    const touchingBands = bandEdgesM.filter((edgeM) => edgeM > edgesM[index] - toleranceM);
    return touchingBands.length >= CROWN.croppedDepthFraction * BAND_COUNT;
  });
  return {
    greatestM: widthsM[widestIndex],
    acrossM: widthsM[(widestIndex + DIRECTION_COUNT / 4) % DIRECTION_COUNT],
    isCropped: croppedDirections.length >= CROWN.minCroppedDirectionFraction * DIRECTION_COUNT,
  };
}
