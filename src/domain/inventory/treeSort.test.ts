import type { Tree } from '@/domain/records';
import { createTestTree } from '@/testing/records';

import { sortTrees, type TreeSort } from './treeSort';

function sortTags(sort: TreeSort, trees: Partial<Tree>[]) {
  return sortTrees(trees.map(createTestTree), sort).map((tree) => tree.tag);
}

it('sorts tags by the value of their numbers, ignoring case', () => {
  const trees = ['T-10', 't-2', 'T-003', 'G1'].map((tag) => ({ tag }));
  expect(sortTags({ key: 'tag' }, trees)).toEqual(['G1', 't-2', 'T-003', 'T-10']);
});

it('sorts the lowest safety factor first and unassessed trees last', () => {
  const trees = [
    { tag: 'A', latestSafetyFactor: null },
    { tag: 'B', latestSafetyFactor: 12 },
    { tag: 'C', latestSafetyFactor: 2 },
    { tag: 'D', latestSafetyFactor: 0 },
  ];
  expect(sortTags({ key: 'safetyFactor' }, trees)).toEqual(['D', 'C', 'B', 'A']);
});

it('breaks ties by tag', () => {
  expect(sortTags({ key: 'safetyFactor' }, [{ tag: '10' }, { tag: '9' }])).toEqual(['9', '10']);
});

it('sorts the latest assessment first and unassessed trees last', () => {
  const trees = [
    { tag: 'A', lastAssessedAt: null },
    { tag: 'B', lastAssessedAt: '2026-11-18T10:00:00.000Z' },
    { tag: 'C', lastAssessedAt: '2027-01-04T10:00:00.000Z' },
  ];
  expect(sortTags({ key: 'date' }, trees)).toEqual(['C', 'B', 'A']);
});

it('sorts by distance on the ground, not by degrees', () => {
  const trees = [
    { tag: 'north', lat: 60.001, lon: 0 },
    { tag: 'west', lat: 60, lon: -0.0015 },
  ];
  const origin = { lat: 60, lon: 0 };
  expect(sortTags({ key: 'distance', origin }, trees)).toEqual(['west', 'north']);
});
