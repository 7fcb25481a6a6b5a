import type { ReactElement } from 'react';
import { G, Line, Text, type TextProps } from 'react-native-svg';

import { colors, fonts, tones } from '@/constants/theme';

import type { SketchView } from './SketchPane';

const INSET = 10;
/** A dark stroke under the label keeps it legible over the points. */
const HALO_WIDTH = 4;

interface LevelMarkProps {
  view: SketchView;
  heightM: number;
  label: string;
  isGround?: boolean;
}

/** A labelled horizontal line across a side sketch. */
export function LevelMark({
  view,
  heightM,
  label,
  isGround = false,
}: LevelMarkProps): ReactElement {
  const [, y] = view.project([0, heightM]);
  const color = isGround ? tones.monitor.fill : colors.textMutedOnPrimary;
  const textProps: TextProps = {
    x: view.width - INSET,
    y: isGround ? y + 15 : y - 4,
    textAnchor: 'end',
    fontFamily: fonts.semiBold,
    fontSize: 12,
  };
  return (
    <G>
      <Line
        x1={INSET}
        x2={view.width - INSET}
        y1={y}
        y2={y}
        stroke={color}
        strokeOpacity={isGround ? 1 : 0.55}
        strokeDasharray={isGround ? undefined : '3 4'}
      />
      <Text
        {...textProps}
        stroke={colors.backgroundDark}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      >
        {label}
      </Text>
      <Text {...textProps} fill={color}>
        {label}
      </Text>
    </G>
  );
}
