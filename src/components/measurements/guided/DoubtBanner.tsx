import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  type Doubt,
  type FinishedStage,
  isBlocking,
} from '@/domain/instruments/routines/stageResult';
import { useUnits } from '@/hooks/useUnits';

import { describeDoubt } from './describeDoubt';

interface DoubtBannerProps {
  doubt: Doubt;
  stage: FinishedStage;
  onSwap: () => void;
}

export function DoubtBanner({ doubt, stage, onSwap }: DoubtBannerProps): ReactElement {
  const { method } = stage.routine;
  const canSwap = doubt === 'belowBase' && (method === 'sine' || method === 'tangent');
  return (
    <Banner
      {...describeDoubt(doubt, stage, useUnits())}
      tone={isBlocking(doubt) ? 'critical' : 'monitor'}
      action={canSwap ? { label: 'Swap', onPress: onSwap } : undefined}
    />
  );
}
