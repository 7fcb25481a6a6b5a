import { Children, createContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** True inside a ButtonRow, where a button grows to the height of the tallest. */
export const ButtonRowContext = createContext(false);

/** Lays out its children in one row at equal widths. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <ButtonRowContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.betweenCards },
  cell: { flex: 1 },
});
