import { useSyncExternalStore } from 'react';

import type { SavedRoutine } from '@/domain/instruments/routines/savedRoutine';

import { useSession } from './useSession';

/** Returns the routines of an assessment that hold unused readings. */
export function useSavedRoutines(assessmentId: string): SavedRoutine[] {
  const { routines } = useSession().store.database;
  const savedRoutines = useSyncExternalStore(routines.changes.subscribe, () => routines.list());
  return savedRoutines.filter((routine) => routine.assessmentId === assessmentId);
}
