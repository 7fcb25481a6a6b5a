import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, tones } from '@/constants/theme';
import { formatMeasurement } from '@/domain/measurements/describeMeasurement';
import type { FieldName } from '@/domain/measurements/fields';
import {
  applyCorrection,
  findImplausibility,
  type Implausibility,
} from '@/domain/measurements/plausibility';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment, Measurement } from '@/domain/records';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useUnits } from '@/hooks/useUnits';

import { getSourceTagText } from './SourceTag';

const DISAGREEMENT_QUESTION = 'Two sources disagree. Which counts?';
const IMPLAUSIBILITY_QUESTIONS: Record<Implausibility['code'], string> = {
  feetAsMetres: 'That is unusually large. Were feet and metres mixed up?',
  metresAsFeet: 'That is unusually small. Were feet and metres mixed up?',
  girthAsDiameter: 'That is about three times the other value. Is it the girth?',
  inchesAsCentimetres: 'That is unusually small. Were inches and centimetres mixed up?',
  centimetresAsInches: 'That is unusually large. Were inches and centimetres mixed up?',
};

function Choice({ measurement, note }: { measurement: Measurement; note: string }): ReactElement {
  const units = useUnits();
  const { selectMeasurement } = useMeasurementActions();
  const label = `Use ${formatMeasurement(measurement, units)}`;
  return (
    <Touchable
      aria-label={`${label}, ${note}`}
      onPress={() => selectMeasurement(measurement)}
      style={styles.choice}
    >
      <AppText variant="bodyStrong" color={colors.primary} align="center">
        {label}
      </AppText>
      <AppText variant="small" color={colors.textMuted} align="center">
        {note}
      </AppText>
    </Touchable>
  );
}

interface PendingQuestionProps {
  assessment: Assessment;
  fieldName: FieldName;
  pending: Measurement;
}

/** Has the user choose between the field's value, the pending one and its likely correction. */
export function PendingQuestion({
  assessment,
  fieldName,
  pending,
}: PendingQuestionProps): ReactElement {
  const units = useUnits();
  const selected = getSelectedMeasurement(assessment, fieldName);
  const implausibility = findImplausibility(assessment, pending);
  return (
    <View style={styles.panel}>
      <AppText aria-live="polite" variant="label" color={tones.monitor.text}>
        {implausibility ? IMPLAUSIBILITY_QUESTIONS[implausibility.code] : DISAGREEMENT_QUESTION}
      </AppText>
      <ButtonRow>
        {selected && <Choice measurement={selected} note={getSourceTagText(selected, units)} />}
        <Choice
          measurement={pending}
          note={selected ? getSourceTagText(pending, units) : 'As entered'}
        />
        {implausibility && (
          <Choice measurement={applyCorrection(pending, implausibility)} note="Converted" />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 10, backgroundColor: tones.monitor.tint, borderRadius: radii.control },
  choice: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: 2,
    backgroundColor: colors.surface,
    borderRadius: radii.badge,
  },
});
