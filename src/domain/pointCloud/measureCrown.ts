import { group, max, maxIndex, range } from 'd3-array';

import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { findSideCrop } from './findSideCrop';
import { getPointIndicesBetween } from './heightIndex';
import { isolateTree } from './isolateTree';
import { measureCrownWidths } from './measureCrownWidths';
import { CROWN } from './parameters';
import { computeOuterRadius, computePlanMean, groupByCell } from './planGrid';
import { getNearestNode } from './stemAxis';
import type { ScanModel } from './types';

export interface CrownDimensions {
  heightM: number;
  crownBaseM: number;
  /** The greatest width. After a shallow crop it is a lower bound, and after a deep one null. */
  crownWidthXM: number | null;
  /** The width at right angles to the greatest. It is null after any crop. */
  crownWidthYM: number | null;
}

export function isCrownCropped({ crownWidthYM }: CrownDimensions): boolean {
  return crownWidthYM === null;
}

const TOP_HEIGHT_FRACTIONS = [0.02, 0.15];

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

/** Compares the points per metre in the top 2% of the height with those in the top 15%. */
function isTopCutOff(model: ScanModel, heightM: number): boolean {
  const [topDensity, upperDensity] = TOP_HEIGHT_FRACTIONS.map(
    (fraction) =>
      getPointIndicesBetween(model, (1 - fraction) * heightM, heightM).length / fraction,
  );
  return topDensity > CROWN.maxTopRelativeDensity * upperDensity;
}

function isTopFlat(positions: Vector3[], heightM: number, widthM: number): boolean {
  const minZM = heightM - CROWN.flatTopDepthPerWidth * widthM;
  const topPositions = positions.filter((position) => position[2] >= minZM);
  const cells = groupByCell(topPositions, CROWN.flatTopCellSizePerWidth * widthM);
  return cells.size >= CROWN.minFlatTopCellCount;
}

/** Measures the tree's height and crown. Returns null unless the scan reaches the top. */
export function* measureCrown(model: ScanModel): Task<CrownDimensions | null> {
  const positions = yield* scaleProgress(isolateTree(model), 0, 0.7);
  const heightM = max(positions, (position) => position[2]) ?? 0;
  const stemDiameterM = 2 * getNearestNode(model.stemAxis, BREAST_HEIGHT_M).radiusM;
  if (heightM < Math.max(CROWN.minHeightM, CROWN.minHeightPerDiameter * stemDiameterM)) return null;
  if (isTopCutOff(model, heightM)) return null;
  yield 0.8;
  const crownBaseM = findCrownBase(measureSpreads(model, positions, heightM));
  yield 0.9;
  const crownPositions = positions.filter((position) => position[2] >= crownBaseM);
  const { greatestM, acrossM, isCropped } = yield* scaleProgress(
    measureCrownWidths(crownPositions, heightM - crownBaseM),
    0.9,
    0.95,
  );
  if (acrossM < CROWN.minWidthPerDiameter * stemDiameterM) return null;
  if (isTopFlat(crownPositions, heightM, greatestM)) return null;
  if (isCropped) return { heightM, crownBaseM, crownWidthXM: null, crownWidthYM: null };
  yield 0.95;
  const stemM = getNearestNode(model.stemAxis, crownBaseM).centerM;
  const sideCrop = yield* scaleProgress(findSideCrop(crownPositions, greatestM, stemM), 0.95, 1);
  return {
    heightM,
    crownBaseM,
    crownWidthXM: sideCrop === 'deep' ? null : greatestM,
    crownWidthYM: sideCrop === 'none' ? acrossM : null,
  };
}
