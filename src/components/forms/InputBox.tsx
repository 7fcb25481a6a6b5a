import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, fonts, radii, sizes, tones } from '@/constants/theme';

export interface InputBoxProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The bordered text input that every field is built on. */
export function InputBox({
  label,
  icon,
  trailing,
  hasError = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={colors.textMuted} />
        </View>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.critical.fill },
  icon: { marginLeft: 14, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
