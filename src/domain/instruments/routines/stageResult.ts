import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { type FieldValues, MEASURANDS } from '@/domain/measurements/fields';
import type { Measurement, MeasurementSource, Shot } from '@/domain/records';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';

import { TYPED_EQUIPMENT } from './equipment';
import type { Estimate } from './estimate';
import { computeTopOffsetM } from './formulas';
import { getObservations, type Stage, type Step } from './stages';

export type FinishedStage = Stage & { estimate: Estimate };

/** A reason to question a result. `isBlocking` tells which ones make it unusable. */
export type Doubt =
  | 'belowBase'
  | 'outOfRange'
  | 'aboveTop'
  | 'smallCrown'
  | 'unconfirmedUnit'
  | 'scatteredReadings'
  | 'distantTop'
  | 'baseAboveEye';

const STORED_DECIMAL_COUNT = 2;
const MAX_REPEAT_RANGE_FRACTION = 0.2;
const MAX_TOP_OFFSET_FRACTION = 0.5;
/** Of the tree's height. */
const MIN_CROWN_SIZE_FRACTION = 0.1;

export function isFinished(stage: Stage): stage is FinishedStage {
  return stage.estimate !== null;
}

export function isBlocking(doubt: Doubt): boolean {
  return doubt === 'belowBase' || doubt === 'outOfRange';
}

/** Finds a median that includes a shot at another target. Top shots are meant to differ. */
function hasScatteredReadings(stage: FinishedStage, step: Step): boolean {
  if (stage.routine.usesHighest && step.target === 'top') return false;
  const values = computeRepeatValues(stage, step);
  return (
    Math.max(...values) - Math.min(...values) > stage.estimate.value * MAX_REPEAT_RANGE_FRACTION
  );
}

/** Finds a top shot that hit a branch in front of the tree, or another tree behind it. */
function hasDistantTop({ routine, steps, estimate }: FinishedStage): boolean {
  if (!routine.usesHighest) return false;
  const offsetM = computeTopOffsetM(steps.map(({ observations }) => observations));
  return offsetM > estimate.value * MAX_TOP_OFFSET_FRACTION;
}

/** Finds a second shot at one target that was recorded as the next target. */
function hasSmallCrown({ measurand, estimate }: FinishedStage, heightM: number): boolean {
  const minSizeM = heightM * MIN_CROWN_SIZE_FRACTION;
  if (measurand === 'crownBaseM') return heightM - estimate.value < minSizeM;
  return MEASURANDS[measurand].kind === 'crownWidth' && estimate.value < minSizeM;
}

/** Finds a downward angle that was typed without its sign, which shortens the tree. */
function hasTypedBaseAboveEye({ steps }: Stage): boolean {
  return steps
    .filter(({ target }) => target === 'base')
    .flatMap(({ observations }) => observations)
    .some(
      ({ instrumentName, reading: { inclinationDeg = 0 } }) =>
        instrumentName === TYPED_EQUIPMENT.name && inclinationDeg > 0,
    );
}

function findBlockingDoubt({ measurand, estimate }: FinishedStage): Doubt | null {
  if (estimate.value < 0) return 'belowBase';
  const isInRange =
    measurand === 'distance' || isWithinLimits(estimate.value, INPUT_LIMITS[measurand]);
  return isInRange ? null : 'outOfRange';
}

/** `heightM` is the tree's total height, if it is known. */
function findCrownDoubt(stage: FinishedStage, heightM: number | null): Doubt | null {
  if (heightM === null) return null;
  if (stage.measurand === 'crownBaseM' && stage.estimate.value >= heightM) return 'aboveTop';
  return hasSmallCrown(stage, heightM) ? 'smallCrown' : null;
}

function findDoubts(stage: FinishedStage, heightM: number | null): Doubt[] {
  const blockingDoubt = findBlockingDoubt(stage);
  if (blockingDoubt) return [blockingDoubt];
  const doubts: (Doubt | null)[] = [
    findCrownDoubt(stage, heightM),
    hasDistantTop(stage) ? 'distantTop' : null,
    stage.steps.some((step) => hasScatteredReadings(stage, step)) ? 'scatteredReadings' : null,
  ];
  return doubts.filter((doubt) => doubt !== null);
}

