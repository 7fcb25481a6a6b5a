import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SyncStatusIcon } from './SyncStatusIcon';

/** Sits in a green header and opens the Sync screen. */
export function SyncStatusPill(): ReactElement {
  const navigation = useNavigation();
  const { kind, label } = useSyncStatus();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <SyncStatusIcon kind={kind} size={18} />
        <AppText variant="label" color={colors.textOnPrimary}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 13,
    paddingVertical: 9,
    backgroundColor: colors.highlightOnDark,
    borderRadius: radii.pill,
  },
});
