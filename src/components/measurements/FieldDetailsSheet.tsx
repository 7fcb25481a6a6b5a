import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import { describeSource, formatMeasurement } from '@/domain/measurements/describeMeasurement';
import { type FieldName, MEASURANDS } from '@/domain/measurements/fields';
import { getMeasurements, getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment } from '@/domain/records';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useUnits } from '@/hooks/useUnits';

import { MeasurementFacts } from './MeasurementFacts';
import { SOURCE_ICONS } from './SourceTag';

interface FieldDetailsSheetProps {
  assessment: Assessment;
  fieldName: FieldName;
  onMeasure: () => void;
  onClose: () => void;
}

export function FieldDetailsSheet({
  assessment,
  fieldName,
  onMeasure,
  onClose,
}: FieldDetailsSheetProps): ReactElement {
  const units = useUnits();
  const { confirmMeasurements, selectMeasurement } = useMeasurementActions();
  const selected = getSelectedMeasurement(assessment, fieldName);
  const others = getMeasurements(assessment, fieldName).filter(({ isSelected }) => !isSelected);

  return (
    <Sheet title={MEASURANDS[fieldName].label} isOpen onClose={onClose}>
      {selected?.isCarriedOver && (
        <Banner
          icon="history"
          message="Carried over from the last assessment."
          action={{ label: 'Confirm', onPress: () => confirmMeasurements([selected]) }}
        />
      )}
      {selected ? (
        <View>
          <AppText variant="title" color={colors.primary}>
            {formatMeasurement(selected, units)}
          </AppText>
          <MeasurementFacts measurement={selected} />
        </View>
      ) : (
        <AppText color={colors.textMuted}>
          No value is in use. Type one in, or measure it step by step.
        </AppText>
      )}
      {others.length > 0 && (
        <View>
          <GroupHeading title="Other values" variant="muted" />
          {others.map((other) => (
            <ListRow
              key={other.id}
              icon={SOURCE_ICONS[other.source]}
              title={formatMeasurement(other, units)}
              subtitle={`${describeSource(other, units)} · ${formatDate(other.measuredAt)}`}
              trailing={
                <TextButton
                  label="Use"
                  accessibilityLabel={`Use ${formatMeasurement(other, units)}`}
                  onPress={() => selectMeasurement(other)}
                />
              }
            />
          ))}
        </View>
      )}
      <Button
        label={selected ? 'Measure again' : 'Measure'}
        icon="target"
        variant="outline"
        onPress={onMeasure}
      />
    </Sheet>
  );
}
