import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderSurface } from '@/components/ui/HeaderSurface';
import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/constants/theme';
import type { User } from '@/domain/records';

export function ProfileHeader({ profile }: { profile: User }): ReactElement {
  return (
    <HeaderSurface>
      <View style={styles.profile}>
        <View style={styles.avatar}>
          <Icon name="account" size={38} />
        </View>
        <AppText role="heading" variant="figure" color={colors.textOnPrimary} numberOfLines={1}>
          {profile.displayName || 'Your account'}
        </AppText>
        <AppText variant="caption" color={colors.textMutedOnPrimary} numberOfLines={1}>
          {profile.email}
        </AppText>
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center' },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.foliageLight,
  },
});
