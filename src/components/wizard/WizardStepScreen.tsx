import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useGuideAction } from '@/components/guides/useGuideAction';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { WizardStep } from '@/domain/assessment/wizardProgress';
import { useDraftSubtitle } from '@/hooks/useDraftSubtitle';

import { DraftNotices } from './DraftNotices';
import { NextStepButton } from './NextStepButton';
import { STEP_APPEARANCES } from './stepAppearance';
import { StepTabs } from './StepTabs';

interface WizardStepScreenProps extends PropsWithChildren {
  step: WizardStep;
  footer?: ReactNode;
}

/** The frame of a wizard step. `footer` defaults to the button that opens the next step. */
export function WizardStepScreen({ step, footer, children }: WizardStepScreenProps): ReactElement {
  const { title, guideId } = STEP_APPEARANCES[step];
  const subtitleProps = useDraftSubtitle();
  const guideAction = useGuideAction(guideId);

  return (
    <Screen
      footer={footer ?? <NextStepButton step={step} />}
      header={
        <ScreenHeader title={title} {...subtitleProps} action={guideAction}>
          <StepTabs currentStep={step} />
        </ScreenHeader>
      }
    >
      <DraftNotices />
      {children}
    </Screen>
  );
}
