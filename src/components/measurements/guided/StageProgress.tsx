import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { colors, radii } from '@/constants/theme';
import type { FinishedStage } from '@/domain/instruments/routines/stageResult';
import { formatMeasurand } from '@/domain/measurements/describeMeasurement';
import { type Measurand, MEASURANDS } from '@/domain/measurements/fields';
import { SHORT_LABELS } from '@/domain/measurements/labels';
import { useUnits } from '@/hooks/useUnits';

interface StageProgressProps {
  measurands: readonly Measurand[];
  usableStages: FinishedStage[];
  activeMeasurand?: Measurand;
}

/** The results so far of a chain of routines, for the screen header. */
export function StageProgress({
  measurands,
  usableStages,
  activeMeasurand,
}: StageProgressProps): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.row}>
      {measurands.map((measurand) => {
        const estimate = usableStages.find((stage) => stage.measurand === measurand)?.estimate;
        const value = estimate && formatMeasurand(measurand, estimate.value, units);
        return (
          <View
            key={measurand}
            accessible
            role="group"
            aria-label={`${MEASURANDS[measurand].label}: ${value ?? 'not measured'}`}
            style={styles.stage}
          >
            <View
              style={[
                styles.bar,
                estimate && styles.done,
                measurand === activeMeasurand && styles.active,
              ]}
            />
            <AppText
              variant="small"
              color={colors.textMutedOnPrimary}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {SHORT_LABELS[measurand]}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={colors.textOnPrimary}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {value ?? '–'}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  stage: { flex: 1 },
  bar: {
    height: 4,
    marginBottom: 5,
    backgroundColor: colors.highlightOnDark,
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accent },
  active: { backgroundColor: colors.surface },
});
