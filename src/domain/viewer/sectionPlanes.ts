import { max, sort } from 'd3-array';

import { computeArea, computeBounds } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import { convertToScenePosition, createPlaneFrame, type PlaneFrame } from '@/domain/planeFrame';
import type { StemNode } from '@/domain/pointCloud/types';
import type { CrossSection } from '@/domain/records';
import { subtractVectors, type Vector3 } from '@/domain/vector3';

import { getStemNodeAt } from './stemNodes';

/** A section's position in the scene, and the disc that is drawn round it. */
export interface SectionPlane {
  section: CrossSection;
  frame: PlaneFrame;
  /** The centre of the disc, in outline coordinates. */
  center: Point;
  radiusM: number;
}

const DISC_RADIUS_FACTOR = 1.2;
const DISC_MARGIN_M = 0.1;

export function getOutlineCenter(outline: Polygon): Point {
  const { minX, minY, maxX, maxY } = computeBounds(outline);
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/**
 * An outline extracted from the scan `scanId` returns to where it was cut. Any other outline is
 * level and centred on the stem.
 */
export function createSectionPlane(
  section: CrossSection,
  stemAxis: StemNode[],
  scanId: string | undefined,
): SectionPlane {
  const { outline, extraction, heightM } = section;
  const stemNode = getStemNodeAt(stemAxis, heightM);
  const [centerX, centerY] = outline.length > 0 ? getOutlineCenter(outline) : [0, 0];
  const outerRadiusM = max(outline, ([x, y]) => Math.hypot(x - centerX, y - centerY));
  const frame =
    extraction && extraction.scanId === scanId
      ? createPlaneFrame(extraction.originM, extraction.normal)
      : createPlaneFrame(subtractVectors(stemNode.centerM, [centerX, centerY, 0]), [0, 0, 1]);
  return {
    section,
    frame,
    center: [centerX, centerY],
    radiusM: (outerRadiusM ?? stemNode.outerRadiusM) * DISC_RADIUS_FACTOR + DISC_MARGIN_M,
  };
}

export function getPlanePosition({ frame, center }: SectionPlane): Vector3 {
  return convertToScenePosition(frame, center);
}

/** Returns the sections that have an outline, from the ground up. A draft may hold blank ones. */
export function listDrawableSections(sections: CrossSection[]): CrossSection[] {
  const drawableSections = sections.filter(({ outline }) => computeArea(outline) > 0);
  return sort(drawableSections, ({ heightM }) => heightM);
}
