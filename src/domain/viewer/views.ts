import { extent, max } from 'd3-array';

import { convertToRadians } from '@/domain/numbers';
import { interpolateVectors, subtractVectors } from '@/domain/vector3';

import { createProjection, getFocalLengthPx, type Orbit, type Viewport } from './projection';
import type { SceneBounds, ViewerScene } from './prepareScene';
import { getPlanePosition, type SectionPlane } from './sectionPlanes';
import { getStemNodeAt } from './stemNodes';

export type ViewName = 'wholeTree' | 'trunk' | 'fromAbove';

export const LABEL_COLUMN_WIDTH_PX = 114;

const MARGIN_FACTOR = 1.1;
const MIN_TRUNK_VIEW_HEIGHT_M = 2.2;
const HEIGHT_ABOVE_TOP_SECTION_M = 0.6;
const EDGE_MARGIN_PX = 40;

/** Returns the distance at which `widthM` by `heightM` fills the uncovered part of `viewport`. */
function getFitDistanceM(widthM: number, heightM: number, viewport: Viewport): number {
  const uncoveredHeight = Math.max(viewport.height - viewport.topInset - viewport.bottomInset, 1);
  const metresPerPixel = Math.max(widthM / viewport.width, heightM / uncoveredHeight);
  return MARGIN_FACTOR * metresPerPixel * getFocalLengthPx(viewport);
}

function getWholeTreeOrbit(bounds: SceneBounds, viewport: Viewport): Orbit {
  const [widthM, depthM, heightM] = subtractVectors(bounds.max, bounds.min);
  return {
    target: interpolateVectors(bounds.min, bounds.max, 0.5),
    azimuthRad: 0,
    elevationRad: convertToRadians(6),
    distanceM: getFitDistanceM(Math.max(widthM, depthM), heightM, viewport),
    leftShiftPx: 0,
  };
}

/** The target is on the ground, so that zooming in passes through the crown to the sections. */
function getOrbitFromAbove(bounds: SceneBounds, viewport: Viewport): Orbit {
  const [widthM, depthM] = subtractVectors(bounds.max, bounds.min);
  const [centerX, centerY] = interpolateVectors(bounds.min, bounds.max, 0.5);
  return {
    target: [centerX, centerY, 0],
    azimuthRad: 0,
    elevationRad: convertToRadians(90),
    distanceM: bounds.max[2] + getFitDistanceM(widthM, depthM, viewport) / MARGIN_FACTOR,
    leftShiftPx: 0,
  };
}

function getTrunkOrbit(scene: ViewerScene, planes: SectionPlane[], viewport: Viewport): Orbit {
  const topSectionHeightM = max(planes, ({ section }) => section.heightM) ?? 0;
  const heightM = Math.max(MIN_TRUNK_VIEW_HEIGHT_M, topSectionHeightM + HEIGHT_ABOVE_TOP_SECTION_M);
  const base = getStemNodeAt(scene.stemAxis, 0);
  const discs = [
    { x: base.centerM[0], radiusM: base.outerRadiusM },
    ...planes.map((plane) => ({ x: getPlanePosition(plane)[0], radiusM: plane.radiusM })),
  ];
  const [minX = 0, maxX = 0] = extent(
    discs.flatMap(({ x, radiusM }) => [x - radiusM, x + radiusM]),
  );
  // Seen from above, the near side of the base appears lower than its centre.
  const footDepthM = Math.max(...discs.map(({ radiusM }) => radiusM)) / 2;
  const [, y, z] = getStemNodeAt(scene.stemAxis, (heightM - footDepthM) / 2).centerM;
  const labelColumnWidth = planes.length > 0 ? LABEL_COLUMN_WIDTH_PX : 0;
  const viewportBesideLabels = { ...viewport, width: viewport.width - labelColumnWidth };
  return {
    target: [(minX + maxX) / 2, y, z],
    azimuthRad: 0,
    elevationRad: convertToRadians(20),
    distanceM: getFitDistanceM(maxX - minX, heightM + footDepthM, viewportBesideLabels),
    leftShiftPx: labelColumnWidth / 2,
  };
}

export function getViewOrbit(
  viewName: ViewName,
  scene: ViewerScene,
  planes: SectionPlane[],
  viewport: Viewport,
): Orbit {
  switch (viewName) {
    case 'wholeTree':
      return getWholeTreeOrbit(scene.bounds, viewport);
    case 'trunk':
      return getTrunkOrbit(scene, planes, viewport);
    case 'fromAbove':
      return getOrbitFromAbove(scene.bounds, viewport);
  }
}

/** Returns `orbit` itself if the stem at `heightM` is well in view, or else centred on it. */
export function getOrbitShowingHeight(
  heightM: number,
  orbit: Orbit,
  { stemAxis }: ViewerScene,
  viewport: Viewport,
): Orbit {
  const { centerM } = getStemNodeAt(stemAxis, heightM);
  const point = createProjection(orbit, viewport)(centerM);
  const isInView =
    point !== null &&
    point[0] > EDGE_MARGIN_PX &&
    point[0] < viewport.width - LABEL_COLUMN_WIDTH_PX &&
    point[1] > viewport.topInset + EDGE_MARGIN_PX &&
    point[1] < viewport.height - viewport.bottomInset - EDGE_MARGIN_PX;
  return isInView ? orbit : { ...orbit, target: centerM };
}
