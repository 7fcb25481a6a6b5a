import type { ReactElement } from 'react';

import type { GuideId } from '@/components/guides/guides';
import { useGuideAction } from '@/components/guides/useGuideAction';
import { describeConnection } from '@/components/instruments/connectionStatus';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getSessionTitle } from '@/domain/instruments/routines/session';
import { type Measurand, MEASURANDS } from '@/domain/measurements/fields';
import type { GuidedSession } from '@/hooks/useGuidedSession';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { StageProgress } from './StageProgress';

const GUIDE_IDS: Record<Measurand, GuideId> = {
  heightM: 'height',
  crownBaseM: 'crown',
  crownWidthXM: 'crown',
  crownWidthYM: 'crown',
  dbhCm: 'dbh',
  distance: 'height',
};

interface SessionHeaderProps {
  guided: GuidedSession;
  rangeFinder: RangeFinderState;
}

export function SessionHeader({ guided, rangeFinder }: SessionHeaderProps): ReactElement {
  const { session, stages, usableStages, position } = guided;
  const { measurand, equipment } = position?.stage ?? stages[0];
  const guideAction = useGuideAction(GUIDE_IDS[measurand]);
  const isChain = stages.length > 1;
  const status = equipment.kind === 'instrument' && describeConnection(rangeFinder).label;

  return (
    <ScreenHeader
      title={position ? MEASURANDS[measurand].label : getSessionTitle(session)}
      subtitle={[equipment.name, status].filter(Boolean).join(' · ')}
      action={guideAction}
    >
      {isChain && (
        <StageProgress
          measurands={session.measurands}
          usableStages={usableStages}
          activeMeasurand={position?.stage.measurand}
        />
      )}
    </ScreenHeader>
  );
}
