import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { colors, radii } from '@/constants/theme';
import { WIZARD_STEPS, type WizardProgress } from '@/domain/assessment/wizardProgress';
import { formatCount } from '@/domain/numbers';
import { SAVE_STATE_LABELS } from '@/hooks/useDraftSubtitle';
import type { SaveState } from '@/services/session/draftStore';

import { getStepBarColor } from './stepAppearance';

function describeProgress({ problems, steps }: WizardProgress): string {
  if (problems.length > 0) {
    const areAllMissing = problems.every(({ code }) => code === 'missing');
    return `${formatCount(problems.length, 'input')} ${areAllMissing ? 'missing' : 'to check'}`;
  }
  if (steps.Result.state === 'done') return 'Ready to finalise';
  const carriedOverSteps = WIZARD_STEPS.filter((step) => steps[step].state === 'carriedOver');
  if (carriedOverSteps.length === 0) return 'Ready to compute';
  return `${formatCount(carriedOverSteps.length, 'step')} carried over`;
}

interface WizardOverviewProps {
  progress: WizardProgress;
  saveState: SaveState;
}

export function WizardOverview({ progress, saveState }: WizardOverviewProps): ReactElement {
  return (
    <HeaderPanel>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" color={colors.textOnPrimary}>
          {describeProgress(progress)}
        </AppText>
        <AppText variant="caption" color={colors.textMutedOnPrimary}>
          {SAVE_STATE_LABELS[saveState]}
        </AppText>
      </View>
      <View style={styles.bars}>
        {WIZARD_STEPS.map((step) => (
          <View
            key={step}
            style={[styles.bar, { backgroundColor: getStepBarColor(progress.steps[step]) }]}
          />
        ))}
      </View>
      <AppText variant="caption" color={colors.textMutedOnPrimary}>
        Take the steps in any order.
      </AppText>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, height: 8, borderRadius: radii.pill },
});
