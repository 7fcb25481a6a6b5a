import type { RoutineSession } from './stages';

/** Readings that the user has neither used nor discarded. They are stored, and never synced. */
export interface SavedRoutine {
  id: string;
  assessmentId: string;
  session: RoutineSession;
}

/** An assessment has at most one saved routine for each list of measurands. */
export function createSavedRoutine(assessmentId: string, session: RoutineSession): SavedRoutine {
  return { id: [assessmentId, ...session.measurands].join('/'), assessmentId, session };
}
