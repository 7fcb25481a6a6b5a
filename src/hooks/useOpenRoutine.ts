import { useNavigation } from '@react-navigation/native';

import {
  describeUnusedReadings,
  getSavedRoutineId,
} from '@/domain/instruments/routines/savedRoutine';
import { createSession } from '@/domain/instruments/routines/session';
import type { RoutineSession } from '@/domain/instruments/routines/stages';
import type { Measurand } from '@/domain/measurements/fields';

import { useFeedback } from './useFeedback';
import { useSession } from './useSession';

/** Returns the function that opens a guided measurement. */
export function useOpenRoutine(assessmentId: string): (measurands: readonly Measurand[]) => void {
  const navigation = useNavigation();
  const { routines } = useSession().store.database;
  const { requestConfirmation } = useFeedback();

  /** Only the user knows whether saved readings were taken from the spot where they now stand. */
  async function chooseSession(measurands: readonly Measurand[]): Promise<RoutineSession> {
    const saved = routines.get(getSavedRoutineId(assessmentId, measurands));
    if (!saved) return createSession(measurands);
    const shouldRestart = await requestConfirmation({
      title: 'Start again?',
      message: `You have ${describeUnusedReadings(saved.session)}`,
      confirmLabel: 'Start again',
      cancelLabel: 'Resume',
      isDestructive: true,
    });
    return shouldRestart ? createSession(measurands) : saved.session;
  }

  return (measurands) =>
    void chooseSession(measurands).then((initialSession) =>
      navigation.navigate('GuidedMeasurement', { initialSession }),
    );
}
