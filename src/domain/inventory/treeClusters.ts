/**
 * Clusters only the trees in view, at the current zoom. supercluster indexes every zoom level in
 * one blocking call, and lets a cluster's marker cover a neighbouring pin.
 */
import { sort } from 'd3-array';

import type { TreeStatus } from '@/domain/records';
import { TREE_STATUSES } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

import type { Coordinates } from './coordinates';
import {
  createRegionPredicate,
  fitRegion,
  getRegionZoom,
  type MapRegion,
  projectToWorld,
  scaleRegion,
  TILE_SIZE_PX,
  unprojectFromWorld,
} from './mapRegion';
import { countStatuses } from './overview';

export interface TreeCluster extends Coordinates {
  trees: TreeSummary[];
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

/** A tree with its result of `projectToWorld`, which no move of the map changes. */
export interface ProjectedTree extends Coordinates {
  tree: TreeSummary;
  worldX: number;
  worldY: number;
}

/** The trees of one marker, with their mean position in pixels from the world's north-west corner. */
interface Marker {
  trees: TreeSummary[];
  x: number;
  y: number;
}

/** A cluster's diameter and a gap. */
const MIN_MARKER_DISTANCE_PX = 54;
/** A pin's centre is above its position, while a cluster is centred on it. */
const PIN_CENTRE_HEIGHT_PX = 24;
/** Any two pins in a grid cell of this size are too close together. */
const CELL_SIZE_PX = MIN_MARKER_DISTANCE_PX / Math.SQRT2;
/** The zoom is rounded down to a multiple of this, so that a pan does not move the grid. */
const ZOOM_STEP = 0.5;
/** The closest zoom that both platforms' maps are relied on to reach. */
const MAX_EXPANSION_ZOOM = 19.2;
/** Markers just outside the region are included, so that a short pan shows no gap. */
const REGION_MARGIN_FACTOR = 1.4;

export function projectTrees(trees: readonly TreeSummary[]): ProjectedTree[] {
  return trees.map((tree) => {
    const worldPoint = projectToWorld(tree);
    return { tree, lat: tree.lat, lon: tree.lon, worldX: worldPoint[0], worldY: worldPoint[1] };
  });
}

/** Returns a marker for each occupied grid cell, which bounds the work of `mergeOverlaps`. */
function groupByCell(trees: readonly ProjectedTree[], worldSizePx: number): Marker[] {
  const rowCount = Math.ceil(worldSizePx / CELL_SIZE_PX);
  const markersByCellIndex = new Map<number, Marker>();
  for (const { tree, worldX, worldY } of trees) {
    const x = worldX * worldSizePx;
    const y = worldY * worldSizePx;
    const cellIndex = Math.floor(x / CELL_SIZE_PX) * rowCount + Math.floor(y / CELL_SIZE_PX);
    const marker = markersByCellIndex.get(cellIndex);
    if (marker) {
      const treeCount = marker.trees.push(tree);
      marker.x += (x - marker.x) / treeCount;
      marker.y += (y - marker.y) / treeCount;
    } else {
      markersByCellIndex.set(cellIndex, { trees: [tree], x, y });
    }
  }
  return [...markersByCellIndex.values()];
}

function getCentreY({ trees, y }: Marker): number {
  return trees.length === 1 ? y - PIN_CENTRE_HEIGHT_PX : y;
}

/** Returns the index of the first of `markers` that `marker` overlaps, or -1. */
function findOverlapIndex(markers: readonly Marker[], marker: Marker): number {
  const minX = marker.x - MIN_MARKER_DISTANCE_PX;
  const maxX = marker.x + MIN_MARKER_DISTANCE_PX;
  // Most markers fail the test of x, which needs no function call. Calls dominate in Hermes.
  for (let index = 0; index < markers.length; index += 1) {
    const other = markers[index];
    if (other.x <= minX || other.x >= maxX) continue;
    const distancePx = Math.hypot(other.x - marker.x, getCentreY(other) - getCentreY(marker));
    if (distancePx < MIN_MARKER_DISTANCE_PX) return index;
  }
  return -1;
}

function mergeMarkers(first: Marker, second: Marker): Marker {
  const trees = first.trees.concat(second.trees);
  const secondWeight = second.trees.length / trees.length;
  return {
    trees,
    x: first.x + (second.x - first.x) * secondWeight,
    y: first.y + (second.y - first.y) * secondWeight,
  };
}

/** Merges markers, the largest first, until no two overlap. */
function mergeOverlaps(markers: readonly Marker[]): Marker[] {
  const pendingMarkers = sort(markers, (marker) => marker.trees.length);
  const placedMarkers: Marker[] = [];
  while (pendingMarkers.length > 0) {
    const [marker] = pendingMarkers.splice(-1);
    const overlapIndex = findOverlapIndex(placedMarkers, marker);
    if (overlapIndex < 0) {
      placedMarkers.push(marker);
    } else {
      // The merged marker has a new position, so it is checked again.
      const [overlappedMarker] = placedMarkers.splice(overlapIndex, 1);
      pendingMarkers.push(mergeMarkers(overlappedMarker, marker));
    }
  }
  return placedMarkers;
}

function createCluster({ trees, x, y }: Marker, worldSizePx: number): TreeCluster {
  const statusCounts = countStatuses(trees);
  return {
    ...unprojectFromWorld([x / worldSizePx, y / worldSizePx]),
    trees,
    worstStatus: TREE_STATUSES.find((status) => statusCounts[status] > 0) ?? 'unassessed',
    hasUrgentTree: trees.some((tree) => tree.priority === 'urgent'),
  };
}

/** Divides the trees in and near the viewport into pins and clusters, none of which overlap. */
export function clusterTrees(
  trees: readonly ProjectedTree[],
  { region, widthPx }: MapViewport,
): MapContent {
  const zoom = Math.floor(getRegionZoom(region, widthPx) / ZOOM_STEP) * ZOOM_STEP;
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const paddedRegion = scaleRegion(region, region, REGION_MARGIN_FACTOR);
  const nearbyTrees = trees.filter(createRegionPredicate(paddedRegion));
  const markers = mergeOverlaps(groupByCell(nearbyTrees, worldSizePx));
  return {
    trees: markers.flatMap((marker) => (marker.trees.length === 1 ? marker.trees : [])),
    clusters: markers
      .filter((marker) => marker.trees.length > 1)
      .map((marker) => createCluster(marker, worldSizePx)),
  };
}

/** Returns a closer region that fits `cluster`, or null if its trees are too close to separate. */
export function findExpansionRegion(
  cluster: TreeCluster,
  { region, widthPx }: MapViewport,
): MapRegion | null {
  const bounds = fitRegion(cluster.trees, 0);
  const spanFactor = Math.max(
    bounds.latSpanDeg / region.latSpanDeg,
    bounds.lonSpanDeg / region.lonSpanDeg,
    2 ** (getRegionZoom(region, widthPx) - MAX_EXPANSION_ZOOM),
  );
  const expansionRegion = scaleRegion(region, bounds, spanFactor);
  const { trees, clusters } = clusterTrees(projectTrees(cluster.trees), {
    region: expansionRegion,
    widthPx,
  });
  return spanFactor < 1 && trees.length + clusters.length > 1 ? expansionRegion : null;
}

/** Returns at most four characters, such as "24", "1.2k" or "50k". */
export function abbreviateCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.round(count / 100) / 10 : Math.round(count / 1000)}k`;
}
