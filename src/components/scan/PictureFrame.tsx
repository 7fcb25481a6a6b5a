import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { clampNumber } from '@/domain/numbers';

const WINDOW_HEIGHT_SHARE = 0.3;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 360;

/** The dark card that holds one or two `SketchPane`s side by side. */
export function PictureFrame({ style, ...viewProps }: ViewProps): ReactElement {
  const window = useWindowDimensions();
  const height = clampNumber(window.height * WINDOW_HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT);
  return <View style={[styles.frame, { height }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    backgroundColor: colors.borderDark,
    borderRadius: radii.card,
  },
});
