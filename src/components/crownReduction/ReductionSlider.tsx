import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes, tones } from '@/constants/theme';
import { MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';

const THUMB_SIZE = 26;
const MARKER_WIDTH = 40;

interface ReductionSliderProps {
  percent: number;
  maxPercent: number;
  /** The smallest reduction that reaches a stable factor, marked above the track. */
  sufficientPercent: number | null;
  onChange: (percent: number) => void;
}

export function ReductionSlider({
  percent,
  maxPercent,
  sufficientPercent,
  onChange,
}: ReductionSliderProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.fill}>
          Reduce crown depth and width
        </AppText>
        <AppText variant="subtitle">{percent}%</AppText>
      </View>
      <View style={[styles.row, styles.controls]}>
        <IconButton
          icon="minus"
          label="Reduce less"
          variant="plain"
          isDisabled={percent === 0}
          onPress={() => onChange(percent - 1)}
        />
        <View style={styles.fill}>
          {sufficientPercent !== null && (
            <SufficientMarker position={sufficientPercent / maxPercent} />
          )}
          <Slider
            aria-label="Crown reduction"
            aria-valuenow={percent}
            aria-valuetext={`${percent}%`}
            value={percent}
            maximumValue={maxPercent}
            step={1}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={colors.primary}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={tones.unassessed.fill}
            onValueChange={(value) => onChange(Math.round(value))}
            style={styles.slider}
          />
          <View aria-hidden style={[styles.row, styles.scale]}>
            {[0, maxPercent / 2, maxPercent].map((tickPercent, index) => (
              <AppText key={index} variant="small" color={colors.textMuted}>
                {tickPercent}%
              </AppText>
            ))}
          </View>
        </View>
        <IconButton
          icon="plus"
          label="Reduce more"
          variant="plain"
          isDisabled={percent === maxPercent}
          onPress={() => onChange(percent + 1)}
        />
      </View>
    </Card>
  );
}

function SufficientMarker({ position }: { position: number }): ReactElement {
  return (
    <View aria-hidden style={styles.markerTrack}>
      <View style={[styles.marker, { left: `${position * 100}%` }]}>
        <AppText variant="badge" color={tones.stable.text}>
          {MIN_STABLE_SAFETY_FACTOR}
        </AppText>
        <Icon name="triangle-down" size={9} color={tones.stable.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingBottom: 20 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  controls: { marginHorizontal: -10 },
  fill: { flex: 1 },
  slider: { height: sizes.touchTarget },
  scale: { position: 'absolute', top: 40, left: 4, right: 0, pointerEvents: 'none' },
  markerTrack: { marginHorizontal: THUMB_SIZE / 2 },
  marker: {
    position: 'absolute',
    bottom: -9,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
  },
});
