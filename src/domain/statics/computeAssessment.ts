import { minIndex } from 'd3-array';

import { findInputProblems } from '@/domain/assessment/findInputProblems';
import { InvalidInputError } from '@/domain/assessment/inputProblem';
import type { AssessmentResult, SectionResult } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';

import { analyseSection } from './analyseSection';
import { describeWarning } from './describeWarning';
import { findWarnings } from './findWarnings';
import {
  computeCriticalWindSpeed,
  computeSafetyFactor,
  computeSafetyFactorAtWind,
  HURRICANE_WIND_SPEED,
} from './safetyFactor';
import type { AssessmentInput, Crown, SectionInput } from './types';
import { computeUncertainty } from './uncertainty';
import {
  computeBendingMoment,
  computeCrownArea,
  computeEffectiveWindSpeed,
  computeLoadHeight,
  computeWindLoad,
  findCrown,
} from './windLoad';

/** Increment whenever the same inputs would give a different result. */
const METHOD_VERSION = 1;

interface AssessmentOutput {
  safetyFactor: number;
  governingSectionId: string;
  /** `result.warnings` as sentences in metric units. */
  warnings: string[];
  /** In the order of the input. */
  crossSections: SectionResult[];
  result: AssessmentResult;
}

function computeSection(
  section: SectionInput,
  crown: Crown,
  input: AssessmentInput,
): SectionResult {
  const analysis = analyseSection(section);
  const bendingMomentNm = computeBendingMoment(crown, input, section.heightM);
  const computeFactor = (sectionModulusM3: number): number =>
    computeSafetyFactor(input.woodStrengthMPa, sectionModulusM3, bendingMomentNm);
  return {
    ...analysis,
    id: section.id,
    heightM: section.heightM,
    bendingMomentNm,
    safetyFactor: computeFactor(analysis.sectionModulusM3),
    solidSafetyFactor: computeFactor(analysis.solidSectionModulusM3),
  };
}

/** Computes the safety factor against stem breakage. Throws `InvalidInputError` on invalid input. */
export function computeAssessment(input: AssessmentInput): AssessmentOutput {
  const problems = findInputProblems(input);
  const crown = findCrown(input);
  if (!crown || problems.length > 0) throw new InvalidInputError(problems);

  const sections = input.crossSections.map((section) => computeSection(section, crown, input));
  const governingSection = sections[minIndex(sections, ({ safetyFactor }) => safetyFactor)];
  const criticalWindSpeed = computeCriticalWindSpeed(
    governingSection.safetyFactor,
    input.windSpeed,
  );
  const warnings = findWarnings(input, sections);
  return {
    safetyFactor: governingSection.safetyFactor,
    governingSectionId: governingSection.id,
    warnings: warnings.map((warning) => describeWarning(warning, UNIT_FORMATTERS.metric)),
    crossSections: sections,
    result: {
      methodVersion: METHOD_VERSION,
      crownWidthM: crown.crownWidthM,
      crownAreaM2: computeCrownArea(crown),
      effectiveWindSpeed: computeEffectiveWindSpeed(input),
      windLoadN: computeWindLoad(crown, input),
      loadHeightM: computeLoadHeight(crown),
      bendingMomentNm: governingSection.bendingMomentNm,
      decayFraction: governingSection.decayFraction,
      criticalWindSpeed,
      hurricaneSafetyFactor: computeSafetyFactorAtWind(criticalWindSpeed, HURRICANE_WIND_SPEED),
      uncertainty: computeUncertainty(crown, sections, input.measurements ?? []),
      sections,
      warnings,
    },
  };
}
