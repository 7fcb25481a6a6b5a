import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shadows, spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { floatingButtonPresence } from './presence';

const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.screenEdge;

export function FloatingButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  useFocusEffect(floatingButtonPresence.register);
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screenEdge,
    bottom: spacing.screenEdge,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 18,
    borderRadius: 18,
    boxShadow: shadows.floating,
  },
});
