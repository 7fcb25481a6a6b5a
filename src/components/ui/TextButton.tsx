import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  color?: string;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = colors.primary,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
