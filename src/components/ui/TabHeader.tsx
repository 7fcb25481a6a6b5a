import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { HeaderSurface } from './HeaderSurface';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** The small line above the title. */
  overline: string;
  trailing?: ReactNode;
}

/** The large, left-aligned header of a tab. */
export function TabHeader({ title, overline, trailing, children }: TabHeaderProps): ReactElement {
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <AppText variant="caption" color={colors.textMutedOnPrimary} numberOfLines={1}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title" color={colors.textOnPrimary}>
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 4 },
  titles: { flex: 1 },
});
