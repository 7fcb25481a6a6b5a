import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { CrossSection } from '@/domain/records';

interface SectionRowProps extends PropsWithChildren {
  section?: CrossSection;
  title: string;
  caption: string;
}

const DRAWING_SIZE = 54;

/** A section's drawing and description on the dark panel. Its children go on the right. */
export function SectionRow({ section, title, caption, children }: SectionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.drawing}>
        {section && section.outline.length > 0 ? (
          <SectionDrawing section={section} size={DRAWING_SIZE} />
        ) : (
          <Icon name="circle-off-outline" size={44} color={colors.textMutedOnPrimary} />
        )}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="button" color={colors.textOnPrimary}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textMutedOnPrimary}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  drawing: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
