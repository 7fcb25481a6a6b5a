import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, tones } from '@/constants/theme';
import { formatMonth } from '@/domain/dates';
import { describeSource } from '@/domain/measurements/describeMeasurement';
import type { Measurement, MeasurementSource } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

export const SOURCE_ICONS: Record<MeasurementSource, IconName> = {
  manual: 'pencil-outline',
  rangefinder: 'ray-start-arrow',
  altimeter: 'altimeter',
  scan: 'cube-scan',
};

export function getSourceTagText(measurement: Measurement, units: UnitFormatter): string {
  return measurement.isCarriedOver
    ? `From ${formatMonth(measurement.measuredAt)}`
    : describeSource(measurement, units);
}

interface SourceTagProps {
  measurement: Measurement;
  variant: 'caption' | 'small';
}

export function SourceTag({ measurement, variant }: SourceTagProps): ReactElement {
  const units = useUnits();
  const { isCarriedOver, source } = measurement;
  const color = isCarriedOver ? tones.monitor.text : colors.textMuted;
  return (
    <View style={styles.tag}>
      <View style={styles.icon}>
        <Icon name={isCarriedOver ? 'history' : SOURCE_ICONS[source]} size={14} color={color} />
      </View>
      <AppText variant={variant} color={color} style={styles.text}>
        {getSourceTagText(measurement, units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', gap: 3 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
