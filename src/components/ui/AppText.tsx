import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textStyles } from '@/constants/theme';
import { joinDateParts } from '@/domain/dates';
import { joinUnitsToNumbers } from '@/domain/units';

export const MAX_FONT_SCALE = 1.6;
/** For text in narrow columns, where a larger size would break a word or hide digits. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  align?: TextStyle['textAlign'];
}

function insertNoBreakSpaces(node: ReactNode): ReactNode {
  if (Array.isArray(node)) return Children.map(node, insertNoBreakSpaces);
  return typeof node === 'string' ? joinDateParts(joinUnitsToNumbers(node)) : node;
}

/** All text on screen. It never breaks a line inside a date, or between a number and its unit. */
export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    >
      {insertNoBreakSpaces(children)}
    </Text>
  );
}
