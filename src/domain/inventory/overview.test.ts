import { createTestTree } from '@/testing/records';

import { countStatuses, listSites, searchSites } from './overview';

const TREES = [
  createTestTree({ status: 'stable', siteName: 'Abbey Park' }),
  createTestTree({ status: 'stable', siteName: 'Station Road' }),
  createTestTree({ status: 'critical', siteName: 'Station Road' }),
  createTestTree({ status: 'unassessed', siteName: '' }),
];

it('counts the trees of each status', () => {
  expect(countStatuses(TREES)).toEqual({ critical: 1, monitor: 0, stable: 2, unassessed: 1 });
});

it('lists the named sites, the largest first', () => {
  expect(listSites(TREES)).toEqual([
    { name: 'Station Road', treeCount: 2 },
    { name: 'Abbey Park', treeCount: 1 },
  ]);
});

it('searches sites by part of the name', () => {
  expect(searchSites(listSites(TREES), 'park')).toEqual([{ name: 'Abbey Park', treeCount: 1 }]);
});
