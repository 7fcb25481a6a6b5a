import type { Measurand } from '@/domain/measurements/fields';

import type { Rejection } from './checkReading';
import { type Equipment, TYPED_EQUIPMENT } from './equipment';
import type { Estimate } from './estimate';
import type { Observation } from './observation';
import { findRoutines, type Method, type Routine, ROUTINES, type RoutineStep } from './routines';

/** The state of a guided measurement of one or more measurands. A SavedRoutine stores it. */
export interface RoutineSession {
  measurands: readonly Measurand[];
  /** The equipment of the latest reading, with which a resumed session starts. */
  equipmentKind: Equipment['kind'];
  chosenMethods: Partial<Record<Measurand, Method>>;
  observationsByKey: Partial<Record<string, Observation[]>>;
  /** The step that takes the next reading. When null, it is the first step without one. */
  focusedKey: string | null;
  /** Why the latest reading was refused. */
  rejection: Rejection | null;
  /** The number of readings accepted since the session was created or resumed. */
  acceptedCount: number;
}

export interface Step extends RoutineStep {
  /** Shared steps have the same key in every stage. */
  key: string;
  index: number;
  observations: Observation[];
}

/** The progress of one measurand's routine. */
export interface Stage {
  measurand: Measurand;
  equipment: Equipment;
  offeredRoutines: Routine[];
  routine: Routine;
  steps: Step[];
  /** Null until every step has a reading. */
  estimate: Estimate | null;
}

export interface Position {
  stage: Stage;
  step: Step;
}

function resolveSteps(session: RoutineSession, measurand: Measurand, routine: Routine): Step[] {
  return routine.steps.map((step, index) => {
    const key = [step.isShared ? 'shared' : measurand, routine.method, index].join('/');
    return { ...step, key, index, observations: session.observationsByKey[key] ?? [] };
  });
}

export function hasReading(step: Step): boolean {
  return step.observations.length > 0;
}

export function getObservations(stage: Stage): Observation[] {
  return stage.steps.flatMap(({ observations }) => observations);
}

function resolveStage(session: RoutineSession, measurand: Measurand, preferred: Equipment): Stage {
  const isCapable = findRoutines(measurand, preferred.capabilities).length > 0;
  const equipment = isCapable ? preferred : TYPED_EQUIPMENT;
  const offeredRoutines = findRoutines(measurand, equipment.capabilities);

  // A finished routine keeps its result after a change to equipment that could not repeat it.
  const isUsable = (candidate: Routine): boolean =>
    offeredRoutines.includes(candidate) ||
    resolveSteps(session, measurand, candidate).every(hasReading);
  const chosen = ROUTINES[measurand].find(
    ({ method }) => method === session.chosenMethods[measurand],
  );
  const routine = chosen && isUsable(chosen) ? chosen : offeredRoutines[0];

  const steps = resolveSteps(session, measurand, routine);
  const estimate = steps.every(hasReading)
    ? routine.computeEstimate(steps.map(({ observations }) => observations))
    : null;
  return { measurand, equipment, offeredRoutines, routine, steps, estimate };
}

/** A measurand that `equipment` cannot measure falls back to typed readings. */
export function resolveStages(session: RoutineSession, equipment: Equipment): Stage[] {
  return session.measurands.map((measurand) => resolveStage(session, measurand, equipment));
}

/** Returns the step that takes the next reading, or null if none does. */
export function findActivePosition(session: RoutineSession, stages: Stage[]): Position | null {
  const positions = stages.flatMap((stage) => stage.steps.map((step) => ({ stage, step })));
  return (
    positions.find(({ step }) => step.key === session.focusedKey) ??
    positions.find(({ step }) => !hasReading(step)) ??
    null
  );
}
