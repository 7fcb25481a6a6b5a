import { sum } from 'd3-array';

import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

/** A voxel's record is the mean x, y and z of its samples, then their count. */
export const RECORD_LENGTH = 4;
const COUNT_OFFSET = 3;
/** Three indices below half of this in magnitude give a unique key that a double holds exactly. */
const INDEX_SPAN = 2 ** 17;
/** A voxel that was hit only once is noise, or something that moved. */
const MIN_SAMPLE_COUNT = 2;

/** Averages the samples in each voxel. All of its memory is allocated by the constructor. */
export class VoxelGrid {
  voxelCount = 0;
  private readonly records: Float32Array;
  private readonly keys: Float64Array;
  /** A hash table with linear probing, at most half full. A slot holds a voxel index, or -1. */
  private readonly slots: Int32Array;

  constructor(
    private readonly voxelSizeM: number,
    private readonly capacity: number,
  ) {
    this.records = new Float32Array(capacity * RECORD_LENGTH);
    this.keys = new Float64Array(capacity);
    this.slots = new Int32Array(2 * capacity + 1).fill(-1);
  }

  get isFull(): boolean {
    return this.voxelCount === this.capacity;
  }

  /** Once the grid is full, only samples in existing voxels are added. */
  addSample(x: number, y: number, z: number, sampleCount = 1): void {
    const voxelIndex = this.findOrCreateVoxel(x, y, z);
    if (voxelIndex === null) return;
    const { records } = this;
    const offset = voxelIndex * RECORD_LENGTH;
    records[offset + COUNT_OFFSET] += sampleCount;
    const weight = sampleCount / records[offset + COUNT_OFFSET];
    records[offset] += (x - records[offset]) * weight;
    records[offset + 1] += (y - records[offset + 1]) * weight;
    records[offset + 2] += (z - records[offset + 2]) * weight;
  }

  /** Adds the result of another grid's `getRecords`. */
  addRecords(records: Float32Array): Task<void> {
    return forEachChunk(records.length / RECORD_LENGTH, (start, end) => {
      for (
        let offset = start * RECORD_LENGTH;
        offset < end * RECORD_LENGTH;
        offset += RECORD_LENGTH
      ) {
        const sampleCount = records[offset + COUNT_OFFSET];
        this.addSample(records[offset], records[offset + 1], records[offset + 2], sampleCount);
      }
    });
  }

  /** Returns a view, not a copy, of the first `voxelCount` records. */
  getRecords(voxelCount = this.voxelCount): Float32Array {
    return this.records.subarray(0, voxelCount * RECORD_LENGTH);
  }

  private findOrCreateVoxel(x: number, y: number, z: number): number | null {
    const { keys, slots, voxelSizeM } = this;
    const indexX = Math.floor(x / voxelSizeM);
    const indexY = Math.floor(y / voxelSizeM);
    const indexZ = Math.floor(z / voxelSizeM);
    const key = (indexX * INDEX_SPAN + indexY) * INDEX_SPAN + indexZ;
    const hash =
      Math.imul(indexX, 0x9e3779b1) ^ Math.imul(indexY, 0x85ebca77) ^ Math.imul(indexZ, 0xc2b2ae3d);

    let slot = (hash >>> 1) % slots.length;
    while (slots[slot] >= 0) {
      if (keys[slots[slot]] === key) return slots[slot];
      slot = (slot + 1) % slots.length;
    }
    if (this.isFull) return null;
    keys[this.voxelCount] = key;
    slots[slot] = this.voxelCount;
    return this.voxelCount++;
  }
}

/** Returns one point for each voxel of `recordSets` that has more than one sample. */
export function* convertRecordsToCloud(recordSets: Float32Array[]): Task<PointCloud> {
  const voxelCounts = recordSets.map((records) => records.length / RECORD_LENGTH);
  const positions = new Float32Array(3 * sum(voxelCounts));
  let valueCount = 0;
  for (const [setIndex, records] of recordSets.entries()) {
    yield* forEachChunk(voxelCounts[setIndex], (start, end) => {
      for (
        let offset = start * RECORD_LENGTH;
        offset < end * RECORD_LENGTH;
        offset += RECORD_LENGTH
      ) {
        if (records[offset + COUNT_OFFSET] < MIN_SAMPLE_COUNT) continue;
        for (let axis = 0; axis < 3; axis += 1) positions[valueCount++] = records[offset + axis];
      }
    });
  }
  return { positions: positions.subarray(0, valueCount), colors: null };
}
