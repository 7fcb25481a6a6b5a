import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { WIZARD_STEPS, type WizardStep } from '@/domain/assessment/wizardProgress';

import { STEP_APPEARANCES } from './stepAppearance';

interface NextStepButtonProps {
  step: WizardStep;
  /** Uses the next step's short name, to fit beside another button. */
  isCompact?: boolean;
}

export function NextStepButton({ step, isCompact }: NextStepButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const nextStep = WIZARD_STEPS.at(WIZARD_STEPS.indexOf(step) + 1);
  if (!nextStep) return null;

  const { title, tabLabel } = STEP_APPEARANCES[nextStep];
  return (
    <Button
      label={`Next: ${isCompact ? tabLabel : title}`}
      onPress={() => navigation.dispatch(StackActions.replace(nextStep))}
    />
  );
}
