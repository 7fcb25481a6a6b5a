import { polygonContains, polygonHull } from 'd3-polygon';

import { offsetRegion } from '@/domain/geometry/clipping';
import { subtractPoints } from '@/domain/geometry/points';
import { computeCentroid, computePerimeter } from '@/domain/geometry/polygon';
import { rotatePolygon, translatePolygon } from '@/domain/geometry/transforms';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { CrossSection, Tomogram } from '@/domain/records';
import { isWithinLimits, type Limits } from '@/domain/statics/inputLimits';
import { CM_PER_METRE } from '@/domain/units';

/** Points on the bark may lie this far outside a polygonal outline and still count as inside. */
const INSIDE_TOLERANCE_M = 0.01;

/** Tomogram diameter over outline diameter. Sensors sit under the bark, so 0.9 is typical. */
const EXPECTED_SIZE_RATIO: Limits = { min: 0.75, max: 1.1 };

type Placement = Pick<Tomogram, 'placement' | 'offsetM' | 'rotationDeg'>;

export interface SizeMismatch {
  tomogramDiameterCm: number;
  outlineDiameterCm: number;
}

/** Maps `polygon` from the file's coordinates to the section's. */
export function placePolygon(
  polygon: Polygon,
  { extent, offsetM, rotationDeg }: Tomogram,
): Polygon {
  return translatePolygon(rotatePolygon(polygon, -rotationDeg, computeCentroid(extent)), offsetM);
}

export function computeCentringOffset(extent: Polygon, outline: Polygon): Point {
  return subtractPoints(computeCentroid(outline), computeCentroid(extent));
}

export function isExtentInside(extent: Polygon, outline: Polygon): boolean {
  const paddedRings = offsetRegion([outline], INSIDE_TOLERANCE_M);
  return extent.every((vertex) => paddedRings.some((ring) => polygonContains(ring, vertex)));
}

/** Centres `extent` on `outline`, unless it already lies inside. */
export function findInitialPlacement(extent: Polygon, outline: Polygon): Placement {
  return isExtentInside(extent, outline)
    ? { placement: 'original', offsetM: [0, 0], rotationDeg: 0 }
    : { placement: 'centred', offsetM: computeCentringOffset(extent, outline), rotationDeg: 0 };
}

/** Returns the diameter that a tape round `polygon` reads. */
export function computeTapeDiameterCm(polygon: Polygon): number {
  return (computePerimeter(polygonHull(polygon) ?? polygon) / Math.PI) * CM_PER_METRE;
}

/** Returns both diameters when the section's tomogram does not fit its outline, or else null. */
export function findSizeMismatch(
  { outline, tomogram }: Pick<CrossSection, 'outline'> & Partial<CrossSection>,
  sizeRatioLimits = EXPECTED_SIZE_RATIO,
): SizeMismatch | null {
  if (!tomogram || outline.length < 3) return null;
  const tomogramDiameterCm = computeTapeDiameterCm(tomogram.extent);
  const outlineDiameterCm = computeTapeDiameterCm(outline);
  return isWithinLimits(tomogramDiameterCm / outlineDiameterCm, sizeRatioLimits)
    ? null
    : { tomogramDiameterCm, outlineDiameterCm };
}