function hasUnconfirmedUnit(stage: Stage): boolean {
  return getObservations(stage).some(({ reading }) => reading.isUnitUnconfirmed);
}

export interface StageReview {
  /** The assessment's values as they would be with the usable results. */
  values: FieldValues;
  usableStages: FinishedStage[];
  doubts: { stage: FinishedStage; doubt: Doubt }[];
}

export function reviewStages(stages: Stage[], currentValues: FieldValues): StageReview {
  const finishedStages = stages.filter(isFinished);
  const usableStages = finishedStages.filter((stage) => !findBlockingDoubt(stage));
  const results = usableStages.map(({ measurand, estimate }) => [measurand, estimate.value]);
  const values: FieldValues = { ...currentValues, ...Object.fromEntries(results) };
  const doubts = finishedStages.flatMap((stage) =>
    findDoubts(stage, values.heightM).map((doubt) => ({ stage, doubt })),
  );
  // Height and crown base share their base reading, so one answer covers both.
  const uphillStage = usableStages.find(hasTypedBaseAboveEye);
  if (uphillStage) doubts.unshift({ stage: uphillStage, doubt: 'baseAboveEye' });
  // The unit is a setting of the instrument, so one answer covers every stage.
  const unconfirmedStage = finishedStages.find(hasUnconfirmedUnit);
  if (unconfirmedStage) doubts.unshift({ stage: unconfirmedStage, doubt: 'unconfirmedUnit' });
  return { values, usableStages, doubts };
}

/** Returns the result that each reading of `repeatedStep` gives alone. */
export function computeRepeatValues(
  { routine, steps }: FinishedStage,
  repeatedStep: Step,
): number[] {
  return repeatedStep.observations.map((observation) => {
    const observationsByStep = steps.map((step) =>
      step.key === repeatedStep.key ? [observation] : step.observations,
    );
    return routine.computeEstimate(observationsByStep).value;
  });
}

export function createShots({
  target,
  observations,
}: Pick<Step, 'target' | 'observations'>): Shot[] {
  return observations.map(({ reading, takenAt }) => ({
    target,
    slopeDistanceM: reading.slopeDistanceM ?? null,
    horizontalDistanceM: reading.horizontalDistanceM ?? null,
    inclinationDeg: reading.inclinationDeg ?? null,
    azimuthDeg: reading.azimuthDeg ?? null,
    heightM: reading.heightM ?? null,
    diameterCm: reading.diameterCm ?? null,
    pressureHpa: reading.pressureHpa ?? null,
    temperatureC: reading.temperatureC ?? null,
    takenAt,
  }));
}

/** A tangent height counts as an altimeter's unless a range finder measured its angles. */
function getSource(stage: Stage): MeasurementSource {
  const hasLaserAngles = stage.steps.some(
    ({ readingKind, observations }) =>
      readingKind === 'angle' && observations.some(({ isFromLaser }) => isFromLaser),
  );
  return hasLaserAngles ? 'rangefinder' : stage.routine.source;
}

export function createStageMeasurement(
  stage: FinishedStage,
  identity: Pick<Measurement, 'id' | 'measuredAt'>,
): Measurement {
  const instrumentNames = new Set(
    getObservations(stage).map(({ instrumentName }) => instrumentName),
  );
  return createMeasurement(stage.measurand, {
    ...identity,
    value: Number(stage.estimate.value.toFixed(STORED_DECIMAL_COUNT)),
    uncertainty: Number(stage.estimate.uncertainty.toFixed(STORED_DECIMAL_COUNT)),
    source: getSource(stage),
    method: stage.routine.method,
    instrumentName: [...instrumentNames].join(', '),
    shots: stage.steps.flatMap(createShots),
  });
}
