import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

export interface EditorTool {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  /** The tool is disabled without it. */
  onPress: (() => void) | undefined;
}

export function EditorToolbar({ tools }: { tools: EditorTool[] }): ReactElement {
  return (
    <View style={styles.toolbar}>
      {tools.map(({ label, accessibilityLabel = label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={accessibilityLabel}
          disabled={!onPress}
          onPress={() => onPress?.()}
          style={[styles.tool, !onPress && styles.disabled]}
        >
          <Icon name={icon} size={23} color={colors.primary} />
          <AppText variant="badge" color={colors.primary} numberOfLines={1}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tool: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 1 },
  disabled: { opacity: 0.35 },
});
