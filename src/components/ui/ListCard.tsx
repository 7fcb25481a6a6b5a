import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Card } from './Card';

/** A card whose direct children are rows separated by dividers. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card variant="flush" style={styles.card}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View style={rowIndex > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.insideCard },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
