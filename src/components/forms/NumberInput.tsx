import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, fonts } from '@/constants/theme';
import { parseDecimal } from '@/domain/numbers';

import { InputBox, type InputBoxProps } from './InputBox';

/** Covers the rounding error of converting a value to its stored unit and back. */
const CONVERSION_TOLERANCE = 1e-9;

export interface NumberInputProps extends Pick<
  InputBoxProps,
  'label' | 'hasError' | 'boxStyle' | 'placeholder' | 'onFocus' | 'onBlur' | 'editable'
> {
  value: number | null;
  /** Called on each keystroke, with null while the text is empty or not a number. */
  onChange: (value: number | null) => void;
  unitSymbol?: string;
  maxDecimalCount?: number;
  /** Adds a sign button, because the decimal pad has no minus key. */
  isSigned?: boolean;
  align?: 'left' | 'right';
}

function isTextOfValue(text: string, value: number | null): boolean {
  const parsedValue = parseDecimal(text);
  if (parsedValue === null || value === null) return parsedValue === value;
  return Math.abs(parsedValue - value) <= CONVERSION_TOLERANCE * Math.abs(value);
}

/** A decimal input that keeps the user's own text for as long as that text equals `value`. */
export function NumberInput({
  value,
  onChange,
  unitSymbol,
  maxDecimalCount = 2,
  isSigned = false,
  align = 'left',
  hasError = false,
  ...boxProps
}: NumberInputProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const formattedValue = value === null ? '' : String(Number(value.toFixed(maxDecimalCount)));
  const text = isTextOfValue(typedText, value) ? typedText : formattedValue;
  const isMalformed = value === null && /[^-.,\s]/.test(text);

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseDecimal(newText));
  }

  return (
    <InputBox
      {...boxProps}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={14}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      value={text}
      onChangeText={changeText}
      hasError={hasError || isMalformed}
      style={[styles.input, align === 'right' && styles.rightAligned]}
      trailing={
        <>
          <AppText
            variant="caption"
            color={colors.textMuted}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.unit}
          >
            {unitSymbol}
          </AppText>
          {isSigned && (
            <IconButton
              icon="plus-minus-variant"
              label={`Change the sign of ${boxProps.label}`}
              variant="plain"
              onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 12, paddingRight: 5, fontFamily: fonts.bold, fontSize: 18 },
  rightAligned: { paddingLeft: 4, textAlign: 'right' },
  unit: { marginTop: 3, marginRight: 10 },
});
