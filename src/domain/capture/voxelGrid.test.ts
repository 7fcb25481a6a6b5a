import fc from 'fast-check';

import { runTaskSync } from '@/domain/task';

import { convertRecordsToCloud, VoxelGrid } from './voxelGrid';

function createGrid(capacity: number, samples: number[][]) {
  const grid = new VoxelGrid(1, capacity);
  for (const [x, y, z] of samples) grid.addSample(x, y, z);
  return grid;
}

const FIRST_SAMPLE = [0.25, 0, 0.5];
const SAME_VOXEL_SAMPLE = [0.75, 0.5, 0.5];
const OTHER_VOXEL_SAMPLE = [-0.25, 0, 0.5];

it('averages the samples of one voxel', () => {
  const grid = createGrid(4, [FIRST_SAMPLE, SAME_VOXEL_SAMPLE]);

  expect([...grid.getRecords()]).toEqual([0.5, 0.25, 0.5, 2]);
});

it('keeps one voxel for each distinct cell', () => {
  const index = fc.integer({ min: -3, max: 3 });
  const property = fc.property(
    fc.array(fc.tuple(index, index, index), { maxLength: 40, size: 'max' }),
    (cells) => {
      expect(createGrid(40, cells).voxelCount).toBe(new Set(cells.map(String)).size);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('refines its voxels but adds none once it is full', () => {
  const grid = createGrid(1, [FIRST_SAMPLE, OTHER_VOXEL_SAMPLE, SAME_VOXEL_SAMPLE]);

  expect([...grid.getRecords()]).toEqual([0.5, 0.25, 0.5, 2]);
});

it('weights restored records by their sample counts', () => {
  const grid = createGrid(4, [[0, 0, 0]]);

  runTaskSync(grid.addRecords(Float32Array.of(0.5, 0.5, 0.5, 3)));

  expect([...grid.getRecords()]).toEqual([0.375, 0.375, 0.375, 4]);
});

it('leaves a voxel with a single sample out of the cloud', () => {
  const grid = createGrid(4, [FIRST_SAMPLE, OTHER_VOXEL_SAMPLE, SAME_VOXEL_SAMPLE]);

  const { positions } = runTaskSync(convertRecordsToCloud([grid.getRecords()]));

  expect([...positions]).toEqual([0.5, 0.25, 0.5]);
});
