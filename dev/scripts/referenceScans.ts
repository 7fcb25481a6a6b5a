import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { computeGirthDiameterCm } from '@/domain/pointCloud/measureScan';
import type { ExtractedSection } from '@/domain/pointCloud/types';

import type { MeasuredScanFile } from './measureScanFile';

interface ReferenceSection {
  heightM: number;
  ringCoverage: 'closed' | 'partial' | 'low_confidence';
  girthDiameterCm: number;
  girthDiameterToleranceCm: number;
  areaDiameterCm?: number;
  areaDiameterToleranceCm?: number;
}

/** One entry of expected.json. A null means that the scan does not show the quantity. */
export interface ReferenceScan {
  file: string;
  pointCount: number;
  upAxis: 'y' | 'z';
  groundLevelM: number;
  groundLevelToleranceM: number;
  heightM: number | null;
  heightToleranceM: number | null;
  crownBaseRangeM: [number, number] | null;
  crownWidthXM: number | null;
  sections: ReferenceSection[];
}

interface Comparison {
  name: string;
  actual: string;
  expected: string;
  isMet: boolean;
}

type Range = [low: number, high: number];

const CROWN_WIDTH_TOLERANCE = 0.1;

export function getAreaDiameterCm(outline: Polygon): number {
  return 200 * computeEquivalentRadius(computeArea(outline));
}

function createRange(center: number | null, tolerance: number | null = 0): Range | null {
  return center === null || tolerance === null ? null : [center - tolerance, center + tolerance];
}

function compareText(name: string, actual: string, expected: string): Comparison {
  return { name, actual, expected, isMet: actual === expected };
}

/** A null `range` expects no value. */
function compareNumber(name: string, actual: number | undefined, range: Range | null): Comparison {
  return {
    name,
    actual: actual?.toFixed(2) ?? 'none',
    expected: range?.map((limit) => limit.toFixed(2)).join(' to ') ?? 'none',
    isMet:
      range && actual !== undefined
        ? actual >= range[0] && actual <= range[1]
        : !range && actual === undefined,
  };
}

function compareSection(
  { heightM, stems }: ExtractedSection,
  reference?: ReferenceSection,
): Comparison[] {
  const stem = stems.at(0);
  const name = `outline at ${heightM} m`;
  if (!stem) {
    const isOptional = !reference || reference.ringCoverage === 'low_confidence';
    return [compareText(name, 'none', isOptional ? 'none' : 'an outline')];
  }
  if (!reference)
    return [compareText(name, stem.needsReview ? 'for review' : 'confident', 'for review')];

  const girthComparison = compareNumber(
    `girthDiameterCm at ${heightM} m`,
    computeGirthDiameterCm(stem.outline),
    createRange(reference.girthDiameterCm, reference.girthDiameterToleranceCm),
  );
  if (reference.areaDiameterCm === undefined) return [girthComparison];
  const areaComparison = compareNumber(
    `areaDiameterCm at ${heightM} m`,
    getAreaDiameterCm(stem.outline),
    createRange(reference.areaDiameterCm, reference.areaDiameterToleranceCm),
  );
  return [girthComparison, areaComparison];
}

function compareCrown({ crown }: MeasuredScanFile, reference: ReferenceScan): Comparison[] {
  const { heightM, heightToleranceM, crownBaseRangeM, crownWidthXM } = reference;
  const comparisons = [
    compareNumber('heightM', crown?.heightM, createRange(heightM, heightToleranceM)),
    compareNumber('crownBaseM', crown?.crownBaseM, crownBaseRangeM),
  ];
  const widthRange = createRange(crownWidthXM, CROWN_WIDTH_TOLERANCE * (crownWidthXM ?? 0));
  return [
    ...comparisons,
    compareNumber('crownWidthXM', crown?.crownWidthXM ?? undefined, widthRange),
  ];
}

export function compareWithReference(
  measured: MeasuredScanFile,
  reference: ReferenceScan,
): Comparison[] {
  const groundRange = createRange(reference.groundLevelM, reference.groundLevelToleranceM);
  return [
    compareText('pointCount', String(measured.pointCount), String(reference.pointCount)),
    compareText('upAxis', measured.upAxis, reference.upAxis),
    compareNumber('groundLevelM', measured.groundLevelM, groundRange),
    ...compareCrown(measured, reference),
    ...measured.sections.flatMap((section) =>
      compareSection(
        section,
        reference.sections.find(({ heightM }) => heightM === section.heightM),
      ),
    ),
  ];
}
