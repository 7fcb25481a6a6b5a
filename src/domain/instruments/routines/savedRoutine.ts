import { formatDateTime } from '@/domain/dates';
import type { Measurand } from '@/domain/measurements/fields';
import { formatCount } from '@/domain/numbers';

import { listObservations } from './session';
import type { RoutineSession } from './stages';

/** Readings that the user has neither used nor discarded. They are stored, and never synced. */
export interface SavedRoutine {
  id: string;
  assessmentId: string;
  session: RoutineSession;
}

/** An assessment has at most one saved routine for each list of measurands. */
export function getSavedRoutineId(assessmentId: string, measurands: readonly Measurand[]): string {
  return [assessmentId, ...measurands].join('/');
}

export function createSavedRoutine(assessmentId: string, session: RoutineSession): SavedRoutine {
  return {
    id: getSavedRoutineId(assessmentId, session.measurands),
    assessmentId,
    session: { ...session, rejection: null, acceptedCount: 0 },
  };
}

export function describeUnusedReadings(session: RoutineSession): string {
  const timestamps = listObservations(session).map(({ takenAt }) => takenAt);
  const readings = formatCount(timestamps.length, 'reading');
  return `${readings} from ${formatDateTime(timestamps.sort()[0])}. Carry on only from the same spot.`;
}
