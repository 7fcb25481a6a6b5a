import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

/** The darker inset panel inside a header. */
export function HeaderPanel({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: 8,
    padding: spacing.insideCard,
    backgroundColor: colors.panelOnPrimary,
    borderRadius: 16,
  },
});
