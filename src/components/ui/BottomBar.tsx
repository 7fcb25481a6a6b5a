import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, shadows, spacing } from '@/constants/theme';

/** How far the content's own padding reaches into the bottom safe-area inset. */
const HOME_INDICATOR_OVERLAP = 8;

interface BottomBarProps extends PropsWithChildren {
  /** Reports the height of the part that stays above an open keyboard. */
  onHeightChange: (height: number) => void;
}

/** Holds a screen's main action above the home indicator, or above the keyboard when it is open. */
export function BottomBar({ onHeightChange, children }: BottomBarProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - HOME_INDICATOR_OVERLAP, 0);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom }} style={[styles.bar, { paddingBottom }]}>
      <View
        style={styles.content}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, boxShadow: shadows.bottomBar },
  content: { ...contentColumn, gap: 8, paddingVertical: 12, paddingHorizontal: spacing.screenEdge },
});
