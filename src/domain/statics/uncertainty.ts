import type { Measurement, SectionResult, Uncertainty } from '@/domain/records';

import type { Crown } from './types';
import { computeLoadHeight } from './windLoad';

/** Assumed for a measurement that states no uncertainty, as a share of its value. */
const DEFAULT_RELATIVE_UNCERTAINTIES = { height: 0.05, crownBase: 0.1, crownWidth: 0.1 };

/** Assumed for the diameter of every section. The modulus varies with its cube. */
const SECTION_SIZE_FRACTION = 0.02;

type InputUncertainty = Omit<Uncertainty, 'minSafetyFactor' | 'maxSafetyFactor'>;

function findUncertaintyM(
  measurements: Measurement[],
  kind: keyof typeof DEFAULT_RELATIVE_UNCERTAINTIES,
  valueM: number,
): number {
  const measurement = measurements.find(
    (candidate) => candidate.isSelected && candidate.kind === kind && candidate.value === valueM,
  );
  return measurement?.uncertainty ?? DEFAULT_RELATIVE_UNCERTAINTIES[kind] * valueM;
}

/** Propagates independent errors to the safety factor of one section, to first order. */
function computeRelativeUncertainty(
  crown: Crown,
  sectionHeightM: number,
  uncertainty: InputUncertainty,
): number {
  const crownDepthM = crown.heightM - crown.crownBaseM;
  const leverArmM = computeLoadHeight(crown) - sectionHeightM;
  return Math.hypot(
    (uncertainty.heightM * (crown.heightM - sectionHeightM)) / (crownDepthM * leverArmM),
    (uncertainty.crownBaseM * (crown.crownBaseM - sectionHeightM)) / (crownDepthM * leverArmM),
    uncertainty.crownWidthM / crown.crownWidthM,
    3 * uncertainty.sectionSizeFraction,
  );
}

/** Returns the range of the safety factor that the uncertainty of the measurements allows. */
export function computeUncertainty(
  crown: Crown,
  sections: Pick<SectionResult, 'heightM' | 'safetyFactor'>[],
  measurements: Measurement[],
): Uncertainty {
  const uncertainty = {
    heightM: findUncertaintyM(measurements, 'height', crown.heightM),
    crownBaseM: findUncertaintyM(measurements, 'crownBase', crown.crownBaseM),
    crownWidthM: findUncertaintyM(measurements, 'crownWidth', crown.crownWidthM),
    sectionSizeFraction: SECTION_SIZE_FRACTION,
  };
  const ranges = sections.map(({ heightM, safetyFactor }) => {
    const ratio = 1 + computeRelativeUncertainty(crown, heightM, uncertainty);
    return { min: safetyFactor / ratio, max: safetyFactor * ratio };
  });
  return {
    ...uncertainty,
    minSafetyFactor: Math.min(...ranges.map(({ min }) => min)),
    maxSafetyFactor: Math.min(...ranges.map(({ max }) => max)),
  };
}
