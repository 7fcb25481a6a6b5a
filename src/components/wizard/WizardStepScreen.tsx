import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { WizardStep } from '@/domain/assessment/wizardProgress';
import { useDraft } from '@/hooks/useDraft';
import { useTree } from '@/hooks/useTree';

import { DraftNotices } from './DraftNotices';
import { NextStepButton } from './NextStepButton';
import { SAVE_STATE_LABELS, STEP_APPEARANCES } from './stepAppearance';
import { StepTabs } from './StepTabs';

interface WizardStepScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  step: WizardStep;
}

/** The frame of a wizard step. `footer` defaults to the button that opens the next step. */
export function WizardStepScreen({
  step,
  footer,
  layout,
  children,
}: WizardStepScreenProps): ReactElement {
  const { assessment, saveState } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const { title } = STEP_APPEARANCES[step];
  const subtitle = [tree?.tag, SAVE_STATE_LABELS[saveState]].filter(Boolean).join(' · ');

  return (
    <Screen
      layout={layout}
      footer={footer ?? <NextStepButton step={step} />}
      header={
        <ScreenHeader title={title} subtitle={subtitle}>
          <StepTabs currentStep={step} />
        </ScreenHeader>
      }
    >
      <DraftNotices />
      {children}
    </Screen>
  );
}
