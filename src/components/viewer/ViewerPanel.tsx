import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, contentColumn, radii, sizes, spacing } from '@/constants/theme';

const PANEL_MARGIN = 12;

interface ViewerPanelProps extends PropsWithChildren {
  tools: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

/** The dark card at the bottom of the viewer. `tools` float above it. */
export function ViewerPanel({ tools, onLayout, children }: ViewerPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      style={[styles.column, { paddingBottom: Math.max(insets.bottom, PANEL_MARGIN) }]}
    >
      <View style={styles.tools}>{tools}</View>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ToolButton({ icon, label, onPress }: ToolButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} color={colors.accent} />
        <AppText variant="label" color={colors.textOnPrimary} style={styles.toolLabel}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ToolHint({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <AppText variant="caption" color={colors.textMutedOnPrimary}>
        {text}
      </AppText>
    </View>
  );
}

const darkSurface = {
  backgroundColor: colors.surfaceDark,
  borderWidth: 1,
  borderColor: colors.borderDark,
};

const styles = StyleSheet.create({
  column: {
    ...contentColumn,
    marginTop: 'auto',
    paddingHorizontal: PANEL_MARGIN,
    pointerEvents: 'box-none',
  },
  tools: {
    flexDirection: 'row',
    justifyContent: 'center',
    columnGap: 8,
    marginBottom: 4,
    pointerEvents: 'box-none',
  },
  card: { ...darkSurface, gap: 12, padding: spacing.insideCard, borderRadius: radii.card },
  touchTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    ...darkSurface,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  toolLabel: { flexShrink: 1, paddingVertical: 3 },
  hint: {
    marginBottom: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    backgroundColor: colors.backgroundDark,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
