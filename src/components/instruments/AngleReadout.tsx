import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, tones } from '@/constants/theme';
import type { ClinometerReading } from '@/domain/instruments/clinometer';
import { formatAngle } from '@/domain/measurements/describeMeasurement';

const SEGMENT_COUNT = 5;

/** The phone's live angle and its steadiness, for a dark background. */
export function AngleReadout({ reading }: { reading: ClinometerReading | null }): ReactElement {
  const litCount = Math.floor((reading?.steadiness ?? 0) * SEGMENT_COUNT);
  const color = reading?.isSteady ? colors.accent : tones.monitor.fill;
  return (
    <View accessible style={styles.row}>
      <AppText variant="display" color={colors.textOnPrimary} style={styles.angle}>
        {reading ? formatAngle(reading.inclinationDeg) : '–'}
      </AppText>
      <View style={styles.steadiness}>
        <AppText variant="bodyStrong" color={color}>
          {reading?.isSteady ? 'Steady' : 'Hold still'}
        </AppText>
        <View style={styles.segments}>
          {range(SEGMENT_COUNT).map((index) => (
            <View
              key={index}
              style={[styles.segment, index < litCount && { backgroundColor: color }]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  angle: { flex: 1, fontVariant: ['tabular-nums'] },
  steadiness: { alignItems: 'flex-end', gap: 6 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: {
    width: 18,
    height: 8,
    backgroundColor: colors.highlightOnDark,
    borderRadius: radii.pill,
  },
});
