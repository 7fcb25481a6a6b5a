import { polygonContains } from 'd3-polygon';

import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import { addPoints, subtractPoints } from '@/domain/geometry/points';
import { computeCentroid } from '@/domain/geometry/polygon';
import { translatePolygon } from '@/domain/geometry/transforms';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { isExtentInside, placePolygon } from '@/domain/tomography/placement';

import type { MeasuredOutline } from './createCrossSection';
import { keepCavitiesOpen } from './openCavities';
import { updateReferenceChoice } from './referenceChoice';
import { centreTomogram, updateTomogram } from './tomogramEdits';

/** Outlines from different sources have different origins, so decay follows the centroid. */
function computeDecayShift(section: CrossSection, { outline, extraction }: MeasuredOutline): Point {
  if (findOutlineViolation(section.outline) || findOutlineViolation(outline)) return [0, 0];
  const previousCentroid = computeCentroid(section.outline);
  const isSameScan = Boolean(extraction) && extraction?.scanId === section.extraction?.scanId;
  if (isSameScan && polygonContains(outline, previousCentroid)) return [0, 0];
  return subtractPoints(computeCentroid(outline), previousCentroid);
}

function translateSection(section: CrossSection, shiftM: Point): CrossSection {
  const { outline, decayPolygons, tomogram } = section;
  return {
    ...section,
    outline: translatePolygon(outline, shiftM),
    decayPolygons: decayPolygons.map((polygon) => translatePolygon(polygon, shiftM)),
    tomogram: tomogram && { ...tomogram, offsetM: addPoints(tomogram.offsetM, shiftM) },
  };
}

/** A tomogram keeps the position in its file only while that lies inside the outline. */
function centreTomogramIfOutside(section: CrossSection): CrossSection {
  const { outline, tomogram } = section;
  if (tomogram?.placement !== 'original' || findOutlineViolation(outline)) return section;
  const isInside = isExtentInside(placePolygon(tomogram.extent, tomogram), outline);
  return isInside ? section : centreTomogram(section);
}

/** Fits the decay of `section` to its outline and bark, which differ from those of `previous`. */
function refitDecay(section: CrossSection, previous: CrossSection): CrossSection {
  return updateReferenceChoice(updateTomogram(keepCavitiesOpen(section, previous)));
}

/** Gives `section` a newly measured outline. Its decay is kept and marked for the user to check. */
export function replaceOutline(
  section: CrossSection,
  measuredOutline: MeasuredOutline,
): CrossSection {
  const shiftedSection = translateSection(section, computeDecayShift(section, measuredOutline));
  const replacedSection = centreTomogramIfOutside({
    ...shiftedSection,
    extraction: null,
    isOutlineCarriedOver: false,
    ...measuredOutline,
    isDecayPositionUnconfirmed: section.decayPolygons.length > 0,
  });
  return refitDecay(replacedSection, shiftedSection);
}

/** Follows edges through an insertion or removal. Both halves of a split edge stay inferred. */
function remapEdgeIndices(edgeIndices: number[], previous: Polygon, edited: Polygon): number[] {
  if (previous.length === edited.length) return edgeIndices;
  const previousIndices = edited.map((vertex) => previous.indexOf(vertex));
  return [...edited.keys()].filter((index) => {
    const isInserted = previousIndices[index] < 0;
    return edgeIndices.includes(previousIndices[isInserted ? index - 1 : index]);
  });
}

/** Stores `outline`, which is the section's outline with vertices moved, inserted or removed. */
export function editOutline(section: CrossSection, outline: Polygon): CrossSection {
  const { extraction } = section;
  const editedSection: CrossSection = {
    ...section,
    outline,
    outlineSource: extraction ? 'scan' : 'drawn',
    isDecayPositionUnconfirmed: section.decayPolygons.length > 0,
    extraction: extraction && {
      ...extraction,
      isEdited: true,
      inferredEdgeIndices: remapEdgeIndices(
        extraction.inferredEdgeIndices,
        section.outline,
        outline,
      ),
    },
  };
  return refitDecay(editedSection, section);
}

export function setBarkThickness(section: CrossSection, barkThicknessCm: number): CrossSection {
  return refitDecay({ ...section, barkThicknessCm }, section);
}

/** Records that a carried-over outline was checked on site at `confirmedAt`. */
export function confirmOutline(section: CrossSection, confirmedAt: string): CrossSection {
  return { ...section, isOutlineCarriedOver: false, outlineMeasuredAt: confirmedAt };
}

/** Records that the user has compared an uncertain extracted outline with the trunk. */
export function markOutlineReviewed(section: CrossSection): CrossSection {
  return {
    ...section,
    extraction: section.extraction && { ...section.extraction, needsReview: false },
  };
}
