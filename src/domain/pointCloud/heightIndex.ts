import { cumsum } from 'd3-array';

import { clampNumber } from '@/domain/numbers';
import { computeMedian } from '@/domain/statistics';
import { scaleProgress, type Task } from '@/domain/task';

import { forEachChunk } from './chunks';
import { samplePositions } from './samplePositions';
import type { IndexedCloud, PointCloud } from './types';

const LAYERS_PER_METRE = 40;
/** No tree reaches farther above or below the median point. Points beyond are not indexed. */
const HALF_RANGE_M = 150;
const LAYER_COUNT = 2 * HALF_RANGE_M * LAYERS_PER_METRE;
/** Holds the points that are out of range or NaN. No query returns it. */
const UNINDEXED_LAYER = 0;
const MEDIAN_SAMPLE_COUNT = 101;

interface LayerSort {
  minZM: number;
  /** The layer of each point. */
  layers: Uint16Array;
  /** First the point count of each layer, then its next free slot in `pointIndices`. */
  counters: Uint32Array;
  pointIndices: Uint32Array;
}

function countLayers(
  { minZM, layers, counters }: LayerSort,
  positions: Float32Array,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index += 1) {
    let layer = ((positions[index * 3 + 2] - minZM) * LAYERS_PER_METRE) | 0;
    if (layer < 0 || layer >= LAYER_COUNT) layer = UNINDEXED_LAYER;
    layers[index] = layer;
    counters[layer] += 1;
  }
}

function sortPoints(
  { layers, counters, pointIndices }: LayerSort,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index += 1) pointIndices[counters[layers[index]]++] = index;
}

/** Groups the points into horizontal layers with a counting sort. */
export function* indexByHeight(cloud: PointCloud): Task<IndexedCloud> {
  const pointCount = cloud.positions.length / 3;
  const medianZM =
    computeMedian(samplePositions(cloud, MEDIAN_SAMPLE_COUNT).map(([, , z]) => z)) ?? 0;
  const minZM = Math.round(medianZM) - HALF_RANGE_M;
  const pointIndices = new Uint32Array(pointCount);
  const counters = new Uint32Array(LAYER_COUNT);
  const layerSort = { minZM, pointIndices, counters, layers: new Uint16Array(pointCount) };

  const countAll = forEachChunk(pointCount, (start, end) =>
    countLayers(layerSort, cloud.positions, start, end),
  );
  yield* scaleProgress(countAll, 0, 0.5);
  const layerStarts = new Uint32Array(LAYER_COUNT + 1);
  layerStarts.set(cumsum(counters), 1);
  counters.set(layerStarts.subarray(0, LAYER_COUNT));
  const sortAll = forEachChunk(pointCount, (start, end) => sortPoints(layerSort, start, end));
  yield* scaleProgress(sortAll, 0.5, 1);
  return { cloud, heightIndex: { minZM, layerStarts, pointIndices }, groundPlane: null };
}

/** Returns the points of every layer that overlaps the range, lowest layer first. */
export function getPointIndicesBetween(
  { heightIndex }: IndexedCloud,
  lowZM: number,
  highZM: number,
): Uint32Array {
  const { minZM, layerStarts, pointIndices } = heightIndex;
  const getLayer = (zM: number): number =>
    clampNumber(Math.floor((zM - minZM) * LAYERS_PER_METRE), UNINDEXED_LAYER + 1, LAYER_COUNT - 1);
  return pointIndices.subarray(layerStarts[getLayer(lowZM)], layerStarts[getLayer(highZM) + 1]);
}
