import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, sizes, spacing, tones } from '@/constants/theme';
import type { ToastKind } from '@/hooks/useFeedback';

import { AppText } from './AppText';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Icon, type IconName } from './Icon';
import { authNavigationPresence, floatingButtonPresence, useIsPresent } from './presence';

const FOOTER_CLEARANCE = sizes.button + 2 * spacing.screenEdge;

const ICONS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'check-circle', color: colors.accent },
  info: { name: 'information', color: colors.textMutedOnPrimary },
  error: { name: 'alert-circle', color: tones.critical.fill },
};

export interface ToastProps {
  message: string;
  kind: ToastKind;
}

/**
 * Floats above the footer or the tab bar with its floating button, and rises with the keyboard.
 * While signed out it is at the top, because the sign-in form fills the bottom of the screen.
 */
export function Toast({ message, kind }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasFloatingButton = useIsPresent(floatingButtonPresence);
  const isAtTop = useIsPresent(authNavigationPresence);
  const clearance = hasFloatingButton ? sizes.tabBar + FLOATING_BUTTON_CLEARANCE : FOOTER_CLEARANCE;
  const position = isAtTop
    ? { top: insets.top + spacing.screenEdge }
    : { bottom: insets.bottom + clearance };
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[styles.layer, position]}
    >
      <Animated.View role="status" entering={FadeIn.duration(150)} style={styles.toast}>
        <Icon {...ICONS[kind]} />
        <AppText variant="control" color={colors.textOnPrimary} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 16,
    backgroundColor: colors.backgroundDark,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.borderDark,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
