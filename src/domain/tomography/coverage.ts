import { sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import {
  intersectPolygons,
  offsetRegion,
  subtractPolygons,
  TOUCH_TOLERANCE_M,
} from '@/domain/geometry/clipping';
import { computeBoundaryDistance } from '@/domain/geometry/distances';
import { computeArea, computeSignedArea } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection, Tomogram } from '@/domain/records';
import type { SectionGeometry } from '@/domain/statics/types';
import { CM_PER_METRE } from '@/domain/units';

import { computeTapeDiameterCm, findSizeMismatch, placePolygon } from './placement';

const MAX_OUTSIDE_AREA_FRACTION = 0.1;

type TomogramSection = SectionGeometry & Partial<Pick<CrossSection, 'tomogram'>>;

/** Returns the step of the square grid that has `pointCount` points in `extent`. */
export function computePointSpacingM(extent: Polygon, pointCount: number): number {
  return Math.sqrt(computeArea(extent) / pointCount);
}

/** True when a tomogram of the expected size is so misaligned that trimming may drop its decay. */
export function isTomogramOutsideOutline(section: TomogramSection): boolean {
  const { outline, tomogram } = section;
  if (!tomogram?.decayHull || findSizeMismatch(section)) return false;
  const extent = placePolygon(tomogram.extent, tomogram);
  // The extent is convex, so it crosses the flutes of any outline.
  const outsideRegion = subtractPolygons([extent], [polygonHull(outline) ?? outline]);
  return sum(outsideRegion, computeSignedArea) > MAX_OUTSIDE_AREA_FRACTION * computeArea(extent);
}

/** Returns the parts of `decay` that are within `depthM` of `boundary`, which encloses it. */
function findPartsNearBoundary(decay: Polygon, boundary: Polygon, depthM: number): Polygon[] {
  if (computeBoundaryDistance(decay, boundary) >= depthM) return [];
  return subtractPolygons([decay], offsetRegion([boundary], -depthM));
}

/** Returns the parts of the imported decay that have no sound point between them and the bark. */
function findEdgeDecay({ outline, decayPolygons }: SectionGeometry, tomogram: Tomogram): Polygon[] {
  const extent = placePolygon(tomogram.extent, tomogram);
  const spacingM = computePointSpacingM(extent, tomogram.pointCount);
  // In a flute the points end short of their convex extent, at the depth of the sensors.
  const sensorDepthM =
    (computeTapeDiameterCm(outline) - computeTapeDiameterCm(extent)) / 2 / CM_PER_METRE;
  return decayPolygons
    .slice(0, tomogram.decayPolygonCount)
    .flatMap((decay) => [
      ...findPartsNearBoundary(decay, extent, spacingM),
      ...findPartsNearBoundary(decay, outline, sensorDepthM + spacingM),
    ]);
}

/**
 * True when decay reaches the outermost points of the tomogram but not the bark. The unmeasured
 * wood in between counts as sound, and closes what may be an open cavity.
 */
export function isDecayAtTomogramEdge(section: TomogramSection): boolean {
  const { outline, decayPolygons, barkThicknessCm = 0, tomogram } = section;
  const edgeDecay = tomogram ? findEdgeDecay(section, tomogram) : [];
  const openingDepthM = barkThicknessCm / CM_PER_METRE + TOUCH_TOLERANCE_M;
  const isOpening = (polygon: Polygon): boolean =>
    computeBoundaryDistance(polygon, outline) < openingDepthM &&
    edgeDecay.some((part) => intersectPolygons(part, polygon).length > 0);
  return edgeDecay.length > 0 && !decayPolygons.some(isOpening);
}
