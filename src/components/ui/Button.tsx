import { type ReactElement, useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { ButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, border: colors.primary, text: colors.textOnPrimary },
  outline: { background: colors.surface, border: colors.primary, text: colors.primary },
  danger: {
    background: tones.critical.text,
    border: tones.critical.text,
    text: colors.textOnPrimary,
  },
  accent: { background: colors.accent, border: colors.accent, text: colors.backgroundDark },
  onDark: { background: colors.highlightOnDark, border: 'transparent', text: colors.textOnPrimary },
};
const DISABLED_COLORS = { background: colors.track, border: colors.track, text: colors.textMuted };
const DISABLED_ON_DARK_COLORS = { ...VARIANTS.onDark, text: tones.unassessed.fill };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const isInRow = useContext(ButtonRowContext);
  const isOnDark = variant === 'accent' || variant === 'onDark';
  const disabledColors = isOnDark ? DISABLED_ON_DARK_COLORS : DISABLED_COLORS;
  const { background, border, text } = isDisabled ? disabledColors : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isInRow && styles.rowButton,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={text} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <AppText variant="button" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  rowButton: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
