import { groups } from 'd3-array';

import { doesCircleDifferFromDbh } from '@/domain/crossSection/outlineShape';
import { formatDate } from '@/domain/dates';
import type { Measurement, SectionResult, SectionsWarning } from '@/domain/records';
import { isDecayAtTomogramEdge, isTomogramOutsideOutline } from '@/domain/tomography/coverage';
import { findSizeMismatch } from '@/domain/tomography/placement';
import { CM_PER_METRE } from '@/domain/units';

import type { AssessmentInput, ResultWarning, SectionInput } from './types';

export const MAX_REGULAR_AREA_DEVIATION = 0.2;
export const MIN_WALL_RATIO = 0.3;
const MAX_LEAN_DEG = 10;

const DATA_CHECKS: [SectionsWarning['code'], (section: SectionInput) => unknown][] = [
  ['decayAtTomogramEdge', isDecayAtTomogramEdge],
  ['tomogramSizeMismatch', (section) => findSizeMismatch(section)],
  ['tomogramOutsideOutline', isTomogramOutsideOutline],
  ['tomogramReadingGap', ({ tomogram }) => tomogram?.hasReadingGap],
  ['slowTomogram', ({ tomogram }) => tomogram?.isSlowThroughout],
  ['percentileReference', ({ tomogram }) => tomogram?.reference === 'percentile95'],
  ['decayPositionUnconfirmed', (section) => section.isDecayPositionUnconfirmed],
  ['outlineInferred', ({ extraction }) => extraction && extraction.inferredEdgeIndices.length > 0],
  ['outlineNeedsReview', ({ extraction }) => extraction?.needsReview],
];

function warnAboutSections<Section extends { heightM: number }>(
  code: SectionsWarning['code'],
  sections: Section[],
  isAffected: (section: Section) => unknown,
): ResultWarning[] {
  const sectionHeightsM = listHeights(sections.filter(isAffected));
  return sectionHeightsM.length === 0 ? [] : [{ code, sectionHeightsM }];
}

function listHeights(sections: { heightM: number }[]): number[] {
  return sections.map(({ heightM }) => heightM).sort((a, b) => a - b);
}

function isIrregular({ outlineAreaM2 }: SectionResult, dbhCm: number | null): boolean {
  if (!dbhCm) return false;
  const circleAreaM2 = (Math.PI / 4) * (dbhCm / CM_PER_METRE) ** 2;
  return Math.abs(outlineAreaM2 / circleAreaM2 - 1) > MAX_REGULAR_AREA_DEVIATION;
}

function hasThinWall({ wallRatio }: SectionResult): boolean {
  return wallRatio !== null && wallRatio < MIN_WALL_RATIO;
}

function findShapeWarnings(sections: SectionResult[], dbhCm: number | null): ResultWarning[] {
  const sectionsWithWood = sections.filter(({ pieceCount }) => pieceCount > 0);
  return [
    ...warnAboutSections('noSoundWood', sections, ({ pieceCount }) => pieceCount === 0),
    ...warnAboutSections('splitWood', sections, ({ pieceCount }) => pieceCount > 1),
    ...warnAboutSections('thinWall', sectionsWithWood, hasThinWall),
    ...warnAboutSections('irregularTrunk', sections, (section) => isIrregular(section, dbhCm)),
  ];
}

function findDataWarnings(sections: SectionInput[]): ResultWarning[] {
  return DATA_CHECKS.flatMap(([code, isAffected]) => warnAboutSections(code, sections, isAffected));
}

function findStemWarnings(sections: SectionInput[]): ResultWarning[] {
  const leanDeg = Math.max(...sections.map(({ extraction }) => extraction?.leanDeg ?? 0));
  const stemCount = Math.max(...sections.map(({ extraction }) => extraction?.stemCount ?? 1));
  const warnings: ResultWarning[] = [];
  if (leanDeg > MAX_LEAN_DEG) warnings.push({ code: 'lean', leanDeg });
  if (stemCount > 1) warnings.push({ code: 'multipleStems', stemCount });
  return warnings;
}

function findStrengthWarnings({
  woodStrengthBasis,
  woodStrengthMPa,
}: AssessmentInput): ResultWarning[] {
  return woodStrengthBasis === 'fallback'
    ? [{ code: 'fallbackWoodStrength', woodStrengthMPa }]
    : [];
}

function listKinds(measurements: Measurement[]): Measurement['kind'][] {
  return [...new Set(measurements.map(({ kind }) => kind))];
}

function findDisagreementWarnings(measurements: Measurement[]): ResultWarning[] {
  const kinds = listKinds(measurements.filter(({ isPending }) => isPending));
  return kinds.length === 0 ? [] : [{ code: 'sourcesDisagree', kinds }];
}

function groupByDay<Item extends { measuredAt: string }>(items: Item[]): Item[][] {
  return groups(items, ({ measuredAt }) => formatDate(measuredAt)).map(([, group]) => group);
}

function findCarriedMeasurementWarnings(measurements: Measurement[]): ResultWarning[] {
  const carriedMeasurements = measurements.filter(
    ({ isSelected, isCarriedOver, kind }) => isSelected && isCarriedOver && kind !== 'distance',
  );
  return groupByDay(carriedMeasurements).map((group) => ({
    code: 'measurementsCarriedOver',
    kinds: listKinds(group),
    measuredAt: group[0].measuredAt,
  }));
}

function findCarriedSectionWarnings(
  code: 'outlineCarriedOver' | 'decayCarriedOver',
  sections: SectionInput[],
): ResultWarning[] {
  const carriedSections = sections.flatMap((section) => {
    const [isCarriedOver, measuredAt] =
      code === 'outlineCarriedOver'
        ? [section.isOutlineCarriedOver, section.outlineMeasuredAt]
        : [section.isDecayCarriedOver, section.decayMeasuredAt];
    return isCarriedOver && measuredAt ? [{ heightM: section.heightM, measuredAt }] : [];
  });
  return groupByDay(carriedSections).map((group) => ({
    code,
    sectionHeightsM: listHeights(group),
    measuredAt: group[0].measuredAt,
  }));
}

/** Lists what qualifies the result, most serious first. */
export function findWarnings(input: AssessmentInput, results: SectionResult[]): ResultWarning[] {
  return [
    ...findShapeWarnings(results, input.dbhCm),
    ...findDataWarnings(input.crossSections),
    ...warnAboutSections('circleDiffersFromDbh', input.crossSections, (section) =>
      doesCircleDifferFromDbh(section, input.dbhCm),
    ),
    ...findStemWarnings(input.crossSections),
    ...findStrengthWarnings(input),
    ...findDisagreementWarnings(input.measurements ?? []),
    ...findCarriedMeasurementWarnings(input.measurements ?? []),
    ...findCarriedSectionWarnings('outlineCarriedOver', input.crossSections),
    ...findCarriedSectionWarnings('decayCarriedOver', input.crossSections),
  ];
}
