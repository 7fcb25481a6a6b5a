import { extent } from 'd3-array';

import type { Point } from '@/domain/geometry/types';
import { clampNumber, convertToDegrees, convertToRadians } from '@/domain/numbers';

import type { Coordinates } from './coordinates';

/** The visible part of a map: its centre and its size in degrees. */
export interface MapRegion extends Coordinates {
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** The width of the whole world at zoom 0 in the Web Mercator tile scheme. */
export const TILE_SIZE_PX = 256;

/** Great Britain and Ireland, shown until a tree or the device gives a position. */
const DEFAULT_REGION: MapRegion = { lat: 54.5, lon: -3.5, latSpanDeg: 10, lonSpanDeg: 12 };
/** About 200 m from north to south. */
const CLOSE_SPAN_DEG = 0.002;
/** In a taller region than this, about 1 km, single trees cannot be told apart. */
const MAX_CLOSE_SPAN_DEG = 0.01;
/** Keeps the outermost pins clear of the map's edges and controls. */
const FIT_MARGIN_FACTOR = 2;
const MAX_LAT_SPAN_DEG = 160;
const MAX_LON_SPAN_DEG = 350;
const MAX_MERCATOR_LAT_DEG = 85;

/** Returns Web Mercator coordinates, which run from 0 to 1, west to east and north to south. */
export function projectToWorld({ lat, lon }: Coordinates): Point {
  const latRad = convertToRadians(clampNumber(lat, -MAX_MERCATOR_LAT_DEG, MAX_MERCATOR_LAT_DEG));
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)];
}

export function unprojectFromWorld([worldX, worldY]: Point): Coordinates {
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI))),
    lon: (worldX - 0.5) * 360,
  };
}

export function createCloseRegion({ lat, lon }: Coordinates): MapRegion {
  return { lat, lon, latSpanDeg: CLOSE_SPAN_DEG, lonSpanDeg: CLOSE_SPAN_DEG };
}

/** Returns a region that shows every position, or the default region for none. */
export function fitRegion(
  positions: readonly Coordinates[],
  minSpanDeg = CLOSE_SPAN_DEG,
): MapRegion {
  const [south, north] = extent(positions, (position) => position.lat);
  const [west, east] = extent(positions, (position) => position.lon);
  if (south === undefined || west === undefined) return DEFAULT_REGION;
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latSpanDeg: clampNumber((north - south) * FIT_MARGIN_FACTOR, minSpanDeg, MAX_LAT_SPAN_DEG),
    lonSpanDeg: clampNumber((east - west) * FIT_MARGIN_FACTOR, minSpanDeg, MAX_LON_SPAN_DEG),
  };
}

/** Returns `isInsideRegion` for one `region`, with its edges computed once. */
export function createRegionPredicate(region: MapRegion): (position: Coordinates) => boolean {
  const south = region.lat - region.latSpanDeg / 2;
  const north = region.lat + region.latSpanDeg / 2;
  const west = region.lon - region.lonSpanDeg / 2;
  const east = region.lon + region.lonSpanDeg / 2;
  // An edge beyond ±180° continues on the other side of the antimeridian.
  return ({ lat, lon }) =>
    lat >= south &&
    lat <= north &&
    ((lon >= west && lon <= east) || lon >= west + 360 || lon <= east - 360);
}

export function isInsideRegion(position: Coordinates, region: MapRegion): boolean {
  return createRegionPredicate(region)(position);
}

export function isCloseView(position: Coordinates, region: MapRegion): boolean {
  return isInsideRegion(position, region) && region.latSpanDeg <= MAX_CLOSE_SPAN_DEG;
}

/** Widens a tall, narrow `region` as a map of `aspectRatio`, width over height, does to show it. */
export function widenRegion(region: MapRegion, aspectRatio: number): MapRegion {
  const minLonSpanDeg = (region.latSpanDeg * aspectRatio) / Math.cos(convertToRadians(region.lat));
  return {
    ...region,
    lonSpanDeg: Math.max(region.lonSpanDeg, Math.min(minLonSpanDeg, MAX_LON_SPAN_DEG)),
  };
}

/** Returns the fractional Web Mercator zoom of `region` on a map that is `mapWidthPx` wide. */
export function getRegionZoom(region: MapRegion, mapWidthPx: number): number {
  return Math.log2((360 * mapWidthPx) / (TILE_SIZE_PX * region.lonSpanDeg));
}

/** Returns `region` moved to `centre`, with both spans multiplied by `factor`. */
export function scaleRegion(region: MapRegion, centre: Coordinates, factor: number): MapRegion {
  return {
    lat: centre.lat,
    lon: centre.lon,
    latSpanDeg: region.latSpanDeg * factor,
    lonSpanDeg: region.lonSpanDeg * factor,
  };
}
