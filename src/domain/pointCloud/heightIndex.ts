import { median } from 'd3-array';

import { clampNumber } from '@/domain/numbers';
import { scaleProgress, type Task } from '@/domain/task';

import { forEachChunk } from './chunks';
import { samplePositions } from './samplePositions';
import type { IndexedCloud, PointCloud } from './types';

const LAYERS_PER_METRE = 40;
/** No tree reaches farther above or below the median point. Points beyond are not indexed. */
const HALF_RANGE_M = 150;
const LAYER_COUNT = 2 * HALF_RANGE_M * LAYERS_PER_METRE;
const MEDIAN_SAMPLE_COUNT = 101;

/** Groups the points into horizontal layers with a counting sort. */
export function* indexByHeight(cloud: PointCloud): Task<IndexedCloud> {
  const { positions } = cloud;
  const pointCount = positions.length / 3;
  const medianZM = median(samplePositions(cloud, MEDIAN_SAMPLE_COUNT), ([, , z]) => z) ?? 0;
  const minZM = Math.round(medianZM) - HALF_RANGE_M;
  const layers = new Uint16Array(pointCount);
  const layerStarts = new Uint32Array(LAYER_COUNT + 2);

  const countPoints = forEachChunk(pointCount, (start, end) => {
    for (let index = start; index < end; index += 1) {
      const layer = (positions[index * 3 + 2] - minZM) * LAYERS_PER_METRE;
      layers[index] = layer >= 0 && layer < LAYER_COUNT ? layer : LAYER_COUNT;
      layerStarts[layers[index] + 1] += 1;
    }
  });
  yield* scaleProgress(countPoints, 0, 0.5);
  for (let layer = 0; layer <= LAYER_COUNT; layer += 1)
    layerStarts[layer + 1] += layerStarts[layer];

  const pointIndices = new Uint32Array(pointCount);
  const nextSlots = layerStarts.slice();
  const sortPoints = forEachChunk(pointCount, (start, end) => {
    for (let index = start; index < end; index += 1)
      pointIndices[nextSlots[layers[index]]++] = index;
  });
  yield* scaleProgress(sortPoints, 0.5, 1);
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
    clampNumber(Math.floor((zM - minZM) * LAYERS_PER_METRE), 0, LAYER_COUNT - 1);
  return pointIndices.subarray(layerStarts[getLayer(lowZM)], layerStarts[getLayer(highZM) + 1]);
}
