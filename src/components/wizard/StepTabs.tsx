import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { WIZARD_STEPS, type WizardStep } from '@/domain/assessment/wizardProgress';
import { useWizardProgress } from '@/hooks/useWizardProgress';

import { getStepBarColor, STEP_APPEARANCES } from './stepAppearance';

export function StepTabs({ currentStep }: { currentStep: WizardStep }): ReactElement {
  const navigation = useNavigation();
  const { steps } = useWizardProgress();
  return (
    <View role="tablist" style={styles.tabs}>
      {WIZARD_STEPS.map((step) => {
        const isCurrent = step === currentStep;
        const { tabLabel } = STEP_APPEARANCES[step];
        const barColor = isCurrent ? colors.textOnPrimary : getStepBarColor(steps[step]);
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={tabLabel}
            aria-selected={isCurrent}
            style={styles.tab}
            onPress={() => {
              if (!isCurrent) navigation.dispatch(StackActions.replace(step));
            }}
          >
            <View style={[styles.bar, { backgroundColor: barColor }]} />
            <AppText
              variant={isCurrent ? 'badge' : 'small'}
              color={isCurrent ? colors.textOnPrimary : colors.textMutedOnPrimary}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {tabLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: 5, marginTop: -10, marginBottom: -8 },
  tab: {
    flexGrow: 1,
    minWidth: 44,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 6,
  },
  bar: { height: 4, borderRadius: radii.pill },
});
