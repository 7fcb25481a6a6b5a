import { polygonContains } from 'd3-polygon';

import { computeCentroid } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import type { CrossSection } from '@/domain/records';

import { createCrossSection, type MeasuredOutline } from './createCrossSection';
import { replaceOutline } from './outlineEdits';
import { findSectionAtHeight, upsertSection } from './sectionList';

interface ScanSource {
  scanId: string;
  /** When the scan was captured. */
  measuredAt: string;
  /** An index into `ExtractedSection.stems`. Defaults to the traced stem. */
  stemIndex?: number;
  /** True when the scan was captured for an earlier assessment. */
  isCarriedOver?: boolean;
}

/** Returns null when the slice is too sparse to show the stem. */
export function createScannedOutline(
  { stems, originM, normal, leanDeg }: ExtractedSection,
  { scanId, measuredAt, stemIndex = 0, isCarriedOver = false }: ScanSource,
): MeasuredOutline | null {
  if (stemIndex >= stems.length) return null;
  const { outline, coverage, inferredEdgeIndices, needsReview } = stems[stemIndex];
  return {
    outline,
    outlineSource: 'scan',
    outlineMeasuredAt: measuredAt,
    isOutlineCarriedOver: isCarriedOver,
    extraction: {
      scanId,
      originM,
      normal,
      coverage,
      inferredEdgeIndices,
      leanDeg,
      stemCount: stems.length,
      needsReview,
      isEdited: false,
    },
  };
}

/**
 * Adds a section with `source.id` at the extracted height, or replaces the outline of the section
 * there and keeps its bark and decay. Returns `sections` unchanged when the slice is too sparse.
 */
export function applyExtractedSection(
  sections: CrossSection[],
  extracted: ExtractedSection,
  source: ScanSource & { id: string },
): CrossSection[] {
  const measuredOutline = createScannedOutline(extracted, source);
  if (!measuredOutline) return sections;
  const existingSection = findSectionAtHeight(sections, extracted.heightM);
  const section = existingSection
    ? replaceOutline(existingSection, measuredOutline)
    : createCrossSection({ id: source.id, heightM: extracted.heightM, ...measuredOutline });
  return upsertSection(sections, section);
}

/** Returns the index of the stem that `outline` was traced from, or else that of the traced stem. */
export function findStemIndex({ stems }: ExtractedSection, outline: Polygon): number {
  const centroid = computeCentroid(outline);
  return Math.max(
    0,
    stems.findIndex((stem) => polygonContains(stem.outline, centroid)),
  );
}
