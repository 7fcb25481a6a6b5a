import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { colors, fonts, tones, type Tone } from '@/constants/theme';

const HEIGHT = 24;
const FONT_SIZE = 12;
const MEAN_CHARACTER_WIDTH = 6.7;
const HORIZONTAL_PADDING = 10;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

interface DiagramLabelProps {
  text: string;
  x: number;
  /** The label's vertical centre. */
  y: number;
  anchor?: keyof typeof ANCHOR_FRACTIONS;
  tone?: Tone;
}

/** A pill-shaped label inside an SVG diagram. */
export function DiagramLabel({
  text,
  x,
  y,
  anchor = 'middle',
  tone,
}: DiagramLabelProps): ReactElement {
  const width = text.length * MEAN_CHARACTER_WIDTH + 2 * HORIZONTAL_PADDING;
  const left = x - width * ANCHOR_FRACTIONS[anchor];
  return (
    <G>
      <Rect
        x={left}
        y={y - HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={tone ? tones[tone].tint : colors.surface}
        stroke={tone ? tones[tone].tint : colors.border}
      />
      <Text
        x={left + width / 2}
        y={y + FONT_SIZE * 0.36}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={FONT_SIZE}
        fill={tone ? tones[tone].text : colors.text}
      >
        {text}
      </Text>
    </G>
  );
}
