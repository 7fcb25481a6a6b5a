import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, contentColumn, shadows, spacing, tones } from '@/constants/theme';
import type { ToastKind } from '@/hooks/useFeedback';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS: Record<ToastKind, { name: IconName; color: string }> = {
  success: { name: 'check-circle', color: colors.accent },
  info: { name: 'information', color: colors.textMutedOnPrimary },
  error: { name: 'alert-circle', color: tones.critical.fill },
};

export interface ToastProps {
  message: string;
  kind: ToastKind;
}

export function Toast({ message, kind }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.layer, { top: insets.top + 6 }]}>
      <View role="status" style={styles.toast}>
        <Icon {...ICONS[kind]} />
        <AppText variant="control" color={colors.textOnPrimary} style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    pointerEvents: 'none',
  },
  toast: {
    ...contentColumn,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.insideCard,
    backgroundColor: colors.backgroundDark,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.borderDark,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
