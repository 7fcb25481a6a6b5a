import type { CrossSection } from '@/domain/records';

/** An outline with where and when it was measured. */
export type MeasuredOutline = Pick<
  CrossSection,
  'outline' | 'outlineSource' | 'outlineMeasuredAt'
> &
  Partial<Pick<CrossSection, 'extraction' | 'isOutlineCarriedOver'>>;

export const NO_DECAY = {
  decayPolygons: [],
  decayMeasuredAt: null,
  isDecayCarriedOver: false,
  isDecayPositionUnconfirmed: false,
  tomographyFileKey: null,
  tomogram: null,
} satisfies Partial<CrossSection>;

/** Returns a section that is assumed solid, with no bark deducted. */
export function createCrossSection(
  fields: Pick<CrossSection, 'id' | 'heightM'> & MeasuredOutline,
): CrossSection {
  return {
    extraction: null,
    isOutlineCarriedOver: false,
    ...fields,
    ...NO_DECAY,
    barkThicknessCm: 0,
    areaM2: null,
    sectionModulusM3: null,
    safetyFactor: null,
  };
}
