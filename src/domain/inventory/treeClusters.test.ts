import type { TreeSummary } from '@/domain/treeSummary';

import { createTestTreeSummary } from './testing/createTestTreeSummary';
import {
  createClusterIndex,
  findExpansionRegion,
  getMapContent,
  listClusterTrees,
} from './treeClusters';

const CENTRE = { lat: 52.6447, lon: -1.1339 };
const POSITION_33_M_NORTH = { lat: 52.645, lon: -1.1339 };

function createViewport(spanDeg: number) {
  return { region: { ...CENTRE, latSpanDeg: spanDeg, lonSpanDeg: spanDeg }, widthPx: 390 };
}

const CITY_VIEWPORT = createViewport(0.1);
const STREET_VIEWPORT = createViewport(0.001);

function indexTrees(...trees: Partial<TreeSummary>[]) {
  return createClusterIndex(trees.map((tree) => createTestTreeSummary({ ...CENTRE, ...tree })));
}

it('gives a cluster the worst status of its trees', () => {
  const index = indexTrees(
    { status: 'stable' },
    { status: 'critical', ...POSITION_33_M_NORTH },
    { status: 'monitor' },
  );
  expect(getMapContent(index, CITY_VIEWPORT)).toMatchObject({
    trees: [],
    clusters: [{ treeCount: 3, worstStatus: 'critical' }],
  });
});

it('marks a cluster that holds an urgent tree', () => {
  const index = indexTrees({ priority: 'none' }, { priority: 'urgent' });
  expect(getMapContent(index, CITY_VIEWPORT).clusters[0].hasUrgentTree).toBe(true);
});

it('omits trees outside the region', () => {
  const index = indexTrees({ tag: 'inside' }, { tag: 'outside', lat: 52.7 });
  expect(getMapContent(index, STREET_VIEWPORT).trees).toMatchObject([{ tag: 'inside' }]);
});

it('shows separate pins in the expansion region of a cluster', () => {
  const index = indexTrees(CENTRE, POSITION_33_M_NORTH);
  const [cluster] = getMapContent(index, CITY_VIEWPORT).clusters;
  const region = findExpansionRegion(index, cluster, CITY_VIEWPORT)!;
  expect(getMapContent(index, { ...CITY_VIEWPORT, region }).trees).toHaveLength(2);
});

describe('trees at one position', () => {
  const index = indexTrees(...Array(12).fill(CENTRE));
  const [cluster] = getMapContent(index, STREET_VIEWPORT).clusters;

  it('stay a cluster at any zoom', () => {
    expect(getMapContent(index, createViewport(0.000001)).clusters).toHaveLength(1);
  });

  it('have no expansion region', () => {
    expect(findExpansionRegion(index, cluster, STREET_VIEWPORT)).toBeNull();
  });

  it('can all be listed', () => {
    expect(listClusterTrees(index, cluster)).toHaveLength(12);
  });
});
