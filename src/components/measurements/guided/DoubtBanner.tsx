import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { redoStage, swapLastSteps } from '@/domain/instruments/routines/session';
import {
  type Doubt,
  type FinishedStage,
  isBlocking,
} from '@/domain/instruments/routines/stageResult';
import type { GuidedSession } from '@/hooks/useGuidedSession';
import { useUnits } from '@/hooks/useUnits';

import { describeDoubt } from './describeDoubt';

interface DoubtBannerProps extends Pick<GuidedSession, 'updateSession'> {
  doubt: Doubt;
  stage: FinishedStage;
}

export function DoubtBanner({ doubt, stage, updateSession }: DoubtBannerProps): ReactElement {
  const units = useUnits();

  function getAction(): BannerProps['action'] {
    const { method } = stage.routine;
    if (doubt === 'belowBase' && (method === 'sine' || method === 'tangent')) {
      return {
        label: 'Swap',
        onPress: () => updateSession((session) => swapLastSteps(session, stage)),
      };
    }
    if (doubt === 'tooClose') {
      return {
        label: 'Redo',
        onPress: () => updateSession((session) => redoStage(session, stage)),
      };
    }
    return undefined;
  }

  return (
    <Banner
      {...describeDoubt(doubt, stage, units)}
      tone={isBlocking(doubt) ? 'critical' : 'monitor'}
      action={getAction()}
    />
  );
}
