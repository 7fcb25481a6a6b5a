import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { HeaderSurface, type HeaderVariant } from './HeaderSurface';
import { IconButton, type IconButtonProps } from './IconButton';

export type HeaderAction = Omit<IconButtonProps, 'variant'>;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: HeaderAction;
  variant?: HeaderVariant;
}

/** The header of a pushed screen: back button, centred title and one optional action. */
export function ScreenHeader({
  title,
  subtitle,
  action,
  variant = 'flat',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderSurface variant={variant}>
      <View style={styles.bar}>
        <IconButton icon="chevron-left" label="Back" variant="onDark" onPress={navigation.goBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            color={colors.textOnPrimary}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color={colors.textMutedOnPrimary}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.action}>{action && <IconButton {...action} variant="onDark" />}</View>
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  action: { width: sizes.touchTarget },
});
