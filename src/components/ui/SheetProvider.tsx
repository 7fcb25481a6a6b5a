import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sheetPresence, useIsPresent } from './presence';

/**
 * Draws sheets above its children. Android has no `accessibilityViewIsModal`, so the children are
 * hidden from TalkBack while a sheet is open.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useIsPresent(sheetPresence);
  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
