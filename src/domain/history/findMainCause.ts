import { greatest, least, sum } from 'd3-array';

import { type ComputedSection, getComputedSection } from '@/domain/assessment/computedSections';
import { isAssumedSolid } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { computeEquivalentRadius } from '@/domain/geometry/polygon';
import { CROWN_FIELD_NAMES } from '@/domain/measurements/fields';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import { CM_PER_METRE } from '@/domain/units';

import { matchSections, type SectionPair } from './matchSections';
import { describeSourceChange } from './methodChanges';

/** A relative change of the safety factor below this is reported as no change. */
const MIN_RELATIVE_CHANGE = 0.01;

export type Cause =
  | 'decay'
  | 'decayData'
  | 'trunkSize'
  | 'outlineSource'
  | 'bark'
  | 'crownSize'
  | 'crownSource'
  | 'windSpeed'
  | 'exposure'
  | 'dragCoeff'
  | 'woodStrength'
  | 'unmatchedSection';

export interface MainCause {
  cause: Cause;
  direction: 'drop' | 'rise';
  sectionHeightM: number;
}

/** A factor of the safety factor, and the cause that a change of it is attributed to. */
type Term<Subject> = [Cause, (subject: Subject) => number];

/** The logarithm of the ratio by which `cause` multiplied the safety factor. */
interface Effect {
  cause: Cause;
  logRatio: number;
}

function listEffects<Subject>(earlier: Subject, later: Subject, terms: Term<Subject>[]): Effect[] {
  return terms.map(([cause, computeTerm]) => ({
    cause,
    logRatio: Math.log(computeTerm(later) / computeTerm(earlier)),
  }));
}

/** Attributes to `cause` the part of `ratio` that `effects` do not explain. */
function computeRemainder(cause: Cause, ratio: number, effects: Effect[]): Effect {
  return { cause, logRatio: Math.log(ratio) - sum(effects, ({ logRatio }) => logRatio) };
}

/** Returns the share of a round section's modulus that remains under its bark. */
function computeBarkTerm({ section, result }: ComputedSection): number {
  const radiusM = computeEquivalentRadius(result.outlineAreaM2);
  return (1 - section.barkThicknessCm / CM_PER_METRE / radiusM) ** 3;
}

/**
 * Returns how many times more a change of radius moves the modulus around a fixed cavity than that
 * of a solid stem. A ring's modulus is proportional to (R⁴ − r⁴) / R, and it has lost (r / R)⁴.
 */
function computeHollowSensitivity({ earlier, later }: Required<SectionPair>): number {
  const lossFraction =
    (earlier.result.strengthLossFraction + later.result.strengthLossFraction) / 2;
  return (4 / (1 - lossFraction) - 1) / 3;
}

/** A term whose method of measurement changed is attributed to the method, and not to growth. */
function listSectionEffects(pair: Required<SectionPair>): Effect[] {
  const { earlier, later } = pair;
  const isDecayComparable = isAssumedSolid(earlier.section) === isAssumedSolid(later.section);
  const isOutlineComparable = earlier.section.outlineSource === later.section.outlineSource;
  const sensitivity = computeHollowSensitivity(pair);
  const radiusEffects = listEffects(earlier, later, [
    [
      isOutlineComparable ? 'trunkSize' : 'outlineSource',
      (section) => section.result.solidSectionModulusM3 / computeBarkTerm(section),
    ],
    ['bark', computeBarkTerm],
  ]).map(({ cause, logRatio }) => ({ cause, logRatio: logRatio * sensitivity }));
  const modulusRatio = later.result.sectionModulusM3 / earlier.result.sectionModulusM3;
  const decayCause = isDecayComparable ? 'decay' : 'decayData';
  return [computeRemainder(decayCause, modulusRatio, radiusEffects), ...radiusEffects];
}

/** Lists the effects of the inputs that every section shares. */
function listSharedEffects(
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
  sectionHeightM: number,
): Effect[] {
  const isCrownComparable = CROWN_FIELD_NAMES.every(
    (name) => earlier[name] === later[name] || !describeSourceChange(earlier, later, name),
  );
  return listEffects(earlier, later, [
    [
      isCrownComparable ? 'crownSize' : 'crownSource',
      ({ result }) => 1 / (result.crownAreaM2 * (result.loadHeightM - sectionHeightM)),
    ],
    ['windSpeed', ({ windSpeed }) => 1 / windSpeed ** 2],
    ['exposure', ({ exposure }) => 1 / EXPOSURE_FACTORS[exposure] ** 2],
    ['dragCoeff', ({ dragCoeff }) => 1 / dragCoeff],
    ['woodStrength', ({ woodStrengthMPa }) => woodStrengthMPa],
  ]);
}

function isMatched(pair: SectionPair): pair is Required<SectionPair> {
  return Boolean(pair.earlier && pair.later);
}

function getLowerFactor({ earlier, later }: Required<SectionPair>): number {
  return Math.min(earlier.result.safetyFactor, later.result.safetyFactor);
}

/** Returns the weakest section of both assessments, unless it is too strong to affect the change. */
function findWeakestPair(
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
): Required<SectionPair> | undefined {
  const higherFactor = Math.max(earlier.safetyFactor, later.safetyFactor);
  const pair = least(matchSections(earlier, later).filter(isMatched), getLowerFactor);
  return pair && getLowerFactor(pair) < higherFactor ? pair : undefined;
}

/** Returns what moved the safety factor most, from stored figures, or null if it hardly moved. */
export function findMainCause(
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
): MainCause | null {
  const change = later.safetyFactor - earlier.safetyFactor;
  if (Math.abs(change) <= MIN_RELATIVE_CHANGE * earlier.safetyFactor) return null;

  const governingHeightM = getComputedSection(change < 0 ? later : earlier).section.heightM;
  const pair = findWeakestPair(earlier, later);
  const pairHeightM = pair?.heightM ?? governingHeightM;
  const effects = [
    ...(pair ? listSectionEffects(pair) : []),
    ...listSharedEffects(earlier, later, pairHeightM),
  ];
  // What those effects do not explain comes from a section that only one assessment has.
  const remainder = computeRemainder(
    'unmatchedSection',
    later.safetyFactor / earlier.safetyFactor,
    effects,
  );
  const { cause } =
    greatest([...effects, remainder], ({ logRatio }) => logRatio * Math.sign(change)) ?? remainder;
  return {
    cause,
    direction: change < 0 ? 'drop' : 'rise',
    sectionHeightM: cause === 'unmatchedSection' ? governingHeightM : pairHeightM,
  };
}
