import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, contentColumn, radii, spacing } from '@/constants/theme';

const OVERSCROLL_HEIGHT = 800;

/** Continues a flat header at the top of the scrolling content. */
export function HeaderExtension({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.surface}>
      <View style={styles.overscrollFill} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    paddingBottom: 18,
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.primary,
  },
  content: { ...contentColumn, gap: 12, paddingHorizontal: spacing.screenEdge },
});
