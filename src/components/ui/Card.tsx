import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  /** `flush` has no padding and clips its content; `dark` floats over a 3D or camera view. */
  variant?: 'padded' | 'flush' | 'dark';
}

export function Card({ variant = 'padded', style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: spacing.insideCard, gap: 12 },
  flush: { overflow: 'hidden' },
  dark: {
    padding: spacing.insideCard,
    gap: 12,
    backgroundColor: colors.surfaceDark,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.borderDark,
  },
});
