import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/forms/FieldError';
import { QuantityInput } from '@/components/forms/QuantityInput';
import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { type FieldName, MEASURANDS } from '@/domain/measurements/fields';
import { getPendingMeasurement, getSelectedMeasurement } from '@/domain/measurements/selectors';
import { clampNumber } from '@/domain/numbers';
import type { Assessment } from '@/domain/records';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useUnits } from '@/hooks/useUnits';

import { PendingQuestion } from './PendingQuestion';
import { getSourceTagText, SourceTag } from './SourceTag';

const EMPTY_TAG = 'Not measured';
/** Below this window width the longest labels fit only in smaller type, beside a narrower input. */
const MIN_REGULAR_WINDOW_WIDTH = 385;
const INPUT_WIDTHS = { regular: 104, compact: 96 };
const DBH_METHODS = [
  { value: 'direct', label: 'Diameter' },
  { value: 'girth', label: 'Girth' },
] as const;

interface MeasurementRowProps {
  assessment: Assessment;
  fieldName: FieldName;
  error?: string;
  onMeasure: () => void;
  onShowDetails: () => void;
}

export function MeasurementRow({
  assessment,
  fieldName,
  error,
  onMeasure,
  onShowDetails,
}: MeasurementRowProps): ReactElement {
  const units = useUnits();
  const { typeValue } = useMeasurementActions();
  const pending = getPendingMeasurement(assessment, fieldName);
  const shown = getSelectedMeasurement(assessment, fieldName) ?? pending;
  const [method, setMethod] = useState<'direct' | 'girth'>('direct');

  const { label, quantity } = MEASURANDS[fieldName];
  const value = assessment[fieldName] ?? pending?.value ?? null;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isCompact = windowWidth < MIN_REGULAR_WINDOW_WIDTH;
  const inputWidth = INPUT_WIDTHS[isCompact ? 'compact' : 'regular'];
  const tagVariant = isCompact ? 'small' : 'caption';
  const isGirth = method === 'girth';
  const inputFactor = isGirth ? Math.PI : 1;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label} details, ${shown ? getSourceTagText(shown, units) : EMPTY_TAG}`}
          onPress={onShowDetails}
          style={styles.texts}
        >
          <AppText variant={isCompact ? 'control' : 'bodyStrong'}>
            {isGirth ? 'Girth' : label}
            {isGirth && value !== null && ` (DBH ${units.formatQuantity(quantity, value)})`}
          </AppText>
          {shown ? (
            <SourceTag measurement={shown} variant={tagVariant} />
          ) : (
            <AppText variant={tagVariant} color={colors.textMuted}>
              {EMPTY_TAG}
            </AppText>
          )}
        </Touchable>
        <QuantityInput
          label={isGirth ? 'Girth' : label}
          quantity={quantity}
          value={value === null ? null : value * inputFactor}
          onChange={(typed) =>
            typeValue(fieldName, typed === null ? null : typed / inputFactor, method)
          }
          maxDecimalCount={shown?.source === 'manual' && quantity === 'length' ? 2 : 1}
          hasError={Boolean(error)}
          align="right"
          boxStyle={{ width: inputWidth * clampNumber(fontScale, 1, MAX_COMPACT_FONT_SCALE) }}
        />
        <IconButton icon="target" label={`Measure ${label}`} variant="tinted" onPress={onMeasure} />
      </View>
      <FieldError message={error} />
      {pending && (
        <PendingQuestion assessment={assessment} fieldName={fieldName} pending={pending} />
      )}
      {fieldName === 'dbhCm' && (
        <SegmentedControl
          label="Enter DBH as"
          options={DBH_METHODS}
          value={method}
          onChange={setMethod}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
