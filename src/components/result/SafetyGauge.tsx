import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { colors, tones } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';
import {
  formatSafetyFactor,
  MIN_MONITOR_SAFETY_FACTOR,
  MIN_STABLE_SAFETY_FACTOR,
} from '@/domain/treeStatus';

const WIDTH = 220;
const HEIGHT = 132;
const CENTER = { x: WIDTH / 2, y: 122 };
const RADIUS = 92;
const LABEL_RADIUS = RADIUS + 21;
const MAX_SAFETY_FACTOR = 3;

/** Leaves room for the round ends of two neighbouring bands. */
const BAND_GAP = 0.085;

const BANDS = [
  { start: 0, end: MIN_MONITOR_SAFETY_FACTOR - BAND_GAP, color: tones.critical.fill },
  {
    start: MIN_MONITOR_SAFETY_FACTOR + BAND_GAP,
    end: MIN_STABLE_SAFETY_FACTOR - BAND_GAP,
    color: tones.monitor.fill,
  },
  { start: MIN_STABLE_SAFETY_FACTOR + BAND_GAP, end: MAX_SAFETY_FACTOR, color: colors.accent },
];

const scaleAngle = scaleLinear([0, MAX_SAFETY_FACTOR], [0, Math.PI]).clamp(true);

function getPosition(safetyFactor: number, radius = RADIUS): { x: number; y: number } {
  const angleRad = scaleAngle(safetyFactor);
  return { x: CENTER.x - radius * Math.cos(angleRad), y: CENTER.y - radius * Math.sin(angleRad) };
}

function createArcPath(startFactor: number, endFactor: number): string {
  const start = getPosition(startFactor);
  const end = getPosition(endFactor);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** A half dial for a dark background. A factor above 3 rests at its end. */
export function SafetyGauge({ safetyFactor }: { safetyFactor: number }): ReactElement {
  const factorText = formatSafetyFactor(safetyFactor);
  const marker = getPosition(safetyFactor);
  return (
    <View accessible role="img" aria-label={`Safety factor ${factorText}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        {BANDS.map(({ start, end, color }) => (
          <Path
            key={color}
            d={createArcPath(start, end)}
            fill="none"
            stroke={color}
            strokeWidth={13}
            strokeLinecap="round"
          />
        ))}
        {[MIN_MONITOR_SAFETY_FACTOR, MIN_STABLE_SAFETY_FACTOR].map((threshold) => (
          <ChartText
            key={threshold}
            {...getPosition(threshold, LABEL_RADIUS)}
            text={formatNumber(threshold, 1)}
            variant="badge"
            color={colors.textMutedOnPrimary}
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={10}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4}
        />
        <ChartText
          x={CENTER.x}
          y={CENTER.y - 33}
          text={factorText}
          variant={safetyFactor < 100 ? 'display' : 'title'}
          color={colors.textOnPrimary}
        />
        <ChartText
          {...CENTER}
          text="Safety factor"
          variant="label"
          color={colors.textMutedOnPrimary}
        />
      </Svg>
    </View>
  );
}
