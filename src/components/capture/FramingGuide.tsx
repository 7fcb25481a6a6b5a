import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Badge } from '@/components/ui/Badge';
import { colors } from '@/constants/theme';

/** A centre line that stands on the line for the foot of the trunk. */
const GUIDE_PATH = 'M150 24 V352 M60 352 H240';

/** Lies over the camera preview, and shows where the trunk belongs. */
export function FramingGuide({ isShaking }: { isShaking: boolean }): ReactElement {
  return (
    <View style={styles.overlay}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 300 400"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={GUIDE_PATH}
          fill="none"
          stroke={colors.textOnPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[7, 8]}
        />
      </Svg>
      <View aria-live="polite" style={styles.badge}>
        {isShaking && <Badge label="Hold still" tone="monitor" icon="vibrate" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  badge: { alignSelf: 'center', marginTop: 12 },
});
