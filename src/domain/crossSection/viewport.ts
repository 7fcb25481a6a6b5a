import { interpolatePoints, subtractPoints } from '@/domain/geometry/points';
import type { Bounds, Point } from '@/domain/geometry/types';

/** Keeps the scale finite for an empty or degenerate drawing. */
const MIN_SPAN_M = 0.02;

/** A position on screen in points, with y pointing down. */
export type ScreenPoint = Point;

/** Which part of the section plane is shown, at any canvas size. */
export interface Camera {
  centerM: Point;
  /** Points per metre. */
  scale: number;
}

interface CanvasSize {
  width: number;
  height: number;
}

export type Viewport = Camera & CanvasSize;

/** Returns the viewport that shows `bounds` as large as `size` allows, inside `padding`. */
export function fitViewport(
  { minX, minY, maxX, maxY }: Bounds,
  size: CanvasSize,
  padding: number,
): Viewport {
  const scale = Math.min(
    (size.width - 2 * padding) / Math.max(maxX - minX, MIN_SPAN_M),
    (size.height - 2 * padding) / Math.max(maxY - minY, MIN_SPAN_M),
  );
  const centerM: Point = minX <= maxX ? [(minX + maxX) / 2, (minY + maxY) / 2] : [0, 0];
  return { ...size, centerM, scale };
}

export function projectPoint(
  point: Point,
  { centerM, scale, width, height }: Viewport,
): ScreenPoint {
  return [
    width / 2 + (point[0] - centerM[0]) * scale,
    height / 2 - (point[1] - centerM[1]) * scale,
  ];
}

export function unprojectPoint(
  [x, y]: ScreenPoint,
  { centerM, scale, width, height }: Viewport,
): Point {
  return [centerM[0] + (x - width / 2) / scale, centerM[1] - (y - height / 2) / scale];
}

/** Converts a movement on screen to one in the section plane. */
export function unprojectOffset([x, y]: ScreenPoint, { scale }: Camera): Point {
  return [x / scale, -y / scale];
}

/** Moves the drawing by `offset` on screen. */
export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  return {
    ...viewport,
    centerM: subtractPoints(viewport.centerM, unprojectOffset(offset, viewport)),
  };
}

/** Changes the scale while the drawing stays fixed under `focus`. */
export function zoomViewport(viewport: Viewport, scale: number, focus: ScreenPoint): Viewport {
  const focusM = unprojectPoint(focus, viewport);
  return {
    ...viewport,
    scale,
    centerM: interpolatePoints(focusM, viewport.centerM, viewport.scale / scale),
  };
}
