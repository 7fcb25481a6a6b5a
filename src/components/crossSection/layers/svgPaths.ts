import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import { listEdges } from '@/domain/geometry/edges';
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

/** Joins consecutive edges into one line, so that a dash pattern continues across vertices. */
export function createEdgesPath(
  outline: Polygon,
  viewport: Viewport,
  isIncluded: (edgeIndex: number) => boolean,
): string {
  const lines: Point[][] = [];
  for (const { index, start, end } of listEdges(outline)) {
    if (!isIncluded(index)) continue;
    if (index === 0 || !isIncluded(index - 1)) lines.push([start]);
    lines[lines.length - 1].push(end);
  }
  return lines.map((line) => createLinePath(line, viewport)).join('');
}
