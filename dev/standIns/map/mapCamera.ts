import type { Point } from '@/domain/geometry/types';
import type { Coordinates } from '@/domain/inventory/coordinates';
import {
  type MapRegion,
  projectToWorld,
  TILE_SIZE_PX,
  unprojectFromWorld,
} from '@/domain/inventory/mapRegion';
import { clampNumber, convertToRadians } from '@/domain/numbers';

/** A Web Mercator view, with `centre` in world coordinates. */
export interface MapCamera {
  centre: Point;
  worldSizePx: number;
  width: number;
  height: number;
}

const MIN_WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** 2;
const MAX_WORLD_SIZE_PX = TILE_SIZE_PX * 2 ** 21;

export function projectToScreen(camera: MapCamera, position: Coordinates): Point {
  const [worldX, worldY] = projectToWorld(position);
  return [
    (worldX - camera.centre[0]) * camera.worldSizePx + camera.width / 2,
    (worldY - camera.centre[1]) * camera.worldSizePx + camera.height / 2,
  ];
}

export function unprojectFromScreen(camera: MapCamera, [x, y]: Point): Coordinates {
  const worldX = camera.centre[0] + (x - camera.width / 2) / camera.worldSizePx;
  const worldY = camera.centre[1] + (y - camera.height / 2) / camera.worldSizePx;
  return unprojectFromWorld([worldX, worldY]);
}

/** Returns the closest camera of the given size that shows all of `region`. */
export function fitCamera(region: MapRegion, width: number, height: number): MapCamera {
  const worldWidth = region.lonSpanDeg / 360;
  const worldHeight = region.latSpanDeg / 360 / Math.cos(convertToRadians(region.lat));
  const worldSizePx = Math.min(width / worldWidth, height / worldHeight);
  return zoomCamera({ centre: projectToWorld(region), worldSizePx, width, height }, 1);
}

export function getCameraRegion(camera: MapCamera): MapRegion {
  const northWest = unprojectFromScreen(camera, [0, 0]);
  const southEast = unprojectFromScreen(camera, [camera.width, camera.height]);
  return {
    ...unprojectFromScreen(camera, [camera.width / 2, camera.height / 2]),
    latSpanDeg: northWest.lat - southEast.lat,
    lonSpanDeg: southEast.lon - northWest.lon,
  };
}

/** Moves the map's content by `deltaXPx` and `deltaYPx`. */
export function panCamera(camera: MapCamera, deltaXPx: number, deltaYPx: number): MapCamera {
  const { centre, worldSizePx } = camera;
  return {
    ...camera,
    centre: [
      clampNumber(centre[0] - deltaXPx / worldSizePx, 0, 1),
      clampNumber(centre[1] - deltaYPx / worldSizePx, 0, 1),
    ],
  };
}

export function zoomCamera(camera: MapCamera, factor: number): MapCamera {
  const worldSizePx = camera.worldSizePx * factor;
  return { ...camera, worldSizePx: clampNumber(worldSizePx, MIN_WORLD_SIZE_PX, MAX_WORLD_SIZE_PX) };
}
