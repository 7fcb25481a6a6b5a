import { computeEnclosedArea, isPolygonInside } from '@/domain/geometry/clipping';
import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { computeArea, removeRepeatedVertices } from '@/domain/geometry/polygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import {
  getMaxBarkThicknessCm,
  getMaxSectionHeight,
  INPUT_LIMITS,
  isWithinLimits,
} from '@/domain/statics/inputLimits';
import type { CrownInput, SectionGeometry } from '@/domain/statics/types';
import { computeLoadHeight } from '@/domain/statics/windLoad';

import type { SectionViolation } from './inputProblem';

export const MIN_VERTEX_COUNT = 3;
const MIN_OUTLINE_AREA_M2 = 1e-6;
/** Rounding a polygon's vertices to micrometres changes its area by less than this. */
const AREA_TOLERANCE_M2 = 1e-5;

/** Checks `sectionHeightM` against as much of the crown as has been measured. */
export function findSectionHeightViolation(
  sectionHeightM: number,
  { heightM, crownBaseM }: Pick<CrownInput, 'heightM' | 'crownBaseM'>,
): SectionViolation | null {
  const field = 'sectionHeightM';
  const limits = { min: 0, max: getMaxSectionHeight(crownBaseM ?? INPUT_LIMITS.crownBaseM.max) };
  if (!isWithinLimits(sectionHeightM, limits))
    return { code: 'sectionHeightOutOfRange', field, limits };
  if (heightM === null || crownBaseM === null) return null;
  const loadHeightM = computeLoadHeight({ heightM, crownBaseM });
  return sectionHeightM >= loadHeightM ? { code: 'sectionNotBelowLoad', field, loadHeightM } : null;
}

export function findOutlineViolation(outline: Polygon): SectionViolation | null {
  const field = 'outline';
  const vertexCount = removeRepeatedVertices(outline).length;
  if (vertexCount < MIN_VERTEX_COUNT) return { code: 'tooFewVertices', field, vertexCount };
  const areaM2 = computeArea(outline);
  if (!Number.isFinite(areaM2)) return { code: 'noArea', field };
  const position = findSelfIntersection(outline);
  if (position) return { code: 'selfIntersection', field, position };
  return areaM2 < MIN_OUTLINE_AREA_M2 ? { code: 'noArea', field } : null;
}

function findBarkViolation({
  outline,
  barkThicknessCm = 0,
}: SectionGeometry): SectionViolation | null {
  const limits = { min: 0, max: getMaxBarkThicknessCm(outline) };
  if (isWithinLimits(barkThicknessCm, limits)) return null;
  return { code: 'barkOutOfRange', field: 'barkThicknessCm', value: barkThicknessCm, limits };
}

/** Trimming can leave a polygon that touches itself. Unlike a crossing, that keeps its area. */
function findDecayCrossing(polygon: Polygon): Point | null {
  const position = findSelfIntersection(polygon);
  if (!position) return null;
  const areaErrorM2 = Math.abs(computeArea(polygon) - computeEnclosedArea(polygon));
  return areaErrorM2 > AREA_TOLERANCE_M2 ? position : null;
}

function findDecayViolation({ outline, decayPolygons }: SectionGeometry): SectionViolation | null {
  const field = 'decayPolygons';
  for (const [polygonIndex, polygon] of decayPolygons.entries()) {
    const vertexCount = polygon.length;
    if (vertexCount < MIN_VERTEX_COUNT) return { code: 'tooFewVertices', field, vertexCount };
    if (!Number.isFinite(computeArea(polygon))) return { code: 'noArea', field };
    if (!isPolygonInside(polygon, outline))
      return { code: 'decayOutsideOutline', field, polygonIndex };
    const position = findDecayCrossing(polygon);
    if (position) return { code: 'selfIntersection', field, position };
  }
  return null;
}

/** Returns the first reason why `section` cannot be analysed, or null. */
export function findGeometryViolation(section: SectionGeometry): SectionViolation | null {
  return (
    findOutlineViolation(section.outline) ??
    findBarkViolation(section) ??
    findDecayViolation(section)
  );
}
