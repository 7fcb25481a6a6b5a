import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { HeaderSurface, type HeaderVariant } from './HeaderSurface';
import { IconButton, type IconButtonProps } from './IconButton';

const SUBTITLE_PROPS = {
  variant: 'caption',
  color: colors.textMutedOnPrimary,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export type HeaderAction = Omit<IconButtonProps, 'variant'>;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Follows `subtitle`, and stays whole when that is truncated. */
  subtitleSuffix?: string;
  action?: HeaderAction;
  variant?: HeaderVariant;
}

/** The header of a pushed screen: back button, centred title and one optional action. */
export function ScreenHeader({
  title,
  subtitle,
  subtitleSuffix,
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
            <View accessible style={styles.subtitles}>
              <AppText {...SUBTITLE_PROPS} style={styles.subtitle}>
                {subtitle}
              </AppText>
              {Boolean(subtitleSuffix) && (
                <AppText
                  {...SUBTITLE_PROPS}
                  style={styles.subtitleSuffix}
                >{`· ${subtitleSuffix}`}</AppText>
              )}
            </View>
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
  subtitles: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  subtitle: { flexShrink: 1 },
  subtitleSuffix: { flexShrink: 0 },
  action: { width: sizes.touchTarget },
});
