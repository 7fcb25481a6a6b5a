import { ACCURACIES } from '@/domain/instruments/accuracy';
import type { InstrumentReading } from '@/domain/instruments/reading';
import type { Equipment } from '@/domain/instruments/routines/equipment';
import type { Method } from '@/domain/instruments/routines/routines';
import { chooseMethod, createSession, receiveReading } from '@/domain/instruments/routines/session';
import { isFinished } from '@/domain/instruments/routines/stageResult';
import {
  findActivePosition,
  resolveStages,
  type RoutineSession,
} from '@/domain/instruments/routines/stages';
import type { Measurand } from '@/domain/measurements/fields';
import { convertToDegrees } from '@/domain/numbers';

export const TEST_LASER: Equipment = {
  kind: 'instrument',
  name: 'Test laser',
  capabilities: ['distance', 'inclination', 'azimuth', 'height', 'pressure'],
  accuracy: ACCURACIES.forestryLaser,
  usesPhoneAngle: false,
};

type TimedReading = InstrumentReading & { timeMin?: number };

/** Returns the shot at a target `horizontalM` away and `riseM` above the instrument. */
export function createShot(horizontalM: number, riseM: number, azimuthDeg?: number) {
  return {
    slopeDistanceM: Math.hypot(horizontalM, riseM),
    inclinationDeg: convertToDegrees(Math.atan2(riseM, horizontalM)),
    azimuthDeg,
  };
}

export function getStages(session: RoutineSession) {
  return resolveStages(session, TEST_LASER);
}

export function getPosition(session: RoutineSession) {
  return findActivePosition(session, getStages(session));
}

export function addReadings(session: RoutineSession, ...readings: TimedReading[]) {
  return readings.reduce((current, { timeMin = 0, ...reading }) => {
    const takenAt = new Date(timeMin * 60_000).toISOString();
    return receiveReading(current, TEST_LASER, { reading, inputMode: 'laser', takenAt });
  }, session);
}

export function runRoutine(measurand: Measurand, method: Method, ...readings: TimedReading[]) {
  const session = chooseMethod(createSession([measurand]), measurand, method);
  return getStages(addReadings(session, ...readings)).find(isFinished)!;
}
