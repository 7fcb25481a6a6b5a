import type { InstrumentReading } from '@/domain/instruments/reading';
import { CROWN_FIELD_NAMES, type Measurand, MEASURANDS } from '@/domain/measurements/fields';

import { checkReading, type Verdict } from './checkReading';
import { createObservation, type Equipment, type InputMode } from './equipment';
import { computeSubtendedAngleDeg } from './formulas';
import type { Observation } from './observation';
import type { Method } from './routines';
import {
  findActivePosition,
  getObservations,
  hasReading,
  type Position,
  resolveStages,
  type RoutineSession,
  type Stage,
  type Step,
} from './stages';

export const WHOLE_TREE_MEASURANDS = CROWN_FIELD_NAMES;

/** Three steps of this many stay within the 100 shots that a measurement can store. */
const MAX_READINGS_PER_STEP = 30;
/** Beyond this angle over 8% of a compass width rests on the assumption of a round crown. */
const MAX_SUBTENDED_ANGLE_DEG = 45;

/** The measurand that starts with the method chosen for each key. */
const METHOD_FOLLOWERS: Partial<Record<Measurand, Measurand>> = {
  heightM: 'crownBaseM',
  crownWidthXM: 'crownWidthYM',
};

export function createSession(measurands: readonly Measurand[]): RoutineSession {
  return {
    measurands,
    equipmentKind: 'instrument',
    chosenMethods: {},
    observationsByKey: {},
    focusedKey: null,
    rejection: null,
    acceptedCount: 0,
  };
}

export function getSessionTitle({ measurands }: RoutineSession): string {
  return measurands.length > 1 ? 'Whole tree' : MEASURANDS[measurands[0]].label;
}

export function listObservations({ observationsByKey }: RoutineSession): Observation[] {
  return Object.values(observationsByKey).flatMap((observations) => observations ?? []);
}

function hasOwnReadings(session: RoutineSession, measurand: Measurand): boolean {
  return Object.keys(session.observationsByKey).some((key) => key.startsWith(`${measurand}/`));
}

export function chooseMethod(
  session: RoutineSession,
  measurand: Measurand,
  method: Method,
): RoutineSession {
  const chosenMethods = { ...session.chosenMethods, [measurand]: method };
  const follower = METHOD_FOLLOWERS[measurand];
  if (follower && !hasOwnReadings(session, follower)) chosenMethods[follower] = method;
  return { ...session, chosenMethods, focusedKey: null, rejection: null };
}

function setObservations(
  session: RoutineSession,
  step: Step,
  observations: Observation[],
): RoutineSession {
  return {
    ...session,
    observationsByKey: { ...session.observationsByKey, [step.key]: observations },
  };
}

/**
 * A finished single routine keeps taking readings of its last target. Edge shots do not, since
 * the next shot could be at either edge.
 */
function findRepeatKey(session: RoutineSession, { stage, step }: Position): string | null {
  const lastStep = stage.steps[stage.steps.length - 1];
  const isFinished = stage.steps.every((other) => other.key === step.key || hasReading(other));
  const isRepeatable = lastStep.target !== 'secondEdge' && lastStep.readingKind !== 'pressure';
  return session.measurands.length === 1 && isFinished && isRepeatable ? lastStep.key : null;
}

function isTooClose(observation: Observation, { stage, step }: Position): boolean {
  if (step.readingKind !== 'compassVector') return false;
  const otherEdge = stage.steps.find((other) => other.key !== step.key && hasReading(other));
  if (!otherEdge) return false;
  return (
    computeSubtendedAngleDeg([otherEdge.observations, [observation]]) > MAX_SUBTENDED_ANGLE_DEG
  );
}

function checkObservation(observation: Observation, { stage, step }: Position): Verdict {
  if (step.observations.length >= MAX_READINGS_PER_STEP) return 'tooManyReadings';
  // Two barometers differ by about 1 hPa, which is 8 m of height.
  const hasDifferentSensor =
    step.readingKind === 'pressure' &&
    getObservations(stage).some((other) => other.instrumentName !== observation.instrumentName);
  return hasDifferentSensor
    ? 'differentSensor'
    : checkReading(observation.reading, step.readingKind);
}

interface IncomingReading {
  reading: InstrumentReading;
  inputMode: InputMode;
  takenAt: string;
}

/** Adds a reading to the active step and advances, or records why the reading was refused. */
export function receiveReading(
  session: RoutineSession,
  equipment: Equipment,
  { reading, inputMode, takenAt }: IncomingReading,
): RoutineSession {
  const position = findActivePosition(session, resolveStages(session, equipment));
  if (!position) return session;
  const { stage, step } = position;

  const observation = createObservation(reading, stage.equipment, inputMode, takenAt);
  const verdict = checkObservation(observation, position);
  if (verdict === 'ignored') return session;
  if (verdict !== 'accepted') return { ...session, rejection: verdict };
  // Both edges are shot from one spot, so stepping back also invalidates the other edge.
  if (isTooClose(observation, position)) {
    const cleared = stage.steps.reduce(redoStep, session);
    return { ...focusStep(cleared, stage.steps[0]), rejection: 'tooClose' };
  }

  const started = chooseMethod(session, stage.measurand, stage.routine.method);
  return {
    ...setObservations(started, step, [...step.observations, observation]),
    equipmentKind: equipment.kind,
    focusedKey: findRepeatKey(session, position),
    acceptedCount: session.acceptedCount + 1,
  };
}

/** Makes `step` take the next reading, in addition to those that it has. */
export function focusStep(session: RoutineSession, step: Step): RoutineSession {
  return { ...session, focusedKey: step.key, rejection: null };
}

export function redoStep(session: RoutineSession, step: Step): RoutineSession {
  return focusStep(setObservations(session, step, []), step);
}

/** Exchanges the readings of a stage's last two steps, which were shot in the wrong order. */
export function swapLastSteps(session: RoutineSession, stage: Stage): RoutineSession {
  const [first, second] = stage.steps.slice(-2);
  const halfSwapped = setObservations(session, first, second.observations);
  return setObservations(halfSwapped, second, first.observations);
}
