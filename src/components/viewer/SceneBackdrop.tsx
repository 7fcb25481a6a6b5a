import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** The dark ground, with a glow at its centre, behind a `SceneCanvas`. */
export function SceneBackdrop(): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.layer}>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="46%" r="62%">
          <Stop offset={0} stopColor={colors.glowDark} />
          <Stop offset={1} stopColor={colors.backgroundDark} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fades the scene out behind a transparent header, so that its text stays legible. */
export function HeaderScrim({ height }: { height: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.layer}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.62} stopColor={colors.backgroundDark} stopOpacity={0.88} />
          <Stop offset={1} stopColor={colors.backgroundDark} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
