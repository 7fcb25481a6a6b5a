import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';

/** A line of advice above the panel of a capture screen. */
export function CaptureNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="information-outline" size={20} color={colors.accent} />
      <AppText variant="caption" color={colors.textMutedOnPrimary} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  text: { flex: 1 },
});
