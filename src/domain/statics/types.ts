import type { Assessment, AssessmentResult, CrossSection } from '@/domain/records';

export type SectionGeometry = Pick<CrossSection, 'outline' | 'decayPolygons'> &
  Partial<Pick<CrossSection, 'barkThicknessCm'>>;

/** The optional fields other than `barkThicknessCm` only add warnings. */
export type SectionInput = Pick<CrossSection, 'id' | 'heightM'> &
  SectionGeometry &
  Partial<CrossSection>;

export type Wind = Pick<Assessment, 'windSpeed' | 'exposure' | 'dragCoeff'>;

export type CrownInput = Pick<
  Assessment,
  'heightM' | 'crownBaseM' | 'crownWidthXM' | 'crownWidthYM'
>;

/** The inputs of the calculation. Every `Assessment` is one. */
export interface AssessmentInput
  extends
    CrownInput,
    Wind,
    Pick<Assessment, 'dbhCm' | 'woodStrengthMPa'>,
    Partial<Pick<Assessment, 'woodStrengthBasis' | 'measurements'>> {
  crossSections: SectionInput[];
}

export interface Crown {
  heightM: number;
  crownBaseM: number;
  /** The wider of the two measured axes. */
  crownWidthM: number;
}

export type ResultWarning = AssessmentResult['warnings'][number];
