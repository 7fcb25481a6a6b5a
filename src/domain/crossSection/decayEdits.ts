import { intersectPolygons, isPolygonInside } from '@/domain/geometry/clipping';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';

import { NO_DECAY } from './createCrossSection';

/** Leaves room in the record for the pieces that trimming splits polygons into. */
const MAX_DRAWN_DECAY_COUNT = 12;

/** Returns the decay polygons that follow from the tomogram. */
export function getImportedDecay({ decayPolygons, tomogram }: CrossSection): Polygon[] {
  return decayPolygons.slice(0, tomogram?.decayPolygonCount ?? 0);
}

/** Returns the decay polygons that were drawn or built from wall thicknesses. */
export function getDrawnDecay({ decayPolygons, tomogram }: CrossSection): Polygon[] {
  return decayPolygons.slice(tomogram?.decayPolygonCount ?? 0);
}

export function canAddDrawnDecay(section: CrossSection): boolean {
  return getDrawnDecay(section).length < MAX_DRAWN_DECAY_COUNT;
}

/** Replaces the drawn polygons. Carried-over decay keeps its date until it is confirmed. */
export function setDrawnDecay(
  section: CrossSection,
  polygons: Polygon[],
  measuredAt: string,
): CrossSection {
  if (polygons.length === 0 && !section.tomogram) return { ...section, ...NO_DECAY };
  return {
    ...section,
    decayPolygons: [...getImportedDecay(section), ...polygons],
    decayMeasuredAt: section.isDecayCarriedOver ? section.decayMeasuredAt : measuredAt,
  };
}

/**
 * Returns the pieces of `polygon` inside `outline`. A polygon that lies wholly outside is
 * returned whole, so that it blocks Compute instead of being dropped.
 */
export function trimPolygon(polygon: Polygon, outline: Polygon): Polygon[] {
  if (isPolygonInside(polygon, outline)) return [polygon];
  const pieces = intersectPolygons(polygon, outline);
  return pieces.length > 0 ? pieces : [polygon];
}

export function trimDecayToOutline(section: CrossSection): CrossSection {
  const drawnDecay = getDrawnDecay(section).flatMap((polygon) =>
    trimPolygon(polygon, section.outline),
  );
  return { ...section, decayPolygons: [...getImportedDecay(section), ...drawnDecay] };
}

/** Records that carried-over decay was checked on site at `confirmedAt`. */
export function confirmDecay(section: CrossSection, confirmedAt: string): CrossSection {
  return { ...section, isDecayCarriedOver: false, decayMeasuredAt: confirmedAt };
}

export function confirmDecayPosition(section: CrossSection): CrossSection {
  return { ...section, isDecayPositionUnconfirmed: false };
}
