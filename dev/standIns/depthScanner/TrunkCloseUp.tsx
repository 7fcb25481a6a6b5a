import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

const SKY_COLOR = '#BFE0F5';
const GRASS_COLOR = '#6C9E58';
const FURROW_COLOR = '#4E341D';
const TRUNK_PATH = 'M-17 0 C-17 70 -17 108 -31 128 Q0 138 31 128 C17 108 17 70 17 0 Z';

/** A drawing of what a camera sees two paces from a trunk. It fills its parent. */
export function TrunkCloseUp(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-50 0 100 164"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect x={-50} width={100} height={200} fill={SKY_COLOR} />
      {range(-48, 60, 16).map((x) => (
        <Circle key={x} cx={x} cy={80 + 5 * Math.sin(x)} r={14} fill={colors.foliage} />
      ))}
      <Rect x={-50} y={86} width={100} height={114} fill={GRASS_COLOR} />
      <Path d={TRUNK_PATH} fill={colors.bark} />
      {range(-13, 14, 3.7).map((x) => (
        <Path
          key={x}
          d={`M${x} 0 C${x} 70 ${x} 108 ${1.8 * x} 129`}
          fill="none"
          stroke={FURROW_COLOR}
          strokeLinecap="round"
          strokeDasharray={[22 + 9 * Math.sin(x), 5]}
        />
      ))}
    </Svg>
  );
}
