import type { CrossSection } from '@/domain/records';

export const DEFAULT_SECTION_HEIGHTS_M = [0.3, 1, 1.3];
export const MAX_SECTION_COUNT = 20;

/** Sections closer than this are at the same height. It is half of 0.1 ft, the coarsest step. */
const HEIGHT_TOLERANCE_M = 0.016;

export function isSameHeight(firstHeightM: number, secondHeightM: number): boolean {
  return Math.abs(firstHeightM - secondHeightM) < HEIGHT_TOLERANCE_M;
}

export function findSectionAtHeight(
  sections: CrossSection[],
  heightM: number,
): CrossSection | undefined {
  return sections.find((section) => isSameHeight(section.heightM, heightM));
}

export function removeSection(sections: CrossSection[], sectionId: string): CrossSection[] {
  return sections.filter(({ id }) => id !== sectionId);
}

/** Adds `section`, or replaces the one with its id. The result is sorted from the ground up. */
export function upsertSection(sections: CrossSection[], section: CrossSection): CrossSection[] {
  return [...removeSection(sections, section.id), section].sort(
    (first, second) => first.heightM - second.heightM,
  );
}
