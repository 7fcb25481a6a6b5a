import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipRowProps extends PropsWithChildren {
  /** `scroll` runs to the screen's edges from a parent with the screen-edge padding. */
  layout?: 'scroll' | 'wrap';
}

export function ChipRow({ layout = 'scroll', children }: ChipRowProps): ReactElement {
  if (layout === 'wrap') return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenEdge, marginVertical: -4 },
  scrollContent: { gap: 8, paddingHorizontal: spacing.screenEdge },
});
