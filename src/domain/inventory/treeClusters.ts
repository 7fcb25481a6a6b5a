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
  fitRegion,
  getRegionZoom,
  isInsideRegion,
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

/** Returns a marker for each occupied grid cell, which bounds the work of `mergeOverlaps`. */
function groupByCell(trees: readonly TreeSummary[], worldSizePx: number): Marker[] {
  const rowCount = Math.ceil(worldSizePx / CELL_SIZE_PX);
  const markersByCellIndex = new Map<number, Marker>();
  for (const tree of trees) {
    const worldPoint = projectToWorld(tree);
    const x = worldPoint[0] * worldSizePx;
    const y = worldPoint[1] * worldSizePx;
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

function isOverlapping(first: Marker, second: Marker): boolean {
  const deltaX = first.x - second.x;
  if (Math.abs(deltaX) >= MIN_MARKER_DISTANCE_PX) return false;
  return Math.hypot(deltaX, getCentreY(first) - getCentreY(second)) < MIN_MARKER_DISTANCE_PX;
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
    const overlapIndex = placedMarkers.findIndex((placed) => isOverlapping(placed, marker));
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
  trees: readonly TreeSummary[],
  { region, widthPx }: MapViewport,
): MapContent {
  const zoom = Math.floor(getRegionZoom(region, widthPx) / ZOOM_STEP) * ZOOM_STEP;
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const paddedRegion = scaleRegion(region, region, REGION_MARGIN_FACTOR);
  const nearbyTrees = trees.filter((tree) => isInsideRegion(tree, paddedRegion));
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
  const { trees, clusters } = clusterTrees(cluster.trees, { region: expansionRegion, widthPx });
  return spanFactor < 1 && trees.length + clusters.length > 1 ? expansionRegion : null;
}

/** Returns at most four characters, such as "24", "1.2k" or "50k". */
export function abbreviateCount(count: number): string {
  if (count < 1000) return String(count);
  return `${count < 10_000 ? Math.round(count / 100) / 10 : Math.round(count / 1000)}k`;
}
