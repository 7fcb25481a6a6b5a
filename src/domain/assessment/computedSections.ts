import { describeAbsentDecay, formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatPercent } from '@/domain/numbers';
import type { CrossSection, SectionResult } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import type { AssessmentWithResult } from './hasResult';

export interface ComputedSection {
  section: CrossSection;
  result: SectionResult;
  isGoverning: boolean;
}

/** Pairs each section with its stored result, highest section first. */
export function listComputedSections(assessment: AssessmentWithResult): ComputedSection[] {
  return assessment.crossSections
    .flatMap((section) => {
      const result = assessment.result.sections.find(({ id }) => id === section.id);
      return result
        ? { section, result, isGoverning: section.id === assessment.governingSectionId }
        : [];
    })
    .sort((first, second) => second.section.heightM - first.section.heightM);
}

/** Returns the section with `sectionId`, or the governing section if there is none. */
export function getComputedSection(
  assessment: AssessmentWithResult,
  sectionId?: string,
): ComputedSection {
  const sections = listComputedSections(assessment);
  const match =
    sections.find(({ section }) => section.id === sectionId) ??
    sections.find(({ isGoverning }) => isGoverning);
  if (!match) throw new Error(`governingSectionId ${assessment.governingSectionId} has no result`);
  return match;
}

/** Returns a title such as "1.0 m · Governing". */
export function formatSectionTitle(
  { section, isGoverning }: Omit<ComputedSection, 'result'>,
  units: UnitFormatter,
): string {
  const height = formatSectionHeight(section.heightM, units);
  return isGoverning ? `${height} · Governing` : height;
}

export function summariseDecay({ section, result }: ComputedSection): string {
  return section.decayPolygons.length === 0
    ? describeAbsentDecay(section)
    : `${formatPercent(result.decayFraction)} decay`;
}
