import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, spacing } from '@/constants/theme';

import { BottomBar } from './BottomBar';
import { HeaderExtension } from './HeaderExtension';

/** Keeps the focused field's error text visible above the keyboard. */
export const KEYBOARD_CLEARANCE = 56;

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Continues the header, but scrolls away to leave a small screen to the content. */
  hero?: ReactNode;
  /** The main action: a Button, or a ButtonRow. */
  footer?: ReactNode;
  /** `fill` gives the children the remaining space, without padding or scrolling. */
  layout?: 'scroll' | 'fill';
  /** The space kept between the focused field and the keyboard. */
  keyboardClearance?: number;
}

export function Screen({
  header,
  hero,
  footer,
  layout = 'scroll',
  keyboardClearance = KEYBOARD_CLEARANCE,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.screenEdge + (footer ? 0 : insets.bottom);
  return (
    <View style={styles.screen}>
      {header}
      {layout === 'fill' ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={keyboardClearance}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
        >
          {Boolean(hero) && <HeaderExtension>{hero}</HeaderExtension>}
          <View style={[styles.column, { paddingBottom }]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {Boolean(footer) && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.betweenCards,
    paddingTop: 14,
    paddingHorizontal: spacing.screenEdge,
  },
});
