import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { SCAN_UNITS, UP_AXES } from '@/domain/pointCloud/normalise/orientation';
import { CM_PER_METRE, type UnitFormatter } from '@/domain/units';
import type { ScanReview } from '@/hooks/useScanImport';
import { useUnits } from '@/hooks/useUnits';

const GROUND_STEP_M = 0.05;

const UP_AXIS_OPTIONS = UP_AXES.map((upAxis) => ({ value: upAxis, label: upAxis.toUpperCase() }));
const UNIT_OPTIONS = SCAN_UNITS.map((unit) => ({ value: unit, label: unit }));

function describeGroundOffset(stepCount: number, units: UnitFormatter): string {
  if (stepCount === 0) return 'As found in the scan';
  const distance = units.formatQuantity(
    'diameter',
    Math.abs(stepCount) * GROUND_STEP_M * CM_PER_METRE,
  );
  return `${distance} ${stepCount > 0 ? 'higher' : 'lower'} than found`;
}

interface ScanCorrectionsProps {
  review: ScanReview;
  isOrientationKnown: boolean;
}

export function ScanCorrections({
  review,
  isOrientationKnown,
}: ScanCorrectionsProps): ReactElement {
  const units = useUnits();
  const { orientation, baseChoice, correctOrientation, invertScan, correctBase } = review;
  const groundStepCount = Math.round(baseChoice.groundOffsetM / GROUND_STEP_M);

  function moveGround(stepCount: number): void {
    correctBase({ ...baseChoice, groundOffsetM: (groundStepCount + stepCount) * GROUND_STEP_M });
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.groundTexts}>
          <AppText variant="bodyStrong">Ground level</AppText>
          <AppText variant="caption" color={colors.textMuted} aria-live="polite">
            {describeGroundOffset(groundStepCount, units)}
          </AppText>
        </View>
        <IconButton
          variant="tinted"
          icon="arrow-down"
          label="Lower the ground level"
          onPress={() => moveGround(-1)}
        />
        <IconButton
          variant="tinted"
          icon="arrow-up"
          label="Raise the ground level"
          onPress={() => moveGround(1)}
        />
      </View>
      {!isOrientationKnown && (
        <>
          <FieldFrame label="Up axis">
            <View style={styles.row}>
              <View style={styles.axisControl}>
                <SegmentedControl
                  label="Up axis"
                  options={UP_AXIS_OPTIONS}
                  value={orientation.upAxis}
                  onChange={(upAxis) => correctOrientation({ unit: orientation.unit, upAxis })}
                />
              </View>
              <TextButton label="Turn over" onPress={invertScan} />
            </View>
          </FieldFrame>
          <FieldFrame label="Unit in the file">
            <SegmentedControl
              label="Unit in the file"
              options={UNIT_OPTIONS}
              value={orientation.unit}
              onChange={(unit) => correctOrientation({ ...orientation, unit })}
            />
          </FieldFrame>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  groundTexts: { flex: 1 },
  axisControl: { flex: 1 },
});
