import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { hasReading, type Position } from '@/domain/instruments/routines/stages';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { getStepTitle } from './describeStep';
import { getPrompt, type Prompt } from './prompts';

const FINISHED_PROMPT = {
  title: 'All readings taken',
  hint: 'Tap a target to add another reading.',
};

function choosePrompt(position: Position | null, units: UnitFormatter): Prompt {
  if (!position) return FINISHED_PROMPT;
  const { stage, step } = position;
  if (!hasReading(step)) return getPrompt(position, units);
  return stage.routine.usesHighest && step.target === 'top'
    ? { title: 'Try other high twigs', hint: 'The highest reading counts.' }
    : { title: 'Take another reading?', hint: `${getStepTitle(step)}: the median counts.` };
}

interface StepPromptProps {
  position: Position | null;
  /** How to make the instrument send, if the reading comes from one. */
  triggerHint?: string;
}

export function StepPrompt({ position, triggerHint }: StepPromptProps): ReactElement {
  const { title, hint } = choosePrompt(position, useUnits());
  return (
    <View aria-live="polite" style={styles.prompt}>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color={colors.textMuted} align="center">
        {hint} {triggerHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2 },
});
