import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, radii, spacing } from '@/constants/theme';

/** `transparent` lies over a dark 3D or camera view. */
export type HeaderVariant = 'flat' | 'rounded' | 'transparent';

interface HeaderSurfaceProps extends PropsWithChildren {
  variant?: HeaderVariant;
}

/** The green ground of every header. It extends under the status bar. */
export function HeaderSurface({ variant = 'rounded', children }: HeaderSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.surface, styles[variant], { paddingTop: insets.top + 8 }]}>
      {variant !== 'transparent' && <View style={[styles.circle, { marginTop: insets.top }]} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: colors.primary },
  flat: { paddingBottom: 10 },
  rounded: {
    paddingBottom: 18,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  transparent: { backgroundColor: 'transparent' },
  circle: {
    position: 'absolute',
    top: -154,
    right: -60,
    width: 220,
    height: 220,
    backgroundColor: colors.decorationOnDark,
    borderRadius: radii.pill,
  },
  content: { ...contentColumn, gap: 12, paddingHorizontal: spacing.screenEdge },
});
