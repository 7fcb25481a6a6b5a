import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof ICONS;
  leading?: ReactNode;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
  role = 'radio',
  leading,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={colors.textMuted}>
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={24}
        color={isSelected ? colors.primary : colors.iconMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
