import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import type { TreeStatus } from '@/domain/records';
import { TREE_STATUSES } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

import type { Coordinates } from './coordinates';
import { getRegionZoom, type MapRegion, scaleRegion, TILE_SIZE_PX } from './mapRegion';

export interface TreeCluster extends Coordinates {
  id: number;
  treeCount: number;
  /** Such as "24" or "1.2k". */
  abbreviatedCount: string;
  worstStatus: TreeStatus;
  hasUrgentTree: boolean;
}

/** What a map shows: single trees, and clusters of trees whose pins would overlap. */
export interface MapContent {
  trees: TreeSummary[];
  clusters: TreeCluster[];
}

export interface MapViewport {
  region: MapRegion;
  widthPx: number;
}

interface PointProperties {
  tree: TreeSummary;
}

interface ClusterTotals {
  /** An index into `TREE_STATUSES`. */
  worstStatusIndex: number;
  hasUrgentTree: boolean;
}

export type ClusterIndex = Supercluster<PointProperties, ClusterTotals>;

const CLUSTER_RADIUS_PX = 44;
const MAX_CLUSTER_ZOOM = 21;
/** The closest zoom that both platforms' maps are relied on to reach. */
const MAX_EXPANSION_ZOOM = 19;
/** Keeps a map that rounds its region from stopping just short of the expansion zoom. */
const EXPANSION_ZOOM_MARGIN = 0.2;
/** Pins just outside the region are included, so that a short pan shows no gap. */
const QUERY_HALF_SPAN_FRACTION = 0.65;

export function createClusterIndex(trees: readonly TreeSummary[]): ClusterIndex {
  const clusterIndex = new Supercluster<PointProperties, ClusterTotals>({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ tree }) => ({
      worstStatusIndex: TREE_STATUSES.indexOf(tree.status),
      hasUrgentTree: tree.priority === 'urgent',
    }),
    reduce: (totals, added) => {
      totals.worstStatusIndex = Math.min(totals.worstStatusIndex, added.worstStatusIndex);
      totals.hasUrgentTree ||= added.hasUrgentTree;
    },
  });
  return clusterIndex.load(
    trees.map((tree) => ({
      type: 'Feature',
      properties: { tree },
      geometry: { type: 'Point', coordinates: [tree.lon, tree.lat] },
    })),
  );
}

function isCluster(
  feature: ClusterFeature<ClusterTotals> | PointFeature<PointProperties>,
): feature is ClusterFeature<ClusterTotals> {
  return 'cluster' in feature.properties;
}

function convertToTreeCluster(feature: ClusterFeature<ClusterTotals>): TreeCluster {
  const [lon, lat] = feature.geometry.coordinates;
  return {
    id: feature.properties.cluster_id,
    lat,
    lon,
    treeCount: feature.properties.point_count,
    abbreviatedCount: String(feature.properties.point_count_abbreviated),
    worstStatus: TREE_STATUSES[feature.properties.worstStatusIndex],
    hasUrgentTree: feature.properties.hasUrgentTree,
  };
}

export function getMapContent(
  clusterIndex: ClusterIndex,
  { region, widthPx }: MapViewport,
): MapContent {
  const { lat, lon } = region;
  const halfHeightDeg = region.latSpanDeg * QUERY_HALF_SPAN_FRACTION;
  const halfWidthDeg = region.lonSpanDeg * QUERY_HALF_SPAN_FRACTION;
  const features = clusterIndex.getClusters(
    [lon - halfWidthDeg, lat - halfHeightDeg, lon + halfWidthDeg, lat + halfHeightDeg],
    // Past MAX_CLUSTER_ZOOM, trees at one position would become pins that hide each other.
    Math.min(getRegionZoom(region, widthPx), MAX_CLUSTER_ZOOM),
  );
  return {
    trees: features.flatMap((feature) => (isCluster(feature) ? [] : feature.properties.tree)),
    clusters: features.filter(isCluster).map(convertToTreeCluster),
  };
}

/** Returns the region in which `cluster` splits, or null if its trees are too close together. */
export function findExpansionRegion(
  clusterIndex: ClusterIndex,
  cluster: TreeCluster,
  { region, widthPx }: MapViewport,
): MapRegion | null {
  const expansionZoom = clusterIndex.getClusterExpansionZoom(cluster.id);
  if (expansionZoom > MAX_EXPANSION_ZOOM) return null;
  const zoomChange = expansionZoom + EXPANSION_ZOOM_MARGIN - getRegionZoom(region, widthPx);
  return scaleRegion(region, cluster, 2 ** -zoomChange);
}

export function listClusterTrees(clusterIndex: ClusterIndex, cluster: TreeCluster): TreeSummary[] {
  return clusterIndex.getLeaves(cluster.id, Infinity).map((leaf) => leaf.properties.tree);
}
