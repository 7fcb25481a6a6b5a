import { extent, greatest, group, max, maxIndex, range } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import { scaleProgress, type Task } from '@/domain/task';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { getBearingVector } from '@/domain/geometry/transforms';
import type { Vector3 } from '@/domain/vector3';

import { isolateTree } from './isolateTree';
import { CROWN } from './parameters';
import { computeOuterRadius, computePlanDistance, computePlanMean, groupByCell } from './planGrid';
import { getNearestNode } from './stemAxis';
import type { ScanModel } from './types';

export interface CrownDimensions {
  heightM: number;
  crownBaseM: number;
  /** The greatest width. */
  crownWidthXM: number;
  /** The width at right angles to the greatest. */
  crownWidthYM: number;
}

const BEARING_STEP_DEG = 5;

function measureWidths(positions: Vector3[]): [greatestM: number, acrossM: number] {
  const center = computePlanMean(positions);
  const outermost = Array.from(
    groupByCell(positions, CROWN.voxelSizeM).values(),
    (cell) => greatest(cell, (position) => computePlanDistance(position, center)) ?? cell[0],
  );
  const hull = polygonHull(outermost.map(([x, y]) => [x, y])) ?? [];
  const measureWidth = (bearingDeg: number): number => {
    const [east, north] = getBearingVector(bearingDeg);
    const [low = 0, high = 0] = extent(hull, ([x, y]) => x * east + y * north);
    return high - low;
  };
  const widestBearingDeg = greatest(range(0, 180, BEARING_STEP_DEG), measureWidth) ?? 0;
  return [measureWidth(widestBearingDeg), measureWidth(widestBearingDeg + 90)];
}

/** Returns how far each layer of the tree reaches beyond the bark, from the ground up. */
function measureSpreads(model: ScanModel, positions: Vector3[], heightM: number): number[] {
  const layers = group(positions, (position) => Math.floor(position[2] / CROWN.layerHeightM));
  return range(heightM / CROWN.layerHeightM).map((layer) => {
    const layerPositions = layers.get(layer) ?? [];
    const { outerRadiusM } = getNearestNode(model.stemAxis, layer * CROWN.layerHeightM);
    return computeOuterRadius(layerPositions, computePlanMean(layerPositions)) - outerRadiusM;
  });
}

/** Descends from the widest layer to the last one that has branches. */
function findCrownBase(spreadsM: number[]): number {
  let baseLayer = maxIndex(spreadsM);
  const minSpreadM = CROWN.minSpreadFraction * spreadsM[baseLayer];
  const maxClearLayerCount = CROWN.maxClearStemM / CROWN.layerHeightM;
  for (let layer = baseLayer; layer >= 0 && baseLayer - layer <= maxClearLayerCount; layer -= 1) {
    if (spreadsM[layer] >= minSpreadM) baseLayer = layer;
  }
  return baseLayer * CROWN.layerHeightM;
}

/** Measures the tree's height and crown. Returns null for a scan of the trunk alone. */
export function* measureCrown(model: ScanModel): Task<CrownDimensions | null> {
  const positions = yield* scaleProgress(isolateTree(model), 0, 0.7);
  const heightM = max(positions, (position) => position[2]) ?? 0;
  const stemDiameterM = 2 * getNearestNode(model.stemAxis, BREAST_HEIGHT_M).radiusM;
  if (heightM < Math.max(CROWN.minHeightM, CROWN.minHeightPerDiameter * stemDiameterM)) return null;
  yield 0.8;
  const crownBaseM = findCrownBase(measureSpreads(model, positions, heightM));
  yield 0.9;
  const crownPositions = positions.filter((position) => position[2] >= crownBaseM);
  const [crownWidthXM, crownWidthYM] = measureWidths(crownPositions);
  if (crownWidthYM < CROWN.minWidthPerDiameter * stemDiameterM) return null;
  return { heightM, crownBaseM, crownWidthXM, crownWidthYM };
}
