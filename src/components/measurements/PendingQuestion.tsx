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
  isPossibleMistake,
  type Implausibility,
} from '@/domain/measurements/plausibility';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment, Measurement } from '@/domain/records';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useUnits } from '@/hooks/useUnits';

import { getSourceTagText } from './SourceTag';

const DISAGREEMENT_QUESTION = 'Two sources disagree. Which counts?';
const UNUSUAL_VALUE_QUESTION = 'An unusual value. Is it right?';
const CONVERSION_QUESTIONS: Record<Implausibility['code'], string> = {
  feetAsMetres: 'Unusually large. Was it read in feet?',
  metresAsFeet: 'Unusually small. Was it read in metres?',
  girthAsDiameter: 'Unusually large. Is it the girth?',
  diameterAsGirth: 'Unusually small. Is it the diameter?',
  inchesAsCentimetres: 'Unusually small. Was it read in inches?',
  centimetresAsInches: 'Unusually large. Was it read in centimetres?',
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
  const mistake =
    implausibility && isPossibleMistake(implausibility, pending, units.system)
      ? implausibility
      : null;
  const plainQuestion = selected ? DISAGREEMENT_QUESTION : UNUSUAL_VALUE_QUESTION;
  return (
    <View style={styles.panel}>
      <AppText aria-live="polite" variant="label" color={tones.monitor.text}>
        {mistake ? CONVERSION_QUESTIONS[mistake.code] : plainQuestion}
      </AppText>
      <ButtonRow>
        {selected && <Choice measurement={selected} note={getSourceTagText(selected, units)} />}
        <Choice
          measurement={pending}
          note={selected ? getSourceTagText(pending, units) : 'As entered'}
        />
        {mistake && <Choice measurement={applyCorrection(pending, mistake)} note="Converted" />}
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
