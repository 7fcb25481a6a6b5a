import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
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
  /** The main action: a Button, or a ButtonRow. It rises with the keyboard. */
  footer?: ReactNode;
  /** The space kept between the focused field and the footer or keyboard under it. */
  keyboardClearance?: number;
}

export function Screen({
  header,
  hero,
  footer,
  keyboardClearance = KEYBOARD_CLEARANCE,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.screenEdge + (footer ? 0 : insets.bottom);
  return (
    <View style={styles.screen}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance + (footer ? footerHeight : 0)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.scrollContent}
      >
        {Boolean(hero) && <HeaderExtension>{hero}</HeaderExtension>}
        <View style={[styles.column, { paddingBottom }]}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar>}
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
