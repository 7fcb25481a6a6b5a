import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, shadows, spacing } from '@/constants/theme';

const VERTICAL_PADDING = 12;

/** Holds a screen's main action above the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom + 4, VERTICAL_PADDING) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: VERTICAL_PADDING,
    backgroundColor: colors.surface,
    boxShadow: shadows.bottomBar,
  },
  content: { ...contentColumn, gap: 8, paddingHorizontal: spacing.screenEdge },
});
