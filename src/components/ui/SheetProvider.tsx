import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const openSheetCountStore = createStore(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  openSheetCountStore.setState((count) => count + 1);
  return () => openSheetCountStore.setState((count) => count - 1);
}

/**
 * Draws sheets above its children. Android has no `accessibilityViewIsModal`, so the children are
 * hidden from TalkBack while a sheet is open.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useStore(openSheetCountStore, (count) => count > 0);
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
