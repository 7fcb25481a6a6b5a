import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, contentColumn, radii, shadows, spacing } from '@/constants/theme';

/** A collapsed tab at the top edge that opens the controls of the stand-ins. */
export function DevPanel({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View id="dev-panel" style={styles.layer}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
          {children}
        </ScrollView>
      )}
      <Touchable
        aria-label="Dev panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <AppText variant="small" color={colors.textMutedOnPrimary}>
          {isOpen ? 'Close' : 'Dev'}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  panel: {
    ...contentColumn,
    maxHeight: 330,
    backgroundColor: colors.background,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.floating,
  },
  sections: { gap: 14, padding: spacing.screenEdge },
  tab: {
    alignSelf: 'flex-end',
    marginRight: 68,
    paddingHorizontal: 8,
    backgroundColor: colors.backgroundDark,
    borderBottomLeftRadius: radii.badge,
    borderBottomRightRadius: radii.badge,
  },
});
