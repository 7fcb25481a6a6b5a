import { cross, min, range } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { TreeSummary } from '@/domain/treeSummary';

import type { Coordinates } from './coordinates';
import { createTestTreeSummary } from './testing/createTestTreeSummary';
import {
  abbreviateCount,
  clusterTrees,
  findExpansionRegion,
  type MapViewport,
  projectTrees,
} from './treeClusters';

const CENTRE = { lat: 52.6447, lon: -1.1339 };
const POSITION_33_M_NORTH = { lat: 52.645, lon: -1.1339 };
const WIDTH_PX = 390;

function createViewport(spanDeg: number, centre = CENTRE) {
  return { region: { ...centre, latSpanDeg: spanDeg, lonSpanDeg: spanDeg }, widthPx: WIDTH_PX };
}

const CITY_VIEWPORT = createViewport(0.1);
const STREET_VIEWPORT = createViewport(0.001);

function createTrees(...trees: Partial<TreeSummary>[]) {
  return trees.map((tree) => createTestTreeSummary({ ...CENTRE, ...tree }));
}

function projectAndCluster(trees: TreeSummary[], viewport: MapViewport) {
  return clusterTrees(projectTrees(trees), viewport);
}

it('gives a cluster the worst status of its trees', () => {
  const trees = createTrees(
    { status: 'stable' },
    { status: 'critical', ...POSITION_33_M_NORTH },
    { status: 'monitor' },
  );
  expect(projectAndCluster(trees, CITY_VIEWPORT)).toMatchObject({
    trees: [],
    clusters: [{ trees, worstStatus: 'critical' }],
  });
});

it('marks a cluster that holds an urgent tree', () => {
  const trees = createTrees({ priority: 'none' }, { priority: 'urgent' });
  expect(projectAndCluster(trees, CITY_VIEWPORT).clusters[0].hasUrgentTree).toBe(true);
});

it('puts a cluster at the mean position of its trees', () => {
  const trees = createTrees(CENTRE, CENTRE, POSITION_33_M_NORTH);
  expect(projectAndCluster(trees, CITY_VIEWPORT).clusters).toMatchObject([
    { lat: expect.closeTo(52.6448, 6), lon: expect.closeTo(-1.1339, 6) },
  ]);
});

it('omits trees outside the region', () => {
  const trees = createTrees({ tag: 'inside' }, { tag: 'outside', lat: 52.7 });
  expect(projectAndCluster(trees, STREET_VIEWPORT).trees).toMatchObject([{ tag: 'inside' }]);
});

it.each([179.99, -179.99])('includes trees across the antimeridian from %d°', (lon) => {
  const viewport = createViewport(0.1, { lat: -16.8, lon });
  expect(projectAndCluster(createTrees({ lat: -16.8, lon: -lon }), viewport).trees).toHaveLength(1);
});

describe('scattered trees on the equator', () => {
  const random = randomLcg(1);
  const trees = createTrees(...range(90).map(() => ({ lat: random() - 0.5, lon: random() - 0.5 })));
  const content = projectAndCluster(trees, createViewport(1, { lat: 0, lon: 0 }));

  function getCentrePx({ lat, lon }: Coordinates, centreHeightPx: number) {
    return { x: lon * WIDTH_PX, y: lat * WIDTH_PX + centreHeightPx };
  }

  it('each appear in exactly one marker', () => {
    const shownTrees = [...content.trees, ...content.clusters.flatMap((cluster) => cluster.trees)];
    expect(shownTrees.map(({ id }) => id).sort()).toEqual(trees.map(({ id }) => id).sort());
  });

  it('have markers at least one diameter of 52 px apart', () => {
    const centres = [
      ...content.trees.map((tree) => getCentrePx(tree, 24)),
      ...content.clusters.map((cluster) => getCentrePx(cluster, 0)),
    ];
    const distancesPx = cross(centres, centres, (first, second) =>
      first === second ? Infinity : Math.hypot(first.x - second.x, first.y - second.y),
    );
    expect(min(distancesPx)).toBeGreaterThanOrEqual(52);
  });

  it('keep their markers during a short pan', () => {
    expect(projectAndCluster(trees, createViewport(1, { lat: 0.13, lon: -0.07 }))).toEqual(content);
  });
});

it('shows separate pins in the expansion region of a cluster', () => {
  const trees = createTrees(CENTRE, POSITION_33_M_NORTH);
  const [cluster] = projectAndCluster(trees, CITY_VIEWPORT).clusters;
  const region = findExpansionRegion(cluster, CITY_VIEWPORT)!;
  expect(projectAndCluster(trees, { ...CITY_VIEWPORT, region }).trees).toHaveLength(2);
});

describe('trees at one position', () => {
  const trees = createTrees(...Array(12).fill(CENTRE));

  it('stay one cluster at any zoom', () => {
    expect(projectAndCluster(trees, createViewport(0.000001)).clusters).toMatchObject([{ trees }]);
  });

  it('have no expansion region', () => {
    const [cluster] = projectAndCluster(trees, CITY_VIEWPORT).clusters;
    expect(findExpansionRegion(cluster, CITY_VIEWPORT)).toBeNull();
  });
});

it.each([
  [999, '999'],
  [1249, '1.2k'],
  [9990, '10k'],
  [50_000, '50k'],
])('abbreviates a count of %d as %s', (count, expectedText) => {
  expect(abbreviateCount(count)).toBe(expectedText);
});
