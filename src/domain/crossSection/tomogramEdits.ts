import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import { normaliseBearing } from '@/domain/geometry/bearings';
import { isPolygonInside } from '@/domain/geometry/clipping';
import { addPoints } from '@/domain/geometry/points';
import { computePerimeter } from '@/domain/geometry/polygon';
import { simplifyPolygon } from '@/domain/geometry/simplifyPolygon';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { CrossSection, Tomogram } from '@/domain/records';
import { computePointSpacingM } from '@/domain/tomography/coverage';
import { findDecayPolygon, findSlowCellHull } from '@/domain/tomography/findDecayPolygon';
import { computeCentringOffset, placePolygon } from '@/domain/tomography/placement';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import type { ReferenceVelocity } from '@/domain/tomography/referenceVelocity';

import { NO_DECAY } from './createCrossSection';
import { getDrawnDecay, trimPolygon } from './decayEdits';

/** Keeps a convex polygon under 256 vertices and within 0.05% of its area. */
const HULL_TOLERANCE_PER_PERIMETER = 5e-5;

export function simplifyHull(hull: Polygon): Polygon {
  return simplifyPolygon(hull, HULL_TOLERANCE_PER_PERIMETER * computePerimeter(hull));
}

/**
 * Applies `changes` to the section's tomogram, if it has one, and derives its decay again from the
 * untrimmed hull. While the outline is invalid the previous polygons stay.
 */
export function updateTomogram(
  section: CrossSection,
  changes: Partial<Tomogram> = {},
): CrossSection {
  if (!section.tomogram) return section;
  const tomogram = { ...section.tomogram, ...changes };
  if (findOutlineViolation(section.outline)) return { ...section, tomogram };

  const importedDecay = tomogram.decayHull
    ? trimPolygon(placePolygon(tomogram.decayHull, tomogram), section.outline)
    : [];
  return {
    ...section,
    tomogram: { ...tomogram, decayPolygonCount: importedDecay.length },
    decayPolygons: [...importedDecay, ...getDrawnDecay(section)],
  };
}

/** Returns the file's decay in its own coordinates, or null when no point is slow. */
export function findDecayHull(
  { points, extent }: TomographyFile,
  referenceVelocityMs: number,
): Polygon | null {
  const hull =
    findDecayPolygon(points, referenceVelocityMs) ??
    findSlowCellHull(points, referenceVelocityMs, computePointSpacingM(extent, points.length));
  return hull && simplifyHull(hull);
}

/** Returns the file's decay. A gap in its readings outside that decay awaits the user's choice. */
export function findFileDecay(
  file: TomographyFile,
  referenceVelocityMs: number,
): Pick<Tomogram, 'decayHull' | 'hasReadingGap' | 'isReferenceChoicePending'> {
  const decayHull = findDecayHull(file, referenceVelocityMs);
  const hasReadingGap = file.gaps.some((gap) => !decayHull || !isPolygonInside(gap, decayHull));
  return { decayHull, hasReadingGap, isReferenceChoicePending: hasReadingGap };
}

/** Applies the reference that the user chose. */
export function setTomogramReference(
  section: CrossSection,
  file: TomographyFile,
  reference: ReferenceVelocity,
): CrossSection {
  return updateTomogram(section, {
    ...reference,
    ...findFileDecay(file, reference.referenceVelocityMs),
    percentile95DecayHull: null,
  });
}

/** Moves the section's tomogram by `offsetM` and turns it clockwise by `rotationDeg`. */
export function moveTomogram(
  section: CrossSection,
  offsetM: Point,
  rotationDeg: number,
): CrossSection {
  if (!section.tomogram) return section;
  return updateTomogram(section, {
    placement: 'manual',
    offsetM: addPoints(section.tomogram.offsetM, offsetM),
    rotationDeg: normaliseBearing(section.tomogram.rotationDeg + rotationDeg),
  });
}

export function centreTomogram(section: CrossSection): CrossSection {
  if (!section.tomogram) return section;
  const offsetM = computeCentringOffset(section.tomogram.extent, section.outline);
  return updateTomogram(section, { placement: 'centred', offsetM });
}

/** Removes the file. Its decay polygons stay, as drawn decay. */
export function detachTomogram(section: CrossSection): CrossSection {
  return section.decayPolygons.length === 0
    ? { ...section, ...NO_DECAY }
    : { ...section, tomogram: null, tomographyFileKey: null };
}

/** Removes the file and the decay that follows from it. Drawn decay stays. */
export function removeTomogram(section: CrossSection): CrossSection {
  return detachTomogram({ ...section, decayPolygons: getDrawnDecay(section) });
}
