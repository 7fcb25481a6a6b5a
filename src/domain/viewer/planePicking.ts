import { least, min } from 'd3-array';
import { polygonContains } from 'd3-polygon';

import { computeDistanceToEdge } from '@/domain/geometry/distances';
import { listEdges } from '@/domain/geometry/edges';
import type { Point, Polygon } from '@/domain/geometry/types';
import { convertToScenePosition } from '@/domain/planeFrame';

import { getMetresPerPixel, type Orbit, type Projection, type Viewport } from './projection';
import { getPlanePosition, type SectionPlane } from './sectionPlanes';

/** A plane's disc in viewport coordinates. */
export interface ProjectedPlane {
  plane: SectionPlane;
  center: Point;
  rim: Polygon;
}

const RIM_VERTEX_COUNT = 24;
/** Half of a touch target, so that a plane seen edge-on can be tapped. */
const TOUCH_TOLERANCE_PX = 24;
/** Limits a drag's gain when the stem is foreshortened, seen from above. */
const MIN_FORESHORTENING = 0.5;

/** Projects the planes whose centre is in front of the camera. */
export function projectPlanes(planes: SectionPlane[], project: Projection): ProjectedPlane[] {
  return planes.flatMap((plane) => {
    const center = project(getPlanePosition(plane));
    const rim = Array.from({ length: RIM_VERTEX_COUNT }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / RIM_VERTEX_COUNT;
      const x = plane.center[0] + plane.radiusM * Math.cos(angleRad);
      const y = plane.center[1] + plane.radiusM * Math.sin(angleRad);
      return project(convertToScenePosition(plane.frame, [x, y]));
    }).filter((point) => point !== null);
    return center ? [{ plane, center, rim }] : [];
  });
}

function isWithinTouchTolerance(rim: Polygon, point: Point): boolean {
  const distancePx = min(listEdges(rim), (edge) => computeDistanceToEdge(point, edge)) ?? Infinity;
  return distancePx <= TOUCH_TOLERANCE_PX || polygonContains(rim, point);
}

/** Returns the plane under `point`. Where discs overlap, the one with the nearest centre wins. */
export function findPlaneAt(
  planes: SectionPlane[],
  point: Point,
  project: Projection,
): SectionPlane | undefined {
  const touchedPlanes = projectPlanes(planes, project).filter(({ rim }) =>
    isWithinTouchTolerance(rim, point),
  );
  return least(touchedPlanes, ({ center }) =>
    Math.hypot(center[0] - point[0], center[1] - point[1]),
  )?.plane;
}

/** Returns the change in height that keeps a plane under a finger moved by `translationY`. */
export function convertDragToHeightM(
  translationY: number,
  orbit: Orbit,
  viewport: Viewport,
): number {
  const foreshortening = Math.max(Math.cos(orbit.elevationRad), MIN_FORESHORTENING);
  return (-translationY * getMetresPerPixel(orbit, viewport)) / foreshortening;
}
