import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView, type Size } from '@/components/ui/MeasuredView';
import { colors, radii, spacing } from '@/constants/theme';

/** That of the sensor, so that the whole picture is visible. */
const ASPECT_RATIO = 3 / 4;
const COMPACT_WIDTH = 72;

function getFittingWidth({ width, height }: Size): number {
  return Math.min(width, height * ASPECT_RATIO);
}

/** Takes the free space of a capture screen, and frames a camera preview in it or in its corner. */
export function Viewfinder({
  isCompact = false,
  children,
}: PropsWithChildren<{ isCompact?: boolean }>): ReactElement {
  return (
    <MeasuredView style={styles.area}>
      {(size) => (
        <View
          style={[styles.picture, isCompact ? styles.compact : { width: getFittingWidth(size) }]}
        >
          {children}
        </View>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screenEdge,
    marginTop: 14,
    marginBottom: 8,
  },
  picture: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderDark,
  },
  compact: { top: 4, right: 0, width: COMPACT_WIDTH, borderRadius: radii.control },
});
