import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { colors, textStyles } from '@/constants/theme';

/** The distance from the middle of Inter's digits to their baseline, in ems. */
const BASELINE_OFFSET = 0.36;

interface ChartTextProps {
  text: string;
  x: number;
  /** The text's vertical centre. */
  y: number;
  anchor?: TextAnchor;
  variant?: keyof typeof textStyles;
  color?: string;
}

export function ChartText({
  text,
  x,
  y,
  anchor = 'middle',
  variant = 'small',
  color = colors.textMuted,
}: ChartTextProps): ReactElement {
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
