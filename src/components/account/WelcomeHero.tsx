import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, contentColumn } from '@/constants/theme';

/** The glow fills the parent, so that it continues beside the sheet on a tablet. */
export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="welcomeGlow" cx="62%" cy="32%" r="50%">
            <Stop offset="0" stopColor={colors.glowDark} />
            <Stop offset="1" stopColor={colors.backgroundDark} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#welcomeGlow)" />
      </Svg>
      <View style={styles.hero}>
        <View style={[styles.content, { marginTop: insets.top }]}>
          <Image
            source={require('../../../assets/images/welcome-tree.png')}
            accessibilityLabel="A laser scan of a tree"
            contentFit="contain"
            contentPosition="right bottom"
            style={styles.tree}
          />
          <View style={styles.brand}>
            <Icon name="weather-windy" size={28} color={colors.accent} />
            <AppText role="heading" variant="subtitle" color={colors.textOnPrimary}>
              Windfirm
            </AppText>
          </View>
          <AppText variant="title" color={colors.textOnPrimary} allowFontScaling={false}>
            {'Measure\nbefore you fell.'}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden' },
  content: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 40,
    paddingTop: 16,
    paddingBottom: 32,
    paddingHorizontal: 24,
  },
  tree: { position: 'absolute', top: 12, bottom: 4, left: 0, right: -36 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
