import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import type { Point, Polygon } from '@/domain/geometry/types';

function formatPoint(point: Point, viewport: Viewport): string {
  const [x, y] = projectPoint(point, viewport);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(points: Point[], viewport: Viewport): string {
  if (points.length === 0) return '';
  return `M${points.map((point) => formatPoint(point, viewport)).join('L')}`;
}

export function createPolygonPath(polygon: Polygon, viewport: Viewport): string {
  return polygon.length === 0 ? '' : `${createLinePath(polygon, viewport)}Z`;
}

/** Returns one path for all of `points`. A stroke with round caps draws each as a dot. */
export function createDotsPath(points: Point[], viewport: Viewport): string {
  return points.map((point) => `M${formatPoint(point, viewport)}h0.1`).join('');
}
