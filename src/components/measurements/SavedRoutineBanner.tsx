import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeUnusedReadings } from '@/domain/instruments/routines/savedRoutine';
import { getSessionTitle } from '@/domain/instruments/routines/session';
import type { RoutineSession } from '@/domain/instruments/routines/stages';

export function SavedRoutineBanner({ session }: { session: RoutineSession }): ReactElement {
  const navigation = useNavigation();
  const title = getSessionTitle(session);
  return (
    <Banner
      icon="progress-clock"
      message={`Not finished: ${title}`}
      detail={describeUnusedReadings(session)}
      action={{
        label: 'Resume',
        accessibilityLabel: `Resume ${title}`,
        onPress: () => navigation.navigate('GuidedMeasurement', { initialSession: session }),
      }}
    />
  );
}
