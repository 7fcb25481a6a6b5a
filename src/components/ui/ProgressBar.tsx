import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '@/constants/theme';

interface ProgressBarProps {
  /** Names the work for screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnDark?: boolean;
}

export function ProgressBar({ label, progress, isOnDark = false }: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnDark && styles.trackOnDark]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    backgroundColor: colors.track,
    borderRadius: radii.pill,
  },
  trackOnDark: { backgroundColor: colors.highlightOnDark },
  fill: { height: '100%', backgroundColor: tones.stable.fill, borderRadius: radii.pill },
});
