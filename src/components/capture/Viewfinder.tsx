import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView, type Size } from '@/components/ui/MeasuredView';
import { colors, radii, spacing } from '@/constants/theme';

/** That of the sensor, so that the whole picture is visible. */
const ASPECT = { width: 3, height: 4 };
const COMPACT_SIZE = { width: 72, height: 96 };

/** iOS crops a photo to its preview, so a rounded side would give photos of different sizes. */
function fitPicture({ width, height }: Size): Size {
  const factor = Math.floor(Math.min(width / ASPECT.width, height / ASPECT.height));
  return { width: factor * ASPECT.width, height: factor * ASPECT.height };
}

/** Takes the free space of a capture screen, and frames a camera preview in it or in its corner. */
export function Viewfinder({
  isCompact = false,
  children,
}: PropsWithChildren<{ isCompact?: boolean }>): ReactElement {
  return (
    <MeasuredView style={styles.area}>
      {(size) => (
        <View style={[styles.picture, isCompact ? styles.compact : fitPicture(size)]}>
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
    overflow: 'hidden',
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.borderDark,
  },
  compact: { ...COMPACT_SIZE, top: 4, right: 0, borderRadius: radii.control },
});
