import { applyExtractedSection } from '@/domain/crossSection/scannedSection';
import { findSectionAtHeight, MAX_SECTION_COUNT } from '@/domain/crossSection/sectionList';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { FIELD_NAMES } from '@/domain/measurements/fields';
import { offerMeasurement, removeMeasurement } from '@/domain/measurements/recordMeasurement';
import { isCrownCropped } from '@/domain/pointCloud/measureCrown';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import type { Assessment, CrossSection, Scan } from '@/domain/records';

import { roundFindings } from './roundFindings';

type ScanIdentity = Pick<Scan, 'id' | 'capturedAt'>;

const MAX_SCAN_COUNT = 20;

/** Returns whether the user drew or edited the outline during this assessment. */
function isOutlineUserWork(section: CrossSection): boolean {
  const isDrawn = section.outlineSource === 'drawn' && section.outline.length > 0;
  return !section.isOutlineCarriedOver && (isDrawn || section.extraction?.isEdited === true);
}

/** A circle or ellipse measured on this visit gives way only to an outline that needs no review. */
function canApplySection(sections: CrossSection[], extracted: ExtractedSection): boolean {
  const existing = findSectionAtHeight(sections, extracted.heightM);
  if (!existing) return sections.length < MAX_SECTION_COUNT;
  const isTaped =
    ['circle', 'ellipse'].includes(existing.outlineSource) && !existing.isOutlineCarriedOver;
  return !isOutlineUserWork(existing) && !(isTaped && extracted.stems.at(0)?.needsReview);
}

function offerMeasurements(
  assessment: Assessment,
  { crown, dbhCm }: ScanFindings,
  measuredAt: string,
  createId: () => string,
): Assessment {
  const values = { ...crown, dbhCm };
  if (crown && isCrownCropped(crown)) values.crownWidthXM = null;
  return FIELD_NAMES.reduce((current, fieldName) => {
    const value = values[fieldName];
    if (value === null || value === undefined) return current;
    const details = { id: createId(), value, source: 'scan', measuredAt } as const;
    return offerMeasurement(current, createMeasurement(fieldName, details));
  }, assessment);
}

/**
 * Makes `scan` the one in use, adds its outlines and offers its measurements. Decay, bark and the
 * outlines that the user drew or edited stay.
 */
export function applyScan(
  assessment: Assessment,
  scan: ScanIdentity,
  findings: ScanFindings,
  createId: () => string,
): Assessment {
  const source = { scanId: scan.id, measuredAt: scan.capturedAt };
  const crossSections = findings.sections.reduce(
    (sections, extracted) =>
      canApplySection(sections, extracted)
        ? applyExtractedSection(sections, extracted, { ...source, id: createId() })
        : sections,
    assessment.crossSections,
  );
  const earlierScanIds = assessment.scanIds.filter(
    (scanId) =>
      scanId !== scan.id && crossSections.some(({ extraction }) => extraction?.scanId === scanId),
  );
  const scanIds = [...earlierScanIds, scan.id].slice(-MAX_SCAN_COUNT);
  return offerMeasurements(
    { ...assessment, crossSections, scanIds },
    roundFindings(findings),
    scan.capturedAt,
    createId,
  );
}

function holdsOnlyScanData(section: CrossSection): boolean {
  const hasUserData =
    isOutlineUserWork(section) || section.decayMeasuredAt !== null || section.barkThicknessCm > 0;
  return section.extraction !== null && !section.isOutlineCarriedOver && !hasUserData;
}

/** Detaches the scans, with the measurements and sections that came from them alone. */
export function removeScans(assessment: Assessment): Assessment {
  const crossSections = assessment.crossSections.filter((section) => !holdsOnlyScanData(section));
  return assessment.measurements
    .filter(({ source, isCarriedOver }) => source === 'scan' && !isCarriedOver)
    .reduce(removeMeasurement, { ...assessment, crossSections, scanIds: [] });
}
