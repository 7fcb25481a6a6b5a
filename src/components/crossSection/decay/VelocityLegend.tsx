import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { VelocityScale } from '@/components/crossSection/layers/velocityScale';
import { AppText } from '@/components/ui/AppText';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { colors, velocityColors } from '@/constants/theme';
import { useUnits } from '@/hooks/useUnits';

const MARKER_HEIGHT = 20;
const BAR_HEIGHT = 10;

export function VelocityLegend({ scale }: { scale: VelocityScale }): ReactElement {
  const units = useUnits();
  const gradientId = useId();
  const { minMs, thresholdMs, maxMs, stopVelocitiesMs } = scale;
  const getFraction = (velocityMs: number): number => (velocityMs - minMs) / (maxMs - minMs);
  const [minText, thresholdText, maxText] = [minMs, thresholdMs, maxMs].map((velocityMs) =>
    units.formatQuantity('soundVelocity', velocityMs),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Velocity from ${minText} to ${maxText}. Decay is below ${thresholdText}.`}
    >
      <MeasuredView style={styles.bar}>
        {({ width, height }) => (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId}>
                {velocityColors.map((color, index) => (
                  <Stop
                    key={color}
                    offset={getFraction(stopVelocitiesMs[index])}
                    stopColor={color}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect
              y={(height - BAR_HEIGHT) / 2}
              width={width}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={`url(#${gradientId})`}
            />
            <Rect
              x={width * getFraction(thresholdMs) - 1}
              width={2}
              height={height}
              rx={1}
              fill={colors.text}
            />
          </Svg>
        )}
      </MeasuredView>
      <View style={styles.labels}>
        <AppText variant="small" color={colors.textMuted}>
          {units.formatValue('soundVelocity', minMs)}
        </AppText>
        <AppText variant="badge" align="center" style={styles.threshold}>
          Decay below {thresholdText}
        </AppText>
        <AppText variant="small" color={colors.textMuted}>
          {units.formatValue('soundVelocity', maxMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_HEIGHT },
  labels: { flexDirection: 'row', gap: 6, marginTop: 2 },
  threshold: { flex: 1 },
});
