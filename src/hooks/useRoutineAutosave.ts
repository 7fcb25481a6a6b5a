import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createSavedRoutine } from '@/domain/instruments/routines/savedRoutine';
import { createSession, listObservations } from '@/domain/instruments/routines/session';
import type { RoutineSession } from '@/domain/instruments/routines/stages';

import { useDraft } from './useDraft';
import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

interface RoutineAutosave {
  /** Call this once the readings are used or discarded. */
  removeSavedRoutine(): void;
}

/** Stores `session` on each change, so that its readings outlast process termination. */
export function useRoutineAutosave(session: RoutineSession): RoutineAutosave {
  const { mutex, routines } = useSession().store.database;
  const { assessment, flush } = useDraft();
  const { showToast } = useFeedback();

  const { mutate: saveSession } = useMutation({
    async mutationFn(current: RoutineSession) {
      const routine = createSavedRoutine(assessment.id, current);
      const hasReadings = listObservations(current).length > 0;
      // Used readings are removed only after the draft that holds them is stored.
      await flush();
      await mutex.runExclusive(() =>
        hasReadings ? routines.write([routine]) : routines.remove([routine.id]),
      );
    },
    onError: () => showToast('The readings could not be saved. Free some storage.', 'error'),
  });

  useEffect(() => saveSession(session), [saveSession, session]);

  return { removeSavedRoutine: () => saveSession(createSession(session.measurands)) };
}
